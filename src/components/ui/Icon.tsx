import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { useColors } from '../../contexts/ThemeContext';
import type { ColorName } from '../../lib/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'secondaryTextColor' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
