import type { Character } from './character';
import { createSyllableSplitter, findCorrections } from './searchSpelling';
import {
  isWordTerm,
  parseSyllable,
  parseTerms,
  type SearchTerm,
  type WordTerm,
} from './searchTerms';
import { getBaseForms } from './searchWordForms';

interface IndexEntry {
  character: Character;
  pinyin: WordTerm;
  /** `pinyin.letters` with u for ü. */
  plainPinyin: string;
  /** Each part of the meaning, as its words joined by spaces. */
  senses: string[];
  meaningWords: string[];
  /** The words of the example word's meaning. */
  exampleWords: string[];
}

interface Match {
  entry: IndexEntry;
  rank: number;
}

/** Lower is better. */
const RANK = {
  exact: 0,
  otherToneOrVowel: 1,
  sense: 2,
  meaningWord: 3,
  pinyinPrefix: 4,
  meaningPrefix: 5,
  approximate: 6,
};

/** Bounds the time that a long query takes. Glyphs are not limited. */
const MAX_WORD_COUNT = 8;

function getWords(terms: readonly SearchTerm[]): string[] {
  return terms.filter(isWordTerm).map(({ letters }) => letters);
}

function createIndexEntry(character: Character): IndexEntry {
  const pinyin = parseSyllable(character.pinyin);
  const senseWords = character.meaning.split(';').map((sense) => getWords(parseTerms(sense)));
  return {
    character,
    pinyin,
    plainPinyin: pinyin.letters.replace('v', 'u'),
    senses: senseWords.map((words) => words.join(' ')),
    meaningWords: senseWords.flat(),
    exampleWords: getWords(parseTerms(character.exampleWord.meaning)),
  };
}

function rankEntry(entry: IndexEntry, term: WordTerm, forms: readonly string[]): number | null {
  const { pinyin, plainPinyin, senses, meaningWords } = entry;
  const { letters, tone } = term;
  const isPinyinPrefix = pinyin.letters.startsWith(letters) || plainPinyin.startsWith(letters);

  if (pinyin.letters === letters && (tone === null || tone === pinyin.tone)) return RANK.exact;
  if (pinyin.letters === letters || plainPinyin === letters) return RANK.otherToneOrVowel;
  // A word with a tone is pinyin, so "ri4" does not find "rice".
  if (tone !== null) return isPinyinPrefix && tone === pinyin.tone ? RANK.pinyinPrefix : null;
  if (forms.some((form) => senses.includes(form))) return RANK.sense;
  if (forms.some((form) => meaningWords.includes(form))) return RANK.meaningWord;
  if (isPinyinPrefix) return RANK.pinyinPrefix;
  return meaningWords.some((word) => word.startsWith(letters)) ? RANK.meaningPrefix : null;
}

function sortByRank(matches: readonly Match[]): Match[] {
  return [...matches].sort((a, b) => a.rank - b.rank);
}

function isWholeWordMatch({ rank }: Match): boolean {
  return rank < RANK.pinyinPrefix;
}

/** Returns the entries that match every term. An entry with `phrase` as a sense comes first. */
function intersectMatches([first = [], ...others]: Match[][], phrase: string): Match[] {
  const otherEntrySets = others.map((matches) => new Set(matches.map(({ entry }) => entry)));
  const common = first.filter(({ entry }) => otherEntrySets.every((entries) => entries.has(entry)));
  if (others.length === 0) return common;
  return sortByRank(
    common.map(({ entry, rank }) => ({
      entry,
      rank: entry.senses.includes(phrase) ? RANK.exact : rank,
    })),
  );
}

/** Returns the matches of each term in turn, without prefixes where the term is a whole word. */
function concatenateMatches(matchLists: Match[][]): Match[] {
  return matchLists.flatMap((matches) =>
    matches.some(isWholeWordMatch) ? matches.filter(isWholeWordMatch) : matches,
  );
}

/**
 * Returns a search over glyphs, pinyin and meanings, with the best match first and ties in the
 * order of `characters`. Several terms find the characters that match them all ("older brother"),
 * or, when there are none, the characters of each term in turn ("sheng ri", "生日").
 */
export function createCharacterSearch(
  characters: readonly Character[],
): (query: string) => Character[] {
  const entries = characters.map(createIndexEntry);
  const entriesByGlyph = new Map(entries.map((entry) => [entry.character.id, entry]));
  const syllables = entries.flatMap(({ pinyin, plainPinyin }) => [pinyin.letters, plainPinyin]);
  const vocabulary = new Set([...entries.flatMap((entry) => entry.meaningWords), ...syllables]);
  const splitSyllables = createSyllableSplitter(syllables);

  function matchWord(term: WordTerm): Match[] {
    const forms = getBaseForms(term.letters);
    const matches: Match[] = [];
    for (const entry of entries) {
      const rank = rankEntry(entry, term, forms);
      if (rank !== null) matches.push({ entry, rank });
    }
    return sortByRank(matches);
  }

  /** Reads an unmatched word as an example's meaning, else as unspaced syllables or a misspelling. */
  function matchApproximately({ letters }: WordTerm): Match[] {
    const exampleEntries = entries.filter(({ exampleWords }) => exampleWords.includes(letters));
    if (exampleEntries.length > 0) {
      return exampleEntries.map((entry) => ({ entry, rank: RANK.approximate }));
    }

    const words = new Set([...splitSyllables(letters), ...findCorrections(letters, vocabulary)]);
    return [...words]
      .slice(0, MAX_WORD_COUNT)
      .flatMap((word) => matchWord({ letters: word, tone: null }).filter(isWholeWordMatch))
      .map(({ entry }) => ({ entry, rank: RANK.approximate }));
  }

  function matchTerm(term: SearchTerm): Match[] {
    if (!isWordTerm(term)) {
      const entry = entriesByGlyph.get(term.glyph);
      return entry ? [{ entry, rank: RANK.exact }] : [];
    }
    const matches = matchWord(term);
    return matches.length > 0 ? matches : matchApproximately(term);
  }

  return (query) => {
    if (query.trim() === '') return [...characters];
    const terms = parseTerms(query);
    const excessTerms = new Set<SearchTerm>(terms.filter(isWordTerm).slice(MAX_WORD_COUNT));
    const matchLists = terms.filter((term) => !excessTerms.has(term)).map(matchTerm);
    const commonMatches = intersectMatches(matchLists, getWords(terms).join(' '));
    const matches = commonMatches.length > 0 ? commonMatches : concatenateMatches(matchLists);
    return [...new Set(matches.map(({ entry }) => entry.character))];
  };
}
