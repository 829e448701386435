import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';

import { parseTimeOfDay, serializeTimeOfDay } from '../../src/services/timeOfDay';
import type { TimePickerProps } from '../../src/services/TimePicker';

const MINUTE_STEP = 5;

/** Neutral colours, because the picker that this stands in for is drawn by the system. */
const DARK_COLORS = { text: '#FFFFFF', fill: '#00000040' };
const LIGHT_COLORS = { text: '#1F2937', fill: '#0000000D' };

function useColors(): typeof DARK_COLORS {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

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
      style={({ pressed }) => [styles.cell, pressed && { backgroundColor: colors.fill }]}
    >
      <Ionicons name={icon} size={22} color={colors.text} />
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
      <View style={[styles.cell, { backgroundColor: colors.fill }]}>
        <Text style={[styles.value, { color: colors.text }]}>{value}</Text>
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
  value: { fontSize: 24, fontVariant: ['tabular-nums'] },
});
