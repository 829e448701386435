import { screen } from '@testing-library/react-native';

import { buildProgressById, buildState } from '../support/builders';
import { openCharacterDetail } from '../support/library';
import {
  createFakeServices,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  returnToForeground,
} from '../support/renderApp';

const NO_VOICE_MESSAGE = 'Add a Chinese voice in system settings';

function buildVoices(languages: string[]) {
  return languages.map((language) => ({ identifier: `${language}-voice`, language }));
}

async function openDetailWithVoices(languages: string[]) {
  const services = createFakeServices(buildState({ progress: buildProgressById('日') }));
  services.speaker.setVoices(buildVoices(languages));
  await launchApp(services);
  await openCharacterDetail('日');
  return services;
}

it('speaks with the zh-CN voice among en-US, zh-HK and zh-CN', async () => {
  const { speaker } = await openDetailWithVoices(['en-US', 'zh-HK', 'zh-CN']);

  await pressButton('Play pronunciation');

  expect(speaker.utterances).toEqual([{ text: '日', voiceId: 'zh-CN-voice', language: 'zh-CN' }]);
});

it('disables the speaker and says why when the only voice is zh-HK', async () => {
  await openDetailWithVoices(['zh-HK']);

  expect(screen.getByRole('button', { name: 'Play pronunciation' })).toBeDisabled();
  expect(screen.getByText(NO_VOICE_MESSAGE)).toBeOnTheScreen();
});

it('enables the speaker when a zh-CN voice is present on foreground', async () => {
  const { speaker } = await openDetailWithVoices([]);
  speaker.setVoices(buildVoices(['zh-CN']));

  await returnToForeground();

  expect(screen.getByRole('button', { name: 'Play pronunciation' })).toBeEnabled();
  expect(screen.queryByText(NO_VOICE_MESSAGE)).toBeNull();
});

it('speaks the example word', async () => {
  const { speaker } = await openDetailWithVoices(['zh-CN']);

  await pressButton(/^Example word/);

  expect(speaker.utterances.map(({ text }) => text)).toEqual(['生日']);
});

it('speaks each tone in About', async () => {
  const { speaker } = await renderApp(buildState());
  await openTab('Settings');
  await pressButton('About');

  for (const pinyin of ['mā', 'má', 'mǎ', 'mà']) await pressButton(`Play ${pinyin}`);

  expect(speaker.utterances.map(({ text }) => text)).toEqual(['妈', '麻', '马', '骂']);
});
