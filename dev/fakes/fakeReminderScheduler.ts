import type { ReminderPermission, ReminderScheduler } from '../../src/services/reminderScheduler';

type ReminderCall =
  { method: 'requestPermission' } | { method: 'schedule'; time: string } | { method: 'cancel' };

export interface FakeReminderScheduler extends ReminderScheduler {
  readonly calls: readonly ReminderCall[];
  /** The time of the daily notification, or null if none is scheduled. */
  getScheduledTime(): string | null;
  setPermission(permission: ReminderPermission): void;
  /** While true, `schedule` rejects and the scheduled time is unchanged. */
  setScheduleFails(scheduleFails: boolean): void;
  /** While true, `cancel` rejects and the scheduled time is unchanged. */
  setCancelFails(cancelFails: boolean): void;
  emitTap(): void;
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const calls: ReminderCall[] = [];
  const tapListeners = new Set<() => void>();
  let permission: ReminderPermission = 'granted';
  let scheduledTime: string | null = null;
  let scheduleFails = false;
  let cancelFails = false;

  return {
    requestPermission() {
      calls.push({ method: 'requestPermission' });
      return Promise.resolve(permission);
    },
    getPermission: () => Promise.resolve(permission),
    schedule(time) {
      calls.push({ method: 'schedule', time });
      if (scheduleFails) {
        return Promise.reject(new Error(`schedule(${time}) rejected: scheduleFails is true`));
      }
      scheduledTime = time;
      return Promise.resolve();
    },
    cancel() {
      calls.push({ method: 'cancel' });
      if (cancelFails) {
        return Promise.reject(new Error('cancel() rejected: cancelFails is true'));
      }
      scheduledTime = null;
      return Promise.resolve();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    calls,
    getScheduledTime: () => scheduledTime,
    setPermission(value) {
      permission = value;
    },
    setScheduleFails(value) {
      scheduleFails = value;
    },
    setCancelFails(value) {
      cancelFails = value;
    },
    emitTap: () => tapListeners.forEach((listener) => listener()),
  };
}
