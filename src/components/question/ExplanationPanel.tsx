import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLearnerState } from '../../contexts/LearnerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../contexts/TodayContext';
import { getCharacter } from '../../data/catalog';
import { selectComparison } from '../../domain/comparison';
import { getMaskReason } from '../../domain/masking';
import { getProgress } from '../../domain/progress';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { formatDaysUntil } from '../../lib/formatDate';
import { spacing } from '../../lib/tokens';
import { CharacterNotes } from '../character/CharacterNotes';
import { CharacterReading } from '../character/CharacterReading';
import { LookAlikeComparison } from '../character/LookAlikeComparison';
import { AppText } from '../ui/AppText';
import { FadeIn } from '../ui/FadeIn';
import { Icon } from '../ui/Icon';
import { SectionCard } from '../ui/SectionCard';
import { type AnsweredQuestion, getOutcome, OUTCOMES } from './answer';
import { RememberedNote } from './RememberedNote';
import { UnaidedDays } from './UnaidedDays';

export function ExplanationPanel({ answer }: { answer: AnsweredQuestion }): ReactElement {
  const { charId, chosenId, assisted, becameRemembered } = answer;
  const { accessibility, haptics } = useServices();
  const today = useToday();
  const { progress: progressById, lesson } = useLearnerState();
  const outcomeRef = useScreenReaderFocus();

  const character = getCharacter(charId);
  const { dueDate, unaidedCorrectDays } = getProgress(progressById, charId);
  const comparison = selectComparison(character, chosenId, lesson);
  const outcome = OUTCOMES[getOutcome(chosenId === charId, assisted)];
  const chosen = getCharacter(chosenId);
  const isChoiceNamed =
    chosenId !== charId &&
    chosenId !== comparison?.charId &&
    getMaskReason(progressById, lesson, chosenId) === null;

  useEffect(() => {
    accessibility.announce(`${outcome.label}. ${character.id} means ${character.meaning}.`);
    if (becameRemembered) haptics.playCharacterCompleted();
  }, [accessibility, becameRemembered, character, haptics, outcome]);

  return (
    <FadeIn>
      <SectionCard style={styles.card}>
        <View style={styles.summary}>
          <View ref={outcomeRef} accessible style={styles.outcome}>
            <View style={styles.outcomeTitle}>
              <Icon name={outcome.icon} size={22} color={outcome.color} />
              <AppText variant="heading" color={outcome.color} style={styles.outcome}>
                {outcome.label}
              </AppText>
            </View>
            <AppText variant="note" color="secondaryTextColor">
              It comes back {formatDaysUntil(dueDate ?? today, today)}.
            </AppText>
          </View>
          <UnaidedDays dayCount={unaidedCorrectDays.length} />
        </View>
        {becameRemembered && <RememberedNote charIds={[charId]} />}
        <CharacterReading character={character} />
        {isChoiceNamed && (
          <AppText variant="note" color="secondaryTextColor">
            You chose <AppText>{chosenId}</AppText> {chosen.pinyin} · {chosen.meaning}
          </AppText>
        )}
        {comparison && <LookAlikeComparison charId={charId} comparison={comparison} />}
        <CharacterNotes character={character} />
      </SectionCard>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  outcome: { flexShrink: 1 },
  outcomeTitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
