import { screen } from '@testing-library/react-native';

import { buildProgressById, buildState } from '../support/builders';
import { layOutCanvas, traceCharacter } from '../support/drawing';
import { openTab, pressButton, renderApp } from '../support/renderApp';

async function openPractice() {
  const services = await renderApp(buildState({ progress: buildProgressById('日') }));
  await openTab('Recall');
  await pressButton('Write from memory');
  await layOutCanvas();
  return services;
}

it('is not offered while no character is familiar', async () => {
  await renderApp(buildState({ progress: buildProgressById('一人日', { stage: 'introduced' }) }));

  await openTab('Recall');

  expect(screen.queryByRole('button', { name: 'Write from memory' })).toBeNull();
});

it('prompts with the meaning, pinyin and speaker', async () => {
  await openPractice();

  expect(screen.getByText('sun; day')).toBeOnTheScreen();
  expect(screen.getByText('rì')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play pronunciation' })).toBeEnabled();
});

it('shows no outline even with full guides chosen', async () => {
  await openPractice();

  expect(screen.queryByTestId('character-outline', { includeHiddenElements: true })).toBeNull();
});

it('reports a character written without help', async () => {
  await openPractice();

  await traceCharacter('日');
  await pressButton('Next');

  expect(screen.getByLabelText('日, written without help')).toBeOnTheScreen();
});

it('reports help that was used before Again', async () => {
  await openPractice();
  await pressButton('Show me');
  await traceCharacter('日');
  await pressButton('Again');

  await traceCharacter('日');
  await pressButton('Next');

  expect(screen.getByLabelText('0/1, without help')).toBeOnTheScreen();
});

it('changes no stored value', async () => {
  const services = await openPractice();
  const expectedValues = new Map(services.storage.values);

  await traceCharacter('日');
  await pressButton('Next');

  expect(services.storage.values).toEqual(expectedValues);
});
