import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLearnerState } from '../contexts/LearnerContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useToday } from '../contexts/TodayContext';
import { characters } from '../data/catalog';
import { getReviewForecast } from '../domain/reviews';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import { formatDueCount, MAX_SHOWN_DUE_COUNT } from '../lib/formatCount';
import { formatShortWeekday } from '../lib/formatDate';
import { radii, spacing } from '../lib/tokens';
import { AppText } from './ui/AppText';
import { SectionCard } from './ui/SectionCard';

const MIN_BAR_LENGTH = 4;
const PHONE_MAX_BAR_LENGTH = 84;
const TABLET_MAX_BAR_LENGTH = 128;

/** Counts from this one up share a label, so their bars are equal too. */
const MAX_CHARTED_COUNT = MAX_SHOWN_DUE_COUNT + 1;

/** One bar for each day. With large text the bars lie on their side, one day to a row. */
export function ForecastChart(): ReactElement {
  const styles = useStyles();
  const { isTablet, isTextLarge, fontScale } = useResponsiveLayout();
  const maxBarLength = isTablet ? TABLET_MAX_BAR_LENGTH : PHONE_MAX_BAR_LENGTH;
  const days = getReviewForecast(useLearnerState(), characters, useToday());
  const chartedCounts = days.map(({ dueCount }) => Math.min(dueCount, MAX_CHARTED_COUNT));
  const maxCount = Math.max(1, ...chartedCounts);

  const bars = days.map(({ date, dueCount }, dayIndex) => ({
    label: dayIndex === 0 ? 'Today' : formatShortWeekday(date),
    countText: formatDueCount(dueCount),
    length: Math.max(MIN_BAR_LENGTH, ((chartedCounts[dayIndex] ?? 0) / maxCount) * maxBarLength),
    colorStyle: [dayIndex === 0 && styles.todayBar, dueCount === 0 && styles.emptyBar],
  }));
  const description = bars.map(({ label, countText }) => `${label}: ${countText}`).join(', ');

  if (days.every(({ dueCount }) => dueCount === 0)) {
    return (
      <SectionCard title="Coming up">
        <AppText variant="note" color="secondaryTextColor">
          Nothing is due in the next seven days. A character returns the day after you first trace
          it.
        </AppText>
      </SectionCard>
    );
  }

  return (
    <SectionCard title="Coming up">
      <View
        accessible
        role="img"
        aria-label={`Characters due. ${description}`}
        style={isTextLarge ? styles.rows : styles.columns}
      >
        {bars.map(({ label, countText, length, colorStyle }) => (
          <View key={label} style={isTextLarge ? styles.row : styles.column}>
            <AppText
              variant="caption"
              color="secondaryTextColor"
              style={isTextLarge && { width: 40 * fontScale }}
            >
              {label}
            </AppText>
            <View
              style={[styles.bar, colorStyle, isTextLarge ? { width: length } : { height: length }]}
            />
            <AppText variant="captionStrong">{countText}</AppText>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1, flexDirection: 'column-reverse', alignItems: 'center', gap: spacing.xs },
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  bar: {
    alignSelf: 'stretch',
    marginHorizontal: 2,
    borderRadius: radii.small,
    backgroundColor: colors.chartBarColor,
  },
  todayBar: { backgroundColor: colors.accentFillColor },
  emptyBar: { backgroundColor: colors.borderColor },
}));
