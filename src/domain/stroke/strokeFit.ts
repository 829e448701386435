import type { Point } from '../character';
import {
  endsNearerMedianEnd,
  followsBend,
  hasSimilarHeading,
  isLongEnough,
  isStraightEnough,
  startsNearMedian,
  staysNearMedian,
} from './criteria';
import { getMeanDistance } from './geometry';
import { selectVariant, type MedianProfile, type StrokeProfile } from './strokeProfile';

/**
 * Length and straightness are always compared with the whole median: without its hook, half a
 * stroke would be long enough, and a generous hook would count as a detour.
 */
export function hasSimilarShape(drawn: StrokeProfile, median: MedianProfile): boolean {
  if (!isLongEnough(drawn, median) || !isStraightEnough(drawn, median)) return false;
  const variant = selectVariant(drawn, median);
  return (
    hasSimilarHeading(drawn, variant) &&
    endsNearerMedianEnd(drawn, variant) &&
    followsBend(drawn, variant)
  );
}

/** Both distance limits must hold under the same offset. */
export function isInPosition(
  drawn: StrokeProfile,
  median: MedianProfile,
  offsets: readonly Point[],
): boolean {
  const variant = selectVariant(drawn, median);
  return offsets.some(
    (offset) => startsNearMedian(drawn, variant, offset) && staysNearMedian(drawn, variant, offset),
  );
}

/** The mean distance under whichever of `offsets` brings the two paths closest. */
export function getFitDistance(
  drawn: StrokeProfile,
  median: MedianProfile,
  offsets: readonly Point[],
): number {
  const { samples } = selectVariant(drawn, median);
  let minDistance = Infinity;
  for (let index = 0; index < offsets.length; index++) {
    minDistance = Math.min(minDistance, getMeanDistance(drawn.samples, samples, offsets[index]!));
  }
  return minDistance;
}

/** The smallest fit distance among the `candidates` of a similar shape; Infinity without any. */
export function getBestFitDistance(
  drawn: StrokeProfile,
  candidates: readonly MedianProfile[],
  offsets: readonly Point[],
): number {
  let minDistance = Infinity;
  for (let index = 0; index < candidates.length; index++) {
    const candidate = candidates[index]!;
    if (hasSimilarShape(drawn, candidate))
      minDistance = Math.min(minDistance, getFitDistance(drawn, candidate, offsets));
  }
  return minDistance;
}
