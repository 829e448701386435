import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { FlatList, Keyboard, type ListRenderItem, StyleSheet, View } from 'react-native';

import { getBadgeStatus } from '../../components/ui/StageBadge';
import { useLearnerSelector } from '../../contexts/LearnerContext';
import type { Character } from '../../domain/character';
import { getMaskReason } from '../../domain/masking';
import { getProgress } from '../../domain/progress';
import { getExcludedIds } from '../../domain/studySet';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { spacing } from '../../lib/tokens';
import type { LibraryFilter } from './libraryFilter';
import { LibraryRow } from './LibraryRow';
import { NoResults } from './NoResults';

/** In list heights. FlatList's default of 21 would mount half of the catalogue. */
export const LIST_WINDOW_SIZE = 5;

interface LibraryListProps {
  results: readonly Character[];
  /** The filter that gave `results`. The list returns to its top when this changes. */
  filter: LibraryFilter;
  onFilterChange: (changes: Partial<LibraryFilter>) => void;
  header: ReactElement | null;
}

export const LibraryList = memo(function LibraryList({
  results,
  filter,
  onFilterChange,
  header,
}: LibraryListProps): ReactElement {
  const navigation = useNavigation();
  const { hasTwoColumns, isTextLarge } = useResponsiveLayout();
  const progressById = useLearnerSelector((state) => state.progress);
  const lesson = useLearnerSelector((state) => state.lesson);
  const studySet = useLearnerSelector((state) => state.studySet);
  const excludedIds = useMemo(() => getExcludedIds(studySet), [studySet]);
  const listRef = useRef<FlatList<Character>>(null);
  const columnCount = hasTwoColumns ? 2 : 1;

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const openCharacter = useCallback(
    (charId: string) => {
      Keyboard.dismiss();
      navigation.navigate('CharacterDetail', { charId });
    },
    [navigation],
  );

  const renderRow = useCallback<ListRenderItem<Character>>(
    ({ item: { id }, index }) => (
      <View style={hasTwoColumns && styles.cell}>
        <LibraryRow
          charId={id}
          maskReason={getMaskReason(progressById, lesson, id)}
          status={getBadgeStatus(getProgress(progressById, id))}
          isIncluded={!excludedIds.has(id)}
          isTextLarge={isTextLarge}
          isFirst={hasTwoColumns || index === 0}
          isLast={hasTwoColumns || index === results.length - 1}
          onOpen={openCharacter}
        />
      </View>
    ),
    [excludedIds, hasTwoColumns, isTextLarge, lesson, openCharacter, progressById, results.length],
  );

  return (
    <FlatList
      // FlatList does not support a change of `numColumns`.
      key={columnCount}
      ref={listRef}
      data={results}
      renderItem={renderRow}
      numColumns={columnCount}
      windowSize={LIST_WINDOW_SIZE}
      // On Android, clipping the header would take the focus from the search field in it.
      removeClippedSubviews={false}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoResults filter={filter} onChange={onFilterChange} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      columnWrapperStyle={hasTwoColumns ? styles.cellPair : undefined}
    />
  );
});

const CELL_GAP = spacing.md;

const styles = StyleSheet.create({
  // The list spans the gutters, so that they scroll it too and its indicator clears the rows.
  list: { marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  cellPair: { marginHorizontal: -CELL_GAP / 2 },
  cell: { width: '50%', paddingHorizontal: CELL_GAP / 2, paddingBottom: CELL_GAP },
});
