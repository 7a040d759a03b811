import { useCallback, useEffect, useRef, useState } from 'react';

import type { SpeechError, SpeechSession } from '@/device/types';
import { useDevice } from '@/hooks/useRuntime';

export type SpeechState =
  | { status: 'listening' | 'typing' | 'heard'; transcript: string }
  | { status: 'failed'; transcript: string; error: SpeechError };

export interface Speech {
  state: SpeechState;
  startListening(): void;
  finishListening(): void;
  startTyping(): void;
  submitText(transcript: string): void;
}

const LISTENING: SpeechState = { status: 'listening', transcript: '' };

/** Listens from the first render, and releases the microphone on unmounting. */
export function useSpeech(): Speech {
  const { speech } = useDevice();
  const [state, setState] = useState<SpeechState>(LISTENING);
  const session = useRef<SpeechSession | null>(null);
  const isListening = state.status === 'listening';

  const submitText = useCallback((text: string) => {
    const transcript = text.trim();
    setState(
      transcript
        ? { status: 'heard', transcript }
        : { status: 'failed', transcript, error: 'noSpeech' },
    );
  }, []);

  useEffect(() => {
    if (!isListening) return undefined;
    const current = speech.listen({
      onPartialTranscript: (transcript) => setState({ status: 'listening', transcript }),
      onFinalTranscript: submitText,
      onError: (error) => setState(({ transcript }) => ({ status: 'failed', transcript, error })),
    });
    session.current = current;
    return () => current.cancel();
  }, [isListening, speech, submitText]);

  return {
    state,
    submitText,
    startListening: () => setState(LISTENING),
    finishListening: () => session.current?.finish(),
    startTyping: () => setState(({ transcript }) => ({ status: 'typing', transcript })),
  };
}
