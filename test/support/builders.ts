import { createSeededRandom } from '../../dev/simulation';
import type { Character } from '../../src/domain/character';
import type { LearnerAction, TransitionContext } from '../../src/domain/learnerAction';
import {
  INITIAL_LEARNER_STATE,
  type CharacterProgress,
  type DailyLesson,
  type LearnerState,
  type RecallQuestion,
  type RecallRound,
  type Settings,
} from '../../src/domain/learnerState';
import { applyAction } from '../../src/domain/transitions';

// A parameter of type string whose name ends in "Ids" holds one id for each letter: 'ABC'.

export const YESTERDAY = '2026-03-09';
export const TODAY = '2026-03-10';
export const TOMORROW = '2026-03-11';

/** Builds a catalogue of level 1 characters, with `overridesById` applied. */
export function buildCharacters(
  charIds: string,
  overridesById: Record<string, Partial<Character>> = {},
): Character[] {
  return Array.from(charIds, (id, catalogOrder) => ({
    id,
    strokes: [],
    medians: [],
    pinyin: `pinyin of ${id}`,
    meaning: `meaning of ${id}`,
    level: 1,
    themes: ['essentials'],
    lookAlikes: [],
    lookAlikeNote: null,
    catalogOrder,
    speechText: id,
    exampleWord: { text: id, pinyin: '', meaning: '' },
    mnemonic: '',
    synonymIds: [],
    comparisons: [],
    ...overridesById[id],
  }));
}

export const TEST_CHARACTERS = buildCharacters('ABCDEFGHIJKLMNOPQRST');

/** Builds the record of a practicing character that is due today. */
export function buildProgress(overrides: Partial<CharacterProgress> = {}): CharacterProgress {
  return {
    charId: 'A',
    stage: 'practicing',
    traced: true,
    unaidedCorrectDays: [],
    intervalDays: 1,
    dueDate: TODAY,
    lastReviewed: YESTERDAY,
    lapses: 0,
    lastMissedDate: null,
    ...overrides,
  };
}

export function buildProgressById(charIds: string, overrides: Partial<CharacterProgress> = {}) {
  return Object.fromEntries(
    Array.from(charIds, (charId) => [charId, buildProgress({ charId, ...overrides })]),
  );
}

export function buildLesson(
  charIds: string,
  {
    doneIds = '',
    reviewIds = '',
    ...overrides
  }: Partial<DailyLesson> & { doneIds?: string; reviewIds?: string } = {},
): DailyLesson {
  const items = Array.from(charIds, (charId) => ({
    charId,
    kind: reviewIds.includes(charId) ? ('review' as const) : ('new' as const),
    done: doneIds.includes(charId),
  }));
  return { date: TODAY, items, extraCount: 0, pendingChecks: [], ...overrides };
}

/** The first of `optionIds` is the correct option. */
export function buildQuestion(
  optionIds: string,
  overrides: Partial<RecallQuestion> = {},
): RecallQuestion {
  const options = Array.from(optionIds);
  return {
    charId: options[0],
    options,
    chosen: null,
    correct: overrides.chosen === options[0],
    assisted: false,
    removedOption: null,
    becameRemembered: false,
    ...overrides,
  };
}

export function buildRound(
  questions: RecallQuestion[],
  overrides: Partial<RecallRound> = {},
): RecallRound {
  return { id: 1, startedAt: `${TODAY}T08:00:00.000Z`, questions, finished: false, ...overrides };
}

/** Builds the state of a learner who has answered the first-run sheet. */
export function buildState({
  excludedIds = '',
  settings,
  ...collections
}: Partial<Omit<LearnerState, 'settings'>> & {
  excludedIds?: string;
  settings?: Partial<Settings>;
} = {}): LearnerState {
  const entries = Array.from(excludedIds, (charId) => ({ charId, included: false, userOrder: 0 }));
  return {
    ...INITIAL_LEARNER_STATE,
    studySet: { entries, hasCustomOrder: false },
    settings: { ...INITIAL_LEARNER_STATE.settings, onboarded: true, ...settings },
    ...collections,
  };
}

export function buildContext(overrides: Partial<TransitionContext> = {}): TransitionContext {
  const today = overrides.today ?? TODAY;
  return {
    characters: TEST_CHARACTERS,
    today,
    timestamp: `${today}T09:00:00.000Z`,
    random: createSeededRandom(1),
    ...overrides,
  };
}

export function applyActions(
  state: LearnerState,
  actions: LearnerAction[],
  contextOverrides: Partial<TransitionContext> = {},
): LearnerState {
  const context = buildContext(contextOverrides);
  return actions.reduce((current, action) => applyAction(current, action, context), state);
}

/** Joins the `charId` or `id` of each record, for comparison with a literal such as 'ABC'. */
export function joinIds(records: readonly ({ charId: string } | { id: string })[]): string {
  return records.map((record) => ('charId' in record ? record.charId : record.id)).join('');
}
