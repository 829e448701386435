import {
  getCentroid,
  getChordDeviations,
  getMeanDistance,
  getPathLength,
  getTurnAngle,
  resamplePath,
} from './geometry';

// prettier-ignore
const CORNER = [[0, 0], [40, 0], [40, 20]];

describe('getPathLength', () => {
  it('sums the segments', () => {
    expect(getPathLength(CORNER)).toBe(60);
  });

  it('returns 0 for an empty path', () => {
    expect(getPathLength([])).toBe(0);
  });
});

describe('resamplePath', () => {
  // prettier-ignore
  const expectedSamples = [[0, 0], [20, 0], [40, 0], [40, 20]];

  it('spaces the points equally along the path', () => {
    expect(resamplePath(CORNER, 4)).toEqual(expectedSamples);
  });

  it('ignores repeated points', () => {
    expect(
      resamplePath(
        CORNER.flatMap((point) => [point, point]),
        4,
      ),
    ).toEqual(expectedSamples);
  });

  it('repeats a single point', () => {
    expect(resamplePath([[5, 7]], 3)).toEqual(Array(3).fill([5, 7]));
  });

  it('returns no points for an empty path', () => {
    expect(resamplePath([], 32)).toEqual([]);
  });
});

describe('getCentroid', () => {
  it('weights by length, not by the number of points', () => {
    expect(getCentroid([0, 1, 2, 100].map((x) => [x, 0]))).toEqual([50, 0]);
  });

  it('returns the point of a path without length', () => {
    expect(getCentroid([[5, 7]])).toEqual([5, 7]);
  });
});

it.each([
  [0, 90, 90],
  [170, -170, 20],
  [-170, 170, -20],
])('getTurnAngle from %i to %i is %i', (fromHeading, toHeading, expectedAngle) => {
  expect(getTurnAngle(fromHeading, toHeading)).toBe(expectedAngle);
});

it('getChordDeviations is positive on the left of the chord', () => {
  const path = [0, 30, -20, 0].map((y, index) => [index * 50, y]);
  expect(getChordDeviations(path)).toEqual([0, 30, -20, 0]);
});

it('getMeanDistance adds offset to reference', () => {
  const points = CORNER.map(([x, y]) => [x + 13, y + 4]);
  expect(getMeanDistance(points, CORNER, [10, 0])).toBe(5);
});
