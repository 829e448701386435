/** Irregular plurals, and everyday words for a meaning that the catalogue words differently. */
const ALIASES = new Map([
  ['people', 'person'],
  ['men', 'man'],
  ['women', 'woman'],
  ['children', 'child'],
  ['mom', 'mum'],
  ['mother', 'mum'],
  ['father', 'dad'],
]);

const SUFFIX_RULES: readonly [suffix: RegExp, replacement: string][] = [
  [/(...)s$/, '$1'],
  [/(...)es$/, '$1'],
  [/(..)ies$/, '$1y'],
  [/(...)ing$/, '$1'],
  [/(...)ing$/, '$1e'],
  [/(.)\1ing$/, '$1'],
];

const NUMBER_WORDS = new Map([
  ...['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'].map(
    (word, value) => [String(value), word] as const,
  ),
  ['100', 'hundred'],
  ['1000', 'thousand'],
]);

/** Returns `word`, its alias, and the words that it may be a plural or an -ing form of. */
export function getBaseForms(word: string): string[] {
  const stems = SUFFIX_RULES.map(([suffix, replacement]) => word.replace(suffix, replacement));
  return [...new Set([word, ALIASES.get(word) ?? word, ...stems])];
}

/** Returns "ten" for "10". Any other text is unchanged. */
export function spellOutNumber(text: string): string {
  return NUMBER_WORDS.get(text.trim()) ?? text;
}
