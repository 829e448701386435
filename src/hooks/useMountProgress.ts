import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useAccessibilitySettings } from './useAccessibilitySettings';

/** Runs from 0 to 1 on the UI thread when the component mounts. With reduced motion it is 1. */
export function useMountProgress(durationMs: number): SharedValue<number> {
  const { isReduceMotionEnabled } = useAccessibilitySettings();
  const progress = useSharedValue(isReduceMotionEnabled ? 1 : 0);

  useEffect(() => {
    // Reanimated reads the system setting once, at launch, so its own check is disabled.
    const config = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(isReduceMotionEnabled ? 1 : withTiming(1, config));
  }, [durationMs, isReduceMotionEnabled, progress]);

  return progress;
}
