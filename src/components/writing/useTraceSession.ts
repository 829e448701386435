import { type Dispatch, useEffect, useReducer } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { Character } from '../../domain/character';
import {
  applyTraceAction,
  createTraceSession,
  isTraceComplete,
  type TraceAction,
  type TraceSession,
} from '../../domain/traceSession';
import { describeForScreenReader } from './strokeMessages';

/**
 * Holds the drawing of `character`, and gives haptic and spoken feedback on each change.
 * Key the calling component by the character: the session does not follow a change of it.
 */
export function useTraceSession(character: Character): [TraceSession, Dispatch<TraceAction>] {
  const { haptics, accessibility } = useServices();
  const [session, dispatch] = useReducer(applyTraceAction, character.medians, createTraceSession);
  const { acceptedStrokes, isLastStrokeNew } = session;
  const isComplete = isTraceComplete(session);

  useEffect(() => {
    if (isComplete) haptics.playCharacterCompleted();
    else if (isLastStrokeNew) haptics.playStrokeMatched();
  }, [acceptedStrokes, haptics, isComplete, isLastStrokeNew]);

  useEffect(() => {
    accessibility.announce(describeForScreenReader(session));
  }, [accessibility, session]);

  return [session, dispatch];
}
