import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Character } from '../../domain/character';
import { spacing } from '../../lib/tokens';
import { AppText } from '../ui/AppText';
import { NoVoiceMessage, SpeakerButton } from './SpeakerButton';

interface CharacterReadingProps {
  character: Character;
  /** Receives the accessible view that holds the pinyin and the meaning. */
  textRef?: Ref<View>;
}

/** Pinyin, meaning and speaker. */
export function CharacterReading({ character, textRef }: CharacterReadingProps): ReactElement {
  return (
    <View style={styles.reading}>
      <View style={styles.row}>
        <View ref={textRef} accessible style={styles.texts}>
          <AppText variant="title" color="accentTextColor">
            {character.pinyin}
          </AppText>
          <AppText variant="heading">{character.meaning}</AppText>
        </View>
        <SpeakerButton speechText={character.speechText} />
      </View>
      <NoVoiceMessage />
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
