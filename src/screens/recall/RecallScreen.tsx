import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ForecastChart } from '../../components/ForecastChart';
import { ActionCard } from '../../components/ui/ActionCard';
import { ColumnPair } from '../../components/ui/ColumnPair';
import { PageHeader } from '../../components/ui/PageHeader';
import { ScreenContainer } from '../../components/ui/ScreenContainer';
import { useLearnerState } from '../../contexts/LearnerContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../contexts/TodayContext';
import { characters } from '../../data/catalog';
import type { RecallRound } from '../../domain/learnerState';
import { toLocalDate } from '../../domain/localDate';
import { getFamiliarIds, selectMemoryCharacters } from '../../domain/memoryPractice';
import { getDueIds } from '../../domain/reviews';
import {
  findLastFinishedRound,
  findUnfinishedRound,
  getTracedIds,
  MIN_ROUND_CHARACTER_COUNT,
} from '../../domain/round';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { formatLongDate } from '../../lib/formatDate';
import { RecallGrids } from './RecallGrids';
import { RecallLocked } from './RecallLocked';
import { RoundCard } from './RoundCard';

function describeLastRound(rounds: readonly RecallRound[]): string {
  const round = findLastFinishedRound(rounds);
  if (!round) return 'No rounds yet';
  return `Last round: ${formatLongDate(toLocalDate(new Date(round.startedAt)))}`;
}

export function RecallScreen(): ReactElement {
  const navigation = useNavigation();
  const { random } = useServices();
  const state = useLearnerState();
  const today = useToday();
  const { isTablet } = useResponsiveLayout();
  const dueIds = getDueIds(state, characters, today);
  const tracedIds = getTracedIds(state, characters);

  const memoryCard = getFamiliarIds(state, characters).length > 0 && (
    <ActionCard
      icon="brush"
      title="Write from memory"
      message="A meaning and an empty grid."
      onPress={() =>
        navigation.navigate('WriteFromMemory', {
          charIds: selectMemoryCharacters(state, characters, random),
        })
      }
    />
  );

  return (
    <ScreenContainer isWide>
      <PageHeader title="Recall" overline={describeLastRound(state.rounds)} />
      {tracedIds.length < MIN_ROUND_CHARACTER_COUNT ? (
        <>
          <RecallLocked tracedIds={tracedIds} />
          {memoryCard}
        </>
      ) : (
        <ColumnPair
          start={
            <RoundCard
              unfinishedRound={findUnfinishedRound(state.rounds)}
              dueCount={dueIds.length}
            />
          }
          end={
            <>
              {memoryCard}
              <ForecastChart />
            </>
          }
        />
      )}
      {isTablet && <RecallGrids dueIds={dueIds} />}
    </ScreenContainer>
  );
}
