export interface TimeOfDay {
  /** 0 to 23. */
  hour: number;
  minute: number;
}

/** Parses a 24-hour `HH:MM` string. */
export function parseTimeOfDay(time: string): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns a 24-hour `HH:MM` string. */
export function serializeTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}
