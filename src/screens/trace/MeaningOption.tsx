import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionCard, type OptionStatus } from '../../components/question/OptionCard';
import { AppText } from '../../components/ui/AppText';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { radii, spacing } from '../../lib/tokens';

const OPTION_LETTERS = 'ABC';
const LETTER_SIZE = 28;

interface MeaningOptionProps {
  optionIndex: number;
  meaning: string;
  status: OptionStatus;
  onPress: () => void;
}

export function MeaningOption({
  optionIndex,
  meaning,
  status,
  onPress,
}: MeaningOptionProps): ReactElement {
  const styles = useStyles();
  const letterSize = LETTER_SIZE * Math.sqrt(useResponsiveLayout().fontScale);
  return (
    <OptionCard
      label={meaning}
      status={status}
      onPress={onPress}
      style={[styles.option, status === 'open' && styles.openOption]}
    >
      <View style={[styles.letter, { width: letterSize, height: letterSize }]}>
        <AppText variant="captionStrong" color="secondaryTextColor">
          {OPTION_LETTERS[optionIndex]}
        </AppText>
      </View>
      <AppText variant="bodyStrong" style={styles.meaning}>
        {meaning}
      </AppText>
    </OptionCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xl,
  },
  openOption: { minHeight: 60 },
  letter: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.secondaryTextColor,
  },
  meaning: { flex: 1 },
}));
