import * as Notifications from 'expo-notifications';
import fc from 'fast-check';
import { Platform } from 'react-native';

import { deviceReminderScheduler as scheduler } from './reminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

/** Holds the scheduled requests by identifier, as both platforms do. */
function mockScheduledRequests() {
  const requests = new Map();
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    requests.set(request.identifier ?? Symbol(), request);
  });
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    requests.delete(identifier);
  });
  return () => [...requests.values()];
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true }, 'granted'],
    [{ status: 'denied', granted: false }, 'denied'],
    [{ status: 'undetermined', granted: false }, 'denied'],
    [{ status: 'denied', granted: true }, 'denied'],
  ])('maps the response %j to %s', async (response, expectedPermission) => {
    Notifications.requestPermissionsAsync.mockResolvedValue(response);

    expect(await scheduler.requestPermission()).toBe(expectedPermission);
  });

  it('does not prompt in getPermission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

    await scheduler.getPermission();

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('schedule and cancel', () => {
  it('schedules a daily trigger at the hour and minute', async () => {
    const getRequests = mockScheduledRequests();

    await scheduler.schedule('07:05');

    expect(getRequests().map(({ trigger }) => trigger)).toEqual([
      { type: 'daily', channelId: 'daily-reminder', hour: 7, minute: 5 },
    ]);
  });

  it('has no streak wording', async () => {
    const getRequests = mockScheduledRequests();

    await scheduler.schedule('19:00');

    expect(JSON.stringify(getRequests()[0].content)).not.toMatch(/streak|in a row|miss|!/i);
  });

  it('leaves the result of the last call for any sequence of calls', async () => {
    const hoursOrCancels = fc.array(fc.option(fc.integer({ min: 10, max: 23 }), { freq: 2 }), {
      minLength: 1,
    });

    await fc.assert(
      fc.asyncProperty(hoursOrCancels, async (calls) => {
        const getRequests = mockScheduledRequests();

        for (const hour of calls) {
          await (hour === null ? scheduler.cancel() : scheduler.schedule(`${hour}:00`));
        }

        const expectedHours = calls.slice(-1).filter((hour) => hour !== null);
        expect(getRequests().map(({ trigger }) => trigger.hour)).toEqual(expectedHours);
      }),
    );
  });

  it('rejects when the system rejects the request', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));

    await expect(scheduler.schedule('19:00')).rejects.toThrow('Failed to schedule');
  });
});

describe('subscribeToTaps', () => {
  it('calls the listener on a notification response', () => {
    const listener = jest.fn();
    scheduler.subscribeToTaps(listener);

    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]({});

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes the subscription on unsubscribe', () => {
    const remove = jest.fn();
    Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

    scheduler.subscribeToTaps(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'android') {
  describe('notification channel', () => {
    it.each([
      ['requestPermission', 'requestPermissionsAsync'],
      ['schedule', 'scheduleNotificationAsync'],
    ])('is created by %s before %s', async (method, libraryFunction) => {
      Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

      await scheduler[method]('19:00');

      expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
        Notifications[libraryFunction].mock.invocationCallOrder[0],
      );
    });

    it('makes the permission denied while it is blocked', async () => {
      Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
      Notifications.getNotificationChannelAsync.mockResolvedValue({
        importance: Notifications.AndroidImportance.NONE,
      });

      expect(await scheduler.getPermission()).toBe('denied');
    });
  });
}
