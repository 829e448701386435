import type { ReactElement } from 'react';

import { useSpeech } from '../../contexts/SpeechContext';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/IconCircle';
import { Touchable } from '../ui/Touchable';

const NO_VOICE_MESSAGE = 'Add a Chinese voice in system settings';

interface SpeakerButtonProps {
  speechText: string;
  label?: string;
}

/** Disabled without a Mandarin voice. Render `NoVoiceMessage` near it to say why. */
export function SpeakerButton({
  speechText,
  label = 'Play pronunciation',
}: SpeakerButtonProps): ReactElement {
  const { isVoiceMissing, speak } = useSpeech();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={isVoiceMissing ? NO_VOICE_MESSAGE : undefined}
      disabled={isVoiceMissing}
      onPress={() => speak(speechText)}
    >
      <IconCircle
        icon={isVoiceMissing ? 'volume-mute' : 'volume-high'}
        tone={isVoiceMissing ? 'muted' : 'solid'}
      />
    </Touchable>
  );
}

export function NoVoiceMessage(): ReactElement | null {
  if (!useSpeech().isVoiceMissing) return null;
  return (
    <AppText variant="caption" color="warningTextColor">
      {NO_VOICE_MESSAGE}
    </AppText>
  );
}
