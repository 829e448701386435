import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { createThemedStyles, useColors } from '../../contexts/ThemeContext';
import { radii } from '../../lib/tokens';

/** The square with guide lines on which a character is written. Children are drawn over it. */
export function WritingGrid({
  size,
  children,
  ...viewProps
}: Omit<ViewProps, 'style'> & { size: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.grid, { width: size, height: size }]} {...viewProps}>
      <GridLines size={size} />
      <View style={styles.border} />
      {children}
    </View>
  );
}

const GridLines = memo(function GridLines({ size }: { size: number }): ReactElement {
  const styles = useStyles();
  const { gridLineColor } = useColors();
  const center = size / 2;
  return (
    <View aria-hidden style={styles.lines}>
      <Svg width={size} height={size}>
        <G stroke={gridLineColor} strokeDasharray="4 5" fill="none">
          <Path d={`M${center} 0V${size}M0 ${center}H${size}`} />
          <Path d={`M0 0L${size} ${size}M${size} 0L0 ${size}`} strokeOpacity={0.5} />
        </G>
      </Svg>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  grid: { borderRadius: radii.card, backgroundColor: colors.canvasColor },
  lines: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // A border on the grid itself would offset the layers from the touch coordinates.
  border: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderColor,
    pointerEvents: 'none',
  },
}));
