import {
  BADGE_LABELS,
  BADGE_STATUSES,
  type BadgeStatus,
  getBadgeStatus,
} from '../../components/ui/StageBadge';
import { characters } from '../../data/catalog';
import type { Character } from '../../domain/character';
import type { Focus, ProgressById } from '../../domain/learnerState';
import { getProgress } from '../../domain/progress';
import { createCharacterSearch } from '../../domain/search';
import { matchesFocus } from '../../domain/studySet';

export interface LibraryFilter {
  query: string;
  stage: BadgeStatus | 'all';
  focus: Focus;
}

export const EMPTY_FILTER: LibraryFilter = { query: '', stage: 'all', focus: 'all' };

export const STAGE_OPTIONS = (['all', ...BADGE_STATUSES] as const).map((stage) => ({
  value: stage,
  label: stage === 'all' ? 'All stages' : BADGE_LABELS[stage],
}));

let searchCharacters: ((query: string) => Character[]) | undefined;

/** Builds the index on its first call, so that neither start-up nor opening the tab pays for it. */
export function loadSearch(): (query: string) => Character[] {
  searchCharacters ??= createCharacterSearch(characters);
  return searchCharacters;
}

/** Keeps the order of `orderedCharacters`, unless a query ranks the results. */
export function filterCharacters(
  orderedCharacters: readonly Character[],
  progressById: ProgressById,
  { query, stage, focus }: LibraryFilter,
): Character[] {
  function matchesStage({ id }: Character): boolean {
    if (stage === 'all') return true;
    const progress = getProgress(progressById, id);
    return stage === progress.stage || stage === getBadgeStatus(progress);
  }

  const candidates = query.trim() === '' ? orderedCharacters : loadSearch()(query);
  return candidates.filter(
    (character) => matchesFocus(character, focus) && matchesStage(character),
  );
}
