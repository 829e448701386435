import type { Haptics } from '../../src/services/haptics';

type HapticEvent = 'strokeMatched' | 'characterCompleted';

export interface FakeHaptics extends Haptics {
  readonly events: readonly HapticEvent[];
}

export function createFakeHaptics(): FakeHaptics {
  const events: HapticEvent[] = [];

  return {
    events,
    playStrokeMatched() {
      events.push('strokeMatched');
    },
    playCharacterCompleted() {
      events.push('characterCompleted');
    },
  };
}
