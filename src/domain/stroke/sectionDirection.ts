import type { Polyline } from '../character';
import { getChordHeading, getChordOffset, getPathLength, resamplePath } from './geometry';

// Headings are in degrees: 0 is right, 90 is up, -90 is down. Lengths are in dataset units.

export type Direction = 'right' | 'down' | 'upRight' | 'downRight' | 'downLeft';

/** Horizontals climb by up to 20 degrees too, but they are short or level off before the end. */
const RISING = { minHeading: 13, minEndHeading: 18, minLength: 150 };
/** The sector between the leaning left side of 口 and the flat sweep of 这. */
const FALLING_RIGHT = { minHeading: -64.5, maxHeading: -10 };
/** The curves of 我 and 心 fall more steeply, but flatten as they go. */
const STEEP_CURVE = { minHeading: -75, minEndHeading: -60 };
/** A corner pulls down the horizontal beside it, as in 方 and 飞. */
const MIN_HORIZONTAL_HEADING_AT_CORNER = -25;
/** Unsigned headings. The sweep of 月 is almost vertical, and only its end shows what it is. */
const SWEEP = { minAngle: 96, minEndAngle: 112 };
/** Before a corner a sweep has no curved end, so its slant decides, as in 女. */
const MIN_SWEEP_ANGLE_BEFORE_CORNER = 100;
/** After a corner a vertical may lean left, as in 口: by `offset` plus `slope` times its drop. */
const MAX_LEAN_AFTER_CORNER = { offset: 45, slope: 0.25 };
const MAX_DOT_LENGTH = 250;
/** The left dot of 宀 starts steeply, without the entry flick of a short vertical or sweep. */
const LEFT_DOT = { minHeading: -117, maxHeading: -95, maxEntryHeading: -61 };

/** Heading of the last third. */
function getEndHeading(section: Polyline): number {
  return getChordHeading(resamplePath(section, 4).slice(2));
}

function isRising(section: Polyline): boolean {
  return (
    getChordHeading(section) >= RISING.minHeading &&
    getEndHeading(section) >= RISING.minEndHeading &&
    getPathLength(section) >= RISING.minLength
  );
}

function isSweep(section: Polyline, index: number, sectionCount: number): boolean {
  if (index > 0) {
    const [deltaX, deltaY] = getChordOffset(section);
    return -deltaX > MAX_LEAN_AFTER_CORNER.offset - deltaY * MAX_LEAN_AFTER_CORNER.slope;
  }
  const angle = Math.abs(getChordHeading(section));
  if (sectionCount > 1) return sectionCount === 2 && angle > MIN_SWEEP_ANGLE_BEFORE_CORNER;
  return angle > SWEEP.minAngle && Math.abs(getEndHeading(section)) > SWEEP.minEndAngle;
}

/** Classifies section `index` of a stroke that has `sectionCount` sections besides its hook. */
export function classifySection(section: Polyline, index: number, sectionCount: number): Direction {
  const heading = getChordHeading(section);
  const isBeforeCorner = index < sectionCount - 1;
  if (Math.abs(heading) > 90) return isSweep(section, index, sectionCount) ? 'downLeft' : 'down';
  if (!isBeforeCorner && isRising(section)) return 'upRight';
  const minHorizontalHeading =
    sectionCount > 1 ? MIN_HORIZONTAL_HEADING_AT_CORNER : FALLING_RIGHT.maxHeading;
  if (heading > minHorizontalHeading) return 'right';
  const isSteepCurve =
    heading > STEEP_CURVE.minHeading &&
    (isBeforeCorner || getEndHeading(section) > STEEP_CURVE.minEndHeading);
  return heading > FALLING_RIGHT.minHeading || isSteepCurve ? 'downRight' : 'down';
}

/** Returns the direction of a median without corners if it is a dot, and otherwise undefined. */
export function classifyDot(median: Polyline): Direction | undefined {
  if (getPathLength(median) > MAX_DOT_LENGTH) return undefined;
  if (classifySection(median, 0, 1) === 'downRight') return 'downRight';
  const heading = getChordHeading(median);
  const isLeftDot =
    heading >= LEFT_DOT.minHeading &&
    heading <= LEFT_DOT.maxHeading &&
    getChordHeading(median.slice(0, 2)) <= LEFT_DOT.maxEntryHeading;
  return isLeftDot ? 'downLeft' : undefined;
}
