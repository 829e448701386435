import type { Character } from '../domain/character';

/** How the owning character differs from the look-alike `charId`. */
export interface LookAlikeEntry {
  charId: string;
  /** Describes the owning character: "one inner stroke". */
  feature: string;
  /** Zero-based indexes into the strokes of the owning character. */
  strokeIndexes: readonly number[];
}

/** One element of characters.json. */
export interface CatalogEntry extends Pick<
  Character,
  | 'id'
  | 'pinyin'
  | 'meaning'
  | 'level'
  | 'themes'
  | 'speechText'
  | 'exampleWord'
  | 'mnemonic'
  | 'synonymIds'
> {
  lookAlikeEntries: readonly LookAlikeEntry[];
}

/** One character of strokes.json. */
export interface StrokeData {
  strokes: readonly string[];
  /**
   * `Character['medians']` as JSON text. Hermes compiles nested array literals to code that is
   * more than twice the size of the text, and that allocates every point at launch.
   */
  mediansJson: string;
}
