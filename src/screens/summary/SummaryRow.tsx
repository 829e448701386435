import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CharacterSummary, describeCharacter } from '../../components/character/CharacterSummary';
import { Glyph } from '../../components/character/Glyph';
import { BADGE_LABELS, getBadgeStatus, StageBadge } from '../../components/ui/StageBadge';
import { useLearnerState } from '../../contexts/LearnerContext';
import { getMaskReason } from '../../domain/masking';
import { getProgress } from '../../domain/progress';
import { spacing } from '../../lib/tokens';

export function SummaryRow({ charId }: { charId: string }): ReactElement {
  const { progress, lesson } = useLearnerState();
  const status = getBadgeStatus(getProgress(progress, charId));
  const maskReason = getMaskReason(progress, lesson, charId);

  return (
    <View
      accessible
      role="group"
      aria-label={`${describeCharacter({ charId, maskReason })}, ${BADGE_LABELS[status]}`}
      style={styles.row}
    >
      <Glyph charId={charId} size={40} />
      <View style={styles.details}>
        <CharacterSummary charId={charId} maskReason={maskReason} />
        <StageBadge status={status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
