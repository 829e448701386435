import type { CatalogEntry, LookAlikeEntry, StrokeData } from '../../src/data/catalogEntry';
import type { Level } from '../../src/domain/character';
import { findProblems } from './findProblems';
import { assertNoProblems, readTable, type SourceFile } from './readTable';
import {
  type CatalogTables,
  type CharacterRow,
  characterRowSchema,
  type LookAlikeRow,
  lookAlikeRowSchema,
  type SynonymRow,
  synonymRowSchema,
} from './rowSchemas';
import { readStrokeData } from './strokeData';

const MAX_BEGINNER_STROKE_COUNT = 5;
const MAX_INTERMEDIATE_STROKE_COUNT = 8;

export interface CatalogSource {
  characters: SourceFile;
  lookAlikes: SourceFile;
  synonyms: SourceFile;
}

export interface CompiledCatalog {
  entries: CatalogEntry[];
  strokeDataById: Record<string, StrokeData>;
}

function getLevel(strokeCount: number): Level {
  if (strokeCount <= MAX_BEGINNER_STROKE_COUNT) return 1;
  return strokeCount <= MAX_INTERMEDIATE_STROKE_COUNT ? 2 : 3;
}

function getSynonymIds(charId: string, synonymRows: readonly SynonymRow[]): string[] {
  const groupMembers = synonymRows
    .filter((row) => row.characters.includes(charId))
    .flatMap((row) => row.characters);
  return [...new Set(groupMembers)].filter((memberId) => memberId !== charId);
}

function getLookAlikes(charId: string, lookAlikeRows: readonly LookAlikeRow[]): LookAlikeEntry[] {
  return lookAlikeRows
    .filter((row) => row.first === charId || row.second === charId)
    .map((row) =>
      row.first === charId
        ? { charId: row.second, feature: row.first_feature, strokeIndexes: row.first_strokes }
        : { charId: row.first, feature: row.second_feature, strokeIndexes: row.second_strokes },
    );
}

function createEntry(row: CharacterRow, tables: CatalogTables): CatalogEntry {
  return {
    id: row.character,
    pinyin: row.pinyin,
    meaning: row.meaning,
    level: getLevel(readStrokeData(row.character).strokes.length),
    themes: row.themes,
    speechText: row.homophone || row.character,
    exampleWord: { text: row.example, pinyin: row.example_pinyin, meaning: row.example_meaning },
    mnemonic: row.mnemonic,
    synonymIds: getSynonymIds(row.character, tables.synonymRows),
    lookAlikeEntries: getLookAlikes(row.character, tables.lookAlikeRows),
  };
}

/** Throws `SourceError` if `source` has an invalid row. */
export function compileCatalog(source: CatalogSource): CompiledCatalog {
  const tables: CatalogTables = {
    characterRows: readTable(source.characters, characterRowSchema),
    lookAlikeRows: readTable(source.lookAlikes, lookAlikeRowSchema),
    synonymRows: readTable(source.synonyms, synonymRowSchema),
  };
  assertNoProblems(findProblems(tables));

  const entries = tables.characterRows.map((row) => createEntry(row, tables));
  const strokeDataById = Object.fromEntries(entries.map(({ id }) => [id, readStrokeData(id)]));
  return { entries, strokeDataById };
}
