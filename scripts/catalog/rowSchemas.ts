import { z } from 'zod';

import { CHARACTER_THEMES } from '../../src/domain/character';
import type { TableRow } from './readTable';

// Lengths in characters, set by the option card, the reveal card and the half-width comparison card.
const MAX_MEANING_LENGTH = 22;
const MAX_EXAMPLE_MEANING_LENGTH = 26;
const MAX_MNEMONIC_LENGTH = 90;
const MAX_FEATURE_LENGTH = 34;

const GLYPH_PATTERN = /^\p{Script=Han}$/u;
const SYLLABLE_PATTERN = /^[a-zü]*[āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ][a-z]*$/;
const WORD_PINYIN_PATTERN = /^[a-züāáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ’ ]+$/i;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().min(1, 'is empty').max(maxLength, `is longer than ${maxLength} characters`);
}

const glyph = z.string().regex(GLYPH_PATTERN, 'must be one Chinese character');
const spaceSeparatedList = z.string().transform((cell) => (cell === '' ? [] : cell.split(' ')));

/** One-based stroke numbers, as on the start dots, converted to zero-based indexes. */
const strokeIndexes = z
  .string()
  .regex(/^([1-9]\d*( [1-9]\d*)*)?$/, 'must be stroke numbers from 1, separated by spaces')
  .pipe(spaceSeparatedList)
  .transform((strokeNumbers) => strokeNumbers.map((strokeNumber) => Number(strokeNumber) - 1));

export const characterRowSchema = z.object({
  character: glyph,
  pinyin: z.string().regex(SYLLABLE_PATTERN, 'must be one lower-case syllable with a tone mark'),
  meaning: createTextSchema(MAX_MEANING_LENGTH),
  themes: spaceSeparatedList.pipe(
    z
      .array(z.enum(CHARACTER_THEMES, `must contain only ${CHARACTER_THEMES.join(', ')}`))
      .min(1, 'is empty'),
  ),
  homophone: z.string().regex(/^\p{Script=Han}?$/u, 'must be empty or one Chinese character'),
  example: z.string().regex(/^\p{Script=Han}{2,4}$/u, 'must be 2 to 4 Chinese characters'),
  example_pinyin: z.string().regex(WORD_PINYIN_PATTERN, 'must be pinyin with tone marks'),
  example_meaning: createTextSchema(MAX_EXAMPLE_MEANING_LENGTH),
  mnemonic: createTextSchema(MAX_MNEMONIC_LENGTH),
});

export const lookAlikeRowSchema = z.object({
  first: glyph,
  first_strokes: strokeIndexes,
  first_feature: createTextSchema(MAX_FEATURE_LENGTH),
  second: glyph,
  second_strokes: strokeIndexes,
  second_feature: createTextSchema(MAX_FEATURE_LENGTH),
});

export const synonymRowSchema = z.object({
  characters: spaceSeparatedList.pipe(
    z
      .array(z.string().regex(GLYPH_PATTERN, 'must be Chinese characters separated by spaces'))
      .min(2, 'must list at least 2 characters'),
  ),
});

export type CharacterRow = TableRow<z.output<typeof characterRowSchema>>;
export type LookAlikeRow = TableRow<z.output<typeof lookAlikeRowSchema>>;
export type SynonymRow = TableRow<z.output<typeof synonymRowSchema>>;

export interface CatalogTables {
  characterRows: readonly CharacterRow[];
  lookAlikeRows: readonly LookAlikeRow[];
  synonymRows: readonly SynonymRow[];
}
