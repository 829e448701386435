import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GridGlyph } from '../../components/character/GridGlyph';
import type { AnsweredQuestion } from '../../components/question/answer';
import { getOptionStatus } from '../../components/question/OptionCard';
import { QuestionLayout } from '../../components/question/QuestionLayout';
import { AppText } from '../../components/ui/AppText';
import { useLearnerStore } from '../../contexts/LearnerContext';
import { getCharacter } from '../../data/catalog';
import type { Character } from '../../domain/character';
import type { PendingCheck } from '../../domain/learnerState';
import { hasBecomeRemembered } from '../../domain/progress';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { spacing } from '../../lib/tokens';
import { MeaningHint } from './MeaningHint';
import { MeaningOption } from './MeaningOption';

const GLYPH_HEIGHT_RATIO = 0.26;
const ANSWERED_GLYPH_SIZE = 104;
const ANSWERED_TABLET_GLYPH_SIZE = 200;

interface MeaningCheckProps {
  character: Character;
  /** The check as it was when the screen opened. The stored one is removed by the answer. */
  check: PendingCheck;
  header: ReactElement;
  nextLabel: string;
  onNext: () => void;
}

export function MeaningCheck({
  character,
  check,
  ...layoutProps
}: MeaningCheckProps): ReactElement {
  const store = useLearnerStore();
  const { height, isTablet, isTextLarge } = useResponsiveLayout();
  const [isAssisted, setIsAssisted] = useState(check.assisted);
  const [answer, setAnswer] = useState<AnsweredQuestion | null>(null);
  const charId = character.id;

  const requestHint = (): void => {
    store.dispatch({ type: 'requestCheckHint', charId });
    setIsAssisted(true);
  };

  const submitAnswer = (chosenId: string): void => {
    const previousProgress = store.getState().progress;
    const { progress } = store.dispatch({ type: 'answerCheck', charId, chosenId });
    const becameRemembered = hasBecomeRemembered(previousProgress, progress, charId);
    // Two taps can arrive before the next render. The store keeps the first, and so does this.
    setAnswer((first) => first ?? { charId, chosenId, assisted: isAssisted, becameRemembered });
  };

  const options = check.options.map((optionId, optionIndex) => {
    const status = getOptionStatus(optionId, charId, answer?.chosenId ?? null);
    return (
      (isTablet || status !== 'dismissed') && (
        <MeaningOption
          key={optionId}
          optionIndex={optionIndex}
          meaning={getCharacter(optionId).meaning}
          status={status}
          onPress={() => submitAnswer(optionId)}
        />
      )
    );
  });

  return (
    <QuestionLayout
      {...layoutProps}
      answer={answer}
      prompt={
        answer ? (
          <View style={isTextLarge ? styles.prompt : styles.answeredPrompt}>
            <GridGlyph
              charId={charId}
              size={isTablet ? ANSWERED_TABLET_GLYPH_SIZE : ANSWERED_GLYPH_SIZE}
            />
            <View style={[styles.answeredOptions, !isTextLarge && styles.besideGlyph]}>
              {options}
            </View>
          </View>
        ) : (
          <View style={styles.prompt}>
            <GridGlyph charId={charId} size={Math.round(height * GLYPH_HEIGHT_RATIO)} />
            <AppText role="heading" variant="subtitle" isCentered>
              What does it mean?
            </AppText>
          </View>
        )
      }
      options={!answer && options}
      hint={<MeaningHint character={character} isShown={isAssisted} onRequest={requestHint} />}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: spacing.md },
  answeredPrompt: { flexDirection: 'row', gap: spacing.md },
  answeredOptions: { alignSelf: 'stretch', justifyContent: 'center', gap: spacing.sm },
  besideGlyph: { flex: 1 },
});
