import { type ReactElement, useEffect } from 'react';

import { AppText } from '../../components/ui/AppText';
import { FadeIn } from '../../components/ui/FadeIn';
import { PillButton } from '../../components/ui/PillButton';
import type { ReminderProblem } from '../../contexts/reminderController';
import { useServices } from '../../contexts/ServicesContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../lib/tokens';

const MESSAGES: Record<ReminderProblem, string> = {
  permissionDenied:
    'Notifications are off for Inkday. Allow them in system settings, then turn the reminder on.',
  scheduleFailed: 'The reminder could not be set. Turn it on to try again.',
  timeChangeFailed: 'The time could not be changed, so the reminder keeps its previous time.',
  cancelFailed: 'The reminder could not be turned off. Try again.',
};

export function ReminderNotice({ problem }: { problem: ReminderProblem }): ReactElement {
  const styles = useStyles();
  const { accessibility, systemSettings } = useServices();
  const message = MESSAGES[problem];

  useEffect(() => accessibility.announce(message), [accessibility, message]);

  return (
    <FadeIn style={styles.notice}>
      <AppText variant="note" color="warningTextColor">
        {message}
      </AppText>
      {problem === 'permissionDenied' && (
        <PillButton isSmall label="Open system settings" onPress={() => systemSettings.open()} />
      )}
    </FadeIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    gap: spacing.md,
    marginBottom: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.warningBackgroundColor,
  },
}));
