import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceAccessibility } from './accessibility';
import { getAppVersion } from './appVersion';
import { deviceClock } from './clock';
import { deviceHaptics } from './haptics';
import { deviceReminderScheduler } from './reminderScheduler';
import type { Services } from './services';
import { deviceSpeaker } from './speaker';
import { deviceSystemSettings } from './systemSettings';
import { DeviceTimePicker } from './TimePicker';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    speaker: deviceSpeaker,
    reminderScheduler: deviceReminderScheduler,
    clock: deviceClock,
    random: Math.random,
    haptics: deviceHaptics,
    systemSettings: deviceSystemSettings,
    accessibility: createDeviceAccessibility(),
    TimePicker: DeviceTimePicker,
    appVersion: getAppVersion(),
  };
}
