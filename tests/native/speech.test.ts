import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { createSpeechRecognizer, SILENCE_TIMEOUT_MS } from '@/device/native/speech';

import { FakeClock } from '../../dev/fakes/FakeClock';
import { flushPromises } from '../support/TestPhone';

jest.mock('@react-native-voice/voice', () => ({ start: jest.fn(), destroy: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestMicrophonePermission: jest.fn() },
}));

const listener = {
  onPartialTranscript: jest.fn(),
  onFinalTranscript: jest.fn(),
  onError: jest.fn(),
};
const clock = new FakeClock(0);

async function startListening(platform: 'ios' | 'android', isPermitted = true) {
  Platform.OS = platform;
  jest.mocked(VisionCamera.requestMicrophonePermission).mockResolvedValue(isPermitted);
  const session = createSpeechRecognizer(clock).listen(listener);
  await flushPromises();
  return session;
}

beforeEach(jest.clearAllMocks);

test('Android results are final', async () => {
  await startListening('android');

  Voice.onSpeechResults({ value: ['call a muster'] });

  expect(listener.onFinalTranscript.mock.calls).toEqual([['call a muster']]);
});

test('iOS results are final only after a silence', async () => {
  await startListening('ios');

  Voice.onSpeechResults({ value: ['call'] });
  Voice.onSpeechResults({ value: ['call a muster'] });
  await clock.advance(SILENCE_TIMEOUT_MS, flushPromises);

  expect(listener.onFinalTranscript.mock.calls).toEqual([['call a muster']]);
});

test('a denied microphone starts no recognition', async () => {
  await startListening('ios', false);

  expect(listener.onError).toHaveBeenCalledWith('denied');
  expect(Voice.start).not.toHaveBeenCalled();
});

test.each([
  ['ios', { message: 'User denied access to speech recognition' }, 'denied'],
  ['ios', { message: '1110/No speech detected' }, 'noSpeech'],
  ['android', { code: '7' }, 'noSpeech'],
  ['android', { code: '13' }, 'unavailable'],
  ['android', { code: '3' }, 'failed'],
] as const)('%s error %j is %s', async (platform, error, expectedError) => {
  await startListening(platform);

  Voice.onSpeechError({ error });

  expect(listener.onError.mock.calls).toEqual([[expectedError]]);
});

test('cancelling releases the recogniser and reports nothing', async () => {
  const session = await startListening('android');

  session.cancel();
  Voice.onSpeechResults({ value: ['too late'] });
  await flushPromises();

  expect(Voice.destroy).toHaveBeenCalledTimes(1);
  expect(listener.onFinalTranscript).not.toHaveBeenCalled();
});
