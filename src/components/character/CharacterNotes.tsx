import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSpeech } from '../../contexts/SpeechContext';
import type { Character } from '../../domain/character';
import { spacing } from '../../lib/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The example word, which is spoken on a tap, and the mnemonic. */
export function CharacterNotes({ character }: { character: Character }): ReactElement {
  const { isVoiceMissing, speak } = useSpeech();
  const { text, pinyin, meaning } = character.exampleWord;
  return (
    <View>
      <Touchable
        aria-label={`Example word: ${text}, ${pinyin}, ${meaning}`}
        accessibilityHint="Plays the word"
        disabled={isVoiceMissing}
        onPress={() => speak(text)}
        style={styles.exampleRow}
      >
        <Icon
          name={isVoiceMissing ? 'chatbubble-outline' : 'volume-medium-outline'}
          size={18}
          color="accentTextColor"
        />
        <AppText variant="note" color="secondaryTextColor" style={styles.text}>
          <AppText>{text}</AppText> {pinyin} · {meaning}
        </AppText>
      </Touchable>

      <AppText variant="note" color="secondaryTextColor">
        <AppText variant="noteStrong">To remember:</AppText> {character.mnemonic}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the line, so it overlaps the space around it.
  exampleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
