import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCharacter } from '../../data/catalog';
import type { MaskReason } from '../../domain/masking';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { formatCount } from '../../lib/formatCount';
import { MASK_LABELS } from '../../lib/labels';
import { AppText } from '../ui/AppText';

/** In points at 100% text. A row that cannot give the lines this width wraps. */
const MIN_WIDTH = 76;

export interface CharacterSummaryProps {
  charId: string;
  maskReason: MaskReason | null;
}

function getSummaryLines({ charId, maskReason }: CharacterSummaryProps): [string, string] {
  const { pinyin, meaning, strokes } = getCharacter(charId);
  return maskReason === null
    ? [pinyin, meaning]
    : [formatCount(strokes.length, 'stroke'), MASK_LABELS[maskReason]];
}

/** "日, rì, sun; day", or "日, 4 strokes, Trace to unlock" while it is masked. */
export function describeCharacter(summary: CharacterSummaryProps): string {
  return [summary.charId, ...getSummaryLines(summary)].join(', ');
}

/** The two lines beside a glyph in a list. */
export function CharacterSummary(props: CharacterSummaryProps): ReactElement {
  const [title, detail] = getSummaryLines(props);
  const { fontScale } = useResponsiveLayout();
  const isMasked = props.maskReason !== null;
  return (
    <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_WIDTH * fontScale }}>
      <AppText
        variant={isMasked ? 'note' : 'bodyStrong'}
        color={isMasked ? 'secondaryTextColor' : 'primaryTextColor'}
      >
        {title}
      </AppText>
      <AppText variant="note" color="secondaryTextColor">
        {detail}
      </AppText>
    </View>
  );
}
