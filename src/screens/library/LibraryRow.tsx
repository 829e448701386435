import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  CharacterSummary,
  type CharacterSummaryProps,
  describeCharacter,
} from '../../components/character/CharacterSummary';
import { GlyphTile } from '../../components/character/GlyphTile';
import { BADGE_LABELS, type BadgeStatus, StageBadge } from '../../components/ui/StageBadge';
import { Toggle } from '../../components/ui/Toggle';
import { Touchable } from '../../components/ui/Touchable';
import { useLearnerStore } from '../../contexts/LearnerContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../lib/tokens';

interface LibraryRowProps extends CharacterSummaryProps {
  status: BadgeStatus;
  isIncluded: boolean;
  isTextLarge: boolean;
  /** Consecutive rows form one card, whose first and last rows draw its corners. */
  isFirst: boolean;
  isLast: boolean;
  onOpen: (charId: string) => void;
}

export const LibraryRow = memo(function LibraryRow({
  charId,
  maskReason,
  status,
  isIncluded,
  isTextLarge,
  isFirst,
  isLast,
  onOpen,
}: LibraryRowProps): ReactElement {
  const styles = useStyles();
  const { dispatch } = useLearnerStore();
  const badge = <StageBadge status={status} />;
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      <View style={[styles.row, !isFirst && styles.divided]}>
        <Touchable
          aria-label={`${describeCharacter({ charId, maskReason })}, ${BADGE_LABELS[status]}`}
          onPress={() => onOpen(charId)}
          style={styles.button}
        >
          <View style={styles.content}>
            <GlyphTile charId={charId} size={52} />
            <View style={styles.details}>
              <CharacterSummary charId={charId} maskReason={maskReason} />
              {!isTextLarge && badge}
            </View>
          </View>
          {isTextLarge && <View style={styles.badgeLine}>{badge}</View>}
        </Touchable>
        <Toggle
          label={`Include ${charId}`}
          isOn={isIncluded}
          onChange={(included) => dispatch({ type: 'setIncluded', charId, included })}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.borderColor,
    backgroundColor: colors.cardColor,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.borderColor },
  button: { flex: 1, gap: spacing.sm, paddingVertical: 10 },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  badgeLine: { alignItems: 'flex-start' },
}));
