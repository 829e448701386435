import type { Clock } from '../../src/services/clock';

export interface FakeClock extends Clock {
  setNow(now: Date): void;
  setUses24HourClock(uses24HourClock: boolean): void;
}

/** The time changes only through `setNow`. */
export function createFakeClock(initialNow: Date): FakeClock {
  let now = initialNow;
  let uses24HourClock = true;

  return {
    getNow: () => new Date(now),
    uses24HourClock: () => uses24HourClock,
    setNow(value) {
      now = value;
    },
    setUses24HourClock(value) {
      uses24HourClock = value;
    },
  };
}
