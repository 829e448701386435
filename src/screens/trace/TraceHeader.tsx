import type { ReactElement } from 'react';

import { SessionHeader } from '../../components/SessionHeader';
import { useLearnerSelector } from '../../contexts/LearnerContext';
import { getDailyItems } from '../../domain/lesson';
import type { RootStackParamList } from '../../navigation/routes';

export function TraceHeader({ charId, mode }: RootStackParamList['Trace']): ReactElement {
  const lesson = useLearnerSelector((state) => state.lesson);
  const item = lesson?.items.find((candidate) => candidate.charId === charId);
  if (mode === 'practice' || !lesson || !item) return <SessionHeader title="Practice" />;

  const dailyItems = getDailyItems(lesson);
  const itemNumber = lesson.items.indexOf(item) + 1;
  const extraNumber = itemNumber - dailyItems.length;
  return (
    <SessionHeader
      title={item.kind === 'new' ? 'New character' : 'Review'}
      position={extraNumber > 0 ? `Extra ${extraNumber}` : `${itemNumber} of ${dailyItems.length}`}
      steps={dailyItems.map(({ done }) => done)}
    />
  );
}
