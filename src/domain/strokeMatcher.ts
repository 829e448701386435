import type { Polyline } from './character';
import { getDistance, getPathLength, resamplePath } from './stroke/geometry';

export type RejectionReason =
  'tap' | 'reversed' | 'outOfOrder' | 'wrongStart' | 'tooShort' | 'wrongShape';

export type MatchResult = { isMatch: true } | { isMatch: false; reason: RejectionReason };

export interface StrokeAttempt {
  medians: readonly Polyline[];
  strokeIndex: number;
  points: Polyline;
  previousStrokes: readonly Polyline[];
}

function getMeanDistance(samples: Polyline, median: Polyline): number {
  const medianSamples = resamplePath(median, 32);
  return (
    samples.reduce((sum, point, index) => sum + getDistance(point, medianSamples[index]!), 0) / 32
  );
}

export function matchStroke({ medians, strokeIndex, points }: StrokeAttempt): MatchResult {
  if (getPathLength(points) < 40) return { isMatch: false, reason: 'tap' };
  const median = medians[strokeIndex]!;
  const samples = resamplePath(points, 32);
  const distance = getMeanDistance(samples, median);
  if (
    medians
      .slice(strokeIndex + 1)
      .some((later) => getMeanDistance(samples, later) < Math.min(distance, 123))
  )
    return { isMatch: false, reason: 'outOfOrder' };
  if (getMeanDistance([...samples].reverse(), median) < distance)
    return { isMatch: false, reason: 'reversed' };
  if (getDistance(samples[0]!, median[0]!) > 154) return { isMatch: false, reason: 'wrongStart' };
  if (getPathLength(points) < 0.55 * getPathLength(median))
    return { isMatch: false, reason: 'tooShort' };
  return distance > 123 ? { isMatch: false, reason: 'wrongShape' } : { isMatch: true };
}
