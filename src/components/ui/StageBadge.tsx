import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../contexts/ThemeContext';
import { type CharacterProgress, STAGES } from '../../domain/learnerState';
import { STAGE_LABELS } from '../../lib/labels';
import { type ColorName, radii } from '../../lib/tokens';
import { AppText } from './AppText';

export const BADGE_STATUSES = [...STAGES, 'needsReview'] as const;
export type BadgeStatus = (typeof BADGE_STATUSES)[number];

export const BADGE_LABELS: Record<BadgeStatus, string> = {
  ...STAGE_LABELS,
  needsReview: 'Needs review',
};

const BADGE_COLORS: Record<BadgeStatus, { text: ColorName; background: ColorName }> = {
  new: { text: 'secondaryTextColor', background: 'insetColor' },
  introduced: { text: 'introducedTextColor', background: 'introducedBackgroundColor' },
  practicing: { text: 'practicingTextColor', background: 'practicingBackgroundColor' },
  remembered: { text: 'accentTextColor', background: 'accentBackgroundColor' },
  needsReview: { text: 'warningTextColor', background: 'warningBackgroundColor' },
};

export function getBadgeStatus(progress: CharacterProgress): BadgeStatus {
  return progress.lastMissedDate === null ? progress.stage : 'needsReview';
}

export function StageBadge({ status }: { status: BadgeStatus }): ReactElement {
  const { text, background } = BADGE_COLORS[status];
  const colors = useColors();
  // The light appearance has the same colour for an inset and for the screen.
  const borderColor = status === 'new' ? colors.borderColor : colors[background];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background], borderColor }]}>
      <AppText variant="captionStrong" color={text}>
        {BADGE_LABELS[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderWidth: 1, borderRadius: radii.full },
});
