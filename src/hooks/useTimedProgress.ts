import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useAccessibilitySettings } from './useAccessibilitySettings';

/** Reanimated reads the reduced-motion setting once, at launch, so its own check is disabled. */
export const LINEAR_TIMING = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/**
 * Runs from 0 to 1 on the UI thread once the component is mounted and `isStarted` is true.
 * With reduced motion it jumps to 1.
 */
export function useTimedProgress(durationMs: number, isStarted = true): SharedValue<number> {
  const { isReduceMotionEnabled } = useAccessibilitySettings();
  const progress = useSharedValue(isStarted && isReduceMotionEnabled ? 1 : 0);

  useEffect(() => {
    if (!isStarted) progress.set(0);
    else if (isReduceMotionEnabled) progress.set(1);
    else progress.set(withTiming(1, { ...LINEAR_TIMING, duration: durationMs }));
  }, [durationMs, isReduceMotionEnabled, isStarted, progress]);

  return progress;
}
