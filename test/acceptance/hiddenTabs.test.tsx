import { screen } from '@testing-library/react-native';

import { buildState } from '../support/builders';
import { openCharacterDetail, pressSwitch } from '../support/library';
import { openTab, renderApp } from '../support/renderApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function excludeFirstLessonItem() {
  await renderApp(buildState());
  await openTab('Library');
  await pressSwitch('Include 一');
}

it('does not render a hidden tab after a change', async () => {
  await excludeFirstLessonItem();

  expect(screen.getByLabelText('一, New', INCLUDE_HIDDEN)).toBeTruthy();
});

it('updates a hidden tab when it is selected again', async () => {
  await excludeFirstLessonItem();

  await openTab('Today');

  expect(screen.queryByLabelText('一, New')).toBeNull();
});

it('updates the selected tab while another screen covers it', async () => {
  await renderApp(buildState());
  await openCharacterDetail('日');

  await pressSwitch('In my study set');

  expect(screen.getByText('299 of 300 in your study set', INCLUDE_HIDDEN)).toBeTruthy();
});
