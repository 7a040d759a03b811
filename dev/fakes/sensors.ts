import type {
  Camera,
  Clock,
  LocationFix,
  LocationScope,
  LocationService,
  PermissionStatus,
  PhotoResult,
  SpeechError,
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
  Unsubscribe,
} from '@/device/types';

import { Emitter } from './Emitter';

export interface FakePosition {
  lat: number;
  lng: number;
  accuracyM?: number;
  /** How long before the reading the fix was measured. */
  ageMs?: number;
}

export class FakeLocationService implements LocationService {
  permission: PermissionStatus = 'granted';
  backgroundPermission: PermissionStatus = 'granted';
  /** Null means that no fix is available. */
  position: FakePosition | null = null;
  readonly fixes = new Emitter<LocationFix>();

  constructor(private readonly clock: Clock) {}

  requestPermission = async (scope: LocationScope): Promise<PermissionStatus> =>
    scope === 'background' && this.permission === 'granted'
      ? this.backgroundPermission
      : this.permission;

  getCurrentFix = async (): Promise<LocationFix | null> => this.readFix();

  watchFixes = (_: LocationScope, listener: (fix: LocationFix) => void): Unsubscribe => {
    const fix = this.readFix();
    if (fix) listener(fix);
    return this.fixes.subscribe(listener);
  };

  /** Moves the phone, and delivers a reading to each watcher. */
  setPosition(position: FakePosition | null): void {
    this.position = position;
    const fix = this.readFix();
    if (fix) this.fixes.emit(fix);
  }

  private readFix(): LocationFix | null {
    if (!this.position || this.permission !== 'granted') return null;
    const { lat, lng, accuracyM = 8, ageMs = 0 } = this.position;
    return { lat, lng, accuracyM, timestamp: this.clock.now() - ageMs };
  }
}

export class FakeSpeechRecognizer implements SpeechRecognizer {
  /** While set, each session fails at once with this error. */
  startError: SpeechError | null = null;
  private listener: SpeechListener | null = null;
  private partialTranscript = '';

  get isListening(): boolean {
    return this.listener !== null;
  }

  listen = (listener: SpeechListener): SpeechSession => {
    this.listener = listener;
    this.partialTranscript = '';
    const { startError } = this;
    if (startError) void Promise.resolve().then(() => this.fail(startError));
    return {
      finish: () =>
        this.partialTranscript ? this.speak(this.partialTranscript) : this.fail('noSpeech'),
      cancel: () => void (this.listener === listener && this.endSession()),
    };
  };

  speakPartially(transcript: string): void {
    this.partialTranscript = transcript;
    this.listener?.onPartialTranscript(transcript);
  }

  speak(transcript: string): void {
    this.speakPartially(transcript);
    this.endSession()?.onFinalTranscript(transcript);
  }

  fail(error: SpeechError): void {
    this.endSession()?.onError(error);
  }

  private endSession(): SpeechListener | null {
    const { listener } = this;
    this.listener = null;
    return listener;
  }
}

const ONE_PIXEL_PNG =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

export class FakeCamera implements Camera {
  permission: PermissionStatus = 'granted';
  /** Returns a PNG `data:` URI. */
  createPhotoUri = (): string => ONE_PIXEL_PNG;
  /** Emit a code's text here to show it to each active scanner. */
  readonly codes = new Emitter<string>();

  requestPermission = async (): Promise<PermissionStatus> => this.permission;

  capturePhoto = async (): Promise<PhotoResult> =>
    this.permission === 'granted'
      ? { status: 'captured', temporaryUri: this.createPhotoUri(), extension: 'png' }
      : { status: 'denied' };
}
