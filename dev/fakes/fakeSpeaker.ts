import { selectMandarinVoiceId, type Voice } from '../../src/services/mandarinVoice';
import type { Speaker } from '../../src/services/speaker';

interface Utterance {
  text: string;
  voiceId: string;
  /** The language of the voice, or undefined if `voiceId` is not installed. */
  language: string | undefined;
}

export interface FakeSpeaker extends Speaker {
  readonly utterances: readonly Utterance[];
  setVoices(voices: readonly Voice[]): void;
}

export function createFakeSpeaker(
  initialVoices: readonly Voice[] = [{ identifier: 'mandarin-voice', language: 'zh-CN' }],
): FakeSpeaker {
  const utterances: Utterance[] = [];
  let voices = initialVoices;

  return {
    utterances,
    findVoice: () => Promise.resolve(selectMandarinVoiceId(voices)),
    speak(text, voiceId) {
      const language = voices.find((voice) => voice.identifier === voiceId)?.language;
      utterances.push({ text, voiceId, language });
    },
    setVoices(nextVoices) {
      voices = nextVoices;
    },
  };
}
