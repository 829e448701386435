import type { ReactElement } from 'react';

import { useLearnerStore } from '../contexts/LearnerContext';
import { useServices } from '../contexts/ServicesContext';
import { characters } from '../data/catalog';
import { selectPracticeCharacter } from '../domain/lesson';
import { PillButton } from './ui/PillButton';

export interface TraceButtonProps {
  variant: 'primary' | 'text';
  openTrace: (params: ReactNavigation.RootParamList['Trace']) => void;
}

export function FreePracticeButton({ variant, openTrace }: TraceButtonProps): ReactElement {
  const { getState } = useLearnerStore();
  const { random } = useServices();

  const openFreePractice = (): void => {
    const charId = selectPracticeCharacter(getState(), characters, random);
    if (charId) openTrace({ charId, mode: 'practice' });
  };

  return (
    <PillButton
      variant={variant}
      label="Free practice"
      hasArrow={variant === 'primary'}
      onPress={openFreePractice}
    />
  );
}
