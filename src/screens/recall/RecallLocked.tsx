import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphTile } from '../../components/character/GlyphTile';
import { EmptyState } from '../../components/ui/EmptyState';
import { EmptyTile } from '../../components/ui/EmptyTile';
import { PillButton } from '../../components/ui/PillButton';
import { MIN_ROUND_CHARACTER_COUNT } from '../../domain/round';
import { spacing } from '../../lib/tokens';

const TILE_SIZE = 72;
const REMAINING_PHRASES = ['One more', 'Two more', 'Three characters'];

/** The Recall tab while too few characters are traced for a round. */
export function RecallLocked({ tracedIds }: { tracedIds: readonly string[] }): ReactElement {
  const navigation = useNavigation();
  const remainingCount = MIN_ROUND_CHARACTER_COUNT - tracedIds.length;

  const illustration = (
    <View style={styles.tiles}>
      {tracedIds.map((charId) => (
        <GlyphTile key={charId} charId={charId} size={TILE_SIZE} variant="accent" />
      ))}
      {Array.from({ length: remainingCount }, (_, tileIndex) => (
        <EmptyTile key={tileIndex} icon="pencil" style={styles.emptyTile} />
      ))}
    </View>
  );

  return (
    <EmptyState
      illustration={illustration}
      title="Trace a few characters first"
      message={`${REMAINING_PHRASES[remainingCount - 1]} and you can test your recall.`}
    >
      <PillButton
        label="Go to today’s lesson"
        hasArrow
        onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
  emptyTile: { width: TILE_SIZE, height: TILE_SIZE },
});
