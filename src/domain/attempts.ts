import { appendRecord, getNextId, MAX_ATTEMPT_COUNT } from './history';
import type { TransitionContext } from './learnerAction';
import type { Attempt, LearnerState } from './learnerState';
import { getProgress, setProgress } from './progress';
import { applyAnswer } from './spacing';

/** Stores an answer from either kind of question, and reschedules its character. */
export function recordAttempt(
  state: LearnerState,
  answer: Omit<Attempt, 'id' | 'at'>,
  { today, timestamp }: TransitionContext,
): LearnerState {
  const progress = applyAnswer(getProgress(state.progress, answer.charId), answer, today);
  const attempt = { id: getNextId(state.attempts), at: timestamp, ...answer };
  return {
    ...state,
    progress: setProgress(state.progress, progress),
    attempts: appendRecord(state.attempts, attempt, MAX_ATTEMPT_COUNT),
  };
}
