import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { COLORS } from '@/constants/colors';

import type { PdfViewerProps } from '../types';

export function PdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.viewer} />;
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: COLORS.background } });
