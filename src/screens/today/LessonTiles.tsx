import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphTile } from '../../components/character/GlyphTile';
import { AppText } from '../../components/ui/AppText';
import { Icon, type IconName } from '../../components/ui/Icon';
import type { LessonItem } from '../../domain/learnerState';
import { LESSON_SIZE } from '../../domain/lesson';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { spacing } from '../../lib/tokens';

const CAPTIONS: Record<LessonItem['kind'] | 'done', { label: string; icon: IconName }> = {
  new: { label: 'New', icon: 'pencil' },
  review: { label: 'Review', icon: 'repeat' },
  done: { label: 'Done', icon: 'checkmark' },
};

interface LessonTilesProps {
  items: readonly LessonItem[];
  nextCharId: string | undefined;
}

export function LessonTiles({ items, nextCharId }: LessonTilesProps): ReactElement {
  const { isTextLarge } = useResponsiveLayout();
  return (
    <View style={styles.row}>
      {items.map(({ charId, kind, done }) => {
        const caption = CAPTIONS[done ? 'done' : kind];
        const pendingVariant = charId === nextCharId ? 'outlined' : 'inset';
        return (
          <View
            key={charId}
            accessible
            role="img"
            aria-label={`${charId}, ${caption.label}`}
            style={styles.item}
          >
            <GlyphTile charId={charId} size="100%" variant={done ? 'accent' : pendingVariant} />
            {isTextLarge ? (
              <Icon name={caption.icon} size={24} />
            ) : (
              <AppText variant="caption" color="secondaryTextColor">
                {caption.label}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  item: { flex: 1, alignItems: 'center', gap: 6, maxWidth: `${100 / LESSON_SIZE}%` },
});
