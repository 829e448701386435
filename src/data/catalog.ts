import type { Character, Comparison, Polyline } from '../domain/character';
import type { CatalogEntry, StrokeData } from './catalogEntry';
import entriesJson from './characters.json';
import strokesJson from './strokes.json';

/** One half of a side-by-side comparison. */
export interface LookAlikeSide {
  /** The first sense of the meaning: "sun" for "sun; day". */
  shortMeaning: string;
  feature: string;
  /** Empty when the character differs only by lacking strokes, as 大 does beside 太. */
  differingStrokeIndexes: readonly number[];
}

// A JSON import widens the literal types of `level` and `themes`, which the build validates.
const entries = entriesJson as readonly CatalogEntry[];
const strokeDataById = new Map<string, StrokeData>(Object.entries(strokesJson.characters));
const entriesById = new Map(entries.map((entry) => [entry.id, entry]));

function getById<Value>(valuesById: ReadonlyMap<string, Value>, charId: string): Value {
  const value = valuesById.get(charId);
  if (value === undefined) throw new Error(`charId "${charId}" is not in the catalogue`);
  return value;
}

/** Describes `charId` as it differs from `otherCharId`. Throws unless the two are look-alikes. */
export function getLookAlikeSide(charId: string, otherCharId: string): LookAlikeSide {
  const { meaning, lookAlikeEntries } = getById(entriesById, charId);
  const lookAlike = lookAlikeEntries.find((entry) => entry.charId === otherCharId);
  if (!lookAlike) {
    throw new Error(`otherCharId "${otherCharId}" is not a look-alike of charId "${charId}"`);
  }
  return {
    shortMeaning: meaning.replace(/;.*/, ''),
    feature: lookAlike.feature,
    differingStrokeIndexes: lookAlike.strokeIndexes,
  };
}

function createComparison(charId: string, otherCharId: string): Comparison {
  const side = getLookAlikeSide(charId, otherCharId);
  const otherSide = getLookAlikeSide(otherCharId, charId);
  return {
    charId: otherCharId,
    note: `${charId} ${side.shortMeaning}: ${side.feature}; ${otherCharId} ${otherSide.shortMeaning}: ${otherSide.feature}`,
    differingStrokeIndexes: side.differingStrokeIndexes,
  };
}

function createCharacter(entry: CatalogEntry, catalogOrder: number): Character {
  const { lookAlikeEntries, ...fields } = entry;
  const lookAlikes = lookAlikeEntries.map(({ charId }) => charId);
  const comparisons = lookAlikes.map((otherCharId) => createComparison(entry.id, otherCharId));
  const { strokes, mediansJson } = getById(strokeDataById, entry.id);
  let medians: readonly Polyline[] | undefined;
  return {
    ...fields,
    strokes,
    get medians() {
      medians ??= JSON.parse(mediansJson) as Polyline[];
      return medians;
    },
    catalogOrder,
    lookAlikes,
    lookAlikeNote: comparisons[0]?.note ?? null,
    comparisons,
  };
}

/** Every character in teaching order; `catalogOrder` is the index. */
export const characters: readonly Character[] = entries.map(createCharacter);

const charactersById = new Map(characters.map((character) => [character.id, character]));

/** Throws if `charId` is not in the catalogue. */
export function getCharacter(charId: string): Character {
  return getById(charactersById, charId);
}
