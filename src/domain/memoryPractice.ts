import type { Character } from './character';
import type { RandomSource } from './learnerAction';
import type { LearnerState } from './learnerState';
import { getProgress } from './progress';
import { shuffleItems } from './random';
import { getTracedIds } from './round';

const MAX_MEMORY_CHARACTER_COUNT = 5;

/** Returns the included characters whose stage is practicing or remembered. */
export function getFamiliarIds(state: LearnerState, characters: readonly Character[]): string[] {
  return getTracedIds(state, characters).filter((charId) => {
    const { stage } = getProgress(state.progress, charId);
    return stage === 'practicing' || stage === 'remembered';
  });
}

/** Draws the characters of one "Write from memory" session. */
export function selectMemoryCharacters(
  state: LearnerState,
  characters: readonly Character[],
  random: RandomSource,
): string[] {
  const familiarIds = getFamiliarIds(state, characters);
  return shuffleItems(familiarIds, random).slice(0, MAX_MEMORY_CHARACTER_COUNT);
}
