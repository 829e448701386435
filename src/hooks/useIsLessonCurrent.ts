import { useLearnerSelector } from '../contexts/LearnerContext';
import { useToday } from '../contexts/TodayContext';
import { isCurrentDay } from '../domain/localDate';

/** False once midnight has passed under an open lesson. Today builds the next one on return. */
export function useIsLessonCurrent(): boolean {
  const today = useToday();
  return useLearnerSelector(({ lesson }) => lesson !== null && isCurrentDay(lesson.date, today));
}
