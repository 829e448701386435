import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../contexts/ThemeContext';
import { type CharacterProgress, STAGES } from '../../domain/learnerState';
import { STAGE_LABELS } from '../../lib/labels';
import { type ColorName, radii, spacing } from '../../lib/tokens';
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
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      <AppText variant="captionStrong" color={text}>
        {BADGE_LABELS[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.full },
});
