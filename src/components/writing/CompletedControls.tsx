import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { spacing } from '../../lib/tokens';
import { PillButton } from '../ui/PillButton';

interface CompletedControlsProps {
  nextLabel: string;
  onNext: () => void;
  onAgain: () => void;
}

export function CompletedControls({
  nextLabel,
  onNext,
  onAgain,
}: CompletedControlsProps): ReactElement {
  const { isTextLarge } = useResponsiveLayout();
  return (
    <View style={styles.row}>
      <PillButton
        variant="outline"
        icon="refresh"
        label="Again"
        isLabelHidden={isTextLarge}
        onPress={onAgain}
        style={styles.again}
      />
      <PillButton label={nextLabel} hasArrow onPress={onNext} style={styles.next} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  again: { paddingHorizontal: spacing.xl },
  next: { flex: 1 },
});
