import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '../../components/character/Glyph';
import { ASSISTED_NOTE } from '../../components/question/answer';
import { getOptionStatus, OptionCard } from '../../components/question/OptionCard';
import { QuestionLayout } from '../../components/question/QuestionLayout';
import { SessionHeader } from '../../components/SessionHeader';
import { AppText } from '../../components/ui/AppText';
import { EmptyTile } from '../../components/ui/EmptyTile';
import { PillButton } from '../../components/ui/PillButton';
import { SectionCard } from '../../components/ui/SectionCard';
import { useLearnerStore } from '../../contexts/LearnerContext';
import { useServices } from '../../contexts/ServicesContext';
import { getCharacter } from '../../data/catalog';
import type { RecallQuestion, RecallRound } from '../../domain/learnerState';
import { isAnswered } from '../../domain/round';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { sizes, spacing } from '../../lib/tokens';

const PROMPT_HEIGHT_RATIO = 0.2;

interface RoundQuestionProps {
  round: RecallRound;
  question: RecallQuestion;
  questionIndex: number;
  onNext: () => void;
}

export function RoundQuestion({
  round,
  question,
  questionIndex,
  onNext,
}: RoundQuestionProps): ReactElement {
  const { dispatch } = useLearnerStore();
  const { accessibility } = useServices();
  const { height, isTablet } = useResponsiveLayout();
  const { charId, chosen, assisted, becameRemembered, removedOption } = question;
  const answer = chosen === null ? null : { charId, chosenId: chosen, assisted, becameRemembered };
  // On a phone the answered question shrinks, to leave room for its explanation.
  const isCondensed = answer !== null && !isTablet;
  const target = { roundId: round.id, questionIndex };

  const requestHint = (): void => {
    dispatch({ type: 'requestRoundHint', ...target });
    accessibility.announce(`One wrong choice removed. ${ASSISTED_NOTE}`);
  };

  const header = (
    <SessionHeader
      title="Test my recall"
      position={`Question ${questionIndex + 1} of ${round.questions.length}`}
      steps={round.questions.map(isAnswered)}
    />
  );

  const prompt = (
    <SectionCard
      accessible
      style={[styles.prompt, !isCondensed && { minHeight: height * PROMPT_HEIGHT_RATIO }]}
    >
      {!isCondensed && (
        <AppText variant="note" color="secondaryTextColor" isCentered>
          Which character means
        </AppText>
      )}
      <AppText testID="question-meaning" variant={isCondensed ? 'subtitle' : 'display'} isCentered>
        {getCharacter(charId).meaning}
      </AppText>
    </SectionCard>
  );

  const options = (
    <View style={styles.options}>
      {question.options.map((optionId) => (
        <View key={optionId} style={styles.optionSlot}>
          {optionId === removedOption ? (
            <EmptyTile style={styles.removedOption} />
          ) : (
            <OptionCard
              label={optionId}
              status={getOptionStatus(optionId, charId, chosen)}
              onPress={() =>
                dispatch({ type: 'answerRoundQuestion', ...target, chosenId: optionId })
              }
              style={[styles.option, isCondensed ? styles.condensedOption : styles.fullOption]}
            >
              <Glyph charId={optionId} size={isCondensed ? 60 : '70%'} />
            </OptionCard>
          )}
        </View>
      ))}
    </View>
  );

  const hint = (
    <View style={styles.hint}>
      {assisted ? (
        <AppText variant="note" color="secondaryTextColor" isCentered>
          {ASSISTED_NOTE}
        </AppText>
      ) : (
        <PillButton
          variant="text"
          icon="bulb-outline"
          label="Hint: remove one"
          onPress={requestHint}
        />
      )}
    </View>
  );

  return (
    <QuestionLayout
      header={header}
      prompt={prompt}
      options={options}
      hint={hint}
      answer={answer}
      nextLabel={round.finished ? 'See result' : 'Next'}
      onNext={onNext}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  hint: { justifyContent: 'center', minHeight: sizes.minTouchTarget },
  options: { flexDirection: 'row', gap: spacing.md },
  optionSlot: { flex: 1 },
  removedOption: { flex: 1 },
  option: { alignItems: 'center', justifyContent: 'center' },
  fullOption: { aspectRatio: 0.9 },
  condensedOption: { height: 88 },
});
