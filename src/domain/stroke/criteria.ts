import { BOX_SIZE, type Point } from '../character';
import {
  getChordDeviations,
  getDistance,
  getMeanDistance,
  getOffset,
  getTurnAngle,
} from './geometry';
import type { MedianProfile, StrokeProfile } from './strokeProfile';

export const MAX_START_DISTANCE = 0.15 * BOX_SIZE;
const MAX_MEAN_DISTANCE = 0.12 * BOX_SIZE;
/** Lies between half a stroke and a stroke that stops early or leaves out its hook. */
const MIN_LENGTH_RATIO = 0.58;
/** Handwritten dots turn by up to 60 degrees; a stroke across the median is a different stroke. */
const MAX_HEADING_DIFFERENCE = 68;
/** An unsteady hand keeps more of the median's straightness than this; a zigzag keeps less. */
const MIN_STRAIGHTNESS_RATIO = 0.68;
/** A median that leaves its chord by less than either limit may be written straight. */
const MIN_BEND = { deviation: 70, deviationRatio: 0.25 };
/** A rounded corner keeps most of the bend, a straight line none, and a mirrored corner under 0. */
const MIN_BEND_RATIO = 0.2;

export function startsNearMedian(
  drawn: StrokeProfile,
  median: StrokeProfile,
  offset: Point,
): boolean {
  return getDistance(getOffset(median.start, drawn.start), offset) <= MAX_START_DISTANCE;
}

export function staysNearMedian(
  drawn: StrokeProfile,
  median: StrokeProfile,
  offset: Point,
): boolean {
  return getMeanDistance(drawn.samples, median.samples, offset) <= MAX_MEAN_DISTANCE;
}

/** Also holds with the start points aligned, so that a displaced dot is not read as reversed. */
export function endsNearerMedianEnd(drawn: StrokeProfile, median: StrokeProfile): boolean {
  if (getDistance(drawn.end, median.end) < getDistance(drawn.end, median.start)) return true;
  const drawnChord = getOffset(drawn.start, drawn.end);
  return getDistance(drawnChord, getOffset(median.start, median.end)) < drawn.chordLength;
}

export function isLongEnough(drawn: StrokeProfile, median: StrokeProfile): boolean {
  return drawn.length >= MIN_LENGTH_RATIO * median.length;
}

export function hasSimilarHeading(drawn: StrokeProfile, median: StrokeProfile): boolean {
  return Math.abs(getTurnAngle(median.heading, drawn.heading)) <= MAX_HEADING_DIFFERENCE;
}

/** Straightness is chord length over path length. */
export function isStraightEnough(drawn: StrokeProfile, median: StrokeProfile): boolean {
  return (
    drawn.chordLength / drawn.length >=
    (MIN_STRAIGHTNESS_RATIO * median.chordLength) / median.length
  );
}

export function isBent(median: MedianProfile): boolean {
  return (
    median.maxChordDeviation >=
    Math.max(MIN_BEND.deviation, MIN_BEND.deviationRatio * median.chordLength)
  );
}

/** The bend ratio is the least-squares scale from the median's chord deviations to the drawn ones. */
export function followsBend(drawn: StrokeProfile, median: MedianProfile): boolean {
  if (!isBent(median)) return true;
  const drawnDeviations = getChordDeviations(drawn.samples);
  let productSum = 0;
  let squareSum = 0;
  for (let index = 0; index < median.chordDeviations.length; index++) {
    const deviation = median.chordDeviations[index]!;
    productSum += deviation * drawnDeviations[index]!;
    squareSum += deviation * deviation;
  }
  return productSum / squareSum >= MIN_BEND_RATIO;
}
