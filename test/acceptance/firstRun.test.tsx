import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getTileLabels } from '../support/learner';
import { pressButton, readStored, renderApp, restartApp } from '../support/renderApp';

async function pickOption(rowLabel, optionIndex) {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${rowLabel},`));
  fireEvent(
    screen.getByLabelText(Platform.OS === 'ios' ? rowLabel : new RegExp(`^${rowLabel},`)),
    'valueChange',
    undefined,
    optionIndex,
  );
}

describe('first run', () => {
  it('opens Today at 0/5 with five new items for Beginner, Everything and Full', async () => {
    await renderApp();

    await pressButton('Start learning');

    expect(screen.getByText('0/5')).toBeOnTheScreen();
    expect(getTileLabels()).toEqual(['一, New', '人, New', '日, New', '大, New', '山, New']);
  });

  it('stores the chosen level, focus and guide style', async () => {
    const services = await renderApp();
    await pickOption('Level', 2);
    await pickOption('Focus', 4);
    fireEvent.press(screen.getByRole('radio', { name: 'Light hints' }));

    await pressButton('Start learning');

    expect(readStored(services, 'settings')).toMatchObject({
      level: 3,
      focus: 'nature',
      guideStyle: 'light',
      onboarded: true,
    });
  });

  it('hides the tabs from screen readers until the sheet is answered', async () => {
    await renderApp();

    expect(screen.queryByLabelText('Library')).toBeNull();
  });

  it('shows the sheet again after a restart without an answer', async () => {
    const services = await renderApp();

    await restartApp(services);

    expect(screen.getByText('Welcome to Inkday')).toBeOnTheScreen();
  });
});
