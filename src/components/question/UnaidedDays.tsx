import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { REMEMBERED_DAY_COUNT } from '../../domain/spacing';
import { formatUnaidedDays } from '../../lib/formatCount';
import { radii, spacing } from '../../lib/tokens';
import { AppText } from '../ui/AppText';

/** Progress towards Remembered: one bar for each day. */
export function UnaidedDays({ dayCount }: { dayCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Recalled unaided on ${formatUnaidedDays(dayCount)}`}
      style={styles.meter}
    >
      <AppText variant="caption" color="secondaryTextColor">
        Recalled on
      </AppText>
      <AppText variant="caption" color="secondaryTextColor">
        {formatUnaidedDays(dayCount)}
      </AppText>
      <View style={styles.bars}>
        {Array.from({ length: REMEMBERED_DAY_COUNT }, (_, dayIndex) => (
          <View key={dayIndex} style={[styles.bar, dayIndex < dayCount && styles.filledBar]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { minWidth: 72 },
  bars: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  bar: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: colors.borderColor },
  filledBar: { backgroundColor: colors.highlightedStrokeColor },
}));
