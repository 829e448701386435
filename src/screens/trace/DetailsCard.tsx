import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CharacterNotes } from '../../components/character/CharacterNotes';
import { CharacterReading } from '../../components/character/CharacterReading';
import { GlyphTile } from '../../components/character/GlyphTile';
import { AppText } from '../../components/ui/AppText';
import { FadeIn } from '../../components/ui/FadeIn';
import { IconCircle } from '../../components/ui/IconCircle';
import { PromptCard } from '../../components/writing/PromptCard';
import { useWritingLayout } from '../../components/writing/useWritingLayout';
import { useSpeech } from '../../contexts/SpeechContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { Character } from '../../domain/character';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { formatCount } from '../../lib/formatCount';
import { radii, spacing } from '../../lib/tokens';

/** The height of the revealed card at 100% text, with a two-line mnemonic. */
const REVEALED_HEIGHT = 172;
const NO_VOICE_MESSAGE_HEIGHT = 20;

interface DetailsCardProps {
  character: Character;
  isRevealed: boolean;
  isCheckExpected: boolean;
}

/** Where there is room, the masked card is as tall as the revealed one. */
export const DetailsCard = memo(function DetailsCard(props: DetailsCardProps): ReactElement {
  const { fontScale } = useResponsiveLayout();
  const { isCompact } = useWritingLayout();
  const { isVoiceMissing } = useSpeech();
  const minHeight = (REVEALED_HEIGHT + (isVoiceMissing ? NO_VOICE_MESSAGE_HEIGHT : 0)) * fontScale;

  return (
    <PromptCard minContentHeight={isCompact ? undefined : minHeight}>
      {props.isRevealed ? <RevealedDetails {...props} /> : <MaskedDetails {...props} />}
    </PromptCard>
  );
});

function RevealedDetails({ character }: DetailsCardProps): ReactElement {
  const styles = useStyles();
  const readingRef = useScreenReaderFocus();
  return (
    <FadeIn style={styles.revealed}>
      <CharacterReading character={character} textRef={readingRef} />
      <CharacterNotes character={character} />
    </FadeIn>
  );
}

function MaskedDetails({ character, isCheckExpected }: DetailsCardProps): ReactElement {
  const styles = useStyles();
  const { isCompact } = useWritingLayout();
  const instruction = isCheckExpected
    ? 'Write it, then choose what it means.'
    : 'Finish the last stroke to see what it means.';

  return (
    <View
      accessible
      role="img"
      aria-label={`A character of ${formatCount(character.strokes.length, 'stroke')}. ${instruction}`}
      style={styles.masked}
    >
      <View style={styles.maskedRow}>
        <GlyphTile charId={character.id} size={isCompact ? 52 : 96} />
        <View style={styles.bars}>
          <View style={[styles.bar, styles.shortBar]} />
          <View style={styles.bar} />
        </View>
        <IconCircle icon="lock-closed" tone="muted" />
      </View>
      {!isCompact && (
        <AppText variant="note" color="secondaryTextColor">
          {instruction}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  revealed: { gap: spacing.sm },
  masked: { gap: spacing.lg },
  maskedRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  bars: { flex: 1, gap: spacing.sm },
  bar: {
    height: 20,
    maxWidth: 140,
    borderRadius: radii.small,
    backgroundColor: colors.borderColor,
  },
  shortBar: { maxWidth: 72 },
}));
