import {
  applyActions,
  buildLesson,
  buildProgressById,
  buildQuestion,
  buildRound,
  buildState,
  joinIds,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../test/support/builders';
import { characters } from '../data/catalog';
import { INITIAL_LEARNER_STATE } from './learnerState';

const OPEN_DAY = [{ type: 'openDay' }];

describe('completeOnboarding', () => {
  const choices = { level: 1, focus: 'all', guideStyle: 'light' };
  const onboarding = [{ type: 'completeOnboarding', choices }];

  it('stores the choices and builds the first lesson', () => {
    const state = applyActions(INITIAL_LEARNER_STATE, onboarding, { characters });

    expect(state.settings).toMatchObject({ ...choices, onboarded: true });
    expect(state.lesson).toEqual(buildLesson('一人日大山'));
  });

  it('has no effect the second time', () => {
    const state = buildState();
    expect(applyActions(state, onboarding)).toBe(state);
  });

  it('keeps the lesson of today when only the settings were lost', () => {
    const lesson = buildLesson('AB', { doneIds: 'A' });
    expect(applyActions({ ...INITIAL_LEARNER_STATE, lesson }, onboarding).lesson).toBe(lesson);
  });
});

describe('openDay', () => {
  it('has no effect before onboarding', () => {
    expect(applyActions(INITIAL_LEARNER_STATE, OPEN_DAY)).toBe(INITIAL_LEARNER_STATE);
  });

  it.each([TODAY, TOMORROW])('keeps a lesson dated %s', (date) => {
    const state = buildState({ lesson: buildLesson('ST', { date }) });
    expect(applyActions(state, OPEN_DAY)).toBe(state);
  });

  it.each([YESTERDAY, '2026-03-12'])('replaces a lesson dated %s, with its checks', (date) => {
    const pendingChecks = [{ charId: 'T', options: ['R', 'S', 'T'], assisted: true }];
    const state = buildState({ lesson: buildLesson('ST', { date, extraCount: 1, pendingChecks }) });
    expect(applyActions(state, OPEN_DAY).lesson).toEqual(buildLesson('ABCDE'));
  });

  it('fills an empty lesson once it has candidates', () => {
    expect(applyActions(buildState({ lesson: buildLesson('') }), OPEN_DAY).lesson).toEqual(
      buildLesson('ABCDE'),
    );
  });

  it('keeps an empty lesson that has no candidates', () => {
    const state = buildState({ lesson: buildLesson(''), settings: { focus: 'nature' } });
    expect(applyActions(state, OPEN_DAY)).toBe(state);
  });

  it('replaces lesson items that are excluded or unknown', () => {
    const state = buildState({ lesson: buildLesson('?BCDE'), excludedIds: 'C' });
    expect(joinIds(applyActions(state, OPEN_DAY).lesson.items)).toBe('ABFDE');
  });

  it('drops a pending check with an unknown option', () => {
    const pendingChecks = [{ charId: 'A', options: ['A', 'B', '?'], assisted: false }];
    const state = buildState({ lesson: buildLesson('A', { pendingChecks }) });
    expect(applyActions(state, OPEN_DAY).lesson.pendingChecks).toEqual([]);
  });

  it('replaces an unanswered question about an unknown character', () => {
    const rounds = [buildRound([buildQuestion('ABC'), buildQuestion('?BC')])];
    const state = applyActions(
      buildState({ progress: buildProgressById('ABC?'), rounds }),
      OPEN_DAY,
    );
    expect(joinIds(state.rounds[0].questions)).toBe('AB');
  });

  it('keeps a progress record with an unknown id and leaves it out of the lesson', () => {
    const progress = buildProgressById('?');

    const state = applyActions(buildState({ progress }), OPEN_DAY);

    expect(state.progress).toBe(progress);
    expect(joinIds(state.lesson.items)).toBe('ABCDE');
  });
});

describe('updateSettings', () => {
  it('leaves the current lesson unchanged', () => {
    const lesson = buildLesson('AB');

    const state = applyActions(buildState({ lesson }), [
      { type: 'updateSettings', changes: { level: 3 } },
    ]);

    expect(state.settings.level).toBe(3);
    expect(state.lesson).toBe(lesson);
  });
});

describe('resetProgress', () => {
  it('clears the history, keeps the settings and study set, and builds a new lesson', () => {
    const previousState = buildState({
      progress: buildProgressById('BCD'),
      lesson: buildLesson('ST', { doneIds: 'S' }),
      attempts: [{ id: 1 }],
      rounds: [buildRound([buildQuestion('BCD')])],
      excludedIds: 'A',
    });

    const state = applyActions(previousState, [{ type: 'resetProgress' }]);

    expect([state.progress, state.attempts, state.rounds]).toEqual([{}, [], []]);
    expect(state.lesson).toEqual(buildLesson('BCDEF'));
    expect(state.studySet).toBe(previousState.studySet);
    expect(state.settings).toBe(previousState.settings);
  });
});

describe('an action with no effect', () => {
  it.each([
    { type: 'updateSettings', changes: { level: 1, focus: undefined } },
    { type: 'widenLesson', changes: { level: 1 } },
    { type: 'addExtraItem' },
    { type: 'completeTrace', charId: '?' },
    { type: 'requestCheckHint', charId: 'A' },
    { type: 'answerCheck', charId: 'A', chosenId: 'A' },
    { type: 'requestRoundHint', roundId: 1, questionIndex: 0 },
    { type: 'answerRoundQuestion', roundId: 1, questionIndex: 0, chosenId: 'A' },
    { type: 'setIncluded', charId: 'A', included: true },
    { type: 'setIncluded', charId: '?', included: false },
    { type: 'moveCharacter', charId: 'A', toIndex: 0 },
  ])('returns the same state for %j', (action) => {
    const state = buildState();
    expect(applyActions(state, [action])).toBe(state);
  });
});
