import {
  buildCharacters,
  buildLesson,
  buildProgressById,
  buildState,
  joinIds,
  TEST_CHARACTERS,
  TODAY,
} from '../../test/support/builders';
import {
  findExtraItem,
  findPendingCheck,
  findWiderSettings,
  getDailyItems,
  getNextItem,
  isScopeExhausted,
  selectPracticeCharacter,
} from './lesson';

describe('getDailyItems', () => {
  it('omits the extra items', () => {
    expect(joinIds(getDailyItems(buildLesson('ABCDE', { extraCount: 2 })))).toBe('ABC');
  });
});

describe('getNextItem', () => {
  it('returns the first item that is not done', () => {
    expect(getNextItem(buildLesson('ABC', { doneIds: 'AC' })).charId).toBe('B');
  });

  it('returns undefined for a finished lesson', () => {
    expect(getNextItem(buildLesson('AB', { doneIds: 'AB' }))).toBeUndefined();
  });
});

describe('findPendingCheck', () => {
  it('returns undefined for a null lesson', () => {
    expect(findPendingCheck(null, 'A')).toBeUndefined();
  });
});

describe('findExtraItem', () => {
  it('skips a due character that is already in the lesson', () => {
    const state = buildState({ progress: buildProgressById('AF'), lesson: buildLesson('ABCDE') });
    expect(findExtraItem(state, TEST_CHARACTERS, TODAY)).toEqual({
      charId: 'F',
      kind: 'review',
      done: false,
    });
  });

  it('returns undefined when nothing is due or new', () => {
    const state = buildState({ lesson: buildLesson('ABC') });
    expect(findExtraItem(state, buildCharacters('ABC'), TODAY)).toBeUndefined();
  });

  it('returns undefined for a null lesson', () => {
    expect(findExtraItem(buildState(), TEST_CHARACTERS, TODAY)).toBeUndefined();
  });
});

describe('isScopeExhausted', () => {
  const characters = buildCharacters('ABC', { C: { level: 2 } });

  it('is true when the remaining characters are traced, excluded or of a higher level', () => {
    const state = buildState({ progress: buildProgressById('A'), excludedIds: 'B' });
    expect(isScopeExhausted(state, characters)).toBe(true);
  });

  it('is true when a short lesson holds the last new characters', () => {
    expect(isScopeExhausted(buildState({ lesson: buildLesson('AB') }), characters)).toBe(true);
  });

  it('is false when a full lesson holds the last new characters', () => {
    const state = buildState({ lesson: buildLesson('ABCDE') });
    expect(isScopeExhausted(state, buildCharacters('ABCDE'))).toBe(false);
  });

  it('is false when the level was raised after a short lesson was built', () => {
    const state = buildState({ lesson: buildLesson('AB'), settings: { level: 2 } });
    expect(isScopeExhausted(state, characters)).toBe(false);
  });
});

describe('findWiderSettings', () => {
  const characters = buildCharacters('ABCDEF', {
    A: { level: 1, themes: ['nature'] },
    B: { level: 2, themes: ['nature'] },
    C: { level: 1 },
    D: { level: 3, themes: ['nature'] },
    E: { level: 2 },
    F: { level: 3 },
  });

  it.each([
    ['A', { level: 2 }],
    ['AB', { focus: 'all' }],
    ['ABC', { level: 3 }],
    ['ABCD', { level: 2, focus: 'all' }],
    ['ABCDE', { level: 3, focus: 'all' }],
    ['ABCDEF', undefined],
  ])('with %s traced returns %j', (tracedIds, expectedChanges) => {
    const state = buildState({
      progress: buildProgressById(tracedIds),
      settings: { focus: 'nature' },
    });
    expect(findWiderSettings(state, characters)).toEqual(expectedChanges);
  });

  it('skips a change that yields only the current candidates', () => {
    const state = buildState({ progress: buildProgressById('B'), settings: { focus: 'nature' } });
    expect(findWiderSettings(state, characters)).toEqual({ focus: 'all' });
  });
});

describe('selectPracticeCharacter', () => {
  it.each([
    [0, 'B'],
    [0.99, 'C'],
  ])(
    'draws among the included characters reviewed longest ago (random %d)',
    (value, expectedId) => {
      const progress = {
        ...buildProgressById('A'),
        ...buildProgressById('BCD', { lastReviewed: '2026-02-01' }),
      };
      const state = buildState({ progress, excludedIds: 'D' });
      expect(selectPracticeCharacter(state, TEST_CHARACTERS, () => value)).toBe(expectedId);
    },
  );

  it('returns undefined when nothing is traced', () => {
    expect(selectPracticeCharacter(buildState(), TEST_CHARACTERS, () => 0)).toBeUndefined();
  });
});
