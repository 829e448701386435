import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Text } from 'react-native-svg';

import { useColors } from '../../contexts/ThemeContext';
import type { Point } from '../../domain/character';
import { useTimedProgress } from '../../hooks/useTimedProgress';
import { toCanvasPoint } from '../../lib/canvasGeometry';
import { fontFamilies } from '../../lib/tokens';

/** The halo's diameter as a fraction of the canvas. */
const RELATIVE_SIZE = 0.115;
const MIN_SIZE = 22;
const SHAKE_DURATION_MS = 320;
const SHAKE_CYCLE_COUNT = 3;
const SHAKE_AMPLITUDE = 7;

interface StartDotProps {
  position: Point;
  strokeNumber: number;
  canvasSize: number;
  /** Shakes once. Change the `key` to shake again. */
  isShaking?: boolean;
}

export function StartDot({
  position,
  strokeNumber,
  canvasSize,
  isShaking = false,
}: StartDotProps): ReactElement {
  const colors = useColors();
  const size = Math.max(canvasSize * RELATIVE_SIZE, MIN_SIZE);
  const [x, y] = toCanvasPoint(position, canvasSize);
  const frame = { left: x - size / 2, top: y - size / 2, width: size, height: size };

  const progress = useTimedProgress(SHAKE_DURATION_MS, isShaking);
  const shakeStyle = useAnimatedStyle(() => {
    const wave = Math.sin(progress.get() * SHAKE_CYCLE_COUNT * 2 * Math.PI);
    return { transform: [{ translateX: wave * SHAKE_AMPLITUDE * (1 - progress.get()) }] };
  });

  return (
    <Animated.View aria-hidden testID="start-dot" style={[styles.dot, frame, shakeStyle]}>
      <Svg width={size} height={size} viewBox="-22 -22 44 44">
        <Circle r={22} fill={colors.accentFillColor} fillOpacity={0.25} />
        <Circle
          r={15}
          fill={colors.accentFillColor}
          stroke={colors.accentTextColor}
          strokeWidth={2}
        />
        <Text
          y={6}
          textAnchor="middle"
          fontFamily={fontFamilies.bold}
          fontSize={17}
          fill={colors.accentFillTextColor}
        >
          {strokeNumber}
        </Text>
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', pointerEvents: 'none' },
});
