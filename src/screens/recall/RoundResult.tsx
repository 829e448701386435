import type { ReactElement } from 'react';

import { getOutcome, OUTCOMES } from '../../components/question/answer';
import { RememberedNote } from '../../components/question/RememberedNote';
import { ResultScreen } from '../../components/ResultScreen';
import type { RecallRound } from '../../domain/learnerState';
import { getRoundScore } from '../../domain/round';

interface RoundResultProps {
  round: RecallRound;
  onClose: () => void;
}

export function RoundResult({ round, onClose }: RoundResultProps): ReactElement {
  const { correctCount, assistedCount, questionCount } = getRoundScore(round);
  const rememberedIds = round.questions
    .filter(({ becameRemembered }) => becameRemembered)
    .map(({ charId }) => charId);

  return (
    <ResultScreen
      title="Round complete"
      score={`${correctCount}/${questionCount}`}
      scoreNote={`${assistedCount} assisted`}
      items={round.questions.map(({ charId, correct, assisted }) => ({
        charId,
        outcome: OUTCOMES[getOutcome(correct, assisted)],
      }))}
      closeLabel="Back to Recall"
      onClose={onClose}
    >
      {rememberedIds.length > 0 && <RememberedNote charIds={rememberedIds} />}
    </ResultScreen>
  );
}
