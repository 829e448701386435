import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAccessibilitySettings } from '../../hooks/useAccessibilitySettings';
import { radii, spacing } from '../../lib/tokens';
import { AppText } from './AppText';

interface DialogProps {
  title: string;
  isVisible: boolean;
  /** Called for a tap outside, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** The buttons, which stay visible while the content scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

export function Dialog({
  title,
  isVisible,
  onDismiss,
  footer,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isReduceMotionEnabled } = useAccessibilitySettings();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      animationType={isReduceMotionEnabled ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View onAccessibilityEscape={onDismiss} style={styles.card}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="subtitle" isCentered>
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrimColor,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    marginVertical: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.cardColor,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: 20,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  footer: { padding: 20, paddingTop: spacing.md },
}));
