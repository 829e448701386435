import { selectMandarinVoiceId } from './mandarinVoice';

const createVoices = (...languages) =>
  languages.map((language) => ({ identifier: language, language }));

describe('selectMandarinVoiceId', () => {
  it.each(['zh', 'zh-CN', 'zh_CN', 'cmn-CN', 'zh-Hans-CN', 'zho-CHN', 'zh-TW'])(
    'accepts %s',
    (language) => {
      expect(selectMandarinVoiceId(createVoices(language))).toBe(language);
    },
  );

  it.each(['zh-HK', 'zh_MO', 'zh-Hant-HK', 'yue-CN', 'zh-yue', 'ja-JP', 'bo-CN', ''])(
    'rejects "%s"',
    (language) => {
      expect(selectMandarinVoiceId(createVoices(language))).toBeNull();
    },
  );

  it('prefers a mainland voice', () => {
    expect(selectMandarinVoiceId(createVoices('zh-TW', 'zh-CN'))).toBe('zh-CN');
  });

  it('rejects a voice that requires a network', () => {
    const voices = [{ identifier: 'cmn-cn-x-ccc-network', language: 'zh-CN' }];

    expect(selectMandarinVoiceId(voices)).toBeNull();
  });

  it('prefers any other voice to an Eloquence voice', () => {
    const voices = [
      { identifier: 'com.apple.eloquence.zh-CN.Eddy', language: 'zh-CN' },
      { identifier: 'com.apple.voice.compact.zh-CN.Tingting', language: 'zh-CN' },
    ];

    expect(selectMandarinVoiceId(voices)).toBe('com.apple.voice.compact.zh-CN.Tingting');
  });

  it('prefers an enhanced voice', () => {
    const voices = [
      { identifier: 'compact', language: 'zh-CN', quality: 'Default' },
      { identifier: 'enhanced', language: 'zh-CN', quality: 'Enhanced' },
    ];

    expect(selectMandarinVoiceId(voices)).toBe('enhanced');
  });
});
