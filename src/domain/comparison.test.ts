import { buildCharacters, buildLesson } from '../../test/support/builders';
import { getCharacter } from '../data/catalog';
import { selectComparison } from './comparison';

describe('selectComparison', () => {
  it('compares with the chosen look-alike', () => {
    expect(selectComparison(getCharacter('日'), '白', null).charId).toBe('白');
  });

  it.each(['山', '日'])('compares with the first look-alike when %s is chosen', (chosenId) => {
    expect(selectComparison(getCharacter('日'), chosenId, null).charId).toBe('目');
  });

  it('returns undefined for a character without look-alikes', () => {
    expect(selectComparison(buildCharacters('A')[0], 'B', null)).toBeUndefined();
  });

  it('skips a look-alike that has a pending check', () => {
    const pendingChecks = [{ charId: '目', options: ['目', '日', '白'], assisted: false }];
    const lesson = buildLesson('目', { pendingChecks });

    expect(selectComparison(getCharacter('日'), '目', lesson).charId).toBe('白');
  });
});
