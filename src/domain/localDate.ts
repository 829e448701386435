import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from './learnerState';

/** Returns the calendar date of `date` in the device's time zone. */
export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Negative when `to` is earlier than `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(to), parseLocalDate(from));
}

/**
 * Whether a stored `date` counts as the current day. It may be one day after `today`, because
 * travel across time zones can move the local date back.
 */
export function isCurrentDay(date: LocalDate, today: LocalDate): boolean {
  return date === today || date === addLocalDays(today, 1);
}

/** A comparator that sorts the earliest date first. */
export function compareLocalDates(first: LocalDate, second: LocalDate): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
