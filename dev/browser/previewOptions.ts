import { isMatch } from 'date-fns/isMatch';

import type { LocalDate } from '../../src/domain/learnerState';

/** Each property is a URL parameter of the same name, and is null when the parameter is absent. */
export interface PreviewOptions {
  scenario: string | null;
  date: LocalDate | null;
  seed: number | null;
  voice: 'none' | null;
  permission: 'denied' | null;
  reminder: 'fails' | null;
  storage: 'readFails' | 'writeFails' | null;
  crash: '1' | null;
  screenReader: '1' | null;
  fontScale: number | null;
}

function isLocalDate(value: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && isMatch(value, 'yyyy-MM-dd');
}

function isFontScale(value: string): boolean {
  return Number(value) >= 0.8 && Number(value) <= 4;
}

/** Throws an error that names the parameter if `query` has an unknown name or an invalid value. */
export function parsePreviewOptions(
  query: string,
  scenarioNames: readonly string[],
): PreviewOptions {
  const parameters = new URLSearchParams(query);

  function readText(
    name: string,
    expected: string,
    isValid: (value: string) => boolean,
  ): string | null {
    const value = parameters.get(name);
    if (value !== null && !isValid(value)) {
      throw new Error(`URL parameter ${name} is "${value}"; expected ${expected}.`);
    }
    return value;
  }

  function readNumber(...args: Parameters<typeof readText>): number | null {
    const value = readText(...args);
    return value === null ? null : Number(value);
  }

  function readChoice<Choice extends string>(
    name: string,
    choices: readonly Choice[],
  ): Choice | null {
    const isChoice = (value: string): boolean => choices.some((choice) => choice === value);
    return readText(name, choices.join(' or '), isChoice) as Choice | null;
  }

  const options: PreviewOptions = {
    scenario: readChoice('scenario', scenarioNames),
    date: readText('date', 'a date as YYYY-MM-DD', isLocalDate),
    seed: readNumber('seed', 'a non-negative integer', (value) => /^\d+$/.test(value)),
    voice: readChoice('voice', ['none']),
    permission: readChoice('permission', ['denied']),
    reminder: readChoice('reminder', ['fails']),
    storage: readChoice('storage', ['readFails', 'writeFails']),
    crash: readChoice('crash', ['1']),
    screenReader: readChoice('screenReader', ['1']),
    fontScale: readNumber('fontScale', 'a number from 0.8 to 4', isFontScale),
  };

  const knownNames = Object.keys(options);
  const unknownName = [...parameters.keys()].find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`URL parameter ${unknownName} is unknown; expected ${knownNames.join(', ')}.`);
  }
  return options;
}
