import * as fc from 'fast-check';

import { actionSequenceArbitrary, runActionSequence } from '../../test/support/actionSequences';
import { getCharacter } from '../data/catalog';
import { getDailyItems } from './lesson';
import { findUnfinishedRound, isAnswered } from './round';
import { getExcludedIds } from './studySet';
import { applyAction } from './transitions';

const PARAMETERS = { seed: 20260310, numRuns: 60 };

/** Asserts that `findViolations` returns an empty list for every transition of every sequence. */
function assertNoViolations(findViolations) {
  fc.assert(
    fc.property(actionSequenceArbitrary, (sequence) => {
      expect(runActionSequence(sequence).flatMap(findViolations)).toEqual([]);
    }),
    PARAMETERS,
  );
}

function getOpenRoundQuestions(state) {
  return findUnfinishedRound(state.rounds)?.questions.filter((item) => !isAnswered(item)) ?? [];
}

function findExcludedOpenRecords(state) {
  const excludedIds = getExcludedIds(state.studySet);
  const openItems = state.lesson.items.filter(({ done }) => !done);
  return [...openItems, ...getOpenRoundQuestions(state)].filter(({ charId }) =>
    excludedIds.has(charId),
  );
}

function areSynonyms(firstId, secondId) {
  return firstId === secondId || getCharacter(firstId).synonymIds.includes(secondId);
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('after any sequence of actions', () => {
  it('every question has three distinct options, of which exactly one is correct', () => {
    assertNoViolations(({ state }) =>
      [...state.lesson.pendingChecks, ...getOpenRoundQuestions(state)].filter(
        ({ charId, options }) =>
          new Set(options).size !== 3 ||
          !options.includes(charId) ||
          options.filter((id) => areSynonyms(charId, id)).length !== 1,
      ),
    );
  });

  it('no unfinished item or unanswered question is about an excluded character', () => {
    assertNoViolations(({ state }) => findExcludedOpenRecords(state));
  });

  it('an option is excluded only when no included character can replace it', () => {
    assertNoViolations(({ state, context }) => {
      const excludedIds = getExcludedIds(state.studySet);
      const hasReplacement = (otherIds) =>
        context.characters.some(
          ({ id }) => !excludedIds.has(id) && !otherIds.some((otherId) => areSynonyms(id, otherId)),
        );
      return [...state.lesson.pendingChecks, ...getOpenRoundQuestions(state)].filter(
        ({ charId, options }) =>
          options.some(
            (id) =>
              id !== charId &&
              excludedIds.has(id) &&
              hasReplacement(options.filter((otherId) => otherId !== id)),
          ),
      );
    });
  });

  it('the lesson has no duplicate item or check', () => {
    assertNoViolations(({ state: { lesson } }) =>
      [lesson.items, lesson.pendingChecks].flatMap((records) =>
        findDuplicates(records.map(({ charId }) => charId)),
      ),
    );
  });

  it('the lesson has at most five daily items', () => {
    assertNoViolations(({ state }) => getDailyItems(state.lesson).slice(5));
  });

  it('no round asks one character twice in a row', () => {
    assertNoViolations(({ state }) =>
      (state.rounds.at(-1)?.questions ?? []).filter(
        ({ charId }, index, questions) => charId === questions[index - 1]?.charId,
      ),
    );
  });

  it('every interval is an integer from 1 to 60', () => {
    assertNoViolations(({ state }) =>
      Object.values(state.progress).filter(
        ({ intervalDays }) =>
          !Number.isInteger(intervalDays) || intervalDays < 1 || intervalDays > 60,
      ),
    );
  });

  it('a character is remembered exactly when it has three unaided days', () => {
    assertNoViolations(({ state }) =>
      Object.values(state.progress).filter(
        ({ stage, unaidedCorrectDays }) =>
          (stage === 'remembered') !== new Set(unaidedCorrectDays).size >= 3,
      ),
    );
  });

  it('a collection keeps its reference unless its value changes or progress is reset', () => {
    assertNoViolations(({ previousState, action, state }) =>
      Object.keys(state).filter(
        (key) =>
          action.type !== 'resetProgress' &&
          state[key] !== previousState[key] &&
          JSON.stringify(state[key]) === JSON.stringify(previousState[key]),
      ),
    );
  });

  it('a repeated action has no effect, except a trace or a reset', () => {
    assertNoViolations(({ action, context, state }) =>
      ['completeTrace', 'resetProgress'].includes(action.type) ||
      applyAction(state, action, context) === state
        ? []
        : [action],
    );
  });
});

describe('with each collection taken from a different transition', () => {
  it('every action applies, and openDay leaves no excluded character open', () => {
    const indexes = fc.array(fc.nat(), { minLength: 6, maxLength: 6 });
    fc.assert(
      fc.property(actionSequenceArbitrary, indexes, (sequence, transitionIndexes) => {
        const transitions = runActionSequence(sequence);
        const mixedState = Object.fromEntries(
          Object.keys(transitions[0].state).map((key, index) => [
            key,
            transitions[transitionIndexes[index] % transitions.length].previousState[key],
          ]),
        );
        const { action: onboarding, context: firstContext } = transitions[0];

        const violations = transitions.flatMap(({ action, context }) => {
          const actedState = applyAction(mixedState, action, context);
          const state = applyAction(
            applyAction(actedState, onboarding, firstContext),
            { type: 'openDay' },
            context,
          );
          return findExcludedOpenRecords(state);
        });

        expect(violations).toEqual([]);
      }),
      PARAMETERS,
    );
  });
});
