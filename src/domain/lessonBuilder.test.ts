import {
  applyActions,
  buildCharacters,
  buildContext,
  buildLesson,
  buildProgressById,
  buildState,
  joinIds,
  TOMORROW,
} from '../../test/support/builders';
import { buildDailyLesson } from './lessonBuilder';

describe('buildDailyLesson', () => {
  function getLessonIds(stateOptions, contextOverrides) {
    return joinIds(
      buildDailyLesson(buildState(stateOptions), buildContext(contextOverrides)).items,
    );
  }

  it('takes five new characters for a new learner', () => {
    expect(buildDailyLesson(buildState(), buildContext())).toEqual(buildLesson('ABCDE'));
  });

  it('takes the three earliest due characters, then new ones', () => {
    const progress = {
      ...buildProgressById('ABC'),
      ...buildProgressById('D', { dueDate: '2026-03-01' }),
    };
    expect(buildDailyLesson(buildState({ progress }), buildContext())).toEqual(
      buildLesson('DABEF', { reviewIds: 'DAB' }),
    );
  });

  it('takes more due characters when too few are new', () => {
    const characters = buildCharacters('ABCDEF');
    expect(getLessonIds({ progress: buildProgressById('ABCDE') }, { characters })).toBe('ABCFD');
  });

  it('skips characters that are excluded or not yet due', () => {
    const progress = {
      ...buildProgressById('A'),
      ...buildProgressById('B', { dueDate: TOMORROW }),
    };
    expect(getLessonIds({ progress, excludedIds: 'AC' })).toBe('DEFGH');
  });

  it('applies the level and focus to new characters only', () => {
    const characters = buildCharacters('ABCD', {
      A: { level: 3 },
      B: { level: 2, themes: ['nature'] },
      D: { themes: ['nature'] },
    });
    expect(
      getLessonIds(
        { progress: buildProgressById('A'), settings: { focus: 'nature' } },
        { characters },
      ),
    ).toBe('AD');
  });

  it('follows a custom order', () => {
    const { studySet } = applyActions(buildState(), [
      { type: 'moveCharacter', charId: 'T', toIndex: 1 },
    ]);
    expect(getLessonIds({ studySet })).toBe('ATBCD');
  });
});

describe('addExtraItem', () => {
  const finishedState = buildState({
    progress: buildProgressById('FGHIJKLM'),
    lesson: buildLesson('ABCDE', { doneIds: 'ABCDE' }),
  });

  function completeExtraItem(state) {
    const addedState = applyActions(state, [{ type: 'addExtraItem' }]);
    const { charId } = addedState.lesson.items.at(-1);
    return applyActions(addedState, [
      { type: 'completeTrace', charId },
      { type: 'answerCheck', charId, chosenId: charId },
    ]);
  }

  it('takes three due and two new characters in each further five', () => {
    const { lesson } = Array.from({ length: 10 }).reduce(completeExtraItem, finishedState);
    expect([joinIds(lesson.items), lesson.extraCount]).toEqual(['ABCDEFGHNOIJKPQ', 10]);
  });

  it('adds one item for a double tap', () => {
    const state = applyActions(finishedState, [{ type: 'addExtraItem' }, { type: 'addExtraItem' }]);
    expect(joinIds(state.lesson.items)).toBe('ABCDEF');
  });

  it('has no effect when nothing is left', () => {
    const characters = buildCharacters('ABCDE');
    expect(applyActions(finishedState, [{ type: 'addExtraItem' }], { characters })).toBe(
      finishedState,
    );
  });
});

describe('excluding a lesson character', () => {
  const excludeB = [{ type: 'setIncluded', charId: 'B', included: false }];

  it('replaces an unfinished item at its index', () => {
    const state = applyActions(buildState({ lesson: buildLesson('ABCDE') }), excludeB);
    expect(joinIds(state.lesson.items)).toBe('AFCDE');
  });

  it.each([
    ['a review with a due character', 'ABC', 'ATCDE'],
    ['a new item with a new character beside three reviews', 'ACD', 'AFCDE'],
  ])('replaces %s', (_, reviewIds, expectedIds) => {
    const lesson = buildLesson('ABCDE', { reviewIds });
    const state = applyActions(
      buildState({ lesson, progress: buildProgressById(`${reviewIds}T`) }),
      excludeB,
    );
    expect(joinIds(state.lesson.items)).toBe(expectedIds);
  });

  it('keeps a finished item', () => {
    const lesson = buildLesson('ABCDE', { doneIds: 'B' });
    expect(applyActions(buildState({ lesson }), excludeB).lesson).toBe(lesson);
  });

  it('shrinks the lesson when nothing is eligible', () => {
    const state = applyActions(buildState({ lesson: buildLesson('ABC') }), excludeB, {
      characters: buildCharacters('ABC'),
    });
    expect(state.lesson).toEqual(buildLesson('AC'));
  });

  it('lowers extraCount when an extra item has no replacement', () => {
    const lesson = buildLesson('AB', { doneIds: 'A', extraCount: 1 });
    const state = applyActions(buildState({ lesson }), excludeB, {
      characters: buildCharacters('AB'),
    });
    expect(state.lesson).toEqual(buildLesson('A', { doneIds: 'A' }));
  });
});

describe('filling a lesson', () => {
  const includeA = [{ type: 'setIncluded', charId: 'A', included: true }];

  it.each([
    ['', 'A'],
    ['BC', 'BCA'],
    ['BCDEF', 'BCDEF'],
  ])('turns "%s" into "%s" when a character is included again', (charIds, expectedIds) => {
    const state = buildState({ lesson: buildLesson(charIds), excludedIds: 'A' });
    const characters = buildCharacters(`A${charIds}`);
    expect(joinIds(applyActions(state, includeA, { characters }).lesson.items)).toBe(expectedIds);
  });

  it('adds the candidates of a wider level before the extra items', () => {
    const characters = buildCharacters('ABCD', { C: { level: 2 }, D: { level: 2 } });
    const lesson = buildLesson('AB', { doneIds: 'AB', extraCount: 1 });

    const state = applyActions(
      buildState({ lesson }),
      [{ type: 'widenLesson', changes: { level: 2 } }],
      { characters },
    );

    expect(state.lesson).toEqual(buildLesson('ACDB', { doneIds: 'AB', extraCount: 1 }));
    expect(state.settings.level).toBe(2);
  });
});
