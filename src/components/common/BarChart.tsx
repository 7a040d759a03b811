import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/spacing';
import { formatNumber } from '@/domain/text';

import { AppText } from './AppText';
import { SectionTitle } from './Card';
import { Column } from './Stack';
import { Touchable } from './Touchable';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;

export interface Bar {
  label: string;
  value: number;
  isHighlighted?: boolean;
  onPress?(): void;
}

/** Renders nothing when no bar has a value or an action. */
export function BarChart({ title, bars }: { title?: string; bars: Bar[] }): ReactElement | null {
  if (bars.every(({ value, onPress }) => value === 0 && !onPress)) return null;
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <Column gap="sm">
      {title !== undefined && <SectionTitle title={title} />}
      <View style={styles.bars}>
        {bars.map(({ label, value, isHighlighted, onPress }, index) => {
          const Cell = onPress ? Touchable : View;
          const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT);
          return (
            <Cell
              key={index}
              accessible
              aria-label={`${label}: ${formatNumber(value)}`}
              {...(onPress && { onPress })}
              style={styles.cell}
            >
              <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {value === 0 ? '–' : formatNumber(value)}
              </AppText>
              <View style={[styles.bar, isHighlighted && styles.highlighted, { height }]} />
              <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {label}
              </AppText>
            </Cell>
          );
        })}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  bar: { width: '64%', borderRadius: RADIUS.chip, backgroundColor: COLORS.borderStrong },
  highlighted: { backgroundColor: COLORS.text },
});
