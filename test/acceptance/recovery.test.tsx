import { screen } from '@testing-library/react-native';

import { SAMPLE_LEARNERS } from '../../dev/sampleLearners';
import { TODAY } from '../support/builders';
import { traceCharacter } from '../support/drawing';
import { getNextCharId, readProgress } from '../support/learner';
import {
  createFakeServices,
  launchApp,
  pressButton,
  readStored,
  renderApp,
  restartApp,
  returnToForeground,
} from '../support/renderApp';

async function launchWithUnreadable(rejectedKeys) {
  const services = createFakeServices(SAMPLE_LEARNERS.twoTraced(TODAY));
  services.storage.rejectReads = rejectedKeys;
  await launchApp(services);
  services.storage.rejectReads = false;
  return services;
}

describe('a rejected read', () => {
  it('leaves the stored progress intact at the next launch, after a trace', async () => {
    const services = await launchWithUnreadable(['inkday.progress']);
    await pressButton('Continue');
    await traceCharacter('日');

    await restartApp(services);

    expect(readStored(services, 'progress').map(({ charId }) => charId)).toEqual(
      expect.arrayContaining(['一', '人']),
    );
  });

  it('restores the stored state on Try again', async () => {
    await launchWithUnreadable(true);

    await pressButton('Try again');

    expect(screen.getByText('2/5')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a rejected write', () => {
  async function traceWhileWritesFail() {
    const services = await renderApp(SAMPLE_LEARNERS.onboarded(TODAY));
    await pressButton('Start');
    services.storage.rejectWrites = true;
    await traceCharacter('一');
    return services;
  }

  it('shows a notice', async () => {
    await traceWhileWritesFail();

    expect(screen.getByRole('alert')).toHaveTextContent(/not saved yet/);
  });

  it('is repeated on foreground', async () => {
    const services = await traceWhileWritesFail();
    services.storage.rejectWrites = false;

    await returnToForeground();

    expect(readProgress(services, '一').stage).toBe('introduced');
  });
});

it('opens with a dismissible notice when a value is corrupt', async () => {
  const services = createFakeServices(SAMPLE_LEARNERS.twoTraced(TODAY));
  services.storage.values.set('inkday.progress', '{"version":1,"da');
  await launchApp(services);

  await pressButton('Dismiss');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(services.storage.values.get('inkday.progress.corrupt')).toBe('{"version":1,"da');
});

it('keeps the progress through a render error and its retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderApp(SAMPLE_LEARNERS.twoTraced(TODAY));
  await pressButton('Continue');
  await traceCharacter(getNextCharId(services));
  jest.spyOn(services.accessibility, 'announce').mockImplementationOnce(() => {
    throw new Error('announce failed');
  });
  await pressButton('Next');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('3/5')).toBeOnTheScreen();
});
