import { compileCatalog } from '../../scripts/catalog/compileCatalog';

const CHARACTERS = [
  'character\tpinyin\tmeaning\tthemes\thomophone\texample\texample_pinyin\texample_meaning\tmnemonic',
  '日\trì\tsun; day\tnumbers_time nature\t\t生日\tshēngrì\tbirthday\tA square sun, shining.',
  '目\tmù\teye\tpeople_family\t木\t目光\tmùguāng\tgaze\tAn eye on its end.',
].join('\n');
const LOOK_ALIKES = [
  'first\tfirst_strokes\tfirst_feature\tsecond\tsecond_strokes\tsecond_feature',
  '日\t3\tone inner stroke\t目\t3 4\ttwo inner strokes',
].join('\n');

function compileEntries({
  characters = CHARACTERS,
  lookAlikes = LOOK_ALIKES,
  synonyms = 'characters',
} = {}) {
  return compileCatalog({
    characters: { path: 'characters.tsv', text: characters },
    lookAlikes: { path: 'look-alikes.tsv', text: lookAlikes },
    synonyms: { path: 'synonyms.tsv', text: synonyms },
  }).entries;
}

describe('compileCatalog', () => {
  it('speaks the homophone, or the character when that cell is empty', () => {
    expect(compileEntries().map(({ speechText }) => speechText)).toEqual(['日', '木']);
  });

  it('gives both characters of a pair zero-based stroke indexes', () => {
    expect(compileEntries().map(({ lookAlikeEntries }) => lookAlikeEntries)).toEqual([
      [{ charId: '目', feature: 'one inner stroke', strokeIndexes: [2] }],
      [{ charId: '日', feature: 'two inner strokes', strokeIndexes: [2, 3] }],
    ]);
  });

  it('lists each synonym once, for every member of a group', () => {
    const entries = compileEntries({ synonyms: 'characters\n日 目\n目 日' });

    expect(entries.map(({ synonymIds }) => synonymIds)).toEqual([['目'], ['日']]);
  });

  it.each([
    ['CRLF line endings', CHARACTERS.replaceAll('\n', '\r\n')],
    ['mixed line endings', CHARACTERS.replace('\n', '\r\n')],
    ['a byte order mark', `\ufeff${CHARACTERS}`],
    ['spaces around cells', CHARACTERS.replaceAll('\t', ' \t\u00a0')],
    ['doubled spaces', CHARACTERS.replaceAll(' ', '  ')],
    ['decomposed tone marks', CHARACTERS.normalize('NFD')],
    ['a capitalized column name', CHARACTERS.replace('character', 'Character')],
    ['blank rows', CHARACTERS.replaceAll('\n', '\n\n\t\t\n')],
    ['trailing tabs', CHARACTERS.replaceAll('\n', '\t\t\n')],
    ['quoted cells', CHARACTERS.replace(/[^\t\n]+/g, '"$&"')],
  ])('reads a source with %s', (_, characters) => {
    expect(compileEntries({ characters })).toEqual(compileEntries());
  });

  it.each([
    ['\tmù\t', '\tmu4\t', ':3: pinyin "mu4" must be one lower-case syllable with a tone mark'],
    ['\teye\t', '\t\t', ':3: meaning "" is empty'],
    ['\teye\t', `\t${'e'.repeat(23)}\t`, `:3: meaning "${'e'.repeat(23)}" is longer than 22`],
    ['\teye\t', '\tSun; day\t', ':3: meaning "sun; day" repeats characters.tsv:2'],
    ['people_family', 'body', ':3: themes "body" must contain only essentials, numbers_time'],
    ['\n目', '\n日', ':3: character "日" repeats characters.tsv:2'],
    ['\n目', '\n㐀', ':3: character "㐀" is not in hanzi-writer-data'],
    ['\n目', '\n肠', ':3: character "肠" has a disputed stroke order'],
    ['目光', '眼光', ':3: example "眼光" does not contain 目'],
    ['its end', 'its\tend', ':3: has 10 cells, expected 9'],
    ['\tmnemonic', '', ':1: the header lacks mnemonic'],
    ['An eye', '"An eye', ': Quote Not Closed'],
  ])('rejects a character table with %j replaced by %j', (original, replacement, expectedCause) => {
    const characters = CHARACTERS.replace(original, replacement);

    expect(() => compileEntries({ characters })).toThrow(`characters.tsv${expectedCause}`);
  });

  it.each([
    ['日\t5\ta\t目\t3\tb', 'stroke 5 is out of range for 日, which has 4 strokes'],
    ['日\t0\ta\t目\t3\tb', 'first_strokes "0" must be stroke numbers from 1'],
    ['日\t\ta\t目\t\tb', 'first_strokes and second_strokes are both empty'],
    ['日\t3\ta\t日\t3\tb', 'first and second are both "日"'],
    ['日\t3\ta\t白\t1\tb', 'character "白" is not in the catalogue'],
    ['目\t3\ta\t日\t3\tb', 'pair "日 目" repeats look-alikes.tsv:2'],
  ])('rejects the look-alike row %j', (row, expectedCause) => {
    const lookAlikes = `${LOOK_ALIKES}\n${row}`;

    expect(() => compileEntries({ lookAlikes })).toThrow(`look-alikes.tsv:3: ${expectedCause}`);
  });

  it('rejects a synonym that is not in the catalogue', () => {
    expect(() => compileEntries({ synonyms: 'characters\n日 天' })).toThrow(
      'synonyms.tsv:2: character "天" is not in the catalogue',
    );
  });

  it('counts blank lines and CRLF line endings in the reported line', () => {
    const characters = CHARACTERS.replace('\tmù\t', '\tmu\t').replaceAll('\n', '\r\n\r\n');

    expect(() => compileEntries({ characters })).toThrow('characters.tsv:5: pinyin "mu"');
  });

  it('reports every invalid row of a table at once', () => {
    const characters = CHARACTERS.replace('\trì\t', '\tri\t').replace('\tmù\t', '\tmu\t');

    expect(() => compileEntries({ characters })).toThrow(/tsv:2: pinyin.*\n.*tsv:3: pinyin/);
  });
});
