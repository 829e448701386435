import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseISO } from 'date-fns/parseISO';

import type { Accessibility } from '../../src/services/accessibility';
import { getAppVersion } from '../../src/services/appVersion';
import { type Clock, deviceClock } from '../../src/services/clock';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { Services } from '../../src/services/services';
import { createFakeAccessibility } from '../fakes/fakeAccessibility';
import { createFakeHaptics } from '../fakes/fakeHaptics';
import { createFakeReminderScheduler } from '../fakes/fakeReminderScheduler';
import { createFakeSpeaker } from '../fakes/fakeSpeaker';
import { createFakeSystemSettings } from '../fakes/fakeSystemSettings';
import { FakeTimePicker } from '../fakes/FakeTimePicker';
import { createSeededRandom } from '../simulation';
import type { PreviewOptions } from './previewOptions';

function createStorage({ storage }: PreviewOptions): KeyValueStorage {
  const rejectCall = (): Promise<never> =>
    Promise.reject(new Error(`URL parameter storage is ${storage}`));

  switch (storage) {
    case 'readFails':
      return { ...AsyncStorage, getItem: rejectCall };
    case 'writeFails':
      return { ...AsyncStorage, multiSet: rejectCall, multiRemove: rejectCall };
    case null:
      return AsyncStorage;
  }
}

export function createPreviewClock({ date }: PreviewOptions): Clock {
  return date === null ? deviceClock : { ...deviceClock, getNow: () => parseISO(`${date}T09:00`) };
}

/**
 * Makes `speaker`, which is first read in a render inside the error boundary, throw until the first
 * click or key press: the retry on the error screen.
 */
function injectRenderError(services: Services): Services {
  let hasRetried = false;
  for (const eventType of ['click', 'keydown']) {
    window.addEventListener(eventType, () => (hasRetried = true), { capture: true, once: true });
  }

  return {
    ...services,
    get speaker() {
      if (!hasRetried) {
        throw new Error('URL parameter crash is 1');
      }
      return services.speaker;
    },
  };
}

function createAccessibility({ screenReader, fontScale }: PreviewOptions): Accessibility {
  const reducedMotionQuery = window.matchMedia('(prefers-reduced-motion: reduce)');
  const accessibility = createFakeAccessibility({
    isReduceMotionEnabled: reducedMotionQuery.matches,
    isScreenReaderEnabled: screenReader !== null,
    fontScale: fontScale ?? 1,
  });
  reducedMotionQuery.addEventListener('change', ({ matches }) =>
    accessibility.updateSettings({ isReduceMotionEnabled: matches }),
  );
  return accessibility;
}

/** Storage and the clock are real. Everything that a browser lacks is a fake. */
export function createBrowserServices(options: PreviewOptions): Services {
  const reminderScheduler = createFakeReminderScheduler();
  reminderScheduler.setPermission(options.permission ?? 'granted');
  reminderScheduler.setScheduleFails(options.reminder === 'fails');

  const services: Services = {
    storage: createStorage(options),
    speaker: options.voice === 'none' ? createFakeSpeaker([]) : createFakeSpeaker(),
    reminderScheduler,
    clock: createPreviewClock(options),
    random: options.seed === null ? Math.random : createSeededRandom(options.seed),
    haptics: createFakeHaptics(),
    systemSettings: createFakeSystemSettings(),
    accessibility: createAccessibility(options),
    TimePicker: FakeTimePicker,
    appVersion: getAppVersion(),
  };
  return options.crash === null ? services : injectRenderError(services);
}
