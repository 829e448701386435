import type { ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { IconCircle } from '../../components/ui/IconCircle';
import { PillButton } from '../../components/ui/PillButton';
import type { LibraryFilter } from './libraryFilter';

export const NO_RESULTS_TITLE = 'No characters match';

interface NoResultsProps {
  filter: LibraryFilter;
  onChange: (changes: Partial<LibraryFilter>) => void;
}

export function NoResults({ filter, onChange }: NoResultsProps): ReactElement {
  const hasChipFilter = filter.stage !== 'all' || filter.focus !== 'all';
  return (
    <EmptyState
      illustration={<IconCircle icon="search" size={64} />}
      title={NO_RESULTS_TITLE}
      message={
        hasChipFilter ? 'Try another stage or focus.' : 'Try pinyin (ri) or an English word (sun).'
      }
    >
      {hasChipFilter ? (
        <PillButton
          variant="text"
          label="Clear filters"
          onPress={() => onChange({ stage: 'all', focus: 'all' })}
        />
      ) : (
        <PillButton
          variant="text"
          label="Show all characters"
          onPress={() => onChange({ query: '' })}
        />
      )}
    </EmptyState>
  );
}
