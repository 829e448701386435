import type { GuideStyle } from '../../domain/learnerState';
import { describeStrokeDirection } from '../../domain/stroke/strokeDirection';
import { getGuideLevel, getPendingMedian, type TraceSession } from '../../domain/traceSession';
import { formatCount } from '../../lib/formatCount';

/** "Stroke 2 of 4", or "4 strokes, no misses" once the character is complete. */
export function describeProgress(session: TraceSession): string {
  const strokeCount = session.medians.length;
  if (getPendingMedian(session)) {
    return `Stroke ${session.acceptedStrokes.length + 1} of ${strokeCount}`;
  }
  const hasNoMissOrHelp = session.totalFailedAttemptCount === 0 && !session.hasUsedHelp;
  return `${formatCount(strokeCount, 'stroke')}, ${hasNoMissOrHelp ? 'no misses' : 'complete'}`;
}

/** The reason for the last rejection, or else the direction if the guide shows it too. */
export function describeAdvice(session: TraceSession, guideStyle: GuideStyle): string | null {
  const median = getPendingMedian(session);
  if (!median) return null;

  const direction = describeStrokeDirection(median);
  const guideLevel = getGuideLevel(session, guideStyle);
  switch (session.pendingStroke.failureReason) {
    case null:
      return guideLevel === 'full' ? direction : null;
    case 'reversed':
      return `other way: ${direction}`;
    case 'outOfOrder':
      return 'that stroke comes later';
    case 'wrongStart':
      return guideLevel === 'none' ? 'it starts somewhere else' : 'start at the dot';
    case 'tooShort':
      return 'make it longer';
    case 'wrongShape':
      return `wrong shape: ${direction}`;
  }
}

/** "Stroke 2 of 4, left to right". A screen reader gets the direction in either guide style. */
export function describeForScreenReader(session: TraceSession): string {
  const advice = describeAdvice(session, 'full');
  return advice === null ? describeProgress(session) : `${describeProgress(session)}, ${advice}`;
}
