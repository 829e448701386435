import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii } from '../../lib/tokens';
import { Glyph } from './Glyph';

interface GlyphTileProps {
  charId: string;
  size: DimensionValue;
  variant?: 'inset' | 'accent' | 'outlined';
}

export function GlyphTile({ charId, size, variant = 'inset' }: GlyphTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[variant], { width: size }]}>
      <Glyph
        charId={charId}
        size="76%"
        color={variant === 'accent' ? 'accentFillTextColor' : 'primaryTextColor'}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: radii.tile,
    borderWidth: 2,
  },
  inset: { backgroundColor: colors.insetColor, borderColor: colors.insetColor },
  accent: { backgroundColor: colors.accentFillColor, borderColor: colors.accentFillColor },
  outlined: { backgroundColor: colors.insetColor, borderColor: colors.accentTextColor },
}));
