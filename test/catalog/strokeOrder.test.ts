import cnchar from 'cnchar';
import cncharOrder from 'cnchar-order';

import { characters, getCharacter } from '../../src/data/catalog';

cnchar.use(cncharOrder);

/** Start-to-end heading of each cnchar stroke name, in degrees anticlockwise from rightward. */
const HEADING_RANGES = {
  横: [-5, 25],
  提: [10, 75],
  竖: [-105, -60],
  竖钩: [-120, -90],
  撇: [-180, -95],
  捺: [-50, 0],
  点: [-70, -15],
  点2: [-120, -50],
};
const TURNING_STROKE_HEADING_RANGE = [-135, 5];

function getStrokeNames(charId) {
  return cnchar.stroke(charId, 'order', 'name')[0];
}

function getHeading(median) {
  const [startX, startY] = median[0];
  const [endX, endY] = median.at(-1);
  return (Math.atan2(endY - startY, endX - startX) * 180) / Math.PI;
}

function findMismatchedStrokes({ id, medians }) {
  return getStrokeNames(id).flatMap((strokeName, strokeIndex) => {
    const [minHeading, maxHeading] = HEADING_RANGES[strokeName] ?? TURNING_STROKE_HEADING_RANGE;
    const heading = getHeading(medians[strokeIndex]);
    return heading >= minHeading && heading <= maxHeading ? [] : [`${id} ${strokeIndex}`];
  });
}

describe('strokes, against cnchar-order', () => {
  it('has one outline and one median for each stroke', () => {
    const mismatches = characters.filter(({ id, strokes, medians }) => {
      const expectedCount = getStrokeNames(id).length;
      return strokes.length !== expectedCount || medians.length !== expectedCount;
    });

    expect(mismatches.map(({ id }) => id)).toEqual([]);
  });

  it('heads each median in the direction of the stroke named at its index', () => {
    expect(characters.flatMap(findMismatchedStrokes)).toEqual([]);
  });

  it('detects two swapped strokes', () => {
    const medians = [...getCharacter('十').medians].reverse();

    expect(findMismatchedStrokes({ id: '十', medians })).toEqual(['十 0', '十 1']);
  });
});
