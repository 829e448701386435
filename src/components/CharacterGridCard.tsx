import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import { spacing } from '../lib/tokens';
import { GlyphTile } from './character/GlyphTile';
import { EmptyTile } from './ui/EmptyTile';
import { SectionCard } from './ui/SectionCard';
import { Touchable } from './ui/Touchable';

const COLUMN_COUNT = 10;
const LANDSCAPE_ROW_COUNT = 2;
const PORTRAIT_ROW_COUNT = 4;

interface CharacterGridCardProps {
  title: string;
  /** Those that do not fit the grid are left out. */
  charIds: readonly string[];
}

/** A full-width grid for tablets. Each tile opens Character Detail. */
export function CharacterGridCard({ title, charIds }: CharacterGridCardProps): ReactElement {
  const navigation = useNavigation();
  const { isLandscape } = useResponsiveLayout();
  const maxRowCount = isLandscape ? LANDSCAPE_ROW_COUNT : PORTRAIT_ROW_COUNT;
  const rowCount = Math.min(Math.max(Math.ceil(charIds.length / COLUMN_COUNT), 1), maxRowCount);
  const cells = Array.from({ length: rowCount * COLUMN_COUNT }, (_, index) => charIds[index]);

  return (
    <SectionCard title={title}>
      <View style={styles.grid}>
        {cells.map((charId, cellIndex) => (
          <View key={charId ?? cellIndex} style={styles.cell}>
            {charId === undefined ? (
              <EmptyTile style={styles.emptyTile} />
            ) : (
              <Touchable
                aria-label={charId}
                onPress={() => navigation.navigate('CharacterDetail', { charId })}
              >
                <GlyphTile charId={charId} size="100%" />
              </Touchable>
            )}
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Slightly under a tenth, so that rounding never wraps the last cell of a row.
  cell: { width: `${99.9 / COLUMN_COUNT}%`, padding: spacing.xs },
  emptyTile: { aspectRatio: 1 },
});
