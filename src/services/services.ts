import type { ComponentType } from 'react';

import type { Accessibility } from './accessibility';
import type { Clock } from './clock';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { ReminderScheduler } from './reminderScheduler';
import type { Speaker } from './speaker';
import type { SystemSettings } from './systemSettings';
import type { TimePickerProps } from './TimePicker';

/** Every device capability that the app uses. An entry point creates them and passes them to `App`. */
export interface Services {
  storage: KeyValueStorage;
  speaker: Speaker;
  reminderScheduler: ReminderScheduler;
  clock: Clock;
  /** Returns a number in [0, 1). */
  random: () => number;
  haptics: Haptics;
  systemSettings: SystemSettings;
  accessibility: Accessibility;
  TimePicker: ComponentType<TimePickerProps>;
  appVersion: string;
}
