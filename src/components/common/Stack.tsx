import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/spacing';

interface Props extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

/** Children from top to bottom. */
export function Column({ gap = 'md', isFlexible, style, ...props }: Props): ReactElement {
  const gapStyle = gap !== 'none' && { gap: SPACING[gap] };
  return <View {...props} style={[gapStyle, isFlexible && styles.flexible, style]} />;
}

/** Children from left to right, centred vertically. */
export function Row({
  isWrapping,
  style,
  ...props
}: Props & { isWrapping?: boolean }): ReactElement {
  return <Column gap="sm" {...props} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
