import {
  buildCharacters,
  buildProgress,
  buildProgressById,
  TODAY,
  TOMORROW,
} from '../../test/support/builders';
import { applyTrace, countStages, getProgress, getRecentIds } from './progress';

describe('getProgress', () => {
  it('returns an untraced record for a character without one', () => {
    expect(getProgress({}, 'A')).toMatchObject({
      charId: 'A',
      stage: 'new',
      traced: false,
      dueDate: null,
    });
  });
});

describe('countStages', () => {
  it('counts each catalogue character once and ignores unknown ids', () => {
    const progress = {
      ...buildProgressById('AB?'),
      ...buildProgressById('C', { stage: 'remembered' }),
    };
    expect(countStages(progress, buildCharacters('ABCDEF'))).toEqual({
      new: 3,
      introduced: 0,
      practicing: 2,
      remembered: 1,
    });
  });
});

describe('applyTrace', () => {
  it('introduces a new character and makes it due tomorrow', () => {
    expect(applyTrace(getProgress({}, 'A'), TODAY)).toMatchObject({
      stage: 'introduced',
      traced: true,
      intervalDays: 1,
      dueDate: TOMORROW,
      lastReviewed: TODAY,
    });
  });

  it('changes only the stage of an introduced character', () => {
    expect(applyTrace(buildProgress({ stage: 'introduced' }), TODAY)).toEqual(
      buildProgress({ stage: 'practicing' }),
    );
  });

  it('returns the same record for a remembered character', () => {
    const progress = buildProgress({ stage: 'remembered' });
    expect(applyTrace(progress, TODAY)).toBe(progress);
  });
});

describe('getRecentIds', () => {
  it('sorts by lastReviewed, latest first', () => {
    const progressById = {
      ...buildProgressById('A', { lastReviewed: '2026-03-01' }),
      ...buildProgressById('B', { lastReviewed: TODAY }),
    };

    expect(getRecentIds(progressById)).toEqual(['B', 'A']);
  });
});
