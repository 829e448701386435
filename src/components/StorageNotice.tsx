import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLearnerStore } from '../contexts/LearnerContext';
import { useServices } from '../contexts/ServicesContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import { spacing } from '../lib/tokens';
import type { StorageProblem } from '../storage/learnerStore';
import { AppText } from './ui/AppText';
import { Icon } from './ui/Icon';
import { IconButton } from './ui/IconButton';
import { PillButton } from './ui/PillButton';

const MESSAGES: Record<StorageProblem, string> = {
  readFailed: 'Your saved data is safe but did not open. New practice may not be saved.',
  newerVersion: 'Your saved data needs a newer Inkday. New practice may not be saved.',
  writeFailed: 'Your latest changes are not saved yet. Is the device full?',
  dataDamaged: 'Some saved data was damaged and has been set aside.',
};

export function StorageNotice({ problem }: { problem: StorageProblem }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTextLarge } = useResponsiveLayout();
  const { accessibility } = useServices();
  const { retryStorage, dismissStorageProblem } = useLearnerStore();
  const message = MESSAGES[problem];

  useEffect(() => accessibility.announce(message), [accessibility, message]);

  const insetStyle = {
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };

  return (
    <View style={[styles.notice, insetStyle]}>
      {!isTextLarge && <Icon name="warning" color="warningTextColor" />}
      <AppText
        role="alert"
        variant={isTextLarge ? 'caption' : 'note'}
        color="warningTextColor"
        style={styles.message}
      >
        {message}
      </AppText>
      {problem === 'dataDamaged' ? (
        <IconButton icon="close" label="Dismiss" onPress={dismissStorageProblem} />
      ) : (
        <PillButton
          variant="outline"
          icon="refresh"
          label="Try again"
          isSmall
          isLabelHidden={isTextLarge}
          onPress={() => void retryStorage()}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    backgroundColor: colors.warningBackgroundColor,
  },
  message: { flex: 1 },
  button: { paddingHorizontal: spacing.md, borderColor: colors.warningTextColor },
}));
