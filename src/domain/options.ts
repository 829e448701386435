import type { Character } from './character';
import type { RandomSource } from './learnerAction';
import type { LearnerState } from './learnerState';
import { isTraced } from './progress';
import { selectRandomItem, shuffleItems } from './random';
import { reuseIfEqual } from './structuralSharing';
import { getExcludedIds } from './studySet';

export const OPTION_COUNT = 3;

/** The catalogue, grouped for the selection of distractors. */
export interface OptionPool {
  all: readonly Character[];
  included: readonly Character[];
  /** Included and traced. */
  traced: readonly Character[];
}

export function createOptionPool(
  state: LearnerState,
  characters: readonly Character[],
): OptionPool {
  const excludedIds = getExcludedIds(state.studySet);
  const included = characters.filter(({ id }) => !excludedIds.has(id));
  const traced = included.filter(({ id }) => isTraced(state.progress, id));
  return { all: characters, included, traced };
}

/** Returns the ids of `target` and two distractors, shuffled. */
export function selectOptions(target: Character, pool: OptionPool, random: RandomSource): string[] {
  // An excluded distractor is the last resort, for a study set too small to fill a question.
  const tiers = [...getIncludedTiers(target, pool), pool.all];
  const options = [target];
  while (options.length < OPTION_COUNT) {
    const distractor = selectDistractor(tiers, options, random);
    if (!distractor) {
      throw new Error(`The catalogue has too few distractors for charId ${target.id}`);
    }
    options.push(distractor);
  }
  return shuffleItems(options, random).map(({ id }) => id);
}

/**
 * Replaces each excluded distractor at its index, where an included one is available. Returns
 * `undefined` when `charId` or an option is not in the catalogue.
 */
export function repairOptions(
  question: { charId: string; options: readonly string[] },
  pool: OptionPool,
  random: RandomSource,
): readonly string[] | undefined {
  const options = question.options.flatMap((id) => pool.all.filter((item) => item.id === id));
  const target = options.find(({ id }) => id === question.charId);
  if (!target || options.length !== OPTION_COUNT) {
    return undefined;
  }
  options.forEach((option, index) => {
    if (option !== target && !pool.included.includes(option)) {
      const otherOptions = options.filter((other) => other !== option);
      options[index] =
        selectDistractor(getIncludedTiers(target, pool), otherOptions, random) ?? option;
    }
  });
  const optionIds = options.map(({ id }) => id);
  return reuseIfEqual(question.options, optionIds);
}

function getIncludedTiers(target: Character, pool: OptionPool): (readonly Character[])[] {
  const lookAlikes = pool.included.filter(({ id }) => target.lookAlikes.includes(id));
  return [lookAlikes, pool.traced, pool.included];
}

/** Draws from the first of `tiers` that has a character whose meaning is not among `options`. */
function selectDistractor(
  tiers: readonly (readonly Character[])[],
  options: readonly Character[],
  random: RandomSource,
): Character | undefined {
  for (const tier of tiers) {
    const candidates = tier.filter(
      (item) => !options.some((option) => sharesMeaning(item, option)),
    );
    if (candidates.length > 0) {
      return selectRandomItem(candidates, random);
    }
  }
  return undefined;
}

function sharesMeaning(first: Character, second: Character): boolean {
  return (
    first.meaning === second.meaning ||
    first.synonymIds.includes(second.id) ||
    second.synonymIds.includes(first.id)
  );
}
