import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoVoiceMessage, SpeakerButton } from '../../components/character/SpeakerButton';
import { ASSISTED_NOTE } from '../../components/question/answer';
import { AppText } from '../../components/ui/AppText';
import { PillButton } from '../../components/ui/PillButton';
import { useSpeech } from '../../contexts/SpeechContext';
import type { Character } from '../../domain/character';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { spacing } from '../../lib/tokens';

interface MeaningHintProps {
  character: Character;
  isShown: boolean;
  onRequest: () => void;
}

export function MeaningHint({ character, isShown, onRequest }: MeaningHintProps): ReactElement {
  const { isVoiceMissing, speak } = useSpeech();
  if (isShown) return <PinyinHint character={character} />;

  return (
    <PillButton
      variant="text"
      icon="bulb-outline"
      label={isVoiceMissing ? 'Hint: show pinyin' : 'Hint: hear it'}
      onPress={() => {
        onRequest();
        speak(character.speechText);
      }}
    />
  );
}

function PinyinHint({ character }: { character: Character }): ReactElement {
  const pinyinRef = useScreenReaderFocus();
  return (
    <View style={styles.hint}>
      <View style={styles.row}>
        <SpeakerButton speechText={character.speechText} />
        <View ref={pinyinRef} accessible style={styles.texts}>
          <AppText variant="subtitle" color="accentTextColor">
            {character.pinyin}
          </AppText>
          <AppText variant="caption" color="secondaryTextColor">
            {ASSISTED_NOTE}
          </AppText>
        </View>
      </View>
      <NoVoiceMessage />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, maxWidth: '100%' },
  texts: { flexShrink: 1 },
});
