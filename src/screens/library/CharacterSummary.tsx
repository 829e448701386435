import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { getCharacter } from '../../data/catalog';
import type { MaskReason } from '../../domain/masking';
import { formatCount } from '../../lib/formatCount';
import { MASK_LABELS } from '../../lib/labels';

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
  const isMasked = props.maskReason !== null;
  return (
    <View style={styles.lines}>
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

const styles = StyleSheet.create({
  // Anything that would leave the lines less than `flexBasis` wraps below them.
  lines: { flexGrow: 1, flexShrink: 1, flexBasis: 84 },
});
