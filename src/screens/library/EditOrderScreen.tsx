import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { AppText } from '../../components/ui/AppText';
import { BackHeader } from '../../components/ui/BackHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconCircle } from '../../components/ui/IconCircle';
import { PillButton } from '../../components/ui/PillButton';
import { ScreenContainer } from '../../components/ui/ScreenContainer';
import { useLearnerState, useLearnerStore } from '../../contexts/LearnerContext';
import { useServices } from '../../contexts/ServicesContext';
import { characters } from '../../data/catalog';
import { getMaskReason } from '../../domain/masking';
import { getIncludedCharacters } from '../../domain/studySet';
import { useAccessibilitySettings } from '../../hooks/useAccessibilitySettings';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { formatCount } from '../../lib/formatCount';
import { spacing } from '../../lib/tokens';
import type { RootScreenProps } from '../../navigation/routes';
import { EditOrderRow } from './EditOrderRow';
import { useDragWindow } from './useDragWindow';

const TITLE = 'Edit order';
const SHIFT_DURATION_MS = 200;

/** A fraction of the list's height. Auto-scroll starts only after some movement inside it. */
const AUTOSCROLL_THRESHOLD = 0.2;

/** Replaces the list's scaling and fading of the dragged row, which marks itself with a border. */
const CELL_ANIMATIONS = { opacity: 1, transform: [] };

export function EditOrderScreen({ navigation }: RootScreenProps<'EditOrder'>): ReactElement {
  const { accessibility } = useServices();
  const { dispatch } = useLearnerStore();
  const { isReduceMotionEnabled } = useAccessibilitySettings();
  const { isTextLarge } = useResponsiveLayout();
  const { progress, lesson, studySet, settings } = useLearnerState();
  const { windowSize, onDragStart, onIndexChange, resetWindowSize } = useDragWindow();
  const [moveMessage, setMoveMessage] = useState<string | null>(null);
  const included = useMemo(
    () => getIncludedCharacters(studySet, settings.level, characters),
    [settings.level, studySet],
  );
  const rowCount = included.length;

  const moveCharacter = useCallback(
    (charId: string, toIndex: number) => {
      const message = `${charId} is now ${toIndex + 1} of ${rowCount}`;
      dispatch({ type: 'moveCharacter', charId, toIndex });
      setMoveMessage(message);
      accessibility.announce(message);
    },
    [accessibility, dispatch, rowCount],
  );

  if (rowCount === 0) {
    return (
      <ScreenContainer header={<BackHeader title={TITLE} />}>
        <EmptyState
          illustration={<IconCircle icon="swap-vertical" size={64} />}
          title="Your study set is empty"
          message="Include some characters in the Library, then put them in order here."
        >
          <PillButton label="Back to the Library" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScreenContainer>
    );
  }

  const subtitle = moveMessage ?? formatCount(rowCount, 'character');
  return (
    <ScreenContainer isScrollable={false} header={<BackHeader title={TITLE} subtitle={subtitle} />}>
      <ReorderableList
        testID="order-list"
        data={included}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id }, index }) => (
          <EditOrderRow
            charId={id}
            maskReason={getMaskReason(progress, lesson, id)}
            index={index}
            rowCount={rowCount}
            isTextLarge={isTextLarge}
            onMove={moveCharacter}
          />
        )}
        onDragStart={onDragStart}
        onIndexChange={onIndexChange}
        onReorder={({ from, to }) => {
          moveCharacter(included[from]!.id, to);
          resetWindowSize();
        }}
        shouldUpdateActiveItem
        autoscrollThreshold={AUTOSCROLL_THRESHOLD}
        cellAnimations={CELL_ANIMATIONS}
        animationDuration={isReduceMotionEnabled ? 0 : SHIFT_DURATION_MS}
        windowSize={windowSize}
        ListHeaderComponent={
          <AppText variant="note" color="secondaryTextColor" style={styles.instructions}>
            Lessons take the first untraced characters that fit your level and focus. Drag one, or
            tap its arrow to put it first.
          </AppText>
        }
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  instructions: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
