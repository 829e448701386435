import type { ReactElement } from 'react';

import { CharacterGridCard } from '../../components/CharacterGridCard';
import { useLearnerSelector } from '../../contexts/LearnerContext';
import { getRecentIds } from '../../domain/progress';

export function RecentCharactersCard(): ReactElement {
  const progressById = useLearnerSelector((state) => state.progress);
  const charIds = getRecentIds(progressById);
  const title = charIds.length > 0 ? 'Recently studied' : 'The characters you trace appear here';
  return <CharacterGridCard title={title} charIds={charIds} />;
}
