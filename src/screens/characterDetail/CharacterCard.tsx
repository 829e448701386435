import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CharacterNotes } from '../../components/character/CharacterNotes';
import { Glyph } from '../../components/character/Glyph';
import { NoVoiceMessage, SpeakerButton } from '../../components/character/SpeakerButton';
import { WritingGrid } from '../../components/character/WritingGrid';
import { AppText } from '../../components/ui/AppText';
import { IconCircle } from '../../components/ui/IconCircle';
import { SectionCard } from '../../components/ui/SectionCard';
import { Touchable } from '../../components/ui/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { Character } from '../../domain/character';
import type { MaskReason } from '../../domain/masking';
import { useAccessibilitySettings } from '../../hooks/useAccessibilitySettings';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { formatCount } from '../../lib/formatCount';
import { MASK_LABELS } from '../../lib/labels';
import { spacing } from '../../lib/tokens';
import { StrokeAnimation } from './StrokeAnimation';

/** The grid's side, as a fraction of the window's shorter side. */
const GRID_FRACTION = 0.38;
const MAX_GRID_SIZE = 300;

/** A grid larger than this leaves no room for text beside it. */
const MAX_INLINE_GRID_SIZE = 180;

const MASK_MESSAGES: Record<MaskReason, string> = {
  untraced: 'Pinyin, meaning and sound appear once you have traced it.',
  pendingCheck: 'A meaning check is waiting. Practice now to answer it.',
};

interface CharacterCardProps {
  character: Character;
  maskReason: MaskReason | null;
}

export function CharacterCard({ character, maskReason }: CharacterCardProps): ReactElement {
  const styles = useStyles();
  const { width, height, isTextLarge } = useResponsiveLayout();
  const { isReduceMotionEnabled } = useAccessibilitySettings();
  const [playCount, setPlayCount] = useState(0);
  const gridSize = Math.min(Math.round(Math.min(width, height) * GRID_FRACTION), MAX_GRID_SIZE);
  const isStacked = isTextLarge || gridSize > MAX_INLINE_GRID_SIZE;

  return (
    <SectionCard>
      <View style={[styles.overview, !isStacked && styles.inlineOverview]}>
        <WritingGrid accessible role="img" aria-label={character.id} size={gridSize}>
          {playCount > 0 && !isReduceMotionEnabled ? (
            <StrokeAnimation key={playCount} character={character} />
          ) : (
            <Glyph charId={character.id} size={gridSize} />
          )}
        </WritingGrid>
        <View style={[styles.reading, isStacked ? styles.stackedReading : styles.inlineReading]}>
          {maskReason === null ? (
            <View accessible>
              <AppText variant="title" color="accentTextColor" isCentered={isStacked}>
                {character.pinyin}
              </AppText>
              <AppText variant="heading" isCentered={isStacked}>
                {character.meaning}
              </AppText>
            </View>
          ) : (
            <View accessible>
              <AppText variant="heading" isCentered={isStacked}>
                {MASK_LABELS[maskReason]}
              </AppText>
              <AppText variant="note" color="secondaryTextColor" isCentered={isStacked}>
                {formatCount(character.strokes.length, 'stroke')}
              </AppText>
            </View>
          )}
          <View style={styles.buttons}>
            {maskReason === null ? (
              <SpeakerButton speechText={character.speechText} />
            ) : (
              <IconCircle icon="lock-closed" tone="muted" />
            )}
            {!isReduceMotionEnabled && (
              <Touchable aria-label="Play stroke order" onPress={() => setPlayCount(playCount + 1)}>
                <IconCircle icon="play" />
              </Touchable>
            )}
          </View>
        </View>
      </View>
      <View style={styles.notes}>
        {maskReason === null ? (
          <>
            <CharacterNotes character={character} />
            <NoVoiceMessage />
          </>
        ) : (
          <AppText variant="note" color="secondaryTextColor">
            {MASK_MESSAGES[maskReason]}
          </AppText>
        )}
      </View>
    </SectionCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overview: { alignItems: 'center', gap: spacing.lg },
  inlineOverview: { flexDirection: 'row' },
  reading: { gap: spacing.md },
  inlineReading: { flex: 1 },
  stackedReading: { alignSelf: 'stretch', alignItems: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  notes: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.borderColor,
  },
}));
