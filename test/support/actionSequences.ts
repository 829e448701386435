import * as fc from 'fast-check';

import { createSeededRandom } from '../../dev/simulation';
import { characters } from '../../src/data/catalog';
import { CHARACTER_THEMES, LEVELS, type Character } from '../../src/domain/character';
import type { LearnerAction, TransitionContext } from '../../src/domain/learnerAction';
import { INITIAL_LEARNER_STATE, type LearnerState } from '../../src/domain/learnerState';
import { getNextItem } from '../../src/domain/lesson';
import { addLocalDays } from '../../src/domain/localDate';
import { findUnfinishedRound, getNextQuestionIndex } from '../../src/domain/round';
import { applyAction } from '../../src/domain/transitions';
import { buildContext, TODAY } from './builders';

/** Small enough for a sequence to exhaust. It has synonyms, look-alikes and every level. */
const SMALL_CATALOG = characters.filter(({ id }) => '一二两人入日目白爸父森高'.includes(id));

/** What a learner does next. The state decides which character or question it applies to. */
type Step =
  | { type: 'dispatch'; action: LearnerAction }
  | { type: 'changeDate'; dayCount: number; opensDay: boolean }
  | { type: 'traceNextItem' }
  | { type: 'hintCheck' | 'hintRound' }
  | { type: 'answerCheck' | 'answerRound'; optionIndex: number | null };

export interface ActionSequence {
  catalogSize: 'small' | 'full';
  seed: number;
  steps: Step[];
}

export interface Transition {
  previousState: LearnerState;
  action: LearnerAction;
  context: TransitionContext;
  state: LearnerState;
}

const charId = fc.constantFrom(...SMALL_CATALOG.map(({ id }) => id));
const changes = fc.record({
  level: fc.constantFrom(...LEVELS),
  focus: fc.constantFrom('all', ...CHARACTER_THEMES),
});

function buildRecordArbitrary(type: string, fields = {}) {
  return fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true });
}

function buildStep(weight: number, type: Step['type'], fields = {}) {
  return { weight, arbitrary: buildRecordArbitrary(type, fields) as fc.Arbitrary<Step> };
}

function buildActionStep(weight: number, type: LearnerAction['type'], fields = {}) {
  return buildStep(weight, 'dispatch', { action: buildRecordArbitrary(type, fields) });
}

/** `null` chooses the correct option. */
const optionIndex = fc.option(fc.nat(2), { freq: 2 });

const step = fc.oneof(
  buildStep(20, 'traceNextItem'),
  buildStep(15, 'answerCheck', { optionIndex }),
  buildStep(25, 'answerRound', { optionIndex }),
  buildStep(3, 'hintCheck'),
  buildStep(4, 'hintRound'),
  buildStep(10, 'changeDate', {
    dayCount: fc.constantFrom(1, 1, 1, 2, 9, 70, -1, -5),
    opensDay: fc.boolean(),
  }),
  buildActionStep(8, 'startRound'),
  buildActionStep(4, 'openDay'),
  buildActionStep(5, 'addExtraItem'),
  buildActionStep(5, 'completeTrace', { charId }),
  buildActionStep(12, 'setIncluded', { charId, included: fc.boolean() }),
  buildActionStep(2, 'moveCharacter', { charId, toIndex: fc.nat(12) }),
  buildActionStep(1, 'updateSettings', { changes }),
  buildActionStep(1, 'widenLesson', { changes }),
  buildActionStep(1, 'resetProgress'),
);

/** Random traces, answers, hints, date changes, exclusions, reorderings and resets. */
export const actionSequenceArbitrary: fc.Arbitrary<ActionSequence> = fc.record({
  catalogSize: fc.constantFrom('small', 'full'),
  seed: fc.nat(),
  steps: fc.array(step, { maxLength: 250, size: 'max' }),
});

/** Answers the first-run sheet, applies `steps`, and returns every transition. */
export function runActionSequence({ catalogSize, seed, steps }: ActionSequence): Transition[] {
  const catalog: readonly Character[] = catalogSize === 'small' ? SMALL_CATALOG : characters;
  const random = createSeededRandom(seed);
  const transitions: Transition[] = [];
  let state = INITIAL_LEARNER_STATE;
  let today = TODAY;

  function dispatchAction(action: LearnerAction) {
    const context = buildContext({ characters: catalog, today, random });
    const previousState = state;
    state = applyAction(previousState, action, context);
    transitions.push({ previousState, action, context, state });
  }

  dispatchAction({
    type: 'completeOnboarding',
    choices: { level: 1, focus: 'all', guideStyle: 'full' },
  });
  for (const currentStep of steps) {
    if (currentStep.type === 'changeDate') {
      today = addLocalDays(today, currentStep.dayCount);
    }
    const action = resolveStep(currentStep, state);
    if (action) {
      dispatchAction(action);
    }
  }
  return transitions;
}

function resolveStep(currentStep: Step, state: LearnerState): LearnerAction | undefined {
  const item = state.lesson ? getNextItem(state.lesson) : undefined;
  const check = state.lesson?.pendingChecks[0];
  const round = findUnfinishedRound(state.rounds);
  const questionKey = round && { roundId: round.id, questionIndex: getNextQuestionIndex(round) };
  switch (currentStep.type) {
    case 'dispatch':
      return currentStep.action;
    case 'changeDate':
      return currentStep.opensDay ? { type: 'openDay' } : undefined;
    case 'traceNextItem':
      return item && { type: 'completeTrace', charId: item.charId };
    case 'hintCheck':
      return check && { type: 'requestCheckHint', charId: check.charId };
    case 'hintRound':
      return questionKey && { type: 'requestRoundHint', ...questionKey };
    case 'answerCheck':
      return (
        check && {
          type: 'answerCheck',
          charId: check.charId,
          chosenId: getChosenId(check, currentStep.optionIndex),
        }
      );
    case 'answerRound':
      return (
        questionKey && {
          type: 'answerRoundQuestion',
          ...questionKey,
          chosenId: getChosenId(
            round.questions[questionKey.questionIndex],
            currentStep.optionIndex,
          ),
        }
      );
  }
}

function getChosenId(
  question: { charId: string; options: readonly string[] },
  index: number | null,
) {
  return index === null ? question.charId : question.options[index];
}
