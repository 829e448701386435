export interface Voice {
  identifier: string;
  /** A language tag, whose form depends on the speech engine: `zh-CN`, `zh_CN`, `cmn-CN`. */
  language: string;
  quality?: string;
}

const MANDARIN_LANGUAGE_SUBTAGS = ['zh', 'zho', 'cmn'];
const CANTONESE_SUBTAGS = ['yue', 'hk', 'hkg', 'mo', 'mac'];
const MAINLAND_SUBTAGS = ['cn', 'chn', 'hans'];

function splitLanguageTag(voice: Voice): string[] {
  return voice.language.toLowerCase().split(/[-_]/);
}

function hasSubtag(voice: Voice, subtags: readonly string[]): boolean {
  return splitLanguageTag(voice).some((subtag) => subtags.includes(subtag));
}

function isMandarin(voice: Voice): boolean {
  return hasSubtag(voice, MANDARIN_LANGUAGE_SUBTAGS) && !hasSubtag(voice, CANTONESE_SUBTAGS);
}

/** Google's Android engine lists server-side voices with this suffix. */
function requiresNetwork(voice: Voice): boolean {
  return voice.identifier.endsWith('-network');
}

/** Apple's Eloquence voices are formant-synthesized, so they are a poor pronunciation model. */
function isNatural(voice: Voice): boolean {
  return !voice.identifier.startsWith('com.apple.eloquence.');
}

function compareVoices(first: Voice, second: Voice): number {
  const compareBy = (predicate: (voice: Voice) => boolean): number =>
    Number(predicate(second)) - Number(predicate(first));

  return (
    compareBy((voice) => hasSubtag(voice, MAINLAND_SUBTAGS)) ||
    compareBy(isNatural) ||
    compareBy((voice) => voice.quality === 'Enhanced')
  );
}

/** Returns the identifier of the best offline Mandarin voice in `voices`, or null without one. */
export function selectMandarinVoiceId(voices: readonly Voice[]): string | null {
  const candidates = voices.filter((voice) => isMandarin(voice) && !requiresNetwork(voice));
  return candidates.sort(compareVoices)[0]?.identifier ?? null;
}
