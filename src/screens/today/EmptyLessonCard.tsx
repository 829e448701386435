import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FreePracticeButton } from '../../components/FreePracticeButton';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconCircle } from '../../components/ui/IconCircle';
import { PillButton } from '../../components/ui/PillButton';
import { SectionCard } from '../../components/ui/SectionCard';
import { useLearnerState } from '../../contexts/LearnerContext';
import { useToday } from '../../contexts/TodayContext';
import { characters } from '../../data/catalog';
import { getNextDueDate } from '../../domain/reviews';
import { formatDaysUntil, formatLongDate } from '../../lib/formatDate';

export function EmptyLessonCard(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const nextDueDate = getNextDueDate(useLearnerState(), characters, today);

  if (nextDueDate === null) {
    return (
      <SectionCard>
        <EmptyState
          illustration={<IconCircle icon="library" size={64} />}
          title="Nothing to study yet"
          message="Include some characters in your study set, and they appear here."
        >
          <PillButton
            label="Open the Library"
            hasArrow
            onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
          />
        </EmptyState>
      </SectionCard>
    );
  }

  return (
    <SectionCard>
      <EmptyState
        illustration={<IconCircle icon="cafe" size={64} />}
        title="Nothing is due today"
        message={`Your next review is ${formatDaysUntil(nextDueDate, today)}, on ${formatLongDate(nextDueDate)}.`}
      >
        <FreePracticeButton
          variant="primary"
          openTrace={(params) => navigation.navigate('Trace', params)}
        />
      </EmptyState>
    </SectionCard>
  );
}
