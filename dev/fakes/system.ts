import type {
  AppLifecycle,
  Connectivity,
  ForegroundService,
  Haptics,
  Links,
  LocalNotification,
  Notifications,
  PermissionStatus,
  PushChannel,
  PushMessage,
  ShareChannel,
  SharedFile,
  Sharing,
  Unsubscribe,
} from '@/device/types';

import { Emitter } from './Emitter';

export class FakeConnectivity implements Connectivity {
  isConnected = true;
  private readonly changes = new Emitter<boolean>();

  subscribe = (listener: (isConnected: boolean) => void): Unsubscribe => {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  };

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }
}

export class FakeLifecycle extends Emitter<boolean> implements AppLifecycle {
  setForeground(isForeground: boolean): void {
    this.emit(isForeground);
  }
}

export class FakeLinks extends Emitter<string> implements Links {
  initialUrl: string | null = null;
  /** URLs that the app opened in other apps. */
  readonly openedUrls: string[] = [];

  getInitialUrl = async (): Promise<string | null> => this.initialUrl;
  openUrl = async (url: string): Promise<void> => void this.openedUrls.push(url);
  openSettings = (): Promise<void> => this.openUrl('app-settings:');
}

export class FakeForegroundService implements ForegroundService {
  isRunning = false;

  start = async (): Promise<void> => void (this.isRunning = true);
  stop = async (): Promise<void> => void (this.isRunning = false);
}

export class FakeNotifications extends Emitter<LocalNotification> implements Notifications {
  permission: PermissionStatus = 'granted';
  shown: LocalNotification[] = [];

  requestPermission = async (): Promise<PermissionStatus> => this.permission;

  show = async (notification: LocalNotification): Promise<void> => {
    this.shown = [...this.shown.filter(({ id }) => id !== notification.id), notification];
    this.emit(notification);
  };

  cancel = async (cancelledId: string): Promise<void> => {
    this.shown = this.shown.filter(({ id }) => id !== cancelledId);
  };
}

export class FakeHaptics implements Haptics {
  readonly patterns: string[] = [];

  vibrate = (pattern: string): void => void this.patterns.push(pattern);
}

type Share = SharedFile & { channel: ShareChannel };

export class FakeSharing extends Emitter<Share> implements Sharing {
  readonly shares: Share[] = [];

  shareFile = async (file: SharedFile, channel: ShareChannel): Promise<'shared'> => {
    this.shares.push({ ...file, channel });
    this.emit({ ...file, channel });
    return 'shared';
  };
}

export class FakePushChannel extends Emitter<PushMessage> implements PushChannel {
  register = async (): Promise<string> => 'fake-push-token';
  onMessage = this.subscribe;
}
