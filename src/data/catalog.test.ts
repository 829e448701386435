import { characters, getCharacter, getLookAlikeSide } from './catalog';

describe('characters', () => {
  it('numbers catalogOrder by index', () => {
    expect(characters.map(({ catalogOrder }) => catalogOrder)).toEqual([...characters.keys()]);
  });

  it('writes a comparison note with the owning character first', () => {
    expect(getCharacter('目').comparisons[0]).toEqual({
      charId: '日',
      note: '目 eye: two inner strokes; 日 sun: one inner stroke',
      differingStrokeIndexes: [2, 3],
    });
  });

  it('takes lookAlikeNote from the first comparison', () => {
    expect(getCharacter('日').lookAlikeNote).toBe(
      '日 sun: one inner stroke; 目 eye: two inner strokes',
    );
  });

  it('sets lookAlikeNote to null for a character without look-alikes', () => {
    expect(getCharacter('心').lookAlikeNote).toBeNull();
  });
});

describe('getCharacter', () => {
  it('joins the text of a character with its strokes', () => {
    const character = getCharacter('日');

    expect(character).toMatchObject({ pinyin: 'rì', meaning: 'sun; day', level: 1 });
    expect(character.strokes).toHaveLength(4);
    expect(character.medians).toHaveLength(4);
  });

  it('returns the same medians array on every read', () => {
    expect(getCharacter('日').medians).toBe(getCharacter('日').medians);
  });

  it('throws for an unknown charId', () => {
    expect(() => getCharacter('龘')).toThrow('charId "龘" is not in the catalogue');
  });
});

describe('getLookAlikeSide', () => {
  it('describes charId as it differs from otherCharId', () => {
    expect(getLookAlikeSide('日', '目')).toEqual({
      shortMeaning: 'sun',
      feature: 'one inner stroke',
      differingStrokeIndexes: [2],
    });
  });

  it('throws when the characters are not look-alikes', () => {
    expect(() => getLookAlikeSide('日', '山')).toThrow(
      'otherCharId "山" is not a look-alike of charId "日"',
    );
  });
});
