import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/tokens';
import { AppText } from './AppText';

interface PageHeaderProps {
  title: string;
  /** The muted line above the title. */
  overline: string;
  action?: ReactNode;
}

export function PageHeader({ title, overline, action }: PageHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText variant="note" color="secondaryTextColor">
          {overline}
        </AppText>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingTop: spacing.lg,
  },
  texts: { flexShrink: 1 },
});
