import type { Character, Comparison } from './character';

/** Compares with `chosenId` when it is a look-alike, and otherwise with the first look-alike. */
export function selectComparison(character: Character, chosenId: string): Comparison | undefined {
  return (
    character.comparisons.find(({ charId }) => charId === chosenId) ?? character.comparisons[0]
  );
}
