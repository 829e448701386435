import { type ReactElement, useEffect, useState } from 'react';

import { useLearnerSelector } from '../../contexts/LearnerContext';
import { getNextQuestionIndex } from '../../domain/round';
import type { RootScreenProps } from '../../navigation/routes';
import { RoundQuestion } from './RoundQuestion';
import { RoundResult } from './RoundResult';

export function RecallRoundScreen({
  navigation,
  route,
}: RootScreenProps<'RecallRound'>): ReactElement | null {
  const { roundId } = route.params;
  const round = useLearnerSelector((state) => state.rounds.find(({ id }) => id === roundId));
  // The index stays on an answered question while its explanation is shown.
  const [questionIndex, setQuestionIndex] = useState(round ? getNextQuestionIndex(round) : 0);

  // A successful storage retry can replace the rounds that were played while they were unreadable.
  useEffect(() => {
    if (!round) navigation.goBack();
  }, [navigation, round]);
  if (!round) return null;

  const question = round.questions[questionIndex];
  if (!question) {
    return (
      <RoundResult round={round} onClose={() => navigation.popTo('Tabs', { screen: 'Recall' })} />
    );
  }
  return (
    <RoundQuestion
      key={questionIndex}
      round={round}
      question={question}
      questionIndex={questionIndex}
      onNext={() => setQuestionIndex(getNextQuestionIndex(round))}
    />
  );
}
