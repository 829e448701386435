import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CharacterReading } from '../../components/character/CharacterReading';
import { SpeakerButton } from '../../components/character/SpeakerButton';
import { AppText } from '../../components/ui/AppText';
import { PromptCard } from '../../components/writing/PromptCard';
import { useWritingLayout } from '../../components/writing/useWritingLayout';
import type { Character } from '../../domain/character';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { spacing } from '../../lib/tokens';

export function MemoryPrompt({ character }: { character: Character }): ReactElement {
  const { isCompact } = useWritingLayout();
  const { isTextLarge } = useResponsiveLayout();

  if (isCompact && isTextLarge) {
    return (
      <PromptCard>
        <View style={styles.singleRow}>
          <AppText variant="noteStrong" style={styles.text}>
            {character.pinyin} · {character.meaning}
          </AppText>
          <SpeakerButton speechText={character.speechText} />
        </View>
      </PromptCard>
    );
  }

  return (
    <PromptCard>
      {!isCompact && (
        <AppText variant="note" color="secondaryTextColor">
          Write the character for
        </AppText>
      )}
      <CharacterReading character={character} />
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  singleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
