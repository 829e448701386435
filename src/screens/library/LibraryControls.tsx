import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FOCUS_OPTIONS } from '../../components/StudyChoiceRows';
import { AppText } from '../../components/ui/AppText';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { PageHeader } from '../../components/ui/PageHeader';
import { Touchable } from '../../components/ui/Touchable';
import { useLearnerSelector } from '../../contexts/LearnerContext';
import { characters } from '../../data/catalog';
import { getExcludedIds } from '../../domain/studySet';
import { spacing } from '../../lib/tokens';
import { type LibraryFilter, loadSearch, STAGE_OPTIONS } from './libraryFilter';
import { SearchField } from './SearchField';

interface LibraryControlsProps {
  filter: LibraryFilter;
  onChange: (changes: Partial<LibraryFilter>) => void;
  /** Leaves the search field alone, to make room for results above the keyboard. */
  isCollapsed: boolean;
}

export function LibraryControls({
  filter,
  onChange,
  isCollapsed,
}: LibraryControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      {!isCollapsed && <LibraryHeader />}
      <View style={styles.search}>
        <SearchField
          query={filter.query}
          onFocus={loadSearch}
          onChange={(query) => onChange({ query })}
        />
      </View>
      {!isCollapsed && (
        <FilterChips stage={filter.stage} focus={filter.focus} onChange={onChange} />
      )}
    </View>
  );
}

const LibraryHeader = memo(function LibraryHeader(): ReactElement {
  const navigation = useNavigation();
  const excludedCount = useLearnerSelector((state) => getExcludedIds(state.studySet).size);
  return (
    <PageHeader
      title="Library"
      overline={`${characters.length - excludedCount} of ${characters.length} in your study set`}
      action={
        <Touchable onPress={() => navigation.navigate('EditOrder')} style={styles.editButton}>
          <AppText variant="bodyStrong" color="accentTextColor">
            Edit order
          </AppText>
        </Touchable>
      }
    />
  );
});

type FilterChipsProps = Pick<LibraryFilter, 'stage' | 'focus'> &
  Pick<LibraryControlsProps, 'onChange'>;

const FilterChips = memo(function FilterChips({
  stage,
  focus,
  onChange,
}: FilterChipsProps): ReactElement {
  return (
    <>
      <ChipGroup
        label="Filter by stage"
        options={STAGE_OPTIONS}
        value={stage}
        onChange={(value) => onChange({ stage: value })}
      />
      <ChipGroup
        label="Filter by focus"
        options={FOCUS_OPTIONS}
        value={focus}
        onChange={(value) => onChange({ focus: value })}
      />
    </>
  );
});

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.sm },
  editButton: { justifyContent: 'flex-end', paddingBottom: spacing.xs },
  search: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
