import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTimedProgress } from '../../hooks/useTimedProgress';

const FADE_DURATION_MS = 200;

export function FadeIn({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useTimedProgress(FADE_DURATION_MS);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
