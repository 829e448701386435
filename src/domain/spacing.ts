import type { Attempt, CharacterProgress, LocalDate } from './learnerState';
import { addLocalDays, isCurrentDay } from './localDate';
import { mergeChanges } from './structuralSharing';

export const REMEMBERED_DAY_COUNT = 3;
export const MAX_UNAIDED_DAY_COUNT = 30;

const MIN_INTERVAL_DAYS = 1;
const MAX_INTERVAL_DAYS = 60;
const INTERVAL_GROWTH_FACTOR = 2.5;

export type Answer = Pick<Attempt, 'correct' | 'assisted'>;

export function applyAnswer(
  progress: CharacterProgress,
  answer: Answer,
  today: LocalDate,
): CharacterProgress {
  const answered = applyOutcome(progress, answer, today);
  const intervalDays = Math.min(
    MAX_INTERVAL_DAYS,
    Math.max(MIN_INTERVAL_DAYS, Math.round(answered.intervalDays)),
  );
  return mergeChanges(progress, {
    ...answered,
    stage: answered.unaidedCorrectDays.length >= REMEMBERED_DAY_COUNT ? 'remembered' : 'practicing',
    // A question implies a completed trace, even when the write of that trace was lost.
    traced: true,
    intervalDays,
    dueDate: addLocalDays(today, intervalDays),
    lastReviewed: today,
  });
}

function applyOutcome(
  progress: CharacterProgress,
  { correct, assisted }: Answer,
  today: LocalDate,
): CharacterProgress {
  if (!correct) {
    return {
      ...progress,
      intervalDays: MIN_INTERVAL_DAYS,
      lapses: progress.lapses + 1,
      lastMissedDate: today,
    };
  }
  if (assisted || progress.unaidedCorrectDays.includes(today)) {
    return progress;
  }

  const unaidedCorrectDays = [...progress.unaidedCorrectDays, today]
    .sort()
    .slice(-MAX_UNAIDED_DAY_COUNT);
  if (progress.lastMissedDate !== null && isCurrentDay(progress.lastMissedDate, today)) {
    return { ...progress, unaidedCorrectDays };
  }
  return {
    ...progress,
    unaidedCorrectDays,
    intervalDays: progress.intervalDays * INTERVAL_GROWTH_FACTOR,
    lastMissedDate: null,
  };
}
