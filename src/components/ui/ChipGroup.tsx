import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../lib/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice from a row of chips. The row scrolls through the screen's gutters. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText
                variant="noteStrong"
                color={isSelected ? 'accentFillTextColor' : 'primaryTextColor'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.gridLineColor,
  },
  selectedChip: { borderColor: colors.accentFillColor, backgroundColor: colors.accentFillColor },
}));
