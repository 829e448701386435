import type { RandomSource } from './learnerAction';

/** Returns `undefined` when `items` is empty. */
export function selectRandomItem<T>(items: readonly T[], random: RandomSource): T | undefined {
  return items[Math.floor(random() * items.length)];
}

export function shuffleItems<T>(items: readonly T[], random: RandomSource): T[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
