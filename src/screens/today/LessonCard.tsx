import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GridGlyph } from '../../components/character/GridGlyph';
import { KeepGoingButton } from '../../components/KeepGoingButton';
import { AppText } from '../../components/ui/AppText';
import { PillButton } from '../../components/ui/PillButton';
import { SectionCard } from '../../components/ui/SectionCard';
import type { DailyLesson } from '../../domain/learnerState';
import { findPendingCheck, getDailyItems, LESSON_SIZE } from '../../domain/lesson';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { formatLessonMix } from '../../lib/formatLesson';
import { spacing } from '../../lib/tokens';
import { LessonTiles } from './LessonTiles';

const FEATURED_GLYPH_SIZE = 232;

function getTitle(isFullSize: boolean, isDone: boolean): string {
  if (isFullSize) return isDone ? 'Your five are done' : 'Your daily five';
  return isDone ? 'Your lesson is done' : 'A shorter lesson';
}

export function LessonCard({ lesson }: { lesson: DailyLesson }): ReactElement {
  const navigation = useNavigation();
  const { isTablet } = useResponsiveLayout();
  const items = getDailyItems(lesson);
  const nextItem = items.find(({ done }) => !done);
  const doneCount = items.filter(({ done }) => done).length;
  const doneExtraCount = lesson.items.filter(({ done }) => done).length - doneCount;
  const featuredItem = nextItem ?? items.at(-1);
  const isStarted = doneCount > 0 || items.some(({ charId }) => findPendingCheck(lesson, charId));

  return (
    <SectionCard>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {getTitle(items.length === LESSON_SIZE, !nextItem)}
          </AppText>
          <AppText variant="note" color="secondaryTextColor">
            {nextItem ? formatLessonMix(items, 'to review') : 'That is enough for today.'}
          </AppText>
        </View>
        <View style={styles.counter}>
          <AppText
            variant="title"
            color="accentTextColor"
            accessibilityLabel={`${doneCount} of ${items.length} done`}
          >
            {doneCount}/{items.length}
          </AppText>
          {doneExtraCount > 0 && (
            <AppText variant="captionStrong" color="secondaryTextColor">
              +{doneExtraCount} extra
            </AppText>
          )}
        </View>
      </View>
      {isTablet && featuredItem && (
        <View style={styles.featured}>
          <GridGlyph charId={featuredItem.charId} size={FEATURED_GLYPH_SIZE} />
        </View>
      )}
      <LessonTiles items={items} nextCharId={nextItem?.charId} />
      {nextItem ? (
        <PillButton
          label={isStarted ? 'Continue' : 'Start'}
          hasArrow
          onPress={() => navigation.navigate('Trace', { charId: nextItem.charId, mode: 'lesson' })}
        />
      ) : (
        <KeepGoingButton
          variant="primary"
          openTrace={(params) => navigation.navigate('Trace', params)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  featured: { alignItems: 'center' },
  counter: { alignItems: 'flex-end' },
});
