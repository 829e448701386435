import type { ReactElement } from 'react';

import { ReviewPrompt } from '../../components/ReviewPrompt';
import { ColumnPair } from '../../components/ui/ColumnPair';
import { PageHeader } from '../../components/ui/PageHeader';
import { ScreenContainer } from '../../components/ui/ScreenContainer';
import { useLearnerSelector } from '../../contexts/LearnerContext';
import { useToday } from '../../contexts/TodayContext';
import { formatLongDate } from '../../lib/formatDate';
import { EmptyLessonCard } from './EmptyLessonCard';
import { LessonCard } from './LessonCard';
import { StageCountsCard } from './StageCountsCard';
import { WiderScopeCard } from './WiderScopeCard';

export function TodayScreen(): ReactElement {
  const today = useToday();
  const lesson = useLearnerSelector((state) => state.lesson);

  return (
    <ScreenContainer isWide>
      <PageHeader title="Today" overline={formatLongDate(today)} />
      <ColumnPair
        start={
          lesson && (
            <>
              {lesson.items.length > 0 ? <LessonCard lesson={lesson} /> : <EmptyLessonCard />}
              <WiderScopeCard />
            </>
          )
        }
        end={
          <>
            <StageCountsCard />
            <ReviewPrompt />
          </>
        }
      />
    </ScreenContainer>
  );
}
