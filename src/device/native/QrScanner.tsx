import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { QrScannerProps } from '../types';

/** A new array on each render would rebuild the camera session. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function QrScanner(props: QrScannerProps): ReactElement | null {
  const { isActive, isTorchOn, onCode, onError } = props;
  const device = useCameraDevice('back');
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onError,
    onBarcodeScanned(barcodes) {
      // With two codes in view, either could be the wrong tag, so neither is reported.
      const [barcode] = barcodes;
      if (barcodes.length === 1 && barcode?.rawValue) onCode(barcode.rawValue);
    },
  });
  if (!device) return null;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[output]}
      torchMode={device.hasTorch && isActive ? torchMode : undefined}
      onError={onError}
    />
  );
}
