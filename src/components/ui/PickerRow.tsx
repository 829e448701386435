import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useColors } from '../../contexts/ThemeContext';
import { fontFamilies, textVariants } from '../../lib/tokens';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface PickerOption<Value> {
  value: Value;
  label: string;
  /** Follows the label inside the picker. */
  description?: string;
}

interface PickerRowProps<Value> {
  icon: IconName;
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** iOS unfolds a wheel under the row. Android opens its own dialog. */
export function PickerRow<Value extends string | number>({
  icon,
  label,
  options,
  value,
  onChange,
}: PickerRowProps<Value>): ReactElement {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={isWheel ? label : `${label}, ${selectedLabel}`}
      prompt={label}
      selectedValue={value}
      onValueChange={(_value, optionIndex) => {
        const option = options[optionIndex];
        if (option) onChange(option.value);
      }}
      style={!isWheel && styles.invisibleOverlay}
      itemStyle={[styles.wheelItem, { color: colors.primaryTextColor }]}
    >
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.description ? `${option.label} · ${option.description}` : option.label}
        />
      ))}
    </Picker>
  );

  if (isWheel) {
    return (
      <>
        <ListRow
          icon={icon}
          label={label}
          value={selectedLabel}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && picker}
      </>
    );
  }

  // The invisible picker covers the row, so it takes both the tap and the screen reader's focus.
  return (
    <View>
      <View aria-hidden>
        <ListRow
          icon={icon}
          label={label}
          value={selectedLabel}
          accessory={<Icon name="chevron-forward" />}
        />
      </View>
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  invisibleOverlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.001,
    color: 'transparent',
    backgroundColor: 'transparent',
  },
  wheelItem: { fontFamily: fontFamilies.regular, fontSize: textVariants.heading.fontSize },
});
