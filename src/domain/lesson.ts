import { LEVELS, type Character } from './character';
import type { RandomSource } from './learnerAction';
import type {
  DailyLesson,
  LearnerState,
  LessonItem,
  LocalDate,
  PendingCheck,
  Settings,
} from './learnerState';
import { getProgress, isTraced } from './progress';
import { selectRandomItem } from './random';
import { getDueProgress } from './reviews';
import { getTracedIds } from './round';
import { getIncludedCharacters, matchesFocus } from './studySet';

export const LESSON_SIZE = 5;
const MAX_REVIEW_COUNT = 3;

type LessonScope = Pick<Settings, 'level' | 'focus'>;

/** The characters that a lesson may take, each list in priority order. */
export interface LessonCandidates {
  dueIds: readonly string[];
  newIds: readonly string[];
}

/** Returns the items without those that "Keep going" added. */
export function getDailyItems(lesson: DailyLesson): LessonItem[] {
  return lesson.items.slice(0, Math.max(0, lesson.items.length - lesson.extraCount));
}

export function getNextItem(lesson: DailyLesson): LessonItem | undefined {
  return lesson.items.find(({ done }) => !done);
}

export function findPendingCheck(
  lesson: DailyLesson | null,
  charId: string,
): PendingCheck | undefined {
  return lesson?.pendingChecks.find((check) => check.charId === charId);
}

export function getLessonCandidates(
  state: LearnerState,
  characters: readonly Character[],
  today: LocalDate,
): LessonCandidates {
  return {
    dueIds: getDueProgress(state, characters, today).map(({ charId }) => charId),
    newIds: getNewIds(state, characters, state.settings),
  };
}

/**
 * Selects a character that is not yet in `lesson`, to join `groupItems`. A group takes at most
 * three due characters, unless no new one is left.
 */
export function selectItem(
  lesson: DailyLesson,
  groupItems: readonly LessonItem[],
  { dueIds, newIds }: LessonCandidates,
): LessonItem | undefined {
  const isUnused = (charId: string): boolean =>
    !lesson.items.some((item) => item.charId === charId);
  const dueId = dueIds.find(isUnused);
  const newId = newIds.find(isUnused);
  const reviewCount = groupItems.filter(({ kind }) => kind === 'review').length;
  if (dueId !== undefined && (reviewCount < MAX_REVIEW_COUNT || newId === undefined)) {
    return { charId: dueId, kind: 'review', done: false };
  }
  return newId === undefined ? undefined : { charId: newId, kind: 'new', done: false };
}

/** Returns the group that `index` of `lesson.items` falls in: the daily items, or five extras. */
export function getGroupItems(lesson: DailyLesson, index: number): LessonItem[] {
  const dailyItems = getDailyItems(lesson);
  if (index < dailyItems.length) {
    return dailyItems;
  }
  const startIndex = index - ((index - dailyItems.length) % LESSON_SIZE);
  return lesson.items.slice(startIndex, startIndex + LESSON_SIZE);
}

/** Returns the item that "Keep going" would add. */
export function findExtraItem(
  state: LearnerState,
  characters: readonly Character[],
  today: LocalDate,
): LessonItem | undefined {
  const { lesson } = state;
  if (!lesson) {
    return undefined;
  }
  const groupItems = getGroupItems(lesson, lesson.items.length);
  return selectItem(lesson, groupItems, getLessonCandidates(state, characters, today));
}

/**
 * Whether the level and focus have run out of new characters: none is untraced, or the last ones
 * are in a lesson that they could not fill.
 */
export function isScopeExhausted(state: LearnerState, characters: readonly Character[]): boolean {
  const newIds = getNewIds(state, characters, state.settings);
  const items = state.lesson ? getDailyItems(state.lesson) : [];
  const isInLesson = (id: string): boolean => items.some(({ charId }) => charId === id);
  return newIds.length === 0 || (items.length < LESSON_SIZE && newIds.every(isInLesson));
}

/** Returns the smallest change that yields more new characters than the current settings do. */
export function findWiderSettings(
  state: LearnerState,
  characters: readonly Character[],
): Partial<LessonScope> | undefined {
  const levelChanges = LEVELS.filter((level) => level > state.settings.level).map((level) => ({
    level,
  }));
  const changesBySize: Partial<LessonScope>[] = [
    ...levelChanges.slice(0, 1),
    { focus: 'all' },
    ...levelChanges.slice(1),
    ...levelChanges.map((change) => ({ ...change, focus: 'all' as const })),
  ];
  const countNewIds = (changes: Partial<LessonScope>): number =>
    getNewIds(state, characters, { ...state.settings, ...changes }).length;
  const currentCount = countNewIds({});
  return changesBySize.find((changes) => countNewIds(changes) > currentCount);
}

/** Draws one of the included, traced characters with the earliest `lastReviewed`. */
export function selectPracticeCharacter(
  state: LearnerState,
  characters: readonly Character[],
  random: RandomSource,
): string | undefined {
  const records = getTracedIds(state, characters).map((id) => getProgress(state.progress, id));
  const [earliestDate] = records.map(({ lastReviewed }) => lastReviewed).sort();
  const candidates = records.filter(({ lastReviewed }) => lastReviewed === earliestDate);
  return selectRandomItem(candidates, random)?.charId;
}

function getNewIds(
  state: LearnerState,
  characters: readonly Character[],
  { level, focus }: LessonScope,
): string[] {
  return getIncludedCharacters(state.studySet, level, characters)
    .filter((character) => character.level <= level && matchesFocus(character, focus))
    .map(({ id }) => id)
    .filter((id) => !isTraced(state.progress, id));
}
