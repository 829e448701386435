import { format } from 'date-fns/format';
import { type ReactElement, useCallback, useState } from 'react';

import { ListRow } from '../../components/ui/ListRow';
import { useServices } from '../../contexts/ServicesContext';
import { useOnForeground } from '../../contexts/useOnForeground';
import { convertTimeToDate } from '../../services/timeOfDay';

interface ReminderTimeRowProps {
  /** 24-hour `HH:MM`. */
  time: string;
  onChange: (time: string) => void;
}

export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps): ReactElement {
  const { clock, TimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [is24Hour, setIs24Hour] = useState(() => clock.uses24HourClock());
  useOnForeground(useCallback(() => setIs24Hour(clock.uses24HourClock()), [clock]));

  return (
    <>
      <ListRow
        icon="time-outline"
        label="Time"
        value={is24Hour ? time : format(convertTimeToDate(time), 'h:mm a')}
        isExpanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <TimePicker
          time={time}
          is24Hour={is24Hour}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
