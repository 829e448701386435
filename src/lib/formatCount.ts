import { REMEMBERED_DAY_COUNT } from '../domain/spacing';

export const MAX_SHOWN_DUE_COUNT = 20;

/** "1 stroke", "4 strokes" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Caps the number, so that a backlog does not discourage the learner. */
export function formatDueCount(dueCount: number): string {
  return dueCount > MAX_SHOWN_DUE_COUNT ? `${MAX_SHOWN_DUE_COUNT}+` : String(dueCount);
}

/** "6 are ready for review" */
export function formatReadyCount(dueCount: number): string {
  return `${formatDueCount(dueCount)} ${dueCount === 1 ? 'is' : 'are'} ready for review`;
}

/** "2 of 3 days" */
export function formatUnaidedDays(dayCount: number): string {
  return `${Math.min(dayCount, REMEMBERED_DAY_COUNT)} of ${REMEMBERED_DAY_COUNT} days`;
}
