import type { Character } from './character';
import type { LearnerState, RecallQuestion, RecallRound } from './learnerState';
import { isTraced } from './progress';
import { getIncludedCharacters } from './studySet';

export const MIN_ROUND_CHARACTER_COUNT = 3;

export interface RoundScore {
  correctCount: number;
  /** Correct answers that used the hint, which `correctCount` includes. */
  assistedCount: number;
  questionCount: number;
}

/** Returns the characters that are included and traced. */
export function getTracedIds(state: LearnerState, characters: readonly Character[]): string[] {
  return getIncludedCharacters(state.studySet, state.settings.level, characters)
    .map(({ id }) => id)
    .filter((id) => isTraced(state.progress, id));
}

/** Only the newest round can be unfinished. */
export function findUnfinishedRound(rounds: readonly RecallRound[]): RecallRound | undefined {
  const newestRound = rounds.at(-1);
  return newestRound?.finished ? undefined : newestRound;
}

export function findLastFinishedRound(rounds: readonly RecallRound[]): RecallRound | undefined {
  return rounds.filter(({ finished }) => finished).at(-1);
}

export function isAnswered(question: RecallQuestion): boolean {
  return question.chosen !== null;
}

/** Returns the index of the first unanswered question, or -1. */
export function getNextQuestionIndex(round: RecallRound): number {
  return round.questions.findIndex((question) => !isAnswered(question));
}

export function getRoundScore(round: RecallRound): RoundScore {
  const correctQuestions = round.questions.filter(({ correct }) => correct);
  return {
    correctCount: correctQuestions.length,
    assistedCount: correctQuestions.filter(({ assisted }) => assisted).length,
    questionCount: round.questions.length,
  };
}

/** Replaces the questions of the unfinished `round`, which finishes once all are answered. */
export function setRoundQuestions(
  state: LearnerState,
  round: RecallRound,
  questions: readonly RecallQuestion[],
): LearnerState {
  const updatedRound = { ...round, questions, finished: questions.every(isAnswered) };
  return { ...state, rounds: state.rounds.slice(0, -1).concat(updatedRound) };
}
