import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import {
  CharacterSummary,
  type CharacterSummaryProps,
  describeCharacter,
} from '../../components/character/CharacterSummary';
import { GlyphTile } from '../../components/character/GlyphTile';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Touchable } from '../../components/ui/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../lib/tokens';

/** A drag that started after a quick tap had already ended would never be released. */
const HANDLE_PRESS_DELAY_MS = 80;

interface EditOrderRowProps extends CharacterSummaryProps {
  index: number;
  rowCount: number;
  isTextLarge: boolean;
  onMove: (charId: string, toIndex: number) => void;
}

export const EditOrderRow = memo(function EditOrderRow({
  charId,
  maskReason,
  index,
  rowCount,
  isTextLarge,
  onMove,
}: EditOrderRowProps): ReactElement {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const moves = [
    { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < rowCount);

  function performMove({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (move) onMove(charId, move.toIndex);
  }

  return (
    <View style={[styles.row, isDragged && styles.draggedRow]}>
      <Touchable
        aria-label={`${describeCharacter({ charId, maskReason })}, ${index + 1} of ${rowCount}`}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={performMove}
        onLongPress={startDrag}
        style={[styles.content, isTextLarge && styles.wrappedContent]}
      >
        <GlyphTile charId={charId} size={48} />
        <CharacterSummary charId={charId} maskReason={maskReason} />
        {!isTextLarge && (
          <AppText variant="caption" color="secondaryTextColor" style={styles.position}>
            {index + 1}
          </AppText>
        )}
      </Touchable>
      <View style={styles.control}>
        {index > 0 && (
          <IconButton
            icon="arrow-up-circle-outline"
            label={`Move to top: ${charId}`}
            color="accentTextColor"
            onPress={() => onMove(charId, 0)}
          />
        )}
      </View>
      <Touchable
        aria-hidden
        tabIndex={-1}
        testID={`drag-handle-${charId}`}
        onLongPress={startDrag}
        delayLongPress={HANDLE_PRESS_DELAY_MS}
        style={styles.control}
      >
        <Icon name="reorder-three" size={28} />
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderColor,
    backgroundColor: colors.cardColor,
  },
  draggedRow: {
    borderColor: colors.accentTextColor,
    backgroundColor: colors.accentBackgroundColor,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    padding: spacing.sm,
    paddingRight: 0,
  },
  wrappedContent: { flexWrap: 'wrap' },
  position: { fontVariant: ['tabular-nums'] },
  control: { alignItems: 'center', justifyContent: 'center', width: sizes.minTouchTarget },
}));
