import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphTile } from '../../components/character/GlyphTile';
import { AppText } from '../../components/ui/AppText';
import { SectionCard } from '../../components/ui/SectionCard';
import { characters } from '../../data/catalog';
import { type Level, LEVELS } from '../../domain/character';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { formatCount } from '../../lib/formatCount';
import { LEVEL_DESCRIPTIONS, LEVEL_LABELS } from '../../lib/labels';
import { spacing } from '../../lib/tokens';

const EXAMPLE_IDS: Record<Level, string> = { 1: '人', 2: '我', 3: '家' };

function countCharacters(level: Level): number {
  return characters.filter((character) => character.level === level).length;
}

export function LevelGuide(): ReactElement {
  const { isTextLarge } = useResponsiveLayout();
  return (
    <SectionCard title="Levels">
      <AppText variant="note" color="secondaryTextColor">
        Your level sets how complex new characters can be. Each level also includes the ones below
        it.
      </AppText>
      {LEVELS.map((level) => (
        <View key={level} accessible style={styles.level}>
          {!isTextLarge && <GlyphTile charId={EXAMPLE_IDS[level]} size={48} />}
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{LEVEL_LABELS[level]}</AppText>
            <AppText variant="note" color="secondaryTextColor">
              {LEVEL_DESCRIPTIONS[level]} · {formatCount(countCharacters(level), 'character')}
            </AppText>
          </View>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  level: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
