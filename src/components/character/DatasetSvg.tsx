import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { DATASET_TRANSFORM, VIEW_BOX } from '../../lib/canvasGeometry';

/** A layer that fills its square parent, and whose children use dataset coordinates. */
export function DatasetSvg({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <G transform={DATASET_TRANSFORM}>{children}</G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
