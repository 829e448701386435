import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../lib/tokens';
import { AppText } from './AppText';

export function SectionCard({
  title,
  style,
  children,
  ...viewProps
}: ViewProps & { title?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title !== undefined && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderColor,
    backgroundColor: colors.cardColor,
  },
}));
