import fc from 'fast-check';

import {
  addWave,
  createScribble,
  reverseStroke,
  translateStroke,
  truncateStroke,
} from '../../../test/support/strokes';
import { characters } from '../../data/catalog';
import { matchStroke } from '../strokeMatcher';

const strokes = characters.flatMap(({ id, medians }) =>
  medians.map((median, strokeIndex) => ({
    label: `${id} ${strokeIndex}`,
    medians,
    median,
    strokeIndex,
  })),
);

/** Returns 'match' or the rejection reason. */
function getVerdict(
  { medians, strokeIndex },
  points,
  previousStrokes = medians.slice(0, strokeIndex),
) {
  const result = matchStroke({ medians, strokeIndex, points, previousStrokes });
  return result.isMatch ? 'match' : result.reason;
}

describe('every stroke of the catalogue', () => {
  function findOtherVerdicts(expectedVerdict, createAttempts) {
    return strokes.flatMap((stroke) =>
      createAttempts(stroke)
        .map((points) => getVerdict(stroke, points))
        .filter((verdict) => verdict !== expectedVerdict)
        .map((verdict) => `${stroke.label}: ${verdict}`),
    );
  }

  it('accepts its exact median', () => {
    expect(findOtherVerdicts('match', ({ median }) => [median])).toEqual([]);
  });

  it('rejects its reversed median as reversed', () => {
    expect(findOtherVerdicts('reversed', ({ median }) => [reverseStroke(median)])).toEqual([]);
  });

  it('rejects every later stroke as out of order', () => {
    expect(
      findOtherVerdicts('outOfOrder', ({ medians, strokeIndex }) => medians.slice(strokeIndex + 1)),
    ).toEqual([]);
  });

  it('rejects a scribble along its median as a wrong shape', () => {
    expect(findOtherVerdicts('wrongShape', ({ median }) => [createScribble(median)])).toEqual([]);
  });

  it('rejects its first half', () => {
    const accepted = strokes.filter(
      (stroke) => getVerdict(stroke, truncateStroke(stroke.median, 0.5)) === 'match',
    );
    expect(accepted.map(({ label }) => label)).toEqual([]);
  });
});

describe('properties', () => {
  const RUN_OPTIONS = { seed: 5, numRuns: 500 };
  const anyStroke = fc.nat(strokes.length - 1).map((index) => strokes[index]);
  const createDelta = (limit) => fc.integer({ min: -limit, max: limit });
  const translatePreviousStrokes = ({ medians, strokeIndex }, deltaX, deltaY) =>
    medians.slice(0, strokeIndex).map((median) => translateStroke(median, deltaX, deltaY));

  it('accepts a slightly displaced, unsteady trace', () => {
    fc.assert(
      fc.property(
        anyStroke,
        createDelta(25),
        createDelta(25),
        fc.nat(10),
        (stroke, deltaX, deltaY, amplitude) => {
          const points = translateStroke(addWave(stroke.median, amplitude, 1), deltaX, deltaY);
          expect(getVerdict(stroke, points)).toBe('match');
        },
      ),
      RUN_OPTIONS,
    );
  });

  it('accepts the exact median wherever the previous strokes were drawn', () => {
    fc.assert(
      fc.property(anyStroke, createDelta(150), createDelta(150), (stroke, deltaX, deltaY) => {
        expect(
          getVerdict(stroke, stroke.median, translatePreviousStrokes(stroke, deltaX, deltaY)),
        ).toBe('match');
      }),
      RUN_OPTIONS,
    );
  });

  it('rejects the exact next stroke wherever the previous strokes were drawn', () => {
    fc.assert(
      fc.property(anyStroke, createDelta(150), createDelta(150), (stroke, deltaX, deltaY) => {
        const nextMedian = stroke.medians[stroke.strokeIndex + 1];
        fc.pre(nextMedian !== undefined);
        expect(
          getVerdict(stroke, nextMedian, translatePreviousStrokes(stroke, deltaX, deltaY)),
        ).toBe('outOfOrder');
      }),
      RUN_OPTIONS,
    );
  });

  it('gives the same verdict on any path when its points are repeated', () => {
    const anyPath = fc.array(fc.tuple(createDelta(1200), createDelta(1200)));
    fc.assert(
      fc.property(anyStroke, anyPath, (stroke, points) => {
        expect(
          getVerdict(
            stroke,
            points.flatMap((point) => [point, point]),
          ),
        ).toBe(getVerdict(stroke, points));
      }),
      RUN_OPTIONS,
    );
  });
});
