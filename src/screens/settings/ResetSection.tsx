import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '../../components/ui/Dialog';
import { DoubleTapGuard } from '../../components/ui/DoubleTapGuard';
import { ListRow } from '../../components/ui/ListRow';
import { PillButton } from '../../components/ui/PillButton';
import { RowGroup } from '../../components/ui/RowGroup';
import { useLearnerStore } from '../../contexts/LearnerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { spacing } from '../../lib/tokens';
import { InfoItem } from './InfoItem';

export function ResetSection(): ReactElement {
  const navigation = useNavigation();
  const { accessibility } = useServices();
  const { dispatch } = useLearnerStore();
  const [isConfirming, setIsConfirming] = useState(false);
  const { isLandscape, isTextLarge } = useResponsiveLayout();
  const hasButtonRow = isLandscape && !isTextLarge;
  const buttonStyle = hasButtonRow && styles.rowButton;
  const closeDialog = (): void => setIsConfirming(false);

  function resetProgress(): void {
    closeDialog();
    dispatch({ type: 'resetProgress' });
    accessibility.announce('Your progress has been reset');
    navigation.navigate('Tabs', { screen: 'Today' });
  }

  const buttons = (
    <DoubleTapGuard style={[styles.buttons, hasButtonRow && styles.buttonRow]}>
      <PillButton
        variant="destructive"
        label="Erase my progress"
        onPress={resetProgress}
        style={buttonStyle}
      />
      <PillButton variant="outline" label="Cancel" onPress={closeDialog} style={buttonStyle} />
    </DoubleTapGuard>
  );

  return (
    <View>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          label="Reset progress"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <Dialog
        title="Reset progress?"
        isVisible={isConfirming}
        onDismiss={closeDialog}
        footer={buttons}
      >
        <InfoItem
          icon="trash-outline"
          isMuted
          title="What goes"
          text="Every character’s stage and review dates, today’s lesson, your answers and your recall rounds. This cannot be undone."
        />
        <InfoItem
          icon="checkmark"
          title="What stays"
          text="Your settings, your reminder, and your study set with its order."
        />
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row-reverse' },
  rowButton: { flex: 1 },
});
