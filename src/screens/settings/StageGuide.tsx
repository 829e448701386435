import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { SectionCard } from '../../components/ui/SectionCard';
import { BADGE_STATUSES, type BadgeStatus, StageBadge } from '../../components/ui/StageBadge';
import { REMEMBERED_DAY_COUNT } from '../../domain/spacing';
import { spacing } from '../../lib/tokens';

const DESCRIPTIONS: Record<BadgeStatus, string> = {
  new: 'You have not traced it yet.',
  introduced: 'You have traced it once.',
  practicing: 'You have met it again. Correct answers make the gaps between reviews longer.',
  remembered: `You have recalled it without a hint on ${REMEMBERED_DAY_COUNT} different days.`,
  needsReview: 'You missed it recently, so it comes back sooner.',
};

export function StageGuide(): ReactElement {
  return (
    <SectionCard title="Stages">
      {BADGE_STATUSES.map((status) => (
        <View key={status} accessible style={styles.stage}>
          <StageBadge status={status} />
          <AppText variant="note" color="secondaryTextColor">
            {DESCRIPTIONS[status]}
          </AppText>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'flex-start', gap: spacing.xs },
});
