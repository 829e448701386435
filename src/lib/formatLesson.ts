import type { LessonItem } from '../domain/learnerState';

/** "3 new, 2 to review", where `reviewLabel` is "to review". A count of zero is left out. */
export function formatLessonMix(items: readonly LessonItem[], reviewLabel: string): string {
  const newCount = items.filter(({ kind }) => kind === 'new').length;
  const reviewCount = items.length - newCount;
  return [newCount > 0 && `${newCount} new`, reviewCount > 0 && `${reviewCount} ${reviewLabel}`]
    .filter(Boolean)
    .join(', ');
}
