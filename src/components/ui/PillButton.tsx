import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { type ColorName, radii, spacing } from '../../lib/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'accentFillTextColor',
  outline: 'primaryTextColor',
  text: 'accentTextColor',
  destructive: 'errorTextColor',
} satisfies Record<string, ColorName>;

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  hasArrow?: boolean;
  isSmall?: boolean;
  /** Shows the icon alone. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  hasArrow = false,
  isSmall = false,
  isLabelHidden = false,
  isDisabled = false,
  style,
}: PillButtonProps): ReactElement {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isSmall && styles.small,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={isLabelHidden ? 24 : 18} color={color} />}
      {!isLabelHidden && (
        <AppText
          variant={isSmall ? 'noteStrong' : 'bodyStrong'}
          color={color}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      {hasArrow && <Icon name="arrow-forward" color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  small: { minHeight: 48, gap: 6, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFillColor },
  outline: { borderWidth: 1, borderColor: colors.gridLineColor },
  text: { minHeight: 48 },
  destructive: { backgroundColor: colors.errorBackgroundColor },
  disabled: { opacity: 0.45 },
}));
