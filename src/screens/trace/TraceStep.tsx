import { type ReactElement, useEffect, useRef, useState } from 'react';

import { CompletedControls } from '../../components/writing/CompletedControls';
import { useTraceSession } from '../../components/writing/useTraceSession';
import { WritingPad } from '../../components/writing/WritingPad';
import { useLearnerSelector, useLearnerStore } from '../../contexts/LearnerContext';
import type { Character } from '../../domain/character';
import type { PendingCheck } from '../../domain/learnerState';
import { findPendingCheck } from '../../domain/lesson';
import { isTraced } from '../../domain/progress';
import { isTraceComplete } from '../../domain/traceSession';
import { DetailsCard } from './DetailsCard';

/** Long enough to see the last stroke fill and the character pulse. */
const CHECK_DELAY_MS = 700;

interface TraceStepProps {
  character: Character;
  header: ReactElement;
  nextLabel: string;
  onNext: () => void;
  onCheckReady: (check: PendingCheck) => void;
}

export function TraceStep({
  character,
  header,
  nextLabel,
  onNext,
  onCheckReady,
}: TraceStepProps): ReactElement {
  const store = useLearnerStore();
  const guideStyle = useLearnerSelector((state) => state.settings.guideStyle);
  const check = useLearnerSelector((state) => findPendingCheck(state.lesson, character.id));
  const [isCheckExpected] = useState(() => isTraced(store.getState().progress, character.id));
  const [session, dispatch] = useTraceSession(character);
  const isComplete = isTraceComplete(session);

  // "Again" completes the session a second time, which must not count as another trace.
  const isRecordedRef = useRef(false);
  useEffect(() => {
    if (!isComplete || isRecordedRef.current) return;
    isRecordedRef.current = true;
    store.dispatch({ type: 'completeTrace', charId: character.id });
  }, [character.id, isComplete, store]);

  useEffect(() => {
    if (!check) return;
    const timer = setTimeout(() => onCheckReady(check), CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [check, onCheckReady]);

  return (
    <WritingPad
      character={character}
      session={session}
      dispatch={dispatch}
      guideStyle={guideStyle}
      header={header}
      prompt={
        <DetailsCard
          character={character}
          isRevealed={isComplete && !isCheckExpected}
          isCheckExpected={isCheckExpected}
        />
      }
      completedControls={
        !isCheckExpected && (
          <CompletedControls
            nextLabel={nextLabel}
            onNext={onNext}
            onAgain={() => dispatch({ type: 'reset' })}
          />
        )
      }
    />
  );
}
