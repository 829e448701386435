import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { spacing } from '../../lib/tokens';

/** Two columns where the window has room for them, and `start` above `end` otherwise. */
export function ColumnPair({ start, end }: { start: ReactNode; end: ReactNode }): ReactElement {
  const { hasTwoColumns } = useResponsiveLayout();
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <View style={[styles.stack, hasTwoColumns && styles.row]}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
