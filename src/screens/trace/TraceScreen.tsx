import { type ReactElement, useState } from 'react';

import { useLearnerStore } from '../../contexts/LearnerContext';
import { getCharacter } from '../../data/catalog';
import type { Character } from '../../domain/character';
import type { PendingCheck } from '../../domain/learnerState';
import { findPendingCheck, getNextItem } from '../../domain/lesson';
import { useIsLessonCurrent } from '../../hooks/useIsLessonCurrent';
import type { RootScreenProps } from '../../navigation/routes';
import { MeaningCheck } from './MeaningCheck';
import { TraceHeader } from './TraceHeader';
import { TraceStep } from './TraceStep';

export function TraceScreen({ navigation, route }: RootScreenProps<'Trace'>): ReactElement {
  const { charId, mode } = route.params;
  const store = useLearnerStore();
  const isLessonCurrent = useIsLessonCurrent();

  const openNextItem = (): void => {
    const { lesson } = store.getState();
    const nextItem = lesson && getNextItem(lesson);
    if (nextItem) navigation.setParams({ charId: nextItem.charId });
    else navigation.replace('LessonSummary');
  };

  const onNext = (): void => {
    // The screen still takes taps while it animates away.
    if (!navigation.isFocused()) return;
    if (mode === 'lesson' && isLessonCurrent) openNextItem();
    else navigation.goBack();
  };

  return (
    <TraceItem
      key={charId}
      character={getCharacter(charId)}
      header={<TraceHeader charId={charId} mode={mode} />}
      nextLabel={mode === 'lesson' ? 'Next' : 'Done'}
      onNext={onNext}
    />
  );
}

interface TraceItemProps {
  character: Character;
  header: ReactElement;
  nextLabel: string;
  onNext: () => void;
}

/** One character: its trace, then its Meaning Check if it has one. A pending check resumes. */
function TraceItem(props: TraceItemProps): ReactElement {
  const store = useLearnerStore();
  const [check, setCheck] = useState<PendingCheck | undefined>(() =>
    findPendingCheck(store.getState().lesson, props.character.id),
  );

  return check ? (
    <MeaningCheck {...props} check={check} />
  ) : (
    <TraceStep {...props} onCheckReady={setCheck} />
  );
}
