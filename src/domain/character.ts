export const LEVELS = [1, 2, 3] as const;
export type Level = (typeof LEVELS)[number];

export const CHARACTER_THEMES = ['essentials', 'numbers_time', 'people_family', 'nature'] as const;
export type CharacterTheme = (typeof CHARACTER_THEMES)[number];

/** The side of the dataset's square. */
export const BOX_SIZE = 1024;

/** `[x, y]` in dataset coordinates: x from 0 to 1024, y from 900 (top) down to -124. */
export type Point = readonly [x: number, y: number];
export type Polyline = readonly Point[];

export interface ExampleWord {
  text: string;
  pinyin: string;
  meaning: string;
}

export interface Comparison {
  /** The look-alike. */
  charId: string;
  /** "日 sun: one inner stroke; 目 eye: two inner strokes", with the owning character first. */
  note: string;
  /** Zero-based indexes into the strokes of the owning character. */
  differingStrokeIndexes: readonly number[];
}

export interface Character {
  /** The glyph. */
  id: string;
  /** SVG paths in dataset coordinates, in stroke order. */
  strokes: readonly string[];
  medians: readonly Polyline[];
  pinyin: string;
  meaning: string;
  level: Level;
  themes: readonly CharacterTheme[];
  lookAlikes: readonly string[];
  lookAlikeNote: string | null;
  catalogOrder: number;
  /** Text that makes a device voice say `pinyin`: the glyph, or a homophone with one reading. */
  speechText: string;
  exampleWord: ExampleWord;
  mnemonic: string;
  /** Characters whose meaning overlaps, which never share a question with this one. */
  synonymIds: readonly string[];
  comparisons: readonly Comparison[];
}
