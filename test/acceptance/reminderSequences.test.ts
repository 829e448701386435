import * as fc from 'fast-check';

import { createFakeReminderScheduler } from '../../dev/fakes/fakeReminderScheduler';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createReminderController } from '../../src/contexts/reminderController';
import { openLearnerStore } from '../../src/storage/learnerStore';
import { TEST_CHARACTERS, TODAY } from '../support/builders';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function createReminder() {
  const store = await openLearnerStore({
    storage: createFakeStorage(),
    characters: TEST_CHARACTERS,
    getNow: () => new Date(`${TODAY}T09:00`),
    random: () => 0,
  });
  const scheduler = createFakeReminderScheduler();
  return { store, scheduler, controller: createReminderController(store, scheduler) };
}

type Reminder = Awaited<ReturnType<typeof createReminder>>;

const STEPS: Record<string, (reminder: Reminder) => unknown> = {
  enable: ({ controller }) => controller.setEnabled(true),
  disable: ({ controller }) => controller.setEnabled(false),
  setMorningTime: ({ controller }) => controller.setTime('07:30'),
  setEveningTime: ({ controller }) => controller.setTime('21:15'),
  reconcile: ({ controller }) => controller.reconcile(),
  denyPermission: ({ scheduler }) => scheduler.setPermission('denied'),
  grantPermission: ({ scheduler }) => scheduler.setPermission('granted'),
  rejectSchedule: ({ scheduler }) => scheduler.setScheduleFails(true),
  resolveSchedule: ({ scheduler }) => scheduler.setScheduleFails(false),
  rejectCancel: ({ scheduler }) => scheduler.setCancelFails(true),
  resolveCancel: ({ scheduler }) => scheduler.setCancelFails(false),
  flushPromises,
};

it('keeps the notification equal to the stored setting after any sequence', async () => {
  const sequences = fc.array(fc.constantFrom(...Object.keys(STEPS)), {
    maxLength: 40,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(sequences, async (stepNames) => {
      const reminder = await createReminder();

      for (const stepName of stepNames) await STEPS[stepName](reminder);
      await flushPromises();

      const { reminderOn, reminderTime } = reminder.store.getState().settings;
      expect(reminder.scheduler.getScheduledTime()).toBe(reminderOn ? reminderTime : null);
      expect(reminder.controller.getStatus().pendingChanges).toEqual({});
    }),
    { seed: 1, numRuns: 500 },
  );
});
