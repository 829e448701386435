import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { createFakeAccessibility } from '../../dev/fakes/fakeAccessibility';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeHaptics } from '../../dev/fakes/fakeHaptics';
import { createFakeReminderScheduler } from '../../dev/fakes/fakeReminderScheduler';
import { createFakeSpeaker } from '../../dev/fakes/fakeSpeaker';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createFakeSystemSettings } from '../../dev/fakes/fakeSystemSettings';
import { FakeTimePicker } from '../../dev/fakes/FakeTimePicker';
import { serializeLearnerState } from '../../dev/serializeLearnerState';
import { createSeededRandom } from '../../dev/simulation';
import { App } from '../../src/App';
import type { LearnerState } from '../../src/domain/learnerState';
import { TODAY } from './builders';

/** Longer than every animation, delay and double-tap guard in the app. */
const SETTLE_DURATION_MS = 1000;

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Without `state` the storage is that of a fresh install. The clock reads 09:00 on `TODAY`. */
export function createFakeServices(state?: LearnerState) {
  return {
    storage: createFakeStorage(state && serializeLearnerState(state)),
    speaker: createFakeSpeaker(),
    reminderScheduler: createFakeReminderScheduler(),
    clock: createFakeClock(new Date(`${TODAY}T09:00`)),
    random: createSeededRandom(1),
    haptics: createFakeHaptics(),
    systemSettings: createFakeSystemSettings(),
    accessibility: createFakeAccessibility(),
    TimePicker: FakeTimePicker,
    appVersion: '1.2.3',
  };
}

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** `onCommit` is called after each React commit. */
export async function launchApp(services: FakeServices, onCommit = () => {}) {
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={services} />
    </Profiler>,
  );
  await advanceTime(0);
  await advanceTime();
}

/** Launches the whole app on fakes, and returns them. */
export async function renderApp(state?: LearnerState) {
  const services = createFakeServices(state);
  await launchApp(services);
  return services;
}

/** Terminates the app and launches it again on the same storage. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}

export async function returnToForeground() {
  const listeners = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    listeners.calls.forEach(([, listener], callIndex) => {
      const { remove } = listeners.results[callIndex].value;
      if (remove.mock.calls.length === 0) listener('active');
    });
  });
  await advanceTime();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function openTab(name: 'Today' | 'Library' | 'Recall' | 'Settings') {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime();
}

/** Returns the `data` of a stored collection, as the next launch would read it. */
export function readStored(services: FakeServices, name: keyof LearnerState) {
  const value = services.storage.values.get(`inkday.${name}`);
  return value === undefined ? undefined : JSON.parse(value).data;
}
