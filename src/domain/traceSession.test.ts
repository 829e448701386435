import {
  applyTraceAction,
  createTraceSession,
  isTraceComplete,
  type TraceAction,
} from './traceSession';

const HORIZONTAL = [
  [100, 400],
  [900, 400],
] as const;
const VERTICAL = [
  [500, 800],
  [500, 0],
] as const;

const DRAW_HORIZONTAL: TraceAction = { type: 'drawStroke', points: HORIZONTAL };
const DRAW_VERTICAL: TraceAction = { type: 'drawStroke', points: VERTICAL };

function applyActions(...actions: TraceAction[]) {
  return actions.reduce(applyTraceAction, createTraceSession([HORIZONTAL, VERTICAL]));
}

it('completes after every stroke is drawn in order', () => {
  expect(isTraceComplete(applyActions(DRAW_HORIZONTAL, DRAW_VERTICAL))).toBe(true);
});

it('returns the same session for a tap', () => {
  const session = applyActions();

  expect(applyTraceAction(session, { type: 'drawStroke', points: [[100, 400]] })).toBe(session);
});

it('ignores undo once the character is complete', () => {
  const session = applyActions(DRAW_HORIZONTAL, DRAW_VERTICAL);

  expect(applyTraceAction(session, { type: 'undo' })).toBe(session);
});

it('does not count one failed attempt as help', () => {
  expect(applyActions(DRAW_VERTICAL).hasUsedHelp).toBe(false);
});

it('counts the dot after two failed attempts as help', () => {
  expect(applyActions(DRAW_VERTICAL, DRAW_VERTICAL).hasUsedHelp).toBe(true);
});

it('keeps the totals on restart', () => {
  const session = applyActions(DRAW_VERTICAL, DRAW_VERTICAL, DRAW_HORIZONTAL, { type: 'restart' });

  expect(session).toMatchObject({
    acceptedStrokes: [],
    totalFailedAttemptCount: 2,
    hasUsedHelp: true,
  });
});
