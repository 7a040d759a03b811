import Voice, { type SpeechErrorEvent, type SpeechResultsEvent } from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import type {
  Clock,
  SpeechError,
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
  Unsubscribe,
} from '../types';

const LOCALE = 'en-US';
/** The iOS recogniser never ends by itself, so the adapter ends it after a silence. */
export const SILENCE_TIMEOUT_MS = 2_500;
export const FIRST_WORD_TIMEOUT_MS = 8_000;

/** By the error constants of Android's SpeechRecognizer. */
const ANDROID_ERRORS: Record<string, SpeechError> = {
  1: 'unavailable',
  2: 'unavailable',
  4: 'unavailable',
  6: 'noSpeech',
  7: 'noSpeech',
  9: 'denied',
  12: 'unavailable',
  13: 'unavailable',
};

function classifySpeechError({ error }: SpeechErrorEvent): SpeechError {
  const { code = '', message = '' } = error ?? {};
  if (Platform.OS === 'android') return ANDROID_ERRORS[code] ?? 'failed';
  if (/denied|authorized|restricted/i.test(message)) return 'denied';
  if (/^(203|1110)\//.test(message)) return 'noSpeech';
  return /not available|disabled/i.test(message) ? 'unavailable' : 'failed';
}

export function createSpeechRecognizer(clock: Clock): SpeechRecognizer {
  /** The library is a singleton: a session starts only after the previous one is destroyed. */
  let teardown: Promise<unknown> = Promise.resolve();
  let cancelActiveSession: Unsubscribe | undefined;

  function listen(listener: SpeechListener): SpeechSession {
    let transcript = '';
    let isEnded = false;
    let cancelTimer: Unsubscribe | undefined;

    function endSession(report?: () => void): void {
      if (isEnded) return;
      isEnded = true;
      cancelTimer?.();
      teardown = teardown.then(() => Voice.destroy()).catch(() => undefined);
      report?.();
    }

    function finish(error: SpeechError = 'noSpeech'): void {
      endSession(() =>
        transcript ? listener.onFinalTranscript(transcript) : listener.onError(error),
      );
    }

    function restartTimer(timeoutMs: number): void {
      cancelTimer?.();
      cancelTimer = clock.setTimeout(() => finish(), timeoutMs);
    }

    function handleResults({ value }: SpeechResultsEvent): void {
      if (isEnded || !value?.[0] || value[0] === transcript) return;
      transcript = value[0];
      listener.onPartialTranscript(transcript);
      restartTimer(SILENCE_TIMEOUT_MS);
    }

    async function startRecognition(): Promise<void> {
      // The speech library does not report a denied microphone on iOS; the camera library does.
      if (!(await VisionCamera.requestMicrophonePermission())) return finish('denied');
      await teardown;
      if (isEnded) return;
      // The library subscribes to the handlers that are set when `start` runs.
      Voice.onSpeechStart = () => !isEnded && !transcript && restartTimer(FIRST_WORD_TIMEOUT_MS);
      Voice.onSpeechPartialResults = handleResults;
      Voice.onSpeechError = (event) => finish(classifySpeechError(event));
      // Android sends results once, at the end. iOS sends them with each partial result.
      Voice.onSpeechResults = (event) => {
        handleResults(event);
        if (Platform.OS === 'android') finish();
      };
      await Voice.start(LOCALE, { EXTRA_PREFER_OFFLINE: true, REQUEST_PERMISSIONS_AUTO: false });
    }

    cancelActiveSession?.();
    cancelActiveSession = () => endSession();
    startRecognition().catch(() => finish('unavailable'));
    return { finish: () => finish(), cancel: () => endSession() };
  }

  return { listen };
}
