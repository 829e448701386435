import type { Settings } from '../domain/learnerState';
import type { ReminderScheduler } from '../services/reminderScheduler';
import type { LearnerStore } from '../storage/learnerStore';

type ReminderChanges = Partial<Pick<Settings, 'reminderOn' | 'reminderTime'>>;

export type ReminderProblem =
  'permissionDenied' | 'scheduleFailed' | 'timeChangeFailed' | 'cancelFailed';

export interface ReminderStatus {
  /** What the learner has requested and the device has not yet confirmed. */
  pendingChanges: ReminderChanges;
  problem: ReminderProblem | null;
}

/** Stores a reminder setting only after the device has applied it. */
export interface ReminderController {
  getStatus(): ReminderStatus;
  subscribe(listener: () => void): () => void;
  setEnabled(isEnabled: boolean): void;
  setTime(time: string): void;
  /** Makes the stored setting, the permission and the scheduled notification agree. */
  reconcile(): void;
}

type Operation = () => Promise<ReminderProblem | null>;

/** Whether the settings in memory may be defaults that stand in for stored ones. */
export function hasUnreadableData(store: LearnerStore): boolean {
  const storageProblem = store.getStorageProblem();
  return storageProblem === 'readFailed' || storageProblem === 'newerVersion';
}

export function createReminderController(
  store: LearnerStore,
  scheduler: ReminderScheduler,
): ReminderController {
  const listeners = new Set<() => void>();
  let status: ReminderStatus = { pendingChanges: {}, problem: null };
  let lastOperation = Promise.resolve();

  const getSettings = (): Settings => store.getState().settings;

  function saveChanges(changes: ReminderChanges): void {
    store.dispatch({ type: 'updateSettings', changes });
  }

  function updateStatus(changes: Partial<ReminderStatus>): void {
    status = { ...status, ...changes };
    for (const listener of listeners) listener();
  }

  /** Runs operations one at a time, so that each reads the settings that the previous one saved. */
  function enqueueOperation(
    operation: Operation,
    changes: ReminderChanges,
    getRejectionProblem: () => ReminderProblem | null,
  ): void {
    updateStatus({ pendingChanges: { ...status.pendingChanges, ...changes } });
    const queuedOperation = lastOperation
      .then(operation)
      .catch(getRejectionProblem)
      .then((problem) => {
        const isLast = queuedOperation === lastOperation;
        updateStatus({ problem, pendingChanges: isLast ? {} : status.pendingChanges });
      });
    lastOperation = queuedOperation;
  }

  const enableReminder: Operation = async () => {
    if ((await scheduler.requestPermission()) === 'denied') return 'permissionDenied';
    await scheduler.schedule(getSettings().reminderTime);
    saveChanges({ reminderOn: true });
    return null;
  };

  const disableReminder: Operation = async () => {
    await scheduler.cancel();
    saveChanges({ reminderOn: false });
    return null;
  };

  async function changeTime(reminderTime: string): Promise<ReminderProblem | null> {
    if (!getSettings().reminderOn) return status.problem;
    await scheduler.schedule(reminderTime);
    saveChanges({ reminderTime });
    return null;
  }

  const reconcileEnabledReminder: Operation = async () => {
    if ((await scheduler.getPermission()) === 'denied') {
      await disableReminder();
      return 'permissionDenied';
    }
    try {
      await scheduler.schedule(getSettings().reminderTime);
      return null;
    } catch {
      // An earlier notification may or may not remain, and only cancelling makes that certain.
      await disableReminder();
      return 'scheduleFailed';
    }
  };

  const reconcileDisabledReminder: Operation = async () => {
    if (!hasUnreadableData(store)) await scheduler.cancel();
    const isResolved =
      status.problem === 'permissionDenied' && (await scheduler.getPermission()) === 'granted';
    return isResolved ? null : status.problem;
  };

  const reconcileReminder: Operation = () =>
    getSettings().reminderOn ? reconcileEnabledReminder() : reconcileDisabledReminder();

  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setEnabled(reminderOn) {
      if (reminderOn) enqueueOperation(enableReminder, { reminderOn }, () => 'scheduleFailed');
      else enqueueOperation(disableReminder, { reminderOn }, () => 'cancelFailed');
    },
    setTime(reminderTime) {
      enqueueOperation(
        () => changeTime(reminderTime),
        { reminderTime },
        () => 'timeChangeFailed',
      );
    },
    // A rejection changes nothing that the learner asked for, and the next foreground retries it.
    reconcile: () => enqueueOperation(reconcileReminder, {}, () => status.problem),
  };
}
