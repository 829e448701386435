import { buildProgress, TODAY, TOMORROW, YESTERDAY } from '../../test/support/builders';
import { addLocalDays } from './localDate';
import { applyAnswer } from './spacing';

const UNAIDED = { correct: true, assisted: false };
const ASSISTED = { correct: true, assisted: true };
const INCORRECT = { correct: false, assisted: false };

function applyAnswersToday(progress, answers) {
  return answers.reduce((current, answer) => applyAnswer(current, answer, TODAY), progress);
}

describe('an unaided correct answer', () => {
  it('grows the interval through 3, 8, 20, 50 and 60 days', () => {
    let progress = buildProgress();

    const intervals = Array.from({ length: 6 }, () => {
      progress = applyAnswer(progress, UNAIDED, progress.dueDate);
      return progress.intervalDays;
    });

    expect(intervals).toEqual([3, 8, 20, 50, 60, 60]);
  });

  it('sets dueDate to today plus the interval, and lastReviewed to today', () => {
    const progress = buildProgress({ intervalDays: 3, dueDate: '2026-02-01' });
    expect(applyAnswer(progress, UNAIDED, TODAY)).toMatchObject({
      dueDate: '2026-03-18',
      lastReviewed: TODAY,
    });
  });

  it('moves an introduced character to practicing', () => {
    expect(applyAnswer(buildProgress({ stage: 'introduced' }), UNAIDED, TODAY).stage).toBe(
      'practicing',
    );
  });

  it('makes a character remembered on the third date', () => {
    const progress = buildProgress({ unaidedCorrectDays: ['2026-03-01', '2026-03-04'] });
    expect(applyAnswer(progress, UNAIDED, TODAY).stage).toBe('remembered');
  });

  it('counts once a day for the unaided days and for the interval', () => {
    expect(applyAnswersToday(buildProgress(), [UNAIDED, UNAIDED, UNAIDED])).toMatchObject({
      stage: 'practicing',
      unaidedCorrectDays: [TODAY],
      intervalDays: 3,
    });
  });

  it('keeps only the newest 30 unaided days', () => {
    const unaidedCorrectDays = Array.from({ length: 30 }, (_, index) =>
      addLocalDays('2026-01-01', index),
    );

    const days = applyAnswer(
      buildProgress({ unaidedCorrectDays }),
      UNAIDED,
      TODAY,
    ).unaidedCorrectDays;

    expect([days.length, days[0], days[29]]).toEqual([30, '2026-01-02', TODAY]);
  });

  it('keeps the unaided days in date order after the date moves back', () => {
    const progress = buildProgress({ unaidedCorrectDays: [TOMORROW] });
    expect(applyAnswer(progress, UNAIDED, TODAY).unaidedCorrectDays).toEqual([TODAY, TOMORROW]);
  });
});

describe('an assisted correct answer', () => {
  it('keeps the interval and adds no unaided day', () => {
    expect(applyAnswer(buildProgress({ intervalDays: 8 }), ASSISTED, TODAY)).toMatchObject({
      unaidedCorrectDays: [],
      intervalDays: 8,
      dueDate: '2026-03-18',
    });
  });

  it('does not clear lastMissedDate', () => {
    const progress = buildProgress({ lastMissedDate: YESTERDAY });
    expect(applyAnswer(progress, ASSISTED, TODAY).lastMissedDate).toBe(YESTERDAY);
  });

  it('raises an interval of 0 to 1', () => {
    expect(applyAnswer(buildProgress({ intervalDays: 0 }), ASSISTED, TODAY).dueDate).toBe(TOMORROW);
  });
});

describe('an incorrect answer', () => {
  it.each([false, true])('sets dueDate to tomorrow and adds a lapse (assisted: %s)', (assisted) => {
    const progress = buildProgress({ intervalDays: 10 });
    expect(applyAnswer(progress, { correct: false, assisted }, TODAY)).toMatchObject({
      intervalDays: 1,
      dueDate: TOMORROW,
      lapses: 1,
      lastMissedDate: TODAY,
    });
  });

  it('keeps a character with three unaided days remembered', () => {
    const unaidedCorrectDays = ['2026-03-01', '2026-03-02', '2026-03-05'];
    const progress = buildProgress({ stage: 'remembered', unaidedCorrectDays });
    expect(applyAnswer(progress, INCORRECT, TODAY).stage).toBe('remembered');
  });
});

describe('an unaided correct answer after a miss', () => {
  it('adds the day but stays due tomorrow on the same date', () => {
    expect(applyAnswersToday(buildProgress(), [INCORRECT, UNAIDED])).toMatchObject({
      unaidedCorrectDays: [TODAY],
      dueDate: TOMORROW,
      lastMissedDate: TODAY,
    });
  });

  it('clears lastMissedDate and grows the interval on a later date', () => {
    const progress = buildProgress({ lastMissedDate: YESTERDAY });
    expect(applyAnswer(progress, UNAIDED, TODAY)).toMatchObject({
      intervalDays: 3,
      lastMissedDate: null,
    });
  });

  it('keeps lastMissedDate after travel moves the date back by one day', () => {
    const progress = buildProgress({ lastMissedDate: TOMORROW });
    expect(applyAnswer(progress, UNAIDED, TODAY)).toMatchObject({
      intervalDays: 1,
      lastMissedDate: TOMORROW,
    });
  });
});
