import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { getCharacter, getLookAlikeSide } from '../../data/catalog';
import type { Comparison } from '../../domain/character';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { radii, spacing } from '../../lib/tokens';
import { AppText } from '../ui/AppText';
import { Glyph } from './Glyph';

interface LookAlikeComparisonProps {
  charId: string;
  comparison: Comparison;
}

/** Two look-alikes side by side, with the strokes that differ highlighted. */
export function LookAlikeComparison({
  charId,
  comparison,
}: LookAlikeComparisonProps): ReactElement {
  const styles = useStyles();
  const { isTextLarge } = useResponsiveLayout();
  return (
    <View
      accessible
      role="img"
      aria-label={comparison.note}
      style={[styles.pair, !isTextLarge && styles.row]}
    >
      <ComparisonSide charId={charId} otherCharId={comparison.charId} />
      <ComparisonSide charId={comparison.charId} otherCharId={charId} />
    </View>
  );
}

function ComparisonSide({
  charId,
  otherCharId,
}: {
  charId: string;
  otherCharId: string;
}): ReactElement {
  const styles = useStyles();
  const { isTextLarge } = useResponsiveLayout();
  const { shortMeaning, feature, differingStrokeIndexes } = getLookAlikeSide(charId, otherCharId);
  return (
    <View style={[styles.side, !isTextLarge && styles.halfWidth]}>
      <Glyph charId={charId} size={72} highlightedStrokeIndexes={differingStrokeIndexes} />
      <AppText variant="bodyStrong" isCentered>
        {getCharacter(charId).pinyin} · {shortMeaning}
      </AppText>
      <AppText variant="note" color="secondaryTextColor" isCentered>
        {feature}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pair: { gap: spacing.md },
  row: { flexDirection: 'row' },
  side: {
    alignItems: 'center',
    padding: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.insetColor,
  },
  halfWidth: { flex: 1 },
}));
