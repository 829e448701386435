import { type ReactElement, useState } from 'react';

import { OUTCOMES } from '../../components/question/answer';
import { ResultScreen } from '../../components/ResultScreen';
import { SessionHeader } from '../../components/SessionHeader';
import { AppText } from '../../components/ui/AppText';
import { getCharacter } from '../../data/catalog';
import type { RootScreenProps } from '../../navigation/routes';
import { MemoryItem } from './MemoryItem';

const UNAIDED_OUTCOME = { ...OUTCOMES.correct, label: 'written without help' };
const HELPED_OUTCOME = { ...OUTCOMES.assisted, label: 'written with help' };

interface MemoryResult {
  charId: string;
  hasUsedHelp: boolean;
}

/** Practice only: nothing here reaches the learner state. */
export function WriteFromMemoryScreen({
  navigation,
  route,
}: RootScreenProps<'WriteFromMemory'>): ReactElement {
  const { charIds } = route.params;
  const [results, setResults] = useState<readonly MemoryResult[]>([]);
  const charId = charIds[results.length];

  if (charId === undefined) {
    const unaidedCount = results.filter(({ hasUsedHelp }) => !hasUsedHelp).length;
    return (
      <ResultScreen
        title="Written from memory"
        score={`${unaidedCount}/${results.length}`}
        scoreNote="without help"
        items={results.map((result) => ({
          charId: result.charId,
          outcome: result.hasUsedHelp ? HELPED_OUTCOME : UNAIDED_OUTCOME,
        }))}
        closeLabel="Back to Recall"
        onClose={() => navigation.popTo('Tabs')}
      >
        <AppText variant="note" color="secondaryTextColor" isCentered>
          This was practice. Your stages and review dates stay as they are.
        </AppText>
      </ResultScreen>
    );
  }

  return (
    <MemoryItem
      key={charId}
      character={getCharacter(charId)}
      header={
        <SessionHeader
          title="Write from memory"
          position={`${results.length + 1} of ${charIds.length}`}
          steps={charIds.map((_, itemIndex) => itemIndex < results.length)}
        />
      }
      onNext={(hasUsedHelp) => setResults([...results, { charId, hasUsedHelp }])}
    />
  );
}
