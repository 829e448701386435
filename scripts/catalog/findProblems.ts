import type { TableRow } from './readTable';
import type { CatalogTables, CharacterRow, LookAlikeRow } from './rowSchemas';
import { hasStrokeData, readStrokeData } from './strokeData';

/** The dataset's stroke order for these is wrong or disputed. */
const DISPUTED_CHAR_IDS = ['肠', '盖', '滚', '翰', '兜'];

function findDuplicates<Row extends TableRow<object>>(
  rows: readonly Row[],
  label: string,
  getKey: (row: Row) => string,
): string[] {
  const firstLocations = new Map<string, string>();
  const problems: string[] = [];
  for (const row of rows) {
    const key = getKey(row);
    const firstLocation = firstLocations.get(key);
    if (firstLocation) problems.push(`${row.location}: ${label} "${key}" repeats ${firstLocation}`);
    else firstLocations.set(key, row.location);
  }
  return problems;
}

function findCharacterProblems({ character, example, location }: CharacterRow): string[] {
  if (!hasStrokeData(character)) {
    return [`${location}: character "${character}" is not in hanzi-writer-data`];
  }
  if (DISPUTED_CHAR_IDS.includes(character)) {
    return [`${location}: character "${character}" has a disputed stroke order in the dataset`];
  }
  if (!example.includes(character)) {
    return [`${location}: example "${example}" does not contain ${character}`];
  }
  return [];
}

function findUnknownIds(
  charIds: readonly string[],
  knownIds: ReadonlySet<string>,
  location: string,
): string[] {
  return charIds
    .filter((charId) => !knownIds.has(charId))
    .map((charId) => `${location}: character "${charId}" is not in the catalogue`);
}

function findStrokesOutOfRange(
  charId: string,
  strokeIndexes: readonly number[],
  location: string,
): string[] {
  if (!hasStrokeData(charId)) return [];
  const strokeCount = readStrokeData(charId).strokes.length;
  return strokeIndexes
    .filter((strokeIndex) => strokeIndex >= strokeCount)
    .map(
      (strokeIndex) =>
        `${location}: stroke ${strokeIndex + 1} is out of range for ${charId}, which has ${strokeCount} strokes`,
    );
}

function findPairProblems(row: LookAlikeRow): string[] {
  if (row.first === row.second) {
    return [`${row.location}: first and second are both "${row.first}"`];
  }
  if (row.first_strokes.length + row.second_strokes.length === 0) {
    return [`${row.location}: first_strokes and second_strokes are both empty`];
  }
  return [
    ...findStrokesOutOfRange(row.first, row.first_strokes, row.location),
    ...findStrokesOutOfRange(row.second, row.second_strokes, row.location),
  ];
}

/** Checks the rules that span cells, rows or files. Returns one `path:line: cause` for each. */
export function findProblems(tables: CatalogTables): string[] {
  const { characterRows, lookAlikeRows, synonymRows } = tables;
  const knownIds = new Set(characterRows.map((row) => row.character));
  return [
    ...characterRows.flatMap(findCharacterProblems),
    ...findDuplicates(characterRows, 'character', (row) => row.character),
    ...findDuplicates(characterRows, 'meaning', (row) => row.meaning.toLowerCase()),
    ...lookAlikeRows.flatMap((row) =>
      findUnknownIds([row.first, row.second], knownIds, row.location),
    ),
    ...lookAlikeRows.flatMap(findPairProblems),
    ...findDuplicates(lookAlikeRows, 'pair', (row) => [row.first, row.second].sort().join(' ')),
    ...synonymRows.flatMap((row) => findUnknownIds(row.characters, knownIds, row.location)),
  ];
}
