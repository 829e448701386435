import type { Character, Level } from './character';
import type { Focus, StudySet, StudySetEntry } from './learnerState';
import { mergeChanges } from './structuralSharing';

export function matchesFocus(character: Character, focus: Focus): boolean {
  return focus === 'all' || character.themes.includes(focus);
}

export function getExcludedIds(studySet: StudySet): ReadonlySet<string> {
  return new Set(studySet.entries.filter((entry) => !entry.included).map((entry) => entry.charId));
}

/** Returns all of `characters`, which are in catalogue order, in the effective `userOrder`. */
export function getOrderedCharacters(
  studySet: StudySet,
  level: Level,
  characters: readonly Character[],
): Character[] {
  if (!studySet.hasCustomOrder) {
    return characters
      .filter((character) => character.level === level)
      .concat(characters.filter((character) => character.level !== level));
  }
  const entriesById = indexEntries(studySet);
  return characters
    .map((character) => ({ character, entry: getEntry(entriesById, character) }))
    .sort((first, second) => first.entry.userOrder - second.entry.userOrder)
    .map(({ character }) => character);
}

export function getIncludedCharacters(
  studySet: StudySet,
  level: Level,
  characters: readonly Character[],
): Character[] {
  const excludedIds = getExcludedIds(studySet);
  return getOrderedCharacters(studySet, level, characters).filter(({ id }) => !excludedIds.has(id));
}

export function setIncluded(studySet: StudySet, character: Character, included: boolean): StudySet {
  const entry = getEntry(indexEntries(studySet), character);
  return entry.included === included ? studySet : upsertEntries(studySet, [{ ...entry, included }]);
}

/** `toIndex` counts the included characters. Each excluded character keeps its own index. */
export function moveCharacter(
  studySet: StudySet,
  level: Level,
  characters: readonly Character[],
  { charId, toIndex }: { charId: string; toIndex: number },
): StudySet {
  const included = getIncludedCharacters(studySet, level, characters);
  const fromIndex = included.findIndex(({ id }) => id === charId);
  const clampedIndex = Math.max(0, Math.min(included.length - 1, toIndex));
  if (fromIndex === -1 || fromIndex === clampedIndex) {
    return studySet;
  }
  included.splice(clampedIndex, 0, ...included.splice(fromIndex, 1));

  const excludedIds = getExcludedIds(studySet);
  const entriesById = indexEntries(studySet);
  const entries = getOrderedCharacters(studySet, level, characters)
    .map((character) => (excludedIds.has(character.id) ? character : included.shift()!))
    .map((character, userOrder) => mergeChanges(getEntry(entriesById, character), { userOrder }));
  return { ...upsertEntries(studySet, entries), hasCustomOrder: true };
}

function indexEntries(studySet: StudySet): Map<string, StudySetEntry> {
  return new Map(studySet.entries.map((entry) => [entry.charId, entry]));
}

function getEntry(
  entriesById: ReadonlyMap<string, StudySetEntry>,
  { id, catalogOrder }: Character,
): StudySetEntry {
  return entriesById.get(id) ?? { charId: id, included: true, userOrder: catalogOrder };
}

function upsertEntries(studySet: StudySet, entries: readonly StudySetEntry[]): StudySet {
  const entriesById = indexEntries(studySet);
  for (const entry of entries) {
    entriesById.set(entry.charId, entry);
  }
  return { ...studySet, entries: Array.from(entriesById.values()) };
}
