import { characters, getCharacter } from '../../src/data/catalog';
import { CHARACTER_THEMES } from '../../src/domain/character';

function getSenses({ meaning }) {
  return meaning.split('; ').map((sense) => sense.replace(/ \(.*\)/, ''));
}

describe('selection', () => {
  it('has 300 distinct characters', () => {
    expect(new Set(characters.map(({ id }) => id)).size).toBe(300);
  });

  it.each([...'肠盖滚翰兜'])('omits %s, whose stroke order is disputed', (charId) => {
    expect(characters.map(({ id }) => id)).not.toContain(charId);
  });

  it.each([
    [1, 1, 5],
    [2, 6, 8],
    [3, 9, 14],
  ])('gives level %i the characters of %i to %i strokes', (level, minCount, maxCount) => {
    const strokeCounts = characters
      .filter((character) => character.level === level)
      .map(({ strokes }) => strokes.length);

    expect([Math.min(...strokeCounts), Math.max(...strokeCounts)]).toEqual([minCount, maxCount]);
  });

  it.each(CHARACTER_THEMES)('has at least 15 Beginner characters in %s', (theme) => {
    const matches = characters.filter(({ level, themes }) => level === 1 && themes.includes(theme));

    expect(matches.length).toBeGreaterThanOrEqual(15);
  });

  it.each([...'一人水我'])('counts %s as an essential beside its other theme', (charId) => {
    expect(getCharacter(charId).themes).toEqual(['essentials', expect.any(String)]);
  });
});

describe('meanings', () => {
  it('teaches 他 as "he; him"', () => {
    expect(getCharacter('他').meaning).toBe('he; him');
  });

  it.each(['二两', '爸父', '妈母'])('marks %s as synonyms', ([charId, otherCharId]) => {
    expect(getCharacter(charId).synonymIds).toContain(otherCharId);
  });

  it('marks any two characters that share a sense as synonyms', () => {
    const unmarkedPairs = characters.flatMap((character) =>
      characters
        .filter((other) => other !== character && !character.synonymIds.includes(other.id))
        .filter((other) => getSenses(other).some((sense) => getSenses(character).includes(sense)))
        .map((other) => character.id + other.id),
    );

    expect(unmarkedPairs).toEqual([]);
  });

  it('writes each mnemonic as one sentence', () => {
    const mnemonics = characters.map(({ mnemonic }) => mnemonic);

    expect(mnemonics.filter((mnemonic) => !/^[^.]+\.$/.test(mnemonic))).toEqual([]);
  });
});

describe('look-alikes', () => {
  it('covers at least 120 characters', () => {
    const matches = characters.filter(({ lookAlikes }) => lookAlikes.length > 0);

    expect(matches.length).toBeGreaterThanOrEqual(120);
  });

  it('has only symmetric pairs', () => {
    const asymmetricIds = characters.flatMap(({ id, lookAlikes }) =>
      lookAlikes.filter((otherCharId) => !getCharacter(otherCharId).lookAlikes.includes(id)),
    );

    expect(asymmetricIds).toEqual([]);
  });

  it('has no pair of synonyms, so that every look-alike can be a distractor', () => {
    const synonymPairs = characters.flatMap(({ id, lookAlikes, synonymIds }) =>
      lookAlikes.filter((charId) => synonymIds.includes(charId)).map((charId) => id + charId),
    );

    expect(synonymPairs).toEqual([]);
  });
});
