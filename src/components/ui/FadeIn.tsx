import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useMountProgress } from '../../hooks/useMountProgress';

const FADE_DURATION_MS = 200;

export function FadeIn({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useMountProgress(FADE_DURATION_MS);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
