import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { useColors } from '../../contexts/ThemeContext';
import type { Polyline } from '../../domain/character';
import { getPathLength } from '../../domain/stroke/geometry';
import { useAccessibilitySettings } from '../../hooks/useAccessibilitySettings';
import { useTimedProgress } from '../../hooks/useTimedProgress';
import { DatasetSvg } from '../character/DatasetSvg';
import { StrokeFill } from '../character/StrokeFill';

const BASE_DURATION_MS = 700;
const DURATION_PER_UNIT_MS = 1.2;

/** The stroke fills until this fraction of the duration, holds, and then fades. */
const FILL_END = 0.7;
const FADE_START = 0.85;

/** With reduced motion the stroke stays tinted, faintly enough for the arrow to show over it. */
const STATIC_OPACITY = 0.35;

/** Writes one stroke once. Change the `key` to play it again. */
export function StrokeDemonstration({
  outline,
  median,
}: {
  outline: string;
  median: Polyline;
}): ReactElement {
  const colors = useColors();
  const { isReduceMotionEnabled } = useAccessibilitySettings();
  const progress = useTimedProgress(
    BASE_DURATION_MS + getPathLength(median) * DURATION_PER_UNIT_MS,
  );
  const fillProgress = useDerivedValue(() => progress.get() / FILL_END);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isReduceMotionEnabled
      ? STATIC_OPACITY
      : interpolate(progress.get(), [0, FADE_START, 1], [1, 1, 0]),
  }));

  return (
    <Animated.View testID="stroke-demonstration" style={[styles.layer, fadeStyle]}>
      <DatasetSvg>
        <StrokeFill
          outline={outline}
          median={median}
          color={colors.highlightedStrokeColor}
          progress={fillProgress}
        />
      </DatasetSvg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
