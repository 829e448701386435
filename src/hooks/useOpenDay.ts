import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useLearnerSelector, useLearnerStore } from '../contexts/LearnerContext';
import { useToday } from '../contexts/TodayContext';

/**
 * Keeps the lesson current while the calling screen is focused. Trace does not call it, so an
 * item that is open at midnight can be finished.
 */
export function useOpenDay(): void {
  const { dispatch } = useLearnerStore();
  const isFocused = useIsFocused();
  const today = useToday();
  // A storage retry can restore an older lesson, which must then be rebuilt too.
  const lesson = useLearnerSelector((state) => state.lesson);

  useLayoutEffect(() => {
    if (isFocused) dispatch({ type: 'openDay' });
  }, [dispatch, isFocused, lesson, today]);
}
