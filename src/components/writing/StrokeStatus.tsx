import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GuideStyle } from '../../domain/learnerState';
import { isTraceComplete, type TraceSession } from '../../domain/traceSession';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { textVariants } from '../../lib/tokens';
import { AppText } from '../ui/AppText';
import { describeAdvice, describeProgress } from './strokeMessages';

interface StrokeStatusProps {
  session: TraceSession;
  guideStyle: GuideStyle;
  /** `heading` has the counter above the advice; the others have both in one paragraph. */
  variant: 'heading' | 'body' | 'note';
}

/** The stroke counter and the advice. Its height is fixed, so that the canvas never moves. */
export function StrokeStatus({ session, guideStyle, variant }: StrokeStatusProps): ReactElement {
  const { fontScale, isTextLarge } = useResponsiveLayout();
  const progress = describeProgress(session);
  const advice = describeAdvice(session, guideStyle);
  const progressColor = isTraceComplete(session) ? 'accentTextColor' : 'primaryTextColor';
  const adviceColor = session.pendingStroke.failureReason
    ? 'warningTextColor'
    : 'secondaryTextColor';

  const lineCount = isTextLarge ? 3 : 2;
  const minHeight = lineCount * Math.ceil(textVariants[variant].lineHeight * fontScale);

  if (variant === 'heading') {
    return (
      <View accessible>
        <AppText variant="title" color={progressColor}>
          {progress}
        </AppText>
        <AppText color={adviceColor} style={{ minHeight }}>
          {advice}
        </AppText>
      </View>
    );
  }

  return (
    <View style={[styles.paragraph, { minHeight }]}>
      <AppText
        variant={variant}
        color={adviceColor}
        isCentered
        numberOfLines={lineCount}
        adjustsFontSizeToFit
        minimumFontScale={0.7}
      >
        <AppText variant={`${variant}Strong`} color={progressColor}>
          {progress}
        </AppText>
        {advice !== null && ` · ${advice}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { justifyContent: 'center' },
});
