import * as fc from 'fast-check';

import { characters } from '../data/catalog';
import { createCharacterSearch } from './search';

const search = createCharacterSearch(characters);
const searchIds = (query) => search(query).map(({ id }) => id);

/** Searches a catalogue of `[id, pinyin, meaning]` rows, so that the whole result is literal. */
function searchRows(rows, query) {
  const rowCharacters = rows.map(([id, pinyin, meaning]) => ({
    id,
    pinyin,
    meaning,
    exampleWord: { meaning },
  }));
  return createCharacterSearch(rowCharacters)(query).map(({ id }) => id);
}

describe('pinyin', () => {
  it.each(['ri', 'rì', 'ri\u0300', 'RI', 'RÌ', ' ri ', 'ri4', 'ri.', '“ri”', 'ｒｉ４', 'ri。'])(
    'returns 日 first for %j',
    (query) => {
      expect(searchIds(query)[0]).toBe('日');
    },
  );

  it.each(['nü', 'nv', 'nu', 'nu:', 'nǚ', 'nu\u0308\u030c', 'nv3', 'NÜ'])(
    'returns 女 first for %j',
    (query) => {
      expect(searchIds(query)[0]).toBe('女');
    },
  );

  it.each([
    ['lu', ['路', '绿']],
    ['lü', ['绿']],
  ])('distinguishes u from ü in %j', (query, expectedIds) => {
    const rows = [
      ['绿', 'lǜ', 'green'],
      ['路', 'lù', 'road'],
    ];
    expect(searchRows(rows, query)).toEqual(expectedIds);
  });

  it.each(['yü', 'yv'])('reads %j as yu', (query) => {
    expect(searchIds(query)).toContain('雨');
  });

  it.each([
    ['ma1', ['妈', '马', '吗']],
    ['mǎ', ['马', '妈', '吗']],
    ['ma5', ['吗', '马', '妈']],
  ])('ranks the tone of %j first', (query, expectedIds) => {
    const rows = [
      ['马', 'mǎ', 'horse'],
      ['妈', 'mā', 'mum'],
      ['吗', 'ma', 'question particle'],
    ];
    expect(searchRows(rows, query)).toEqual(expectedIds);
  });

  it('matches no meaning when a tone is given', () => {
    expect(searchIds('ri4')).toEqual(['日']);
  });

  it.each(['sheng ri', "sheng'ri", 'sheng\u2006ri', 'shengri', 'shēngrì', 'sheng1ri4'])(
    'returns the character of each syllable in %j',
    (query) => {
      expect(searchIds(query)).toEqual(['生', '日']);
    },
  );
});

describe('glyphs', () => {
  it('returns the characters of a word in the order of the word', () => {
    expect(searchIds('生日')).toEqual(['生', '日']);
  });

  it('skips glyphs outside the catalogue', () => {
    expect(searchIds('翰日')).toEqual(['日']);
  });

  it('returns a repeated glyph once', () => {
    expect(searchIds('妈妈')).toEqual(['妈']);
  });

  it('combines glyphs with pinyin that is still being composed', () => {
    expect(searchIds('生ri')).toEqual(['生', '日']);
  });
});

describe('meanings', () => {
  it.each([
    ['to eat', '吃'],
    ['older brother', '哥'],
    ['Older  bro', '哥'],
    ['mountains', '山'],
  ])('returns only the match of %j', (query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId]);
  });

  it.each([
    ['boxes', '盒'],
    ['cities', '市'],
  ])('finds the singular of %j', (query, expectedId) => {
    const rows = [
      ['盒', 'hé', 'box'],
      ['市', 'shì', 'city'],
    ];
    expect(searchRows(rows, query)).toEqual([expectedId]);
  });

  it('ranks a whole sense before a word of a longer sense', () => {
    const rows = [
      ['出', 'chū', 'to go out'],
      ['去', 'qù', 'to go'],
    ];
    expect(searchRows(rows, 'to go')).toEqual(['去', '出']);
  });

  it.each([
    ['watre', '水'],
    ['watar', '水'],
    ['qater', '水'],
    ['moutain', '山'],
    ['mounntain', '山'],
    ['dgo', '狗'],
  ])('corrects the misspelling %j', (query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId]);
  });
});

describe('ranking and relevance', () => {
  it('ranks exact pinyin, then exact meanings, then prefixes', () => {
    const rows = [
      ['多', 'duō', 'many'],
      ['忙', 'máng', 'busy'],
      ['男', 'nán', 'man'],
      ['慢', 'màn', 'slow'],
    ];
    expect(searchRows(rows, 'man')).toEqual(['慢', '男', '忙', '多']);
  });

  it('returns fewer than ten characters for "ri"', () => {
    expect(search('ri').length).toBeLessThan(10);
  });

  it.each(['pizza', 'guitar', 'xyz', 'constructor', '翰', '🙂', 'a'.repeat(100)])(
    'returns nothing for %j',
    (query) => {
      expect(search(query)).toEqual([]);
    },
  );

  it.each(['.*', '[', '\\', '(?<', '|', '!', '^$'])(
    'returns nothing for the operator %j',
    (query) => {
      expect(search(query)).toEqual([]);
    },
  );

  it.each(['!ri', '^ri$', '=ri', "'ri", '(ri)+'])('ignores the operators in %j', (query) => {
    expect(searchIds(query)).toEqual(searchIds('ri'));
  });

  it.each(['', '  ', '\u3000'])('returns every character in order for %j', (query) => {
    expect(search(query)).toEqual(characters);
  });
});

describe('every character', () => {
  const findFailingIds = (predicate) =>
    characters.filter((character) => !predicate(character)).map(({ id }) => id);

  it('is the only result for its glyph', () => {
    expect(findFailingIds(({ id }) => searchIds(id).join('') === id)).toEqual([]);
  });

  it('is found by its pinyin, with that pinyin first', () => {
    const isFound = ({ id, pinyin }) =>
      searchIds(pinyin).includes(id) && search(pinyin)[0].pinyin === pinyin;
    expect(findFailingIds(isFound)).toEqual([]);
  });

  it('is found by its pinyin without marks', () => {
    const removeMarks = (pinyin) => pinyin.normalize('NFD').replace(/\p{M}/gu, '');
    expect(findFailingIds(({ id, pinyin }) => searchIds(removeMarks(pinyin)).includes(id))).toEqual(
      [],
    );
  });

  it('is found by its meaning and by each sense', () => {
    const isFound = ({ id, meaning }) =>
      [meaning, ...meaning.split(';')].every((query) => searchIds(query).includes(id));
    expect(findFailingIds(isFound)).toEqual([]);
  });
});

describe('properties', () => {
  const parameters = { seed: 4, numRuns: 500 };

  it('ignores case and surrounding punctuation', () => {
    const padding = fc.string({ unit: fc.constantFrom(...' .,!?*()[]"。，？'), maxLength: 4 });
    const query = fc.constantFrom(
      ...characters.flatMap(({ pinyin, meaning }) => [pinyin, meaning]),
    );
    fc.assert(
      fc.property(padding, query, padding, (prefix, text, suffix) => {
        expect(searchIds(prefix + text.toUpperCase() + suffix)).toEqual(searchIds(text));
      }),
      parameters,
    );
  });

  it('returns distinct characters for arbitrary text', () => {
    const options = { maxLength: 100, size: 'max' };
    const query = fc.oneof(fc.string(options), fc.string({ ...options, unit: 'binary' }));
    fc.assert(
      fc.property(query, (text) => {
        const ids = searchIds(text);
        expect(ids).toEqual([...new Set(ids)]);
      }),
      parameters,
    );
  });
});
