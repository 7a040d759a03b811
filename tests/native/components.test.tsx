import { fireEvent, render, screen } from '@testing-library/react-native';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { BaseMap } from '@/device/native/BaseMap';
import { DatePicker } from '@/device/native/DatePicker';
import { PdfViewer } from '@/device/native/PdfViewer';
import { QrScanner } from '@/device/native/QrScanner';

jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polygon: 'Polygon',
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: () => ({ hasTorch: false }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function scanCodes(...texts: (string | undefined)[]) {
  const onCode = jest.fn();
  render(<QrScanner isActive isTorchOn onCode={onCode} onError={jest.fn()} />);
  const [{ onBarcodeScanned }] = jest.mocked(useBarcodeScannerOutput).mock.lastCall!;
  onBarcodeScanned(texts.map((rawValue) => ({ rawValue })) as never);
  return onCode.mock.calls.flat();
}

test('one QR code is reported', () => {
  expect(scanCodes('T-1042')).toEqual(['T-1042']);
});

test.each([[[]], [[undefined]], [['T-1042', 'T-0877']]])('codes %j report nothing', (texts) => {
  expect(scanCodes(...texts)).toEqual([]);
});

test('a camera without a torch is given no torch mode', () => {
  scanCodes();

  expect(screen.root.props.torchMode).toBeUndefined();
});

test.each([
  ['date', '2027-03-28'],
  ['time', '02:30'],
] as const)('the %s picker returns the value %s unchanged', (mode, value) => {
  const onChange = jest.fn();
  render(<DatePicker mode={mode} value={value} onChange={onChange} />);

  fireEvent(screen.root, 'dateChange', screen.root.props.date);

  expect(onChange).toHaveBeenCalledWith(value);
});

test('the PDF viewer opens the local file', () => {
  render(<PdfViewer uri="file:///a.pdf" onError={jest.fn()} />);

  expect(screen.root.props.source).toEqual({ uri: 'file:///a.pdf' });
});

test('the base map opens centred on the boundary', () => {
  const ring = [
    { lat: 10, lng: 20 },
    { lat: 12, lng: 26 },
  ];

  render(<BaseMap rings={[ring]} markers={[]} position={null} onMarkerPress={jest.fn()} />);

  expect(screen.root.props.initialRegion).toMatchObject({ latitude: 11, longitude: 23 });
});
