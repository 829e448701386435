import { recordAttempt } from './attempts';
import type { Character } from './character';
import type { TransitionContext } from './learnerAction';
import type { DailyLesson, LearnerState, PendingCheck } from './learnerState';
import { findPendingCheck } from './lesson';
import { buildDailyLesson } from './lessonBuilder';
import { createOptionPool, repairOptions, selectOptions } from './options';
import { applyTrace, getProgress, setProgress } from './progress';
import { mergeChanges, reuseIfEqual } from './structuralSharing';

/** A first trace completes the lesson item. A later one opens the check that completes it. */
export function completeTrace(
  state: LearnerState,
  character: Character,
  context: TransitionContext,
): LearnerState {
  const previousProgress = getProgress(state.progress, character.id);
  const progress = setProgress(state.progress, applyTrace(previousProgress, context.today));
  const lesson = state.lesson ?? buildDailyLesson(state, context);
  if (!previousProgress.traced) {
    return { ...state, progress, lesson: completeItem(lesson, character.id) };
  }
  if (findPendingCheck(lesson, character.id)) {
    return mergeChanges(state, { progress });
  }

  const pool = createOptionPool(state, context.characters);
  const options = selectOptions(character, pool, context.random);
  const check = { charId: character.id, options, assisted: false };
  const pendingChecks = [...lesson.pendingChecks, check];
  return { ...state, progress, lesson: { ...lesson, pendingChecks } };
}

export function requestCheckHint(state: LearnerState, charId: string): LearnerState {
  return updatePendingChecks(state, (check) =>
    check.charId === charId ? mergeChanges(check, { assisted: true }) : check,
  );
}

export function answerCheck(
  state: LearnerState,
  { charId, chosenId }: { charId: string; chosenId: string },
  context: TransitionContext,
): LearnerState {
  const check = findPendingCheck(state.lesson, charId);
  if (!state.lesson || !check?.options.includes(chosenId)) {
    return state;
  }
  return recordAttempt(
    { ...state, lesson: completeItem(state.lesson, charId) },
    { charId, source: 'meaning_check', correct: chosenId === charId, assisted: check.assisted },
    context,
  );
}

/** Replaces excluded distractors, and drops each check with an id that is not in the catalogue. */
export function repairPendingChecks(
  state: LearnerState,
  { characters, random }: TransitionContext,
): LearnerState {
  return updatePendingChecks(state, (check) => {
    const options = repairOptions(check, createOptionPool(state, characters), random);
    return options && mergeChanges(check, { options });
  });
}

/** Drops each check for which `updateCheck` returns `undefined`. */
function updatePendingChecks(
  state: LearnerState,
  updateCheck: (check: PendingCheck) => PendingCheck | undefined,
): LearnerState {
  const { lesson } = state;
  if (!lesson) {
    return state;
  }
  const updatedChecks = lesson.pendingChecks.flatMap((check) => updateCheck(check) ?? []);
  const pendingChecks = reuseIfEqual(lesson.pendingChecks, updatedChecks);
  return mergeChanges(state, { lesson: mergeChanges(lesson, { pendingChecks }) });
}

/** Marks the item of `charId` as done and closes its check, where the lesson has either. */
function completeItem(lesson: DailyLesson, charId: string): DailyLesson {
  const items = lesson.items.map((item) =>
    item.charId === charId ? mergeChanges(item, { done: true }) : item,
  );
  const pendingChecks = lesson.pendingChecks.filter((check) => check.charId !== charId);
  return mergeChanges(lesson, {
    items: reuseIfEqual(lesson.items, items),
    pendingChecks: reuseIfEqual(lesson.pendingChecks, pendingChecks),
  });
}
