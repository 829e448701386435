/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { applyActions, buildProgressById, buildState } from '../../test/support/builders';
import { addLocalDays, countDaysBetween, parseLocalDate, toLocalDate } from './localDate';

declare function setTimeZone(timeZone: string): void;

function getDateAt(timeZone, timestamp) {
  setTimeZone(timeZone);
  return toLocalDate(new Date(timestamp));
}

describe('toLocalDate', () => {
  it.each([
    ['Asia/Tokyo', '2026-03-11'],
    ['America/Los_Angeles', '2026-03-10'],
  ])('returns the calendar date in %s', (timeZone, expectedDate) => {
    expect(getDateAt(timeZone, '2026-03-10T22:00:00Z')).toBe(expectedDate);
  });
});

describe('parseLocalDate', () => {
  it('returns local midnight in a zone behind UTC', () => {
    setTimeZone('America/Los_Angeles');
    expect(parseLocalDate('2026-01-10').toISOString()).toBe('2026-01-10T08:00:00.000Z');
  });
});

describe.each([
  ['a 25-hour day', 'Europe/Berlin', '2026-10-25', 1, '2026-10-26'],
  ['a 23-hour day', 'Europe/Berlin', '2026-03-29', 1, '2026-03-30'],
  ['a skipped midnight', 'America/Santiago', '2026-09-05', 1, '2026-09-06'],
  ['a leap day', 'UTC', '2028-02-28', 2, '2028-03-01'],
  ['a year boundary, backwards', 'UTC', '2027-01-01', -1, '2026-12-31'],
])('date arithmetic across %s', (_, timeZone, from, dayCount, to) => {
  beforeEach(() => setTimeZone(timeZone));

  it('adds calendar days', () => {
    expect(addLocalDays(from, dayCount)).toBe(to);
  });

  it('counts calendar days', () => {
    expect(countDaysBetween(from, to)).toBe(dayCount);
  });
});

describe('a learner across time changes', () => {
  const reviewActions = [
    { type: 'openDay' },
    { type: 'completeTrace', charId: 'A' },
    { type: 'answerCheck', charId: 'A', chosenId: 'A' },
  ];

  it('gets one lesson and one unaided day from 00:30 to 23:30 when daylight saving ends', () => {
    const morningState = applyActions(
      buildState({ progress: buildProgressById('A') }),
      reviewActions,
      {
        today: getDateAt('Europe/Berlin', '2026-10-25T00:30:00+02:00'),
      },
    );

    const state = applyActions(morningState, reviewActions, {
      today: getDateAt('Europe/Berlin', '2026-10-25T23:30:00+01:00'),
    });

    expect(state.lesson).toEqual(morningState.lesson);
    expect(state.progress.A.unaidedCorrectDays).toEqual(['2026-10-25']);
  });

  it('keeps a lesson finished in Tokyo after moving to a zone on the previous date', () => {
    const traces = Array.from('ABCDE', (charId) => ({ type: 'completeTrace', charId }));
    const finishedState = applyActions(buildState(), [{ type: 'openDay' }, ...traces], {
      today: getDateAt('Asia/Tokyo', '2026-03-11T08:00:00+09:00'),
    });

    const state = applyActions(finishedState, [{ type: 'openDay' }], {
      today: getDateAt('Pacific/Honolulu', '2026-03-10T21:00:00-10:00'),
    });

    expect(state).toBe(finishedState);
    expect(state.lesson.date).toBe('2026-03-11');
  });
});
