import { type ReactElement, useState } from 'react';

import { CompletedControls } from '../../components/writing/CompletedControls';
import { useTraceSession } from '../../components/writing/useTraceSession';
import { WritingPad } from '../../components/writing/WritingPad';
import type { Character } from '../../domain/character';
import { MemoryPrompt } from './MemoryPrompt';

interface MemoryItemProps {
  character: Character;
  header: ReactElement;
  onNext: (hasUsedHelp: boolean) => void;
}

export function MemoryItem({ character, header, onNext }: MemoryItemProps): ReactElement {
  const [session, dispatch] = useTraceSession(character);
  // After "Again" the learner has seen the character, so only the first writing counts.
  const [firstSession, setFirstSession] = useState<typeof session>();
  const countedSession = firstSession ?? session;

  const writeAgain = (): void => {
    setFirstSession(countedSession);
    dispatch({ type: 'reset' });
  };

  return (
    <WritingPad
      character={character}
      session={session}
      dispatch={dispatch}
      guideStyle="light"
      header={header}
      prompt={<MemoryPrompt character={character} />}
      completedControls={
        <CompletedControls
          nextLabel="Next"
          onNext={() => onNext(countedSession.hasUsedHelp)}
          onAgain={writeAgain}
        />
      }
    />
  );
}
