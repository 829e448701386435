import { buildCharacters } from '../../test/support/builders';
import { getCharacter } from '../data/catalog';
import { selectComparison } from './comparison';

describe('selectComparison', () => {
  it('compares with the chosen look-alike', () => {
    expect(selectComparison(getCharacter('日'), '白').charId).toBe('白');
  });

  it.each(['山', '日'])('compares with the first look-alike when %s is chosen', (chosenId) => {
    expect(selectComparison(getCharacter('日'), chosenId).charId).toBe('目');
  });

  it('returns undefined for a character without look-alikes', () => {
    expect(selectComparison(buildCharacters('A')[0], 'B')).toBeUndefined();
  });
});
