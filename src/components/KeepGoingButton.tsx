import type { ReactElement } from 'react';

import { useLearnerState, useLearnerStore } from '../contexts/LearnerContext';
import { useToday } from '../contexts/TodayContext';
import { characters } from '../data/catalog';
import { findExtraItem, getNextItem } from '../domain/lesson';
import { getTracedIds } from '../domain/round';
import { FreePracticeButton, type TraceButtonProps } from './FreePracticeButton';
import { AppText } from './ui/AppText';
import { PillButton } from './ui/PillButton';

/** Adds one item to a finished lesson, or offers free practice when none is left to add. */
export function KeepGoingButton({ variant, openTrace }: TraceButtonProps): ReactElement {
  const state = useLearnerState();
  const { dispatch } = useLearnerStore();
  const today = useToday();
  const unfinishedItem = state.lesson ? getNextItem(state.lesson) : undefined;

  const openExtraItem = (): void => {
    const { lesson } = dispatch({ type: 'addExtraItem' });
    const item = lesson && getNextItem(lesson);
    if (item) openTrace({ charId: item.charId, mode: 'lesson' });
  };

  if (unfinishedItem ?? findExtraItem(state, characters, today)) {
    return (
      <PillButton
        variant={variant}
        label="Keep going"
        hasArrow={variant === 'primary'}
        onPress={openExtraItem}
      />
    );
  }
  return (
    <>
      <AppText variant="note" color="secondaryTextColor" isCentered>
        Nothing is left to add today.
      </AppText>
      {getTracedIds(state, characters).length > 0 && (
        <FreePracticeButton variant={variant} openTrace={openTrace} />
      )}
    </>
  );
}
