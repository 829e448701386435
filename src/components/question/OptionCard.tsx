import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii } from '../../lib/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { OUTCOMES } from './answer';

export type OptionStatus = 'open' | 'correct' | 'incorrect' | 'dismissed';

const STATUS_SUFFIXES: Record<OptionStatus, string> = {
  open: '',
  correct: ', correct answer',
  incorrect: ', your answer, incorrect',
  dismissed: '',
};

/** `chosenId` is null until the question is answered. */
export function getOptionStatus(
  optionId: string,
  correctId: string,
  chosenId: string | null,
): OptionStatus {
  if (chosenId === null) return 'open';
  if (optionId === correctId) return 'correct';
  return optionId === chosenId ? 'incorrect' : 'dismissed';
}

interface OptionCardProps {
  label: string;
  status: OptionStatus;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function OptionCard({
  label,
  status,
  onPress,
  style,
  children,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label + STATUS_SUFFIXES[status]}
      disabled={status !== 'open'}
      onPress={onPress}
      style={[styles.card, styles[status], style]}
    >
      {children}
      {(status === 'correct' || status === 'incorrect') && (
        <View style={styles.mark}>
          <Icon name={OUTCOMES[status].icon} color={OUTCOMES[status].color} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radii.tile, borderWidth: 2, borderColor: colors.borderColor },
  open: { backgroundColor: colors.cardColor },
  correct: { borderColor: colors.accentTextColor, backgroundColor: colors.accentBackgroundColor },
  incorrect: { borderColor: colors.errorTextColor, backgroundColor: colors.errorBackgroundColor },
  dismissed: { opacity: 0.4 },
  mark: { position: 'absolute', top: 4, right: 4 },
}));
