import type { ReactElement } from 'react';

import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Toggle } from '../../components/ui/Toggle';
import { useReminder } from '../../contexts/ReminderContext';
import { ReminderNotice } from './ReminderNotice';
import { ReminderTimeRow } from './ReminderTimeRow';

const REMINDER_LABEL = 'Daily reminder';

export function ReminderSection(): ReactElement {
  const { isEnabled, isScheduled, time, problem, setEnabled, setTime } = useReminder();
  return (
    <RowGroup>
      <>
        <ListRow
          icon="notifications-outline"
          label={REMINDER_LABEL}
          accessory={<Toggle label={REMINDER_LABEL} isOn={isEnabled} onChange={setEnabled} />}
        />
        {problem !== null && <ReminderNotice problem={problem} />}
      </>
      {isEnabled && isScheduled && <ReminderTimeRow time={time} onChange={setTime} />}
    </RowGroup>
  );
}
