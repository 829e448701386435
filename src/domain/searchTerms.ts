import { spellOutNumber } from './searchWordForms';

export interface WordTerm {
  /** Lowercase ASCII letters. The ü of nü and lü is `v`, as on a Chinese keyboard. */
  letters: string;
  /** From 1 to 4, 5 for the neutral tone, or null when the text gives none. */
  tone: number | null;
}

export type SearchTerm = WordTerm | { glyph: string };

/** Combining macron, acute, caron and grave: tones 1 to 4. */
const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300'];
const NEUTRAL_TONE = 5;
const FULL_WIDTH_OFFSET = 0xfee0;
const GLYPH_PATTERN = /[\u4e00-\u9fff]/;
const TERM_PATTERN = /[\u4e00-\u9fff]|[a-z][a-z\u0300-\u036f]*[1-5]?/g;
const STOP_WORDS = ['to', 'a', 'the', 'of'];

/** Uses NFD and an explicit width conversion, since NFKD has crashed Hermes on Android. */
function normalizeText(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (wide) =>
      String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .toLowerCase()
    .normalize('NFD')
    .replace(/([nl])u[\u0308:]/g, '$1v')
    .replace(/([jqxy])v/g, '$1u');
}

function parseTone(word: string): number | null {
  if (/\d$/.test(word)) return Number(word.slice(-1));
  const toneIndex = TONE_MARKS.findIndex((mark) => word.includes(mark));
  return toneIndex === -1 ? null : toneIndex + 1;
}

function parseWord(normalizedWord: string): WordTerm {
  return { letters: normalizedWord.replace(/[^a-z]/g, ''), tone: parseTone(normalizedWord) };
}

export function parseSyllable(pinyin: string): WordTerm {
  const { letters, tone } = parseWord(normalizeText(pinyin));
  return { letters, tone: tone ?? NEUTRAL_TONE };
}

/**
 * Splits `text` into glyphs and words. Every other character is a separator. Stop words are
 * dropped, unless `text` has nothing else.
 */
export function parseTerms(text: string): SearchTerm[] {
  const tokens: string[] = spellOutNumber(normalizeText(text)).match(TERM_PATTERN) ?? [];
  const keywords = tokens.filter((token) => !STOP_WORDS.includes(token));
  return (keywords.length > 0 ? keywords : tokens).map((token) =>
    GLYPH_PATTERN.test(token) ? { glyph: token } : parseWord(token),
  );
}

export function isWordTerm(term: SearchTerm): term is WordTerm {
  return 'letters' in term;
}
