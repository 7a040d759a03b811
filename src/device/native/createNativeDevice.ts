import { Platform } from 'react-native';

import { systemClock } from '../systemClock';
import type { DeviceServices } from '../types';
import { BaseMap } from './BaseMap';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { keychain } from './keychain';
import { createLocationService } from './location';
import { createForegroundService, createNotifications } from './notifications';
import { PdfViewer } from './PdfViewer';
import { QrScanner } from './QrScanner';
import { sharing } from './sharing';
import { createSpeechRecognizer } from './speech';
import { createKeyValueStorage } from './storage';
import { haptics, lifecycle, links, unavailablePushChannel } from './system';

export function createNativeDevice(options: { hasGoogleMapsKey: boolean }): DeviceServices {
  return {
    clock: systemClock,
    storage: createKeyValueStorage(),
    keychain,
    connectivity: createConnectivity(),
    lifecycle,
    links,
    location: createLocationService(systemClock, lifecycle),
    foregroundService: createForegroundService(),
    notifications: createNotifications(),
    haptics,
    speech: createSpeechRecognizer(systemClock),
    camera,
    files,
    sharing,
    push: unavailablePushChannel,
    QrScanner,
    // Android crashes on mounting a map without a Google key.
    BaseMap: Platform.OS === 'ios' || options.hasGoogleMapsKey ? BaseMap : null,
    PdfViewer,
    DatePicker,
  };
}
