import type { ReactElement } from 'react';

import { LookAlikeComparison } from '../../components/character/LookAlikeComparison';
import { BackHeader } from '../../components/ui/BackHeader';
import { ColumnPair } from '../../components/ui/ColumnPair';
import { PillButton } from '../../components/ui/PillButton';
import { ScreenContainer } from '../../components/ui/ScreenContainer';
import { SectionCard } from '../../components/ui/SectionCard';
import { getBadgeStatus, StageBadge } from '../../components/ui/StageBadge';
import { useLearnerState } from '../../contexts/LearnerContext';
import { getCharacter } from '../../data/catalog';
import { getVisibleComparisons } from '../../domain/comparison';
import { getMaskReason } from '../../domain/masking';
import { getProgress } from '../../domain/progress';
import { useOpenDay } from '../../hooks/useOpenDay';
import type { RootScreenProps } from '../../navigation/routes';
import { CharacterCard } from './CharacterCard';
import { ProgressRows } from './ProgressRows';
import { StrokeOrderCard } from './StrokeOrderCard';

export function CharacterDetailScreen({
  navigation,
  route,
}: RootScreenProps<'CharacterDetail'>): ReactElement {
  useOpenDay();
  const { charId } = route.params;
  const { progress: progressById, lesson } = useLearnerState();
  const character = getCharacter(charId);
  const progress = getProgress(progressById, charId);
  const maskReason = getMaskReason(progressById, lesson, charId);
  const comparisons = getVisibleComparisons(character, lesson);

  return (
    <ScreenContainer
      isWide
      header={<BackHeader accessory={<StageBadge status={getBadgeStatus(progress)} />} />}
      footer={
        <PillButton
          label="Practice now"
          hasArrow
          onPress={() => navigation.navigate('Trace', { charId, mode: 'practice' })}
        />
      }
    >
      <ColumnPair
        start={<CharacterCard character={character} maskReason={maskReason} />}
        end={
          <>
            <StrokeOrderCard character={character} />
            <ProgressRows progress={progress} />
            {maskReason === null && comparisons.length > 0 && (
              <SectionCard title="Easy to mix up">
                {comparisons.map((comparison) => (
                  <LookAlikeComparison
                    key={comparison.charId}
                    charId={charId}
                    comparison={comparison}
                  />
                ))}
              </SectionCard>
            )}
          </>
        }
      />
    </ScreenContainer>
  );
}
