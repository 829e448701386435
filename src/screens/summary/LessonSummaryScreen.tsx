import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeepGoingButton } from '../../components/KeepGoingButton';
import { ReviewPrompt } from '../../components/ReviewPrompt';
import { AppText } from '../../components/ui/AppText';
import { DoubleTapGuard } from '../../components/ui/DoubleTapGuard';
import { IconCircle } from '../../components/ui/IconCircle';
import { PillButton } from '../../components/ui/PillButton';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScreenContainer } from '../../components/ui/ScreenContainer';
import { useLearnerSelector } from '../../contexts/LearnerContext';
import { getDailyItems, LESSON_SIZE } from '../../domain/lesson';
import { useIsLessonCurrent } from '../../hooks/useIsLessonCurrent';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { formatLessonMix } from '../../lib/formatLesson';
import { spacing } from '../../lib/tokens';
import type { RootScreenProps } from '../../navigation/routes';
import { SummaryRow } from './SummaryRow';

/** Below this window height, in points at 100% text, "Keep going" scrolls with the content. */
const MIN_FULL_FOOTER_HEIGHT = 540;

export function LessonSummaryScreen({
  navigation,
}: RootScreenProps<'LessonSummary'>): ReactElement {
  const lesson = useLearnerSelector((state) => state.lesson);
  const { textRelativeHeight } = useResponsiveLayout();
  const titleRef = useScreenReaderFocus();
  const doneItems = lesson?.items.filter(({ done }) => done) ?? [];
  const dailyItems = lesson ? getDailyItems(lesson) : [];
  const extraCount = doneItems.length - dailyItems.length;
  const isFooterFull = textRelativeHeight >= MIN_FULL_FOOTER_HEIGHT;

  const isFocused = useIsFocused();
  const isLessonCurrent = useIsLessonCurrent();
  useEffect(() => {
    if (isFocused && !isLessonCurrent) navigation.popTo('Tabs');
  }, [isFocused, isLessonCurrent, navigation]);

  const keepGoing = (
    <KeepGoingButton variant="text" openTrace={(params) => navigation.replace('Trace', params)} />
  );
  const footer = (
    <DoubleTapGuard style={styles.footer}>
      <PillButton label="Done for today" onPress={() => navigation.popTo('Tabs')} />
      {isFooterFull && keepGoing}
    </DoubleTapGuard>
  );

  return (
    <ScreenContainer footer={footer}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <IconCircle icon="checkmark" tone="solid" size={64} />
          <View ref={titleRef} accessible role="heading">
            <AppText variant="title" isCentered>
              {dailyItems.length === LESSON_SIZE ? 'Five for today' : 'Lesson complete'}
            </AppText>
            <AppText color="secondaryTextColor" isCentered>
              {formatLessonMix(dailyItems, 'reviewed')}
              {extraCount > 0 && ` · ${extraCount} extra`}
            </AppText>
          </View>
        </View>
        <RowGroup>
          {doneItems.map(({ charId }) => (
            <SummaryRow key={charId} charId={charId} />
          ))}
        </RowGroup>
        <ReviewPrompt />
        {!isFooterFull && keepGoing}
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.lg },
  heading: { alignItems: 'center', gap: spacing.md },
  footer: { gap: spacing.sm },
});
