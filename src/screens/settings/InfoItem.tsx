import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import type { IconName } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { spacing } from '../../lib/tokens';

interface InfoItemProps {
  icon: IconName;
  title: string;
  text: string;
  isMuted?: boolean;
}

export function InfoItem({ icon, title, text, isMuted = false }: InfoItemProps): ReactElement {
  const { isTextLarge } = useResponsiveLayout();
  return (
    <View accessible style={styles.item}>
      {!isTextLarge && <IconCircle icon={icon} size={40} tone={isMuted ? 'muted' : 'soft'} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="note" color="secondaryTextColor">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
