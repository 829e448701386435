import type { TransitionContext } from './learnerAction';
import type { DailyLesson, LearnerState, LessonItem } from './learnerState';
import {
  findExtraItem,
  getDailyItems,
  getGroupItems,
  getLessonCandidates,
  getNextItem,
  LESSON_SIZE,
  selectItem,
  type LessonCandidates,
} from './lesson';
import { mergeChanges } from './structuralSharing';
import { getExcludedIds } from './studySet';

export function buildDailyLesson(
  state: LearnerState,
  { characters, today }: TransitionContext,
): DailyLesson {
  const emptyLesson = { date: today, items: [], extraCount: 0, pendingChecks: [] };
  return addDailyItems(emptyLesson, getLessonCandidates(state, characters, today));
}

/** Adds daily items to a short or empty lesson. */
export function fillLesson(
  state: LearnerState,
  { characters, today }: TransitionContext,
): LearnerState {
  if (!state.lesson) {
    return state;
  }
  const lesson = addDailyItems(state.lesson, getLessonCandidates(state, characters, today));
  return mergeChanges(state, { lesson });
}

/** Has no effect while an item is unfinished, so a double tap adds one item. */
export function addExtraItem(
  state: LearnerState,
  { characters, today }: TransitionContext,
): LearnerState {
  const { lesson } = state;
  const item = findExtraItem(state, characters, today);
  if (!lesson || !item || getNextItem(lesson)) {
    return state;
  }
  return {
    ...state,
    lesson: { ...lesson, items: [...lesson.items, item], extraCount: lesson.extraCount + 1 },
  };
}

/** Replaces each item that is unfinished and excluded, or that is not in the catalogue. */
export function repairLesson(
  state: LearnerState,
  { characters, today }: TransitionContext,
): LearnerState {
  const excludedIds = getExcludedIds(state.studySet);
  const isInvalid = ({ charId, done }: LessonItem): boolean =>
    (!done && excludedIds.has(charId)) || !characters.some(({ id }) => id === charId);
  if (!state.lesson?.items.some(isInvalid)) {
    return state;
  }
  const candidates = getLessonCandidates(state, characters, today);
  const lesson = state.lesson.items
    .filter(isInvalid)
    .reduce((current, item) => replaceItem(current, item, candidates), state.lesson);
  return { ...state, lesson };
}

function addDailyItems(lesson: DailyLesson, candidates: LessonCandidates): DailyLesson {
  const dailyItems = getDailyItems(lesson);
  const item = dailyItems.length < LESSON_SIZE && selectItem(lesson, dailyItems, candidates);
  if (!item) {
    return lesson;
  }
  const items = [...dailyItems, item, ...lesson.items.slice(dailyItems.length)];
  return addDailyItems({ ...lesson, items }, candidates);
}

/** Removes `item` when `candidates` has no replacement. */
function replaceItem(
  lesson: DailyLesson,
  item: LessonItem,
  candidates: LessonCandidates,
): DailyLesson {
  const groupItems = getGroupItems(lesson, lesson.items.indexOf(item));
  const remainingItems = groupItems.filter((other) => other !== item);
  const replacement = selectItem(lesson, remainingItems, candidates);
  if (replacement) {
    const items = lesson.items.map((other) => (other === item ? replacement : other));
    return { ...lesson, items };
  }
  const isExtra = !getDailyItems(lesson).includes(item);
  return {
    ...lesson,
    items: lesson.items.filter((other) => other !== item),
    extraCount: isExtra ? lesson.extraCount - 1 : lesson.extraCount,
  };
}
