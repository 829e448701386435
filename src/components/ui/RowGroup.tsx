import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { SectionCard } from './SectionCard';

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <SectionCard style={styles.group}>
      {Children.toArray(children).map((row, rowIndex) => (
        <View key={rowIndex} style={rowIndex > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </SectionCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 0, paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.borderColor },
}));
