import type { ReactElement } from 'react';

import { ForecastChart } from '../../components/ForecastChart';
import { ReviewPrompt } from '../../components/ReviewPrompt';
import { ColumnPair } from '../../components/ui/ColumnPair';
import { PageHeader } from '../../components/ui/PageHeader';
import { ScreenContainer } from '../../components/ui/ScreenContainer';
import { useLearnerSelector } from '../../contexts/LearnerContext';
import { useToday } from '../../contexts/TodayContext';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { formatLongDate } from '../../lib/formatDate';
import { EmptyLessonCard } from './EmptyLessonCard';
import { LessonCard } from './LessonCard';
import { RecentCharactersCard } from './RecentCharactersCard';
import { StageCountsCard } from './StageCountsCard';
import { WiderScopeCard } from './WiderScopeCard';

export function TodayScreen(): ReactElement {
  const today = useToday();
  const { isTablet } = useResponsiveLayout();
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
            {isTablet && <ForecastChart />}
          </>
        }
      />
      {isTablet && <RecentCharactersCard />}
    </ScreenContainer>
  );
}
