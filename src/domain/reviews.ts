import type { Character } from './character';
import type { CharacterProgress, LearnerState, LocalDate } from './learnerState';
import { addLocalDays, compareLocalDates } from './localDate';
import { getIncludedCharacters } from './studySet';

const FORECAST_DAY_COUNT = 7;

type ScheduledProgress = CharacterProgress & { dueDate: LocalDate };

/** Returns the records of the included characters that are due, earliest `dueDate` first. */
export function getDueProgress(
  state: LearnerState,
  characters: readonly Character[],
  today: LocalDate,
): CharacterProgress[] {
  return getSchedule(state, characters).filter(({ dueDate }) => dueDate <= today);
}

/** Returns the included characters that are due: missed ones first, then by `dueDate`. */
export function getDueIds(
  state: LearnerState,
  characters: readonly Character[],
  today: LocalDate,
): string[] {
  const due = getDueProgress(state, characters, today);
  return [
    ...due.filter(({ lastMissedDate }) => lastMissedDate !== null),
    ...due.filter(({ lastMissedDate }) => lastMissedDate === null),
  ].map(({ charId }) => charId);
}

/** Returns the earliest `dueDate` after `today`. */
export function getNextDueDate(
  state: LearnerState,
  characters: readonly Character[],
  today: LocalDate,
): LocalDate | null {
  return getSchedule(state, characters).find(({ dueDate }) => dueDate > today)?.dueDate ?? null;
}

/** Covers seven days from `today`, which also counts the overdue characters. */
export function getReviewForecast(
  state: LearnerState,
  characters: readonly Character[],
  today: LocalDate,
): { date: LocalDate; dueCount: number }[] {
  const dueDates = getSchedule(state, characters).map(({ dueDate }) =>
    dueDate < today ? today : dueDate,
  );
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayOffset) => {
    const date = addLocalDays(today, dayOffset);
    return { date, dueCount: dueDates.filter((dueDate) => dueDate === date).length };
  });
}

/** Returns the records of the included, traced characters by `dueDate`, then by `userOrder`. */
function getSchedule(state: LearnerState, characters: readonly Character[]): ScheduledProgress[] {
  return getIncludedCharacters(state.studySet, state.settings.level, characters)
    .map(({ id }) => state.progress[id])
    .filter(isScheduled)
    .sort((first, second) => compareLocalDates(first.dueDate, second.dueDate));
}

function isScheduled(progress: CharacterProgress | undefined): progress is ScheduledProgress {
  return progress !== undefined && progress.traced && progress.dueDate !== null;
}
