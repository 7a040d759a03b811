import {
  launchCamera,
  launchImageLibrary,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import type { Camera } from '../types';
import { createPermissionRequest } from './permissionRequest';

const MAX_PHOTO_EDGE_PX = 1600;

const PHOTO_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_EDGE_PX,
  maxHeight: MAX_PHOTO_EDGE_PX,
  quality: 0.7,
  // These keep out HEIC and WebP, which the server does not accept.
  assetRepresentationMode: 'compatible',
  restrictMimeTypes: ['image/jpeg', 'image/png'],
};
const EXTENSIONS: Record<string, 'jpg' | 'png'> = {
  'image/jpeg': 'jpg',
  'image/jpg': 'jpg',
  'image/png': 'png',
};

const requestPermission = createPermissionRequest(
  () => VisionCamera.cameraPermissionStatus === 'authorized',
  () => VisionCamera.requestCameraPermission(),
);

export const camera: Camera = {
  requestPermission,
  async capturePhoto(source) {
    // On Android the picker fails unless the permission that the manifest declares is granted.
    if (source === 'camera' && (await requestPermission()) === 'denied')
      return { status: 'denied' };
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launchPicker(PHOTO_OPTIONS);
    if (didCancel) return { status: 'cancelled' };
    if (errorCode === 'permission') return { status: 'denied' };

    const { uri, type = '' } = assets?.[0] ?? {};
    const extension = EXTENSIONS[type];
    if (!uri || !extension) throw new Error(`the picker returned error ${errorCode}, type ${type}`);
    return { status: 'captured', temporaryUri: uri, extension };
  },
};
