import type { ReactElement } from 'react';

import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { getBadgeStatus } from '../../components/ui/StageBadge';
import { Toggle } from '../../components/ui/Toggle';
import { useLearnerSelector, useLearnerStore } from '../../contexts/LearnerContext';
import { useToday } from '../../contexts/TodayContext';
import type { CharacterProgress, LocalDate } from '../../domain/learnerState';
import { getExcludedIds } from '../../domain/studySet';
import { formatUnaidedDays } from '../../lib/formatCount';
import { formatRelativeDate } from '../../lib/formatDate';
import { STAGE_LABELS } from '../../lib/labels';

const INCLUDE_LABEL = 'In my study set';

function describeNextReview(
  dueDate: LocalDate | null,
  isIncluded: boolean,
  today: LocalDate,
): string {
  if (dueDate === null) return 'Not scheduled';
  if (!isIncluded) return 'Paused';
  return dueDate <= today ? 'Due now' : formatRelativeDate(dueDate, today);
}

export function ProgressRows({ progress }: { progress: CharacterProgress }): ReactElement {
  const { charId, stage, unaidedCorrectDays, lastReviewed, dueDate } = progress;
  const { dispatch } = useLearnerStore();
  const today = useToday();
  const isIncluded = useLearnerSelector((state) => !getExcludedIds(state.studySet).has(charId));
  return (
    <RowGroup>
      <ListRow
        icon="albums-outline"
        label={INCLUDE_LABEL}
        accessory={
          <Toggle
            label={INCLUDE_LABEL}
            isOn={isIncluded}
            onChange={(included) => dispatch({ type: 'setIncluded', charId, included })}
          />
        }
      />
      {/* The badge shows the stage, except while "Needs review" replaces it. */}
      {getBadgeStatus(progress) !== stage && (
        <ListRow icon="leaf-outline" label="Stage" value={STAGE_LABELS[stage]} />
      )}
      <ListRow
        icon="checkmark-done-outline"
        label="Recalled unaided"
        value={formatUnaidedDays(unaidedCorrectDays.length)}
      />
      <ListRow
        icon="time-outline"
        label="Last review"
        value={lastReviewed === null ? 'Not yet' : formatRelativeDate(lastReviewed, today)}
      />
      <ListRow
        icon="calendar-outline"
        label="Next review"
        value={describeNextReview(dueDate, isIncluded, today)}
      />
    </RowGroup>
  );
}
