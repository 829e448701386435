import {
  addWave,
  createScribble,
  reverseStroke,
  straightenStroke,
  translateStroke,
  truncateStroke,
} from '../../test/support/strokes';
import { getCharacter } from '../data/catalog';
import { resamplePath } from './stroke/geometry';
import { matchStroke } from './strokeMatcher';

const MATCH = { isMatch: true };
const createRejection = (reason) => ({ isMatch: false, reason });
const getMedian = (charId, strokeIndex) => getCharacter(charId).medians[strokeIndex];

function drawStroke(charId, strokeIndex, points, previousStrokes = []) {
  return matchStroke({
    medians: getCharacter(charId).medians,
    strokeIndex,
    points,
    previousStrokes,
  });
}

describe('accepted strokes', () => {
  it('accepts stroke 2 of 七 without its upturned ending', () => {
    expect(drawStroke('七', 1, getMedian('七', 1).slice(0, -2))).toEqual(MATCH);
  });

  it.each([
    ['小', 0, 0.82],
    ['儿', 1, 0.82],
    ['月', 1, 0.89],
    ['我', 4, 0.84],
  ])('accepts %s strokeIndex %i without its hook', (charId, strokeIndex, fraction) => {
    const points = truncateStroke(getMedian(charId, strokeIndex), fraction);
    expect(drawStroke(charId, strokeIndex, points)).toEqual(MATCH);
  });

  it.each([0, 1, 2])('accepts strokeIndex %i of 三 as two points', (strokeIndex) => {
    expect(drawStroke('三', strokeIndex, straightenStroke(getMedian('三', strokeIndex)))).toEqual(
      MATCH,
    );
  });

  it('accepts a stroke in which every point is repeated', () => {
    expect(
      drawStroke(
        '口',
        1,
        getMedian('口', 1).flatMap((point) => [point, point, point]),
      ),
    ).toEqual(MATCH);
  });

  it('accepts a slow stroke of 1,200 points with sensor noise', () => {
    expect(drawStroke('一', 0, addWave(getMedian('一', 0), 3, 300, 1200))).toEqual(MATCH);
  });

  it('accepts a dot after the finger rolls on touch-down', () => {
    const median = getMedian('六', 0);
    const [x, y] = median[0];
    const roll = resamplePath(
      [
        [x, y],
        [x - 25, y],
        [x, y + 25],
        [x + 25, y],
        [x - 25, y],
      ],
      9,
    );
    expect(drawStroke('六', 0, [...roll, ...median])).toEqual(MATCH);
  });

  it('accepts a displaced dot that ends beside the start of its median', () => {
    expect(drawStroke('六', 0, translateStroke(getMedian('六', 0), -80, 70))).toEqual(MATCH);
  });
});

describe('distance limits', () => {
  const median = [
    [100, 400],
    [900, 400],
  ];
  const drawLine = (points) =>
    matchStroke({ medians: [median], strokeIndex: 0, points, previousStrokes: [] });

  it.each([
    [153, true],
    [154, false],
  ])('with the start %i units away, isMatch is %s', (distance, isMatch) => {
    expect(
      drawLine([
        [100, 400 + distance],
        [900, 400],
      ]).isMatch,
    ).toBe(isMatch);
  });

  it.each([
    [122, true],
    [123, false],
  ])('with a mean distance of %i units, isMatch is %s', (distance, isMatch) => {
    expect(drawLine(translateStroke(median, 0, distance)).isMatch).toBe(isMatch);
  });
});

describe('offsets of previous strokes', () => {
  const [horizontal, vertical] = getCharacter('十').medians;
  const displacedVertical = translateStroke(vertical, 180, 0);

  it('accepts a displaced stroke when the previous stroke was displaced the same way', () => {
    expect(drawStroke('十', 1, displacedVertical, [translateStroke(horizontal, 100, 0)])).toEqual(
      MATCH,
    );
  });

  it('rejects that stroke when the previous stroke was on its median', () => {
    expect(drawStroke('十', 1, displacedVertical, [horizontal])).toEqual(
      createRejection('wrongStart'),
    );
  });

  it('accepts a stroke that starts where the previous stroke started too high', () => {
    const [leftSide, corner] = getCharacter('口').medians;
    const tallLeftSide = [translateStroke(leftSide, 0, 140)[0], leftSide.at(-1)];
    expect(drawStroke('口', 1, translateStroke(corner, 0, 220), [tallLeftSide])).toEqual(MATCH);
  });

  it('uses previousStrokes that is shorter than strokeIndex', () => {
    const previousStrokes = [translateStroke(getMedian('三', 0), 100, 0)];
    expect(
      drawStroke('三', 2, translateStroke(getMedian('三', 2), 180, 0), previousStrokes),
    ).toEqual(MATCH);
  });
});

describe('rejection reasons', () => {
  it.each([
    ['no points', []],
    ['one point', [[130, 400]]],
    ['1,200 equal points', Array(1200).fill([130, 400])],
    [
      'a finger that trembles in place',
      addWave(
        [
          [130, 400],
          [140, 400],
        ],
        10,
        20,
      ),
    ],
  ])('reports %s as a tap', (_, points) => {
    expect(drawStroke('一', 0, points)).toEqual(createRejection('tap'));
  });

  it('reports stroke 1 of 日 from bottom to top as reversed', () => {
    expect(drawStroke('日', 0, reverseStroke(getMedian('日', 0)))).toEqual(
      createRejection('reversed'),
    );
  });

  it('reports stroke 4 of 是 as out of order while stroke 3 is pending', () => {
    expect(drawStroke('是', 2, getMedian('是', 3))).toEqual(createRejection('outOfOrder'));
  });

  it('reports the correct shape in the wrong position as a wrong start', () => {
    expect(drawStroke('一', 0, translateStroke(getMedian('一', 0), 0, 250))).toEqual(
      createRejection('wrongStart'),
    );
  });

  it('reports half a stroke as too short', () => {
    expect(drawStroke('一', 0, truncateStroke(getMedian('一', 0), 0.5))).toEqual(
      createRejection('tooShort'),
    );
  });

  it('reports a stroke that stops at its corner as too short, although a later stroke is similar', () => {
    expect(drawStroke('目', 1, truncateStroke(getMedian('目', 1), 0.3))).toEqual(
      createRejection('tooShort'),
    );
  });

  it.each([
    ['a straight line for a corner', '口', 1, straightenStroke],
    ['a straight line for the downward hook of 写', '写', 1, straightenStroke],
    [
      'a mirrored corner',
      '叫',
      1,
      (median) => [median[0], [median[0][0], median.at(-1)[1]], median.at(-1)],
    ],
    ['a zigzag along the median', '一', 0, (median) => addWave(median, 70, 6)],
    ['a scribble of 1,200 points', '一', 0, createScribble],
    ['a closed loop', '口', 1, (median) => [...median, median[0]]],
    [
      'a dot across its median',
      '六',
      0,
      ([[x, y]]) => [
        [x, y],
        [x + 80, y + 100],
      ],
    ],
  ])('reports %s as a wrong shape', (_, charId, strokeIndex, createPoints) => {
    const points = createPoints(getMedian(charId, strokeIndex));
    expect(drawStroke(charId, strokeIndex, points)).toEqual(createRejection('wrongShape'));
  });
});

it('throws when strokeIndex is out of range', () => {
  expect(() => drawStroke('日', 7, [])).toThrow('strokeIndex 7 is out of range for strokeCount 4');
});
