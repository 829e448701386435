import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../contexts/ThemeContext';
import { type ColorName, radii } from '../../lib/tokens';
import { Icon, type IconName } from './Icon';

const TONES = {
  solid: { background: 'accentFillColor', foreground: 'accentFillTextColor' },
  soft: { background: 'accentBackgroundColor', foreground: 'accentTextColor' },
  muted: { background: 'insetColor', foreground: 'secondaryTextColor' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface IconCircleProps {
  icon: IconName;
  tone?: keyof typeof TONES;
  size?: number;
}

export function IconCircle({ icon, tone = 'soft', size = 48 }: IconCircleProps): ReactElement {
  const { background, foreground } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
