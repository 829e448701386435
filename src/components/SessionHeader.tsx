import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../contexts/ThemeContext';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import { useScreenReaderFocus } from '../hooks/useScreenReaderFocus';
import { radii, sizes, spacing } from '../lib/tokens';
import { AppText } from './ui/AppText';
import { IconButton } from './ui/IconButton';

/** Below this window height, in points at 100% text, the header has one line. */
const MIN_TWO_LINE_HEIGHT = 560;

interface SessionHeaderProps {
  title: string;
  /** "2 of 5" */
  position?: string;
  /** One progress segment for each step; true when the step is done. */
  steps?: readonly boolean[];
}

/** The header of a lesson or a round. It takes the screen reader's focus when it mounts. */
export function SessionHeader({ title, position, steps = [] }: SessionHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const titleRef = useScreenReaderFocus();
  const { textRelativeHeight } = useResponsiveLayout();
  const hasOneLine = position === undefined || textRelativeHeight < MIN_TWO_LINE_HEIGHT;

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
        <View
          ref={titleRef}
          accessible
          role="heading"
          aria-label={position === undefined ? title : `${title}, ${position}`}
          style={styles.titles}
        >
          <AppText variant={hasOneLine ? 'noteStrong' : 'bodyStrong'} isCentered>
            {hasOneLine ? (position ?? title) : title}
          </AppText>
          {!hasOneLine && (
            <AppText variant="note" color="secondaryTextColor" isCentered>
              {position}
            </AppText>
          )}
        </View>
      </View>
      {steps.length > 0 && (
        <View style={styles.segments}>
          {steps.map((isDone, stepIndex) => (
            <View key={stepIndex} style={[styles.segment, isDone && styles.doneSegment]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  titles: { flex: 1, marginRight: sizes.minTouchTarget },
  segments: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.lg },
  segment: { flex: 1, height: 8, borderRadius: radii.full, backgroundColor: colors.borderColor },
  doneSegment: { backgroundColor: colors.accentFillColor },
}));
