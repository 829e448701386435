import { format } from 'date-fns/format';

import type { LocalDate } from '../domain/learnerState';
import { countDaysBetween, parseLocalDate } from '../domain/localDate';

/** "Sunday, 10 January" */
export function formatLongDate(date: LocalDate): string {
  return format(parseLocalDate(date), 'EEEE, d MMMM');
}

/** "Sun" */
export function formatShortWeekday(date: LocalDate): string {
  return format(parseLocalDate(date), 'EEE');
}

/** "Today", "Tomorrow", "Yesterday" or "Wed, 13 January" */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return 'Yesterday';
    case 0:
      return 'Today';
    case 1:
      return 'Tomorrow';
    default:
      return format(parseLocalDate(date), 'EEE, d MMMM');
  }
}

/** "tomorrow" or "in 3 days", for use inside a sentence. `date` is after `today`. */
export function formatDaysUntil(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  return dayCount <= 1 ? 'tomorrow' : `in ${dayCount} days`;
}
