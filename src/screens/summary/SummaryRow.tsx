import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '../../components/character/Glyph';
import { AppText } from '../../components/ui/AppText';
import { BADGE_LABELS, getBadgeStatus, StageBadge } from '../../components/ui/StageBadge';
import { useLearnerSelector } from '../../contexts/LearnerContext';
import { getCharacter } from '../../data/catalog';
import { getProgress } from '../../domain/progress';
import { spacing } from '../../lib/tokens';

export function SummaryRow({ charId }: { charId: string }): ReactElement {
  const { pinyin, meaning } = getCharacter(charId);
  const status = useLearnerSelector((state) => getBadgeStatus(getProgress(state.progress, charId)));

  return (
    <View
      accessible
      role="group"
      aria-label={`${charId}, ${pinyin}, ${meaning}, ${BADGE_LABELS[status]}`}
      style={styles.row}
    >
      <Glyph charId={charId} size={40} />
      <View style={styles.details}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{pinyin}</AppText>
          <AppText variant="note" color="secondaryTextColor">
            {meaning}
          </AppText>
        </View>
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
  texts: { flexGrow: 1, flexShrink: 1 },
});
