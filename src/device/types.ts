/** Everything that the app needs from the phone. An entry point supplies the implementations. */
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;
export type PermissionStatus = 'granted' | 'denied';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Returns a function that cancels the timer. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Keychain {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state, then each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Links {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens a URL such as `tel:` in another app. Rejects if no app handles it. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** When the fix was measured, in milliseconds since the Unix epoch. */
  timestamp: number;
}

export type LocationScope = 'foreground' | 'background';

export interface LocationService {
  requestPermission(scope: LocationScope): Promise<PermissionStatus>;
  /** Resolves to null when no fix arrives before the adapter's timeout. */
  getCurrentFix(): Promise<LocationFix | null>;
  watchFixes(scope: LocationScope, listener: (fix: LocationFix) => void): Unsubscribe;
}

/** Keeps the app running with the screen off, on Android. */
export interface ForegroundService {
  start(notice: { title: string; body: string }): Promise<void>;
  stop(): Promise<void>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  isUrgent: boolean;
}

export interface Notifications {
  requestPermission(): Promise<PermissionStatus>;
  show(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
}

export interface Haptics {
  vibrate(pattern: 'confirm' | 'alert'): void;
}

export type SpeechError = 'denied' | 'noSpeech' | 'unavailable' | 'failed';

export interface SpeechListener {
  onPartialTranscript(transcript: string): void;
  /** Exactly one of `onFinalTranscript` and `onError` ends a session. */
  onFinalTranscript(transcript: string): void;
  onError(error: SpeechError): void;
}

export interface SpeechSession {
  /** Stops recording; the final transcript follows. */
  finish(): void;
  /** Stops recording; no callback follows. */
  cancel(): void;
}

export interface SpeechRecognizer {
  listen(listener: SpeechListener): SpeechSession;
}

export type PhotoSource = 'camera' | 'library';
export type PhotoResult =
  | { status: 'captured'; temporaryUri: string; extension: 'jpg' | 'png' }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface Camera {
  requestPermission(): Promise<PermissionStatus>;
  /** Returns a resized photo in a temporary file. */
  capturePhoto(source: PhotoSource): Promise<PhotoResult>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  onProgress?: (fraction: number) => void;
}

/** The app's own files, in one flat directory. */
export interface FileStore {
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  readFile(fileName: string): Promise<Uint8Array>;
  importFile(temporaryUri: string, fileName: string): Promise<void>;
  hasFile(fileName: string): Promise<boolean>;
  /** Succeeds if the file is already absent. */
  removeFile(fileName: string): Promise<void>;
  /** Returns a URI for `Image` and `PdfViewer`. */
  getFileUri(fileName: string): Promise<string>;
  /** Returns the file in the form that this platform's `FormData` accepts. */
  getFormPart(fileName: string): Promise<unknown>;
  /** Returns the HTTP status. The file exists only after a complete 200 response. */
  downloadFile(request: DownloadRequest): Promise<number>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
  subject: string;
}

export type ShareChannel = 'sheet' | 'email';

export interface Sharing {
  shareFile(file: SharedFile, channel: ShareChannel): Promise<'shared' | 'cancelled'>;
}

export interface PushMessage {
  type: 'muster';
  projectId: string;
  musterId: string;
}

export interface PushChannel {
  /** Resolves to the device's push token. Rejects when push is unavailable. */
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface QrScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for each frame that holds a code, so one code can arrive many times. */
  onCode(text: string): void;
  onError(): void;
}

export interface BaseMapProps {
  /** The outer rings of the site's boundary. */
  rings: { lat: number; lng: number }[][];
  markers: { id: string; title: string; lat: number; lng: number; color: string }[];
  position: { lat: number; lng: number } | null;
  onMarkerPress(id: string): void;
}

export interface PdfViewerProps {
  uri: string;
  onError(): void;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, in no time zone. */
  value: string;
  onChange(value: string): void;
}

export interface DeviceServices {
  clock: Clock;
  storage: KeyValueStorage;
  keychain: Keychain;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  links: Links;
  location: LocationService;
  foregroundService: ForegroundService;
  notifications: Notifications;
  haptics: Haptics;
  speech: SpeechRecognizer;
  camera: Camera;
  files: FileStore;
  sharing: Sharing;
  push: PushChannel;
  /** Fills its parent. Mount it only after camera permission is granted. */
  QrScanner: ComponentType<QrScannerProps>;
  /** Fills its parent. Null in a build that has no base map. */
  BaseMap: ComponentType<BaseMapProps> | null;
  PdfViewer: ComponentType<PdfViewerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
