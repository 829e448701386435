import * as Speech from 'expo-speech';

import { deviceSpeaker } from './speaker';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

function setVoiceLanguages(...languages) {
  Speech.getAvailableVoicesAsync.mockResolvedValue(
    languages.map((language) => ({
      identifier: `${language}-voice`,
      name: language,
      quality: 'Default',
      language,
    })),
  );
}

beforeEach(() => jest.clearAllMocks());

describe('findVoice', () => {
  it('resolves to null when the only Chinese voice is zh-HK', async () => {
    setVoiceLanguages('zh-HK');

    expect(await deviceSpeaker.findVoice()).toBeNull();
  });

  it('resolves to null when the voice query rejects', async () => {
    Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));

    expect(await deviceSpeaker.findVoice()).toBeNull();
  });

  it('finds a voice that was installed after an empty result', async () => {
    setVoiceLanguages();
    await deviceSpeaker.findVoice();
    setVoiceLanguages('zh-CN');

    expect(await deviceSpeaker.findVoice()).toBe('zh-CN-voice');
  });
});

describe('speak', () => {
  it('passes the zh-CN identifier when the voices are en-US, zh-HK and zh-CN', async () => {
    setVoiceLanguages('en-US', 'zh-HK', 'zh-CN');

    deviceSpeaker.speak('日', await deviceSpeaker.findVoice());

    expect(Speech.speak).toHaveBeenCalledWith(
      '日',
      expect.objectContaining({ language: 'zh-CN', voice: 'zh-CN-voice' }),
    );
  });

  it('stops the previous utterance first', () => {
    deviceSpeaker.speak('日', 'zh-CN-voice');

    expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
      Speech.speak.mock.invocationCallOrder[0],
    );
  });

  it('requests a system-managed audio session', () => {
    deviceSpeaker.speak('日', 'zh-CN-voice');

    expect(Speech.speak.mock.calls[0][1].useApplicationAudioSession).toBe(false);
  });
});
