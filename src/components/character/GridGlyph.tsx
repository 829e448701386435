import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from './Glyph';
import { WritingGrid } from './WritingGrid';

const MARGIN_RATIO = 0.06;

/** A finished character on its writing grid. */
export function GridGlyph({ charId, size }: { charId: string; size: number }): ReactElement {
  return (
    <WritingGrid size={size} accessible role="img" aria-label={charId}>
      <View style={{ padding: size * MARGIN_RATIO }}>
        <Glyph charId={charId} size="100%" />
      </View>
    </WritingGrid>
  );
}
