import { buildCharacters, joinIds } from '../../test/support/builders';
import {
  getIncludedCharacters,
  getOrderedCharacters,
  matchesFocus,
  moveCharacter,
  setIncluded,
} from './studySet';

const characters = buildCharacters('ABCDE', { C: { level: 2 }, D: { level: 3 }, E: { level: 3 } });
const [, characterB] = characters;
const DEFAULT_SET = { entries: [], hasCustomOrder: false };
const SET_WITHOUT_B = setIncluded(DEFAULT_SET, characterB, false);

function getOrder(studySet, level = 1) {
  return joinIds(getOrderedCharacters(studySet, level, characters));
}

function moveToIndex(studySet, charId, toIndex, level = 1) {
  return moveCharacter(studySet, level, characters, { charId, toIndex });
}

describe('getOrderedCharacters', () => {
  it.each([
    [1, 'ABCDE'],
    [2, 'CABDE'],
    [3, 'DEABC'],
  ])('puts the characters of level %i first', (level, expectedOrder) => {
    expect(getOrder(DEFAULT_SET, level)).toBe(expectedOrder);
  });

  it('ignores the level once the order is custom', () => {
    expect(getOrder(moveToIndex(DEFAULT_SET, 'C', 0), 3)).toBe('CABDE');
  });

  it('orders a character without an entry by its catalogOrder', () => {
    const entries = [
      { charId: 'B', included: true, userOrder: 0 },
      { charId: 'A', included: true, userOrder: 1 },
    ];
    expect(getOrder({ entries, hasCustomOrder: true })).toBe('BACDE');
  });
});

describe('setIncluded', () => {
  it('removes the character from the included characters', () => {
    expect(joinIds(getIncludedCharacters(SET_WITHOUT_B, 1, characters))).toBe('ACDE');
  });

  it('restores the character at its custom index', () => {
    const excludedSet = setIncluded(moveToIndex(DEFAULT_SET, 'B', 3), characterB, false);
    expect(getOrder(setIncluded(excludedSet, characterB, true))).toBe('ACDBE');
  });

  it('returns the same study set when nothing changes', () => {
    expect(setIncluded(DEFAULT_SET, characterB, true)).toBe(DEFAULT_SET);
  });
});

describe('moveCharacter', () => {
  it('starts from the order of the chosen level', () => {
    expect(getOrder(moveToIndex(DEFAULT_SET, 'D', 2, 3))).toBe('EADBC');
  });

  it('counts included characters only and keeps the index of an excluded one', () => {
    expect(getOrder(moveToIndex(SET_WITHOUT_B, 'A', 2))).toBe('CBDAE');
  });

  it.each([
    [-3, 'CABDE'],
    [99, 'ABDEC'],
  ])('clamps toIndex %i', (toIndex, expectedOrder) => {
    expect(getOrder(moveToIndex(DEFAULT_SET, 'C', toIndex))).toBe(expectedOrder);
  });

  it.each([
    ['the current index', 'A'],
    ['an excluded character', 'B'],
    ['an unknown id', '?'],
  ])('has no effect for %s', (_, charId) => {
    expect(moveToIndex(SET_WITHOUT_B, charId, 0)).toBe(SET_WITHOUT_B);
  });

  it('keeps an entry with an unknown id', () => {
    const entry = { charId: '?', included: false, userOrder: 2 };
    expect(moveToIndex({ entries: [entry], hasCustomOrder: true }, 'C', 0).entries).toContain(
      entry,
    );
  });
});

describe('matchesFocus', () => {
  it.each([
    ['all', true],
    ['essentials', true],
    ['nature', false],
  ])('for an essentials character and focus %s returns %s', (focus, expected) => {
    expect(matchesFocus(characterB, focus)).toBe(expected);
  });
});
