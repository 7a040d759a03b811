import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import { camera } from '@/device/native/camera';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn(async () => true) },
}));

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(VisionCamera, { cameraPermissionStatus: 'authorized' });
});

test('a photo returns its temporary file and extension', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ assets: [{ uri: 'file:///a', type: 'image/jpg' }] });

  const result = await camera.capturePhoto('camera');

  expect(result).toEqual({ status: 'captured', temporaryUri: 'file:///a', extension: 'jpg' });
});

test('a denied permission opens no camera', async () => {
  Object.assign(VisionCamera, { cameraPermissionStatus: 'denied' });

  expect(await camera.capturePhoto('camera')).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('closing the picker is a cancellation', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await camera.capturePhoto('library')).toEqual({ status: 'cancelled' });
});

test.each([[[]], [[{ uri: 'file:///a', type: 'image/gif' }]]])(
  'assets %j reject',
  async (assets) => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets });

    await expect(camera.capturePhoto('library')).rejects.toThrow('the picker returned');
  },
);
