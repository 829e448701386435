import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { spacing } from '../../lib/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { SectionCard } from './SectionCard';
import { Touchable } from './Touchable';

interface ActionCardProps {
  icon: IconName;
  title: string;
  message: string;
  onPress: () => void;
}

/** A card that is one large button. */
export function ActionCard({ icon, title, message, onPress }: ActionCardProps): ReactElement {
  const { isTextLarge } = useResponsiveLayout();
  return (
    <Touchable aria-label={title} accessibilityHint={message} onPress={onPress}>
      <SectionCard style={styles.card}>
        {!isTextLarge && <IconCircle icon={icon} />}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="note" color="secondaryTextColor">
            {message}
          </AppText>
        </View>
        <Icon name="chevron-forward" />
      </SectionCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
