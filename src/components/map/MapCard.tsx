import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADIUS, SHADOWS, SPACING } from '@/constants/spacing';

/** The white card under a map. It scrolls once it needs more than its share of the screen. */
export function MapCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.card}>
      <ScrollView>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxHeight: '44%',
    marginTop: -SPACING.md,
    paddingTop: SPACING.sm,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.floating,
  },
});
