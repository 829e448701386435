import type { Character } from './character';
import type { LearnerAction, TransitionContext } from './learnerAction';
import { INITIAL_LEARNER_STATE, type LearnerState, type Settings } from './learnerState';
import { addExtraItem, buildDailyLesson, fillLesson, repairLesson } from './lessonBuilder';
import { isCurrentDay } from './localDate';
import { answerCheck, completeTrace, repairPendingChecks, requestCheckHint } from './meaningCheck';
import { answerRoundQuestion, requestRoundHint } from './roundAnswers';
import { repairRound, startRound } from './roundBuilder';
import { mergeChanges } from './structuralSharing';
import { moveCharacter, setIncluded } from './studySet';

/**
 * Returns the state after `action`. An action with no effect returns `state` itself, and every
 * unchanged collection and record keeps its reference.
 */
export function applyAction(
  state: LearnerState,
  action: LearnerAction,
  context: TransitionContext,
): LearnerState {
  switch (action.type) {
    case 'completeOnboarding':
      return state.settings.onboarded
        ? state
        : openDay(updateSettings(state, { ...action.choices, onboarded: true }), context);
    case 'openDay':
      return openDay(state, context);
    case 'updateSettings':
      return updateSettings(state, action.changes);
    case 'widenLesson':
      return fillLesson(updateSettings(state, action.changes), context);
    case 'addExtraItem':
      return addExtraItem(state, context);
    case 'completeTrace': {
      const character = findCharacter(action.charId, context);
      return character ? completeTrace(state, character, context) : state;
    }
    case 'requestCheckHint':
      return requestCheckHint(state, action.charId);
    case 'answerCheck':
      return answerCheck(state, action, context);
    case 'startRound':
      return startRound(state, context);
    case 'requestRoundHint':
      return requestRoundHint(state, action, context);
    case 'answerRoundQuestion':
      return answerRoundQuestion(state, action, context);
    case 'setIncluded': {
      const character = findCharacter(action.charId, context);
      return character ? updateInclusion(state, character, action.included, context) : state;
    }
    case 'moveCharacter':
      return mergeChanges(state, {
        studySet: moveCharacter(state.studySet, state.settings.level, context.characters, action),
      });
    case 'resetProgress': {
      const { studySet, settings } = state;
      return openDay({ ...INITIAL_LEARNER_STATE, studySet, settings }, context);
    }
  }
}

function openDay(state: LearnerState, context: TransitionContext): LearnerState {
  if (!state.settings.onboarded) {
    return state;
  }
  // Collections are written separately, so the lesson or round can be older than the study set.
  const repaired = repairCollections(state, context);
  const { lesson } = repaired;
  if (!lesson || !isCurrentDay(lesson.date, context.today)) {
    return { ...repaired, lesson: buildDailyLesson(repaired, context) };
  }
  // An empty lesson has nothing to preserve, so it follows a change of level or focus.
  return lesson.items.length === 0 ? fillLesson(repaired, context) : repaired;
}

function updateSettings(state: LearnerState, changes: Partial<Settings>): LearnerState {
  return mergeChanges(state, { settings: mergeChanges(state.settings, changes) });
}

function updateInclusion(
  state: LearnerState,
  character: Character,
  included: boolean,
  context: TransitionContext,
): LearnerState {
  const studySet = setIncluded(state.studySet, character, included);
  if (studySet === state.studySet) {
    return state;
  }
  const repaired = repairCollections({ ...state, studySet }, context);
  return included ? fillLesson(repaired, context) : repaired;
}

/** Removes excluded and unknown characters from everything that is still unanswered. */
function repairCollections(state: LearnerState, context: TransitionContext): LearnerState {
  return repairRound(repairPendingChecks(repairLesson(state, context), context), context);
}

function findCharacter(charId: string, { characters }: TransitionContext): Character | undefined {
  return characters.find(({ id }) => id === charId);
}
