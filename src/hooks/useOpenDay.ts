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
  const lessonDate = useLearnerSelector((state) => state.lesson?.date);

  useLayoutEffect(() => {
    if (isFocused && lessonDate !== today) dispatch({ type: 'openDay' });
  }, [dispatch, isFocused, lessonDate, today]);
}
