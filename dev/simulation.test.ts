import {
  createSeededRandom,
  findMilestoneDay,
  getMedian,
  simulateDays,
  SIMULATION_SEEDS,
} from './simulation';

function getMedianMilestoneDay(routine, rememberedCount) {
  return getMedian(
    SIMULATION_SEEDS.map((seed) => findMilestoneDay(simulateDays(routine, seed), rememberedCount)),
  );
}

describe('a simulated learner at 87.5% accuracy, by the median of 30 seeds', () => {
  it('remembers a first character within 20 days of lessons alone', () => {
    expect(getMedianMilestoneDay('lesson', 1)).toBeLessThanOrEqual(20);
  });

  it('remembers 100 characters within 75 days with a daily round', () => {
    expect(getMedianMilestoneDay('lessonAndRound', 100)).toBeLessThanOrEqual(75);
  });
});

describe('createSeededRandom', () => {
  it('gives different values for different seeds', () => {
    expect(createSeededRandom(1)()).not.toBe(createSeededRandom(2)());
  });
});

describe('getMedian', () => {
  it.each([
    [[10, 9, 2], 9],
    [[10, 1, 3, 2], 2.5],
  ])('of %j is %d', (values, expectedMedian) => {
    expect(getMedian(values)).toBe(expectedMedian);
  });
});
