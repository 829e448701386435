import * as Speech from 'expo-speech';

import { selectMandarinVoiceId } from './mandarinVoice';

export interface Speaker {
  /** Resolves to the identifier of a Mandarin voice, or to null without one. Never rejects. */
  findVoice(): Promise<string | null>;
  /** Stops the previous utterance, then speaks `text`. */
  speak(text: string, voiceId: string): void;
}

/** Relative to the system's normal rate. A single syllable needs the time for its tone to be heard. */
const SPEECH_RATE = 0.8;

export const deviceSpeaker: Speaker = {
  async findVoice() {
    // Android rejects while its speech engine is unbound.
    const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
    return selectMandarinVoiceId(voices);
  },

  speak(text, voiceId) {
    void Speech.stop();
    Speech.speak(text, {
      language: 'zh-CN',
      // Android does not parse the region in `language` and falls back to the device language.
      voice: voiceId,
      rate: SPEECH_RATE,
      // The app's default audio session on iOS is muted by the silent switch.
      useApplicationAudioSession: false,
    });
  },
};
