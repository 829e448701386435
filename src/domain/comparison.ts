import type { Character, Comparison } from './character';
import type { DailyLesson } from './learnerState';
import { findPendingCheck } from './lesson';

/** A comparison names the look-alike's meaning, so it is left out while that has a pending check. */
export function getVisibleComparisons(
  character: Character,
  lesson: DailyLesson | null,
): Comparison[] {
  return character.comparisons.filter(({ charId }) => !findPendingCheck(lesson, charId));
}

/** Compares with `chosenId` when it is a look-alike, and otherwise with the first look-alike. */
export function selectComparison(
  character: Character,
  chosenId: string,
  lesson: DailyLesson | null,
): Comparison | undefined {
  const comparisons = getVisibleComparisons(character, lesson);
  return comparisons.find(({ charId }) => charId === chosenId) ?? comparisons[0];
}
