import { recordAttempt } from './attempts';
import type { TransitionContext } from './learnerAction';
import type { LearnerState, RecallQuestion, RecallRound } from './learnerState';
import { hasBecomeRemembered } from './progress';
import { selectRandomItem } from './random';
import { findUnfinishedRound, getNextQuestionIndex, setRoundQuestions } from './round';

interface QuestionKey {
  roundId: number;
  questionIndex: number;
}

interface OpenQuestion {
  round: RecallRound;
  question: RecallQuestion;
}

export function requestRoundHint(
  state: LearnerState,
  key: QuestionKey,
  { random }: TransitionContext,
): LearnerState {
  const open = findOpenQuestion(state, key);
  if (!open || open.question.assisted) {
    return state;
  }
  const distractors = open.question.options.filter((id) => id !== open.question.charId);
  const removedOption = selectRandomItem(distractors, random) ?? null;
  return updateQuestion(state, open, { assisted: true, removedOption });
}

export function answerRoundQuestion(
  state: LearnerState,
  { chosenId, ...key }: QuestionKey & { chosenId: string },
  context: TransitionContext,
): LearnerState {
  const open = findOpenQuestion(state, key);
  if (!open?.question.options.includes(chosenId) || chosenId === open.question.removedOption) {
    return state;
  }
  const { charId, assisted } = open.question;
  const correct = chosenId === charId;
  const answeredState = recordAttempt(
    state,
    { charId, source: 'recall_round', correct, assisted },
    context,
  );
  const becameRemembered = hasBecomeRemembered(state.progress, answeredState.progress, charId);
  return updateQuestion(answeredState, open, { chosen: chosenId, correct, becameRemembered });
}

/** Returns `undefined` unless the key names the next question of the unfinished round. */
function findOpenQuestion(
  state: LearnerState,
  { roundId, questionIndex }: QuestionKey,
): OpenQuestion | undefined {
  const round = findUnfinishedRound(state.rounds);
  if (round?.id !== roundId || getNextQuestionIndex(round) !== questionIndex) {
    return undefined;
  }
  const question = round.questions[questionIndex];
  return question && { round, question };
}

function updateQuestion(
  state: LearnerState,
  { round, question }: OpenQuestion,
  changes: Partial<RecallQuestion>,
): LearnerState {
  const questions = round.questions.map((other) =>
    other === question ? { ...question, ...changes } : other,
  );
  return setRoundQuestions(state, round, questions);
}
