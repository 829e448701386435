import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useServices } from './ServicesContext';
import { useOnForeground } from './useOnForeground';
import { useRequiredContext } from './useRequiredContext';

interface Speech {
  /** False while the first query is in flight, so that the no-voice message does not flash. */
  isVoiceMissing: boolean;
  speak: (text: string) => void;
}

const SpeechContext = createContext<Speech | null>(null);
SpeechContext.displayName = 'SpeechContext';

/** Queries the voices again on foreground, since the learner may have just installed one. */
export function SpeechProvider({ children }: { children: ReactNode }): ReactElement {
  const { speaker } = useServices();
  const [voiceId, setVoiceId] = useState<string | null>();
  const refreshVoice = useCallback(() => speaker.findVoice().then(setVoiceId), [speaker]);

  useOnForeground(refreshVoice);
  useEffect(() => {
    void refreshVoice();
  }, [refreshVoice]);

  const speech = useMemo<Speech>(
    () => ({
      isVoiceMissing: voiceId === null,
      speak: (text) => {
        if (voiceId) speaker.speak(text, voiceId);
      },
    }),
    [speaker, voiceId],
  );

  return <SpeechContext value={speech}>{children}</SpeechContext>;
}

export function useSpeech(): Speech {
  return useRequiredContext(SpeechContext);
}
