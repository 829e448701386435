import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildState } from '../support/builders';
import { pressSwitch } from '../support/library';
import {
  advanceTime,
  createFakeServices,
  type FakeServices,
  launchApp,
  openTab,
  pressButton,
  readStored,
  returnToForeground,
} from '../support/renderApp';

function getReminderSwitch() {
  return screen.getByRole('switch', { name: 'Daily reminder' });
}

async function openSettings(reminderOn: boolean, configure = (_services: FakeServices) => {}) {
  const services = createFakeServices(buildState({ settings: { reminderOn } }));
  configure(services);
  await launchApp(services);
  await openTab('Settings');
  return services;
}

async function selectNextHour() {
  await pressButton(/^Time, /);
  await pressButton('Next hour');
}

describe('with permission', () => {
  it('schedules and stores the reminder when it is turned on', async () => {
    const services = await openSettings(false);

    await pressSwitch('Daily reminder');

    expect(services.reminderScheduler.getScheduledTime()).toBe('19:00');
    expect(readStored(services, 'settings').reminderOn).toBe(true);
  });

  it('cancels the reminder when it is turned off', async () => {
    const services = await openSettings(true);

    await pressSwitch('Daily reminder');

    expect(services.reminderScheduler.getScheduledTime()).toBeNull();
    expect(readStored(services, 'settings').reminderOn).toBe(false);
  });

  it('moves the reminder to a new time', async () => {
    const services = await openSettings(true);

    await selectNextHour();

    expect(services.reminderScheduler.getScheduledTime()).toBe('20:00');
    expect(screen.getByRole('button', { name: 'Time, 20:00' })).toBeOnTheScreen();
  });

  it('follows a change to the 12-hour clock on foreground', async () => {
    const { clock } = await openSettings(true);
    clock.setUses24HourClock(false);

    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Time, 7:00 PM' })).toBeOnTheScreen();
  });

  it('follows the last of several taps that precede the first reply', async () => {
    const { reminderScheduler } = await openSettings(false);

    fireEvent.press(getReminderSwitch());
    fireEvent.press(getReminderSwitch());
    await advanceTime();

    expect(getReminderSwitch()).not.toBeChecked();
    expect(reminderScheduler.getScheduledTime()).toBeNull();
  });

  it('opens Today when the notification is tapped', async () => {
    const { reminderScheduler } = await openSettings(true);
    await pressButton('About');

    await act(async () => reminderScheduler.emitTap());
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('without permission', () => {
  async function enableWhileDenied() {
    const services = await openSettings(false);
    services.reminderScheduler.setPermission('denied');
    await pressSwitch('Daily reminder');
    return services;
  }

  it('reverts the switch and shows a settings prompt', async () => {
    const { reminderScheduler } = await enableWhileDenied();

    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(/^Notifications are off for Inkday/)).toBeOnTheScreen();
    expect(reminderScheduler.getScheduledTime()).toBeNull();
  });

  it('opens the system settings from the prompt', async () => {
    const { systemSettings } = await enableWhileDenied();

    await pressButton('Open system settings');

    expect(systemSettings.getOpenCount()).toBe(1);
  });

  it('keeps the prompt on foreground while the permission is denied', async () => {
    await enableWhileDenied();

    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  });

  it('removes the prompt on foreground once the permission is granted', async () => {
    const { reminderScheduler } = await enableWhileDenied();
    reminderScheduler.setPermission('granted');

    await returnToForeground();

    expect(screen.queryByRole('button', { name: 'Open system settings' })).toBeNull();
  });

  it('turns the reminder off when the permission is revoked', async () => {
    const { reminderScheduler } = await openSettings(true);
    reminderScheduler.setPermission('denied');

    await returnToForeground();

    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
    expect(reminderScheduler.getScheduledTime()).toBeNull();
  });
});

describe('a scheduler failure', () => {
  it('leaves the switch off when schedule rejects', async () => {
    const { reminderScheduler } = await openSettings(false);
    reminderScheduler.setScheduleFails(true);

    await pressSwitch('Daily reminder');

    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(/^The reminder could not be set/)).toBeOnTheScreen();
  });

  it('keeps the previous time when schedule rejects a new one', async () => {
    const { reminderScheduler } = await openSettings(true);
    reminderScheduler.setScheduleFails(true);

    await selectNextHour();

    expect(screen.getByRole('button', { name: 'Time, 19:00' })).toBeOnTheScreen();
    expect(screen.getByText(/^The time could not be changed/)).toBeOnTheScreen();
  });

  it('leaves the switch on when cancel rejects', async () => {
    const { reminderScheduler } = await openSettings(true);
    reminderScheduler.setCancelFails(true);

    await pressSwitch('Daily reminder');

    expect(getReminderSwitch()).toBeChecked();
    expect(screen.getByText(/^The reminder could not be turned off/)).toBeOnTheScreen();
  });

  it('turns the switch off when schedule rejects at launch', async () => {
    await openSettings(true, ({ reminderScheduler }) => reminderScheduler.setScheduleFails(true));

    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(/^The reminder could not be set/)).toBeOnTheScreen();
  });
});

describe('at launch', () => {
  function rejectSettingsRead({ storage }: FakeServices) {
    storage.rejectReads = ['inkday.settings'];
  }

  it('schedules a stored reminder without requesting permission', async () => {
    const { reminderScheduler } = await openSettings(true);

    expect(reminderScheduler.calls).toEqual([{ method: 'schedule', time: '19:00' }]);
  });

  it('cancels a notification that the stored settings do not have', async () => {
    const services = await openSettings(false, ({ reminderScheduler }) => {
      reminderScheduler.schedule('08:00');
    });

    expect(services.reminderScheduler.getScheduledTime()).toBeNull();
  });

  it('leaves the notification unchanged while the settings are unreadable', async () => {
    const { reminderScheduler } = await openSettings(true, rejectSettingsRead);

    await returnToForeground();

    expect(reminderScheduler.calls).toEqual([]);
  });

  it('schedules the stored reminder once the settings are readable', async () => {
    const { reminderScheduler, storage } = await openSettings(true, rejectSettingsRead);
    storage.rejectReads = false;

    await pressButton('Try again');

    expect(reminderScheduler.getScheduledTime()).toBe('19:00');
  });
});
