import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';

import { ScreenContainer } from '../../components/ui/ScreenContainer';
import { useLearnerSelector } from '../../contexts/LearnerContext';
import { useServices } from '../../contexts/ServicesContext';
import { characters } from '../../data/catalog';
import { getOrderedCharacters } from '../../domain/studySet';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { formatCount } from '../../lib/formatCount';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { LibraryControls } from './LibraryControls';
import { EMPTY_FILTER, filterCharacters, type LibraryFilter } from './libraryFilter';
import { LibraryList } from './LibraryList';
import { NO_RESULTS_TITLE } from './NoResults';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Below this window height, in points at 100% text, the controls scroll away with the list. */
const MIN_PINNED_CONTROLS_HEIGHT = 700;

/** Longer than the pause between two keystrokes. */
const ANNOUNCEMENT_DELAY_MS = 700;

export function LibraryScreen(): ReactElement {
  const { textRelativeHeight } = useResponsiveLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const progressById = useLearnerSelector((state) => state.progress);
  const studySet = useLearnerSelector((state) => state.studySet);
  const level = useLearnerSelector((state) => state.settings.level);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // The field and the chips render first; the rows follow in a render that a keystroke interrupts.
  const appliedFilter = useDeferredValue(filter);

  const results = useMemo(() => {
    const orderedCharacters = getOrderedCharacters(studySet, level, characters);
    return filterCharacters(orderedCharacters, progressById, appliedFilter);
  }, [appliedFilter, level, progressById, studySet]);
  useResultAnnouncement(appliedFilter, results.length);

  const updateFilter = useCallback((changes: Partial<LibraryFilter>) => {
    setFilter((previousFilter) => ({ ...previousFilter, ...changes }));
  }, []);

  const areControlsPinned = textRelativeHeight >= MIN_PINNED_CONTROLS_HEIGHT;
  const controls = (
    <LibraryControls
      filter={filter}
      onChange={updateFilter}
      isCollapsed={isKeyboardVisible && !areControlsPinned}
    />
  );

  return (
    <KeyboardAvoidingArea>
      <ScreenContainer isScrollable={false} isWide>
        {areControlsPinned && controls}
        <LibraryList
          results={results}
          filter={appliedFilter}
          header={areControlsPinned ? null : controls}
          onFilterChange={updateFilter}
        />
      </ScreenContainer>
    </KeyboardAvoidingArea>
  );
}

/** Tells a screen reader how many characters match, once `filter` has stopped changing. */
function useResultAnnouncement(filter: LibraryFilter, resultCount: number): void {
  const { accessibility } = useServices();
  const announceCount = useEffectEvent(() =>
    accessibility.announce(
      resultCount === 0 ? NO_RESULTS_TITLE : formatCount(resultCount, 'character'),
    ),
  );

  useEffect(() => {
    if (filter === EMPTY_FILTER) return;
    const timer = setTimeout(() => announceCount(), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [filter]);
}
