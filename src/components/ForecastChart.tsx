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
const MAX_BAR_LENGTH = 84;

/** Counts from this one up share a label, so their bars are equal too. */
const MAX_CHARTED_COUNT = MAX_SHOWN_DUE_COUNT + 1;

/** One bar for each day. With large text the bars lie on their side, one day to a row. */
export function ForecastChart(): ReactElement {
  const styles = useStyles();
  const { isTextLarge, fontScale } = useResponsiveLayout();
  const days = getReviewForecast(useLearnerState(), characters, useToday());
  const chartedCounts = days.map(({ dueCount }) => Math.min(dueCount, MAX_CHARTED_COUNT));
  const maxCount = Math.max(1, ...chartedCounts);

  const bars = days.map(({ date, dueCount }, dayIndex) => ({
    label: dayIndex === 0 ? 'Today' : formatShortWeekday(date),
    countText: formatDueCount(dueCount),
    length: Math.max(MIN_BAR_LENGTH, ((chartedCounts[dayIndex] ?? 0) / maxCount) * MAX_BAR_LENGTH),
    colorStyle: [dayIndex === 0 && styles.todayBar, dueCount === 0 && styles.emptyBar],
  }));
  const description = bars.map(({ label, countText }) => `${label}: ${countText}`).join(', ');

  return (
    <SectionCard title="Coming up" style={styles.card}>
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
  card: { flexGrow: 1, justifyContent: 'space-between' },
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
