import {
  buildProgressById,
  buildState,
  TEST_CHARACTERS,
  TODAY,
  YESTERDAY,
} from '../../test/support/builders';
import { getDueIds, getNextDueDate, getReviewForecast } from './reviews';

const state = buildState({
  excludedIds: 'FG',
  progress: {
    ...buildProgressById('AF?', { dueDate: TODAY }),
    ...buildProgressById('B', { dueDate: '2026-03-01' }),
    ...buildProgressById('C', { dueDate: TODAY, lastMissedDate: YESTERDAY }),
    ...buildProgressById('G', { dueDate: '2026-03-11' }),
    ...buildProgressById('DE', { dueDate: '2026-03-16' }),
    ...buildProgressById('H', { dueDate: '2026-03-17' }),
  },
});

describe('getDueIds', () => {
  it('lists the included due characters, missed ones first and then by dueDate', () => {
    expect(getDueIds(state, TEST_CHARACTERS, TODAY)).toEqual(['C', 'B', 'A']);
  });
});

describe('getNextDueDate', () => {
  it('returns the earliest date after today among the included characters', () => {
    expect(getNextDueDate(state, TEST_CHARACTERS, TODAY)).toBe('2026-03-16');
  });

  it('returns null when nothing is scheduled', () => {
    expect(getNextDueDate(buildState(), TEST_CHARACTERS, TODAY)).toBeNull();
  });
});

describe('getReviewForecast', () => {
  it('covers seven days and counts overdue characters in today', () => {
    expect(getReviewForecast(state, TEST_CHARACTERS, TODAY)).toEqual([
      { date: '2026-03-10', dueCount: 3 },
      { date: '2026-03-11', dueCount: 0 },
      { date: '2026-03-12', dueCount: 0 },
      { date: '2026-03-13', dueCount: 0 },
      { date: '2026-03-14', dueCount: 0 },
      { date: '2026-03-15', dueCount: 0 },
      { date: '2026-03-16', dueCount: 2 },
    ]);
  });
});
