import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
  trackColor?: string;
  height?: number;
}

export function ProgressBar(props: Props): ReactElement {
  const { label, fraction, color = COLORS.text, trackColor = COLORS.border, height = 4 } = props;
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: trackColor }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: RADIUS.pill },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
