import type { Polyline } from './character';
import type { GuideStyle } from './learnerState';
import { matchStroke, type RejectionReason } from './strokeMatcher';

/** Failed attempts on one stroke, after which each kind of help appears. */
const DOT_ATTEMPT_COUNT = 2;
const FULL_GUIDE_ATTEMPT_COUNT = 3;
const DEMONSTRATION_ATTEMPT_COUNT = 4;

/** A tap is not a failed attempt, so it is never shown as a reason. */
export type FailureReason = Exclude<RejectionReason, 'tap'>;

/** `dot` is the numbered start dot; `full` adds the arrow and the stroke's outline. */
export type GuideLevel = 'none' | 'dot' | 'full';

interface PendingStroke {
  failedAttemptCount: number;
  failureReason: FailureReason | null;
  demonstrationCount: number;
}

/** The drawing of one character. It is never stored. */
export interface TraceSession {
  medians: readonly Polyline[];
  /** Its length is the index of the pending stroke. */
  acceptedStrokes: readonly Polyline[];
  pendingStroke: PendingStroke;
  /** False after Undo and Restart, which must not replay the feedback for a match. */
  isLastStrokeNew: boolean;
  totalFailedAttemptCount: number;
  /** Whether any stroke needed more than an empty grid. Undo and Restart keep it. */
  hasUsedHelp: boolean;
}

export type TraceAction =
  /** With `isPossiblePalm`, the stroke can match but is never a failed attempt. */
  | { type: 'drawStroke'; points: Polyline; isPossiblePalm?: boolean }
  | { type: 'completeStroke' }
  | { type: 'demonstrateStroke' }
  | { type: 'undo' }
  | { type: 'restart' }
  /** Unlike `restart`, also clears the totals. */
  | { type: 'reset' };

const UNATTEMPTED_STROKE: PendingStroke = {
  failedAttemptCount: 0,
  failureReason: null,
  demonstrationCount: 0,
};

export function createTraceSession(medians: readonly Polyline[]): TraceSession {
  return {
    medians,
    acceptedStrokes: [],
    pendingStroke: UNATTEMPTED_STROKE,
    isLastStrokeNew: false,
    totalFailedAttemptCount: 0,
    hasUsedHelp: false,
  };
}

/** Undefined once the character is complete. */
export function getPendingMedian(session: TraceSession): Polyline | undefined {
  return session.medians[session.acceptedStrokes.length];
}

export function isTraceComplete(session: TraceSession): boolean {
  return getPendingMedian(session) === undefined;
}

export function getGuideLevel(session: TraceSession, guideStyle: GuideStyle): GuideLevel {
  const { failedAttemptCount, demonstrationCount } = session.pendingStroke;
  if (guideStyle === 'full' || demonstrationCount > 0) return 'full';
  if (failedAttemptCount >= FULL_GUIDE_ATTEMPT_COUNT) return 'full';
  return failedAttemptCount >= DOT_ATTEMPT_COUNT ? 'dot' : 'none';
}

export function applyTraceAction(session: TraceSession, action: TraceAction): TraceSession {
  if (action.type === 'reset') return createTraceSession(session.medians);

  const pendingMedian = getPendingMedian(session);
  if (pendingMedian === undefined) return session;

  switch (action.type) {
    case 'drawStroke':
      return gradeStroke(session, action.points, action.isPossiblePalm);
    case 'completeStroke':
      return { ...acceptStroke(session, pendingMedian), hasUsedHelp: true };
    case 'demonstrateStroke':
      return demonstrateStroke(session);
    case 'undo':
      return rewindStrokes(session, session.acceptedStrokes.slice(0, -1));
    case 'restart':
      return rewindStrokes(session, []);
  }
}

function gradeStroke(
  session: TraceSession,
  points: Polyline,
  isPossiblePalm = false,
): TraceSession {
  const result = matchStroke({
    medians: session.medians,
    strokeIndex: session.acceptedStrokes.length,
    points,
    previousStrokes: session.acceptedStrokes,
  });
  if (result.isMatch) return acceptStroke(session, points);
  return result.reason === 'tap' || isPossiblePalm ? session : rejectStroke(session, result.reason);
}

function acceptStroke(session: TraceSession, points: Polyline): TraceSession {
  return {
    ...session,
    acceptedStrokes: [...session.acceptedStrokes, points],
    pendingStroke: UNATTEMPTED_STROKE,
    isLastStrokeNew: true,
  };
}

function rejectStroke(session: TraceSession, failureReason: FailureReason): TraceSession {
  const failedAttemptCount = session.pendingStroke.failedAttemptCount + 1;
  const rejectedSession = {
    ...session,
    pendingStroke: { ...session.pendingStroke, failedAttemptCount, failureReason },
    totalFailedAttemptCount: session.totalFailedAttemptCount + 1,
    hasUsedHelp: session.hasUsedHelp || failedAttemptCount >= DOT_ATTEMPT_COUNT,
  };
  return failedAttemptCount >= DEMONSTRATION_ATTEMPT_COUNT
    ? demonstrateStroke(rejectedSession)
    : rejectedSession;
}

function demonstrateStroke(session: TraceSession): TraceSession {
  const demonstrationCount = session.pendingStroke.demonstrationCount + 1;
  return {
    ...session,
    pendingStroke: { ...session.pendingStroke, demonstrationCount },
    hasUsedHelp: true,
  };
}

function rewindStrokes(session: TraceSession, acceptedStrokes: readonly Polyline[]): TraceSession {
  return { ...session, acceptedStrokes, pendingStroke: UNATTEMPTED_STROKE, isLastStrokeNew: false };
}
