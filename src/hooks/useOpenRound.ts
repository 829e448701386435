import { useNavigation } from '@react-navigation/native';

import { useLearnerStore } from '../contexts/LearnerContext';
import { findUnfinishedRound } from '../domain/round';

/** Returns a function that resumes the unfinished round, or else starts a new one. */
export function useOpenRound(): () => void {
  const navigation = useNavigation();
  const { dispatch } = useLearnerStore();
  return () => {
    const round = findUnfinishedRound(dispatch({ type: 'startRound' }).rounds);
    if (round) navigation.navigate('RecallRound', { roundId: round.id });
  };
}
