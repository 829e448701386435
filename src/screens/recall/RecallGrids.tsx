import type { ReactElement } from 'react';

import { CharacterGridCard } from '../../components/CharacterGridCard';
import { useLearnerSelector } from '../../contexts/LearnerContext';
import { getProgress, getRecentIds } from '../../domain/progress';

/** The due and the remembered characters, for tablets. An empty grid is left out. */
export function RecallGrids({ dueIds }: { dueIds: readonly string[] }): ReactElement {
  const progressById = useLearnerSelector((state) => state.progress);
  const rememberedIds = getRecentIds(progressById).filter(
    (charId) => getProgress(progressById, charId).stage === 'remembered',
  );

  return (
    <>
      {dueIds.length > 0 && <CharacterGridCard title="Ready for review" charIds={dueIds} />}
      {rememberedIds.length > 0 && <CharacterGridCard title="Remembered" charIds={rememberedIds} />}
    </>
  );
}
