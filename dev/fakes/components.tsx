import { useEffect, type ComponentType, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

import type { BaseMapProps, DatePickerProps, PdfViewerProps, QrScannerProps } from '@/device/types';

import type { FakeCamera } from './sensors';

export function createFakeQrScanner(camera: FakeCamera): ComponentType<QrScannerProps> {
  return function FakeQrScanner({ isActive, isTorchOn, onCode }) {
    useEffect(() => (isActive ? camera.codes.subscribe(onCode) : undefined), [isActive, onCode]);
    const backgroundColor = isTorchOn ? '#55606F' : '#222833';
    return <View aria-label="Camera view" style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
  };
}

export function FakeBaseMap({ markers, onMarkerPress }: BaseMapProps): ReactElement {
  return (
    <View aria-label="Base map" style={[StyleSheet.absoluteFill, styles.baseMap]}>
      <Text>A phone shows its own map here.</Text>
      {markers.map(({ id, title, color }) => (
        <Pressable key={id} role="button" onPress={() => onMarkerPress(id)}>
          <Text style={{ color }}>{title}</Text>
        </Pressable>
      ))}
    </View>
  );
}

export function FakePdfViewer({ uri }: PdfViewerProps): ReactElement {
  return <View aria-label="PDF document" testID={uri} />;
}

export function FakeDatePicker({ mode, value, onChange }: DatePickerProps): ReactElement {
  return <TextInput aria-label={`${mode} picker`} value={value} onChangeText={onChange} />;
}

const styles = StyleSheet.create({
  baseMap: { alignItems: 'center', justifyContent: 'center', gap: 12, backgroundColor: '#DDE8D8' },
});
