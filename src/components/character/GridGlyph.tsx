import type { ReactElement } from 'react';

import { Glyph } from './Glyph';
import { WritingGrid } from './WritingGrid';

/** A finished character on its writing grid. */
export function GridGlyph({ charId, size }: { charId: string; size: number }): ReactElement {
  return (
    <WritingGrid size={size} accessible role="img" aria-label={charId}>
      <Glyph charId={charId} size={size} />
    </WritingGrid>
  );
}
