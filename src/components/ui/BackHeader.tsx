import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../lib/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface BackHeaderProps {
  title?: string;
  subtitle?: string;
  /** Shown at the end of the header. */
  accessory?: ReactNode;
}

export function BackHeader({ title, subtitle, accessory }: BackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        {title !== undefined && (
          <AppText role="heading" variant="bodyStrong" isCentered>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryTextColor" isCentered>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  titles: { flex: 1 },
  // As wide as the back button, which keeps the title centred.
  accessory: { alignItems: 'flex-end', minWidth: sizes.minTouchTarget, paddingRight: spacing.md },
});
