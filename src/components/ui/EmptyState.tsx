import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { spacing } from '../../lib/tokens';
import { AppText } from './AppText';

/** In a shorter window, in points at 100% text, the illustration would push the button off screen. */
const MIN_ILLUSTRATED_HEIGHT = 420;

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { textRelativeHeight } = useResponsiveLayout();
  const isIllustrationVisible = textRelativeHeight >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <View style={styles.container}>
      {isIllustrationVisible && <View style={styles.illustration}>{illustration}</View>}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryTextColor" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: 420,
  },
  illustration: { alignItems: 'center' },
  texts: { gap: spacing.xs },
});
