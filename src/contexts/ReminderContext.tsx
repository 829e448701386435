import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';

import { useLearnerSelector, useLearnerStore } from './LearnerContext';
import {
  createReminderController,
  hasUnreadableData,
  type ReminderController,
  type ReminderProblem,
} from './reminderController';
import { useServices } from './ServicesContext';
import { useOnForeground } from './useOnForeground';
import { useRequiredContext } from './useRequiredContext';

interface Reminder extends Pick<ReminderController, 'setEnabled' | 'setTime'> {
  /** Follows a request at once, and reverts if the device refuses it. So does `time`. */
  isEnabled: boolean;
  time: string;
  /** Whether the device has confirmed the notification. */
  isScheduled: boolean;
  problem: ReminderProblem | null;
}

const ReminderContext = createContext<ReminderController | null>(null);
ReminderContext.displayName = 'ReminderContext';

/** Reconciles the reminder at launch, on foreground, and when stored data becomes readable. */
export function ReminderProvider({ children }: { children: ReactNode }): ReactElement {
  const store = useLearnerStore();
  const { reminderScheduler } = useServices();
  const controller = useMemo(
    () => createReminderController(store, reminderScheduler),
    [store, reminderScheduler],
  );
  const isDataUnreadable = useSyncExternalStore(store.subscribe, () => hasUnreadableData(store));

  useOnForeground(controller.reconcile);
  useEffect(() => controller.reconcile(), [controller, isDataUnreadable]);

  return <ReminderContext value={controller}>{children}</ReminderContext>;
}

export function useReminder(): Reminder {
  const { subscribe, getStatus, setEnabled, setTime } = useRequiredContext(ReminderContext);
  const { pendingChanges, problem } = useSyncExternalStore(subscribe, getStatus);
  const settings = useLearnerSelector((state) => state.settings);
  return {
    isEnabled: pendingChanges.reminderOn ?? settings.reminderOn,
    time: pendingChanges.reminderTime ?? settings.reminderTime,
    isScheduled: settings.reminderOn,
    problem,
    setEnabled,
    setTime,
  };
}
