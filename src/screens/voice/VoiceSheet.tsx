import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { useDevice } from '@/hooks/useRuntime';
import { createProjectIndex } from '@/voice/projectIndex';

import { CommandView } from './components/CommandView';
import { ListeningView } from './components/ListeningView';
import { SpeechErrorView } from './components/SpeechErrorView';
import { TypingView } from './components/TypingView';
import { useSpeech } from './useSpeech';
import { useVoiceContext } from './useVoiceContext';

export function VoiceSheet({ onClose }: { onClose(): void }): ReactElement {
  const speech = useSpeech();
  const context = useVoiceContext();
  const { state } = speech;

  // The index is built while the user speaks, after the sheet has been drawn.
  const { clock } = useDevice();
  const prepareIndex = useEffectEvent(() => createProjectIndex(context));
  useEffect(() => clock.setTimeout(() => prepareIndex(), 0), [clock]);

  if (state.status === 'heard')
    return <CommandView speech={speech} context={context} onClose={onClose} />;
  if (state.status === 'listening') return <ListeningView speech={speech} />;
  if (state.status === 'failed') return <SpeechErrorView speech={speech} error={state.error} />;
  return <TypingView speech={speech} />;
}
