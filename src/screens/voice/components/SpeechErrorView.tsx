import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EarOff from 'lucide-react-native/icons/ear-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { PermissionDenied } from '@/components/common/PermissionDenied';
import type { SpeechError } from '@/device/types';

import type { Speech } from '../useSpeech';
import { SheetLayout } from './SheetLayout';

const ERROR_STATES = {
  noSpeech: {
    icon: EarOff,
    title: 'Didn’t hear anything',
    message: 'Hold the phone closer and try again. If it’s too loud, type it.',
  },
  unavailable: {
    icon: MicOff,
    title: 'Speech isn’t available',
    message: 'This phone may need signal or an offline language to listen. Typing always works.',
  },
  failed: {
    icon: CircleAlert,
    title: 'Listening stopped',
    message: 'The phone’s speech service had a problem. Try again, or type it.',
  },
};

export function SpeechErrorView({
  speech,
  error,
}: {
  speech: Speech;
  error: SpeechError;
}): ReactElement {
  const { startListening, startTyping } = speech;
  if (error === 'denied') {
    return (
      <SheetLayout
        onSpeak={startListening}
        action={{ label: 'Type instead', variant: 'secondary', onPress: startTyping }}
      >
        <PermissionDenied
          feature="microphone"
          message="Allow the microphone and speech recognition to open forms by voice."
        />
      </SheetLayout>
    );
  }
  const buttons =
    error === 'unavailable'
      ? { onSpeak: startListening, action: { label: 'Type instead', onPress: startTyping } }
      : { onType: startTyping, action: { label: 'Try again', onPress: startListening } };
  return (
    <SheetLayout {...buttons}>
      <EmptyState tone="yellow" {...ERROR_STATES[error]} />
    </SheetLayout>
  );
}
