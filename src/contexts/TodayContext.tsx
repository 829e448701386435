import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';

import type { LocalDate } from '../domain/learnerState';
import { toLocalDate } from '../domain/localDate';
import { useServices } from './ServicesContext';
import { useOnForeground } from './useOnForeground';
import { useRequiredContext } from './useRequiredContext';

const TodayContext = createContext<LocalDate | null>(null);
TodayContext.displayName = 'TodayContext';

/** Provides the local date, and reads the clock again at midnight and on foreground. */
export function TodayProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  const readClock = useCallback(() => setNow(new Date(clock.getNow())), [clock]);

  useOnForeground(readClock);
  useEffect(() => {
    const nextMidnight = startOfDay(addDays(now, 1));
    const timer = setTimeout(readClock, nextMidnight.getTime() - now.getTime());
    return () => clearTimeout(timer);
  }, [now, readClock]);

  return <TodayContext value={toLocalDate(now)}>{children}</TodayContext>;
}

export function useToday(): LocalDate {
  return useRequiredContext(TodayContext);
}
