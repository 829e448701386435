import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { spacing } from '../../lib/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  label: string;
  value?: string;
  /** A control at the end of the row. A pressable row shows a chevron there. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** Set on a row that opens content below itself. */
  isExpanded?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  icon,
  label,
  value,
  accessory,
  onPress,
  isExpanded,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const { isTextLarge } = useResponsiveLayout();
  const destructiveColor = isDestructive ? 'errorTextColor' : undefined;
  const content = (
    <>
      <Icon name={icon} color={destructiveColor} />
      <View accessible={!onPress} style={[styles.texts, isTextLarge && styles.stackedTexts]}>
        <AppText color={destructiveColor} style={styles.text}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText color="secondaryTextColor" style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {!isDestructive && <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 54 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  stackedTexts: { flexDirection: 'column', flexWrap: 'nowrap' },
  text: { flexShrink: 1 },
});
