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

/** Uses a fixed date without a daylight saving transition, on which every `time` exists. */
export function convertTimeToDate(time: string): Date {
  const { hour, minute } = parseTimeOfDay(time);
  return new Date(2024, 0, 10, hour, minute);
}
