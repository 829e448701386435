import type { Point } from '../character';
import {
  isBent,
  isLongEnough,
  MAX_START_DISTANCE,
  startsNearMedian,
  staysNearMedian,
} from './criteria';
import { getOffset } from './geometry';
import { getBestFitDistance, getFitDistance, hasSimilarShape } from './strokeFit';
import {
  createMedianProfile,
  createProfile,
  type MedianProfile,
  type StrokeProfile,
} from './strokeProfile';

export type RejectionReason =
  'tap' | 'reversed' | 'outOfOrder' | 'wrongStart' | 'tooShort' | 'wrongShape';

/** A mistake that lies farther than this from the drawn stroke is not the one that was made. */
const MAX_MISTAKE_DISTANCE = MAX_START_DISTANCE;

/** The first `length` units of `median`, as a learner who stops early writes it. */
function createPrefixProfile(median: MedianProfile, length: number): MedianProfile {
  const lastIndex = Math.ceil((length / median.length) * (median.samples.length - 1));
  return createMedianProfile(median.samples.slice(0, lastIndex + 1));
}

/** Whether `drawn` would be correct if it were moved to the start of `median`. */
function isOnlyDisplaced(drawn: StrokeProfile, median: MedianProfile): boolean {
  return (
    hasSimilarShape(drawn, median) &&
    staysNearMedian(drawn, median, getOffset(median.start, drawn.start))
  );
}

/**
 * Names the typical mistake that a rejected stroke resembles most. The first failed criterion would
 * mislead: a reversed stroke and a later stroke both fail the start distance.
 */
export function getRejectionReason(
  drawn: StrokeProfile,
  median: MedianProfile,
  offsets: readonly Point[],
  laterStrokeDistance: number,
): RejectionReason {
  const reversed = createProfile([...drawn.samples].reverse());
  const chords = isBent(median) ? [createMedianProfile([median.start, median.end])] : [];
  const prefixes = isLongEnough(drawn, median) ? [] : [createPrefixProfile(median, drawn.length)];
  const mistakes: { reason: RejectionReason; distance: number }[] = [
    { reason: 'outOfOrder', distance: laterStrokeDistance },
    { reason: 'reversed', distance: getBestFitDistance(reversed, [median], offsets) },
    { reason: 'tooShort', distance: getBestFitDistance(drawn, prefixes, offsets) },
    { reason: 'wrongShape', distance: getBestFitDistance(drawn, chords, offsets) },
  ];
  const nearest = mistakes.reduce((best, mistake) =>
    mistake.distance < best.distance ? mistake : best,
  );
  if (nearest.distance < Math.min(MAX_MISTAKE_DISTANCE, getFitDistance(drawn, median, offsets)))
    return nearest.reason;

  const startsNear = offsets.some((offset) => startsNearMedian(drawn, median, offset));
  return startsNear && !isOnlyDisplaced(drawn, median) ? 'wrongShape' : 'wrongStart';
}
