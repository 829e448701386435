import {
  buildProgressById,
  buildQuestion,
  buildRound,
  buildState,
  TEST_CHARACTERS,
} from '../../test/support/builders';
import { findLastFinishedRound, findUnfinishedRound, getRoundScore, getTracedIds } from './round';

const finishedRounds = [1, 2].map((id) => buildRound([], { id, finished: true }));
const rounds = [...finishedRounds, buildRound([buildQuestion('ABC')], { id: 3 })];

describe('getTracedIds', () => {
  it('omits excluded and unknown characters', () => {
    const state = buildState({ progress: buildProgressById('ABC?'), excludedIds: 'B' });
    expect(getTracedIds(state, TEST_CHARACTERS)).toEqual(['A', 'C']);
  });
});

describe('findUnfinishedRound', () => {
  it('returns the newest round while it is unfinished', () => {
    expect(findUnfinishedRound(rounds).id).toBe(3);
  });

  it('returns undefined when every round is finished', () => {
    expect(findUnfinishedRound(finishedRounds)).toBeUndefined();
  });
});

describe('findLastFinishedRound', () => {
  it('skips an unfinished round', () => {
    expect(findLastFinishedRound(rounds).id).toBe(2);
  });
});

describe('getRoundScore', () => {
  it('counts a hinted correct answer as correct and assisted, and a hinted miss as neither', () => {
    const round = buildRound([
      buildQuestion('ABC', { chosen: 'A' }),
      buildQuestion('BAC', { chosen: 'B', assisted: true }),
      buildQuestion('CAB', { chosen: 'A', assisted: true }),
    ]);
    expect(getRoundScore(round)).toEqual({ correctCount: 2, assistedCount: 1, questionCount: 3 });
  });
});
