import type { ReactElement } from 'react';

import { useLearnerState } from '../contexts/LearnerContext';
import { useToday } from '../contexts/TodayContext';
import { characters } from '../data/catalog';
import { getDueIds } from '../domain/reviews';
import { getTracedIds, MIN_ROUND_CHARACTER_COUNT } from '../domain/round';
import { useOpenRound } from '../hooks/useOpenRound';
import { formatReadyCount } from '../lib/formatCount';
import { ActionCard } from './ui/ActionCard';

/** Offers a recall round while characters are due. */
export function ReviewPrompt(): ReactElement | null {
  const state = useLearnerState();
  const dueCount = getDueIds(state, characters, useToday()).length;
  const openRound = useOpenRound();
  const canStartRound = getTracedIds(state, characters).length >= MIN_ROUND_CHARACTER_COUNT;
  if (dueCount === 0 || !canStartRound) return null;

  return (
    <ActionCard
      icon="bulb"
      title={formatReadyCount(dueCount)}
      message="A recall round takes a minute."
      onPress={openRound}
    />
  );
}
