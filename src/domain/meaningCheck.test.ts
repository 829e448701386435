import {
  applyActions,
  buildLesson,
  buildProgressById,
  buildState,
  joinIds,
  TODAY,
  TOMORROW,
} from '../../test/support/builders';
import { getNextItem } from './lesson';

const TRACE = { type: 'completeTrace', charId: 'A' };
const HINT = { type: 'requestCheckHint', charId: 'A' };
const CORRECT_ANSWER = { type: 'answerCheck', charId: 'A', chosenId: 'A' };

function buildPendingState(stateOptions = {}) {
  const pendingChecks = [{ charId: 'A', options: ['B', 'A', 'C'], assisted: false }];
  const lesson = buildLesson('ABCDE', { reviewIds: 'A', pendingChecks });
  return buildState({ progress: buildProgressById('A'), lesson, ...stateOptions });
}

describe('completeTrace', () => {
  it('completes the item of an untraced character without a check', () => {
    const state = applyActions(buildState({ lesson: buildLesson('AB') }), [TRACE]);

    expect(state.progress.A.stage).toBe('introduced');
    expect(state.lesson).toEqual(buildLesson('AB', { doneIds: 'A' }));
  });

  it('opens a check for an introduced character and leaves its item unfinished', () => {
    const progress = buildProgressById('A', { stage: 'introduced' });

    const state = applyActions(buildState({ progress, lesson: buildLesson('AB') }), [TRACE]);

    expect(state.progress.A.stage).toBe('practicing');
    expect(state.lesson).toEqual(
      buildLesson('AB', {
        pendingChecks: [{ charId: 'A', options: expect.arrayContaining(['A']), assisted: false }],
      }),
    );
  });

  it('keeps an existing check and its hint', () => {
    const hintedState = applyActions(buildPendingState(), [HINT]);
    expect(applyActions(hintedState, [TRACE])).toBe(hintedState);
  });

  it('leaves the lesson unchanged for an untraced character outside it', () => {
    const lesson = buildLesson('BC');
    expect(applyActions(buildState({ lesson }), [TRACE]).lesson).toBe(lesson);
  });

  it('opens a check for an excluded character', () => {
    const state = buildState({
      progress: buildProgressById('A'),
      lesson: buildLesson('BC'),
      excludedIds: 'A',
    });
    expect(joinIds(applyActions(state, [TRACE]).lesson.pendingChecks)).toBe('A');
  });

  it('finishes the lesson when its characters are traced in another order', () => {
    const traces = Array.from('ECABD', (charId) => ({ type: 'completeTrace', charId }));
    const state = applyActions(buildState({ lesson: buildLesson('ABCDE') }), traces);
    expect(getNextItem(state.lesson)).toBeUndefined();
  });

  it('builds a lesson to hold the check when the lesson is null', () => {
    const { lesson } = applyActions(buildState({ progress: buildProgressById('A') }), [TRACE]);
    expect([lesson.date, joinIds(lesson.pendingChecks)]).toEqual([TODAY, 'A']);
  });

  it('closes a check whose progress record is missing', () => {
    expect(applyActions(buildPendingState({ progress: {} }), [TRACE]).lesson.pendingChecks).toEqual(
      [],
    );
  });
});

describe('requestCheckHint', () => {
  it('has no effect the second time', () => {
    const hintedState = applyActions(buildPendingState(), [HINT]);
    expect(applyActions(hintedState, [HINT])).toBe(hintedState);
  });
});

describe('answerCheck', () => {
  it('completes the item and closes the check', () => {
    expect(applyActions(buildPendingState(), [CORRECT_ANSWER]).lesson).toEqual(
      buildLesson('ABCDE', { reviewIds: 'A', doneIds: 'A' }),
    );
  });

  it('stores an incorrect attempt and reschedules the character', () => {
    const state = applyActions(buildPendingState(), [{ ...CORRECT_ANSWER, chosenId: 'B' }]);

    expect(state.attempts).toEqual([
      {
        id: 1,
        charId: 'A',
        at: '2026-03-10T09:00:00.000Z',
        source: 'meaning_check',
        correct: false,
        assisted: false,
      },
    ]);
    expect(state.progress.A).toMatchObject({ dueDate: TOMORROW, lastMissedDate: TODAY });
  });

  it('stores a hinted answer as assisted, without an unaided day', () => {
    const state = applyActions(buildPendingState(), [HINT, CORRECT_ANSWER]);

    expect(state.attempts).toMatchObject([{ correct: true, assisted: true }]);
    expect(state.progress.A.unaidedCorrectDays).toEqual([]);
  });

  it('has no effect the second time', () => {
    const answeredState = applyActions(buildPendingState(), [CORRECT_ANSWER]);
    expect(applyActions(answeredState, [CORRECT_ANSWER])).toBe(answeredState);
  });

  it('has no effect for a chosenId that is not an option', () => {
    const state = buildPendingState();
    expect(applyActions(state, [{ ...CORRECT_ANSWER, chosenId: 'T' }])).toBe(state);
  });

  it('dates an answer after midnight to the new day and completes the open item', () => {
    const state = applyActions(buildPendingState(), [CORRECT_ANSWER], { today: TOMORROW });

    expect(state.progress.A.unaidedCorrectDays).toEqual([TOMORROW]);
    expect([state.lesson.date, state.lesson.items[0].done]).toEqual([TODAY, true]);
  });

  it('creates a traced record when the progress record is missing', () => {
    const state = applyActions(buildPendingState({ progress: {} }), [CORRECT_ANSWER]);
    expect(state.progress.A).toMatchObject({ stage: 'practicing', traced: true, intervalDays: 1 });
  });
});

describe('excluding a character of a pending check', () => {
  it('replaces a distractor and keeps the hint', () => {
    const state = applyActions(buildPendingState({ progress: buildProgressById('AT') }), [
      HINT,
      { type: 'setIncluded', charId: 'B', included: false },
    ]);
    expect(state.lesson.pendingChecks).toEqual([
      { charId: 'A', options: ['T', 'A', 'C'], assisted: true },
    ]);
  });

  it('keeps the check of the excluded character itself', () => {
    const state = applyActions(buildPendingState(), [
      { type: 'setIncluded', charId: 'A', included: false },
    ]);
    expect(joinIds(state.lesson.pendingChecks)).toBe('A');
  });
});
