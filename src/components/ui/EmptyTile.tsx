import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii } from '../../lib/tokens';
import { Icon, type IconName } from './Icon';

interface EmptyTileProps {
  icon?: IconName;
  style: StyleProp<ViewStyle>;
}

/** A dashed outline where a character is missing. */
export function EmptyTile({ icon, style }: EmptyTileProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.tile, style]}>{icon && <Icon name={icon} size={24} />}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.gridLineColor,
  },
}));
