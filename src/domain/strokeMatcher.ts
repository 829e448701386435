import type { Polyline } from './character';
import { removeJitter } from './stroke/jitter';
import { getLearnerOffsets } from './stroke/learnerOffsets';
import { getRejectionReason, type RejectionReason } from './stroke/rejectionReason';
import {
  getBestFitDistance,
  getFitDistance,
  hasSimilarShape,
  isInPosition,
} from './stroke/strokeFit';
import { createProfile, getMedianProfile } from './stroke/strokeProfile';

export type { RejectionReason };

export type MatchResult = { isMatch: true } | { isMatch: false; reason: RejectionReason };

/** All paths are in dataset coordinates. */
export interface StrokeAttempt {
  /** Measurements are cached by the identity of each median, so pass the catalogue's own arrays. */
  medians: readonly Polyline[];
  /** Zero-based index of the pending stroke. */
  strokeIndex: number;
  points: Polyline;
  /** The learner's accepted strokes by index. May be shorter than `strokeIndex`. */
  previousStrokes: readonly Polyline[];
}

/** Decides whether `points` is the pending stroke. The rule is in docs/stroke-matching.md. */
export function matchStroke({
  medians,
  strokeIndex,
  points,
  previousStrokes,
}: StrokeAttempt): MatchResult {
  const pendingMedian = medians[strokeIndex];
  if (!pendingMedian) {
    throw new RangeError(
      `strokeIndex ${strokeIndex} is out of range for strokeCount ${medians.length}`,
    );
  }
  const path = removeJitter(points);
  if (path.length < 2) return { isMatch: false, reason: 'tap' };

  const drawn = createProfile(path);
  const median = getMedianProfile(pendingMedian);
  const offsets = getLearnerOffsets(medians, strokeIndex, previousStrokes);
  const laterMedians = medians.slice(strokeIndex + 1).map(getMedianProfile);
  const laterStrokeDistance = getBestFitDistance(drawn, laterMedians, offsets);

  const isMatch =
    hasSimilarShape(drawn, median) &&
    isInPosition(drawn, median, offsets) &&
    getFitDistance(drawn, median, offsets) <= laterStrokeDistance;
  return isMatch
    ? { isMatch }
    : { isMatch, reason: getRejectionReason(drawn, median, offsets, laterStrokeDistance) };
}
