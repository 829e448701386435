import Fuse from 'fuse.js/basic';

/** One edit in a shorter word mostly gives an unrelated word. */
const MIN_FUZZY_LENGTH = 4;
/** The threshold is edits per letter: one edit from four letters, two from eight. */
const FUSE_OPTIONS = { threshold: 0.25, ignoreLocation: true };

/** Fuse counts a transposition as two edits, which its threshold rejects in short words. */
function getTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

/** Fuse matches substrings, and "cake" is one edit from "lake", so candidates are narrowed first. */
function isCandidate(candidate: string, word: string): boolean {
  if (Math.abs(candidate.length - word.length) > 1) return false;
  const differsInFirstLetter = word.length > MIN_FUZZY_LENGTH && candidate.endsWith(word.slice(1));
  return candidate[0] === word[0] || differsInFirstLetter;
}

/** Returns the entries of `vocabulary` that `word` may be a misspelling of, closest first. */
export function findCorrections(word: string, vocabulary: ReadonlySet<string>): string[] {
  const transpositions = getTranspositions(word).filter((variant) => vocabulary.has(variant));
  if (transpositions.length > 0 || word.length < MIN_FUZZY_LENGTH) return transpositions;

  const candidates = [...vocabulary].filter((candidate) => isCandidate(candidate, word));
  return new Fuse(candidates, FUSE_OPTIONS).search(word).map(({ item }) => item);
}

/** Returns a function that splits "nihao" into "ni" and "hao", or into nothing if letters remain. */
export function createSyllableSplitter(syllables: readonly string[]): (word: string) => string[] {
  const longestFirst = [...new Set(syllables)].sort((a, b) => b.length - a.length);
  const pattern = new RegExp(longestFirst.join('|'), 'g');
  return (word) => {
    const parts = word.match(pattern) ?? [];
    return parts.join('') === word ? parts : [];
  };
}
