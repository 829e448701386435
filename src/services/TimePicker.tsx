import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { convertTimeToDate, serializeTimeOfDay } from './timeOfDay';

/** A time picker is open while it is mounted. */
export interface TimePickerProps {
  /** 24-hour `HH:MM`. */
  time: string;
  is24Hour: boolean;
  onChange: (time: string) => void;
  /** Called when a dialog ends. An inline picker stays until its parent unmounts it. */
  onClose: () => void;
}

function convertDateToTime(date: Date): string {
  return serializeTimeOfDay({ hour: date.getHours(), minute: date.getMinutes() });
}

/** The iOS spinner reads the 12 or 24 hour setting from the system. */
function TimeSpinner({ time, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={convertTimeToDate(time)}
      onValueChange={(_event, date) => onChange(convertDateToTime(date))}
      style={styles.spinner}
    />
  );
}

/** Opens once on mount. The library's component would reopen the dialog when a callback changes. */
function TimeDialog({ time, is24Hour, onChange, onClose }: TimePickerProps): null {
  const closeDialog = useEffectEvent(() => onClose());
  const confirmTime = useEffectEvent((date: Date) => {
    onChange(convertDateToTime(date));
    onClose();
  });
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: convertTimeToDate(time),
      is24Hour,
      onValueChange: (_event, date) => confirmTime(date),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

export const DeviceTimePicker = Platform.OS === 'android' ? TimeDialog : TimeSpinner;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
