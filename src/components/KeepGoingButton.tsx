import type { ReactElement } from 'react';

import { useLearnerState, useLearnerStore } from '../contexts/LearnerContext';
import { useServices } from '../contexts/ServicesContext';
import { useToday } from '../contexts/TodayContext';
import { characters } from '../data/catalog';
import { findExtraItem, getNextItem, selectPracticeCharacter } from '../domain/lesson';
import { AppText } from './ui/AppText';
import { PillButton } from './ui/PillButton';

interface KeepGoingButtonProps {
  variant: 'primary' | 'text';
  openTrace: (params: ReactNavigation.RootParamList['Trace']) => void;
}

/** Adds one item to a finished lesson, or offers free practice when none is left to add. */
export function KeepGoingButton({ variant, openTrace }: KeepGoingButtonProps): ReactElement {
  const state = useLearnerState();
  const { dispatch } = useLearnerStore();
  const { random } = useServices();
  const today = useToday();
  const unfinishedItem = state.lesson ? getNextItem(state.lesson) : undefined;
  const buttonProps = { variant, hasArrow: variant === 'primary' };

  const openExtraItem = (): void => {
    const { lesson } = dispatch({ type: 'addExtraItem' });
    const item = lesson && getNextItem(lesson);
    if (item) openTrace({ charId: item.charId, mode: 'lesson' });
  };

  const openFreePractice = (): void => {
    const charId = selectPracticeCharacter(state, characters, random);
    if (charId) openTrace({ charId, mode: 'practice' });
  };

  if (unfinishedItem ?? findExtraItem(state, characters, today)) {
    return <PillButton {...buttonProps} label="Keep going" onPress={openExtraItem} />;
  }
  return (
    <>
      <AppText variant="note" color="secondaryTextColor" isCentered>
        Nothing is left to add today.
      </AppText>
      <PillButton {...buttonProps} label="Free practice" onPress={openFreePractice} />
    </>
  );
}
