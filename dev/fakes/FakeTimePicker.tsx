import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/ui/AppText';
import { useColors } from '../../src/contexts/ThemeContext';
import { parseTimeOfDay, serializeTimeOfDay } from '../../src/services/timeOfDay';
import type { TimePickerProps } from '../../src/services/TimePicker';

const MINUTE_STEP = 5;

interface StepButtonProps {
  label: string;
  icon: 'chevron-up' | 'chevron-down';
  onPress: () => void;
}

function StepButton({ label, icon, onPress }: StepButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.cell, pressed && { backgroundColor: colors.insetColor }]}
    >
      <Ionicons name={icon} size={22} color={colors.primaryTextColor} />
    </Pressable>
  );
}

interface StepperProps {
  name: string;
  value: string;
  onStep: (direction: 1 | -1) => void;
}

function Stepper({ name, value, onStep }: StepperProps): ReactElement {
  const colors = useColors();
  return (
    <View>
      <StepButton label={`Next ${name}`} icon="chevron-up" onPress={() => onStep(1)} />
      <View style={[styles.cell, { backgroundColor: colors.insetColor }]}>
        <AppText variant="subtitle">{value}</AppText>
      </View>
      <StepButton label={`Previous ${name}`} icon="chevron-down" onPress={() => onStep(-1)} />
    </View>
  );
}

/** An inline picker, like the iOS spinner. Its buttons are "Next hour", "Previous minute" and so on. */
export function FakeTimePicker({ time, is24Hour, onChange }: TimePickerProps): ReactElement {
  const { hour, minute } = parseTimeOfDay(time);

  function addHours(hourCount: number): void {
    onChange(serializeTimeOfDay({ hour: (hour + hourCount + 24) % 24, minute }));
  }

  function addMinutes(minuteCount: number): void {
    onChange(serializeTimeOfDay({ hour, minute: (minute + minuteCount + 60) % 60 }));
  }

  return (
    <View role="group" aria-label="Time picker" style={styles.picker}>
      <Stepper
        name="hour"
        value={is24Hour ? time.slice(0, 2) : String(hour % 12 || 12)}
        onStep={addHours}
      />
      <Stepper
        name="minute"
        value={time.slice(3)}
        onStep={(direction) => addMinutes(direction * MINUTE_STEP)}
      />
      {!is24Hour && (
        <Stepper name="period" value={hour < 12 ? 'AM' : 'PM'} onStep={() => addHours(12)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', justifyContent: 'center', gap: 8, paddingVertical: 8 },
  cell: {
    minWidth: 72,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
});
