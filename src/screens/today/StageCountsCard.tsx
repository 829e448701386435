import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Icon, type IconName } from '../../components/ui/Icon';
import { SectionCard } from '../../components/ui/SectionCard';
import { useLearnerSelector } from '../../contexts/LearnerContext';
import { useColors } from '../../contexts/ThemeContext';
import { characters } from '../../data/catalog';
import type { Stage } from '../../domain/learnerState';
import { countStages } from '../../domain/progress';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { STAGE_LABELS } from '../../lib/labels';
import { type ColorName, radii, spacing } from '../../lib/tokens';

/** Below this column width, in points at 100% text, "Remembered" does not fit a third of the card. */
const MIN_THREE_TILE_WIDTH = 335;

const STAGE_TILES: readonly { stage: Stage; icon: IconName; fill: ColorName; text: ColorName }[] = [
  { stage: 'introduced', icon: 'pencil', fill: 'introducedFillColor', text: 'stageFillTextColor' },
  { stage: 'practicing', icon: 'repeat', fill: 'practicingFillColor', text: 'stageFillTextColor' },
  {
    stage: 'remembered',
    icon: 'checkmark-done',
    fill: 'accentFillColor',
    text: 'accentFillTextColor',
  },
];

export function StageCountsCard(): ReactElement {
  const colors = useColors();
  const { columnWidth, fontScale } = useResponsiveLayout();
  const progressById = useLearnerSelector((state) => state.progress);
  const counts = countStages(progressById, characters);
  const isStacked = columnWidth / fontScale < MIN_THREE_TILE_WIDTH;

  return (
    <SectionCard>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          Your characters
        </AppText>
        <AppText variant="note" color="secondaryTextColor">
          {characters.length - counts.new} of {characters.length}
        </AppText>
      </View>
      <View style={[styles.tiles, !isStacked && styles.row]}>
        {STAGE_TILES.map(({ stage, icon, fill, text }) => (
          <View
            key={stage}
            accessible
            role="img"
            aria-label={`${counts[stage]} ${STAGE_LABELS[stage]}`}
            style={[
              styles.tile,
              isStacked ? styles.wideTile : styles.squareTile,
              { backgroundColor: colors[fill] },
            ]}
          >
            <Icon name={icon} size={18} color={text} />
            <AppText variant="title" color={text}>
              {counts[stage]}
            </AppText>
            <AppText variant="captionStrong" color={text}>
              {STAGE_LABELS[stage]}
            </AppText>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  tiles: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  tile: { alignItems: 'center', borderRadius: radii.tile },
  squareTile: { flex: 1, paddingVertical: spacing.md },
  wideTile: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, padding: spacing.md },
});
