import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/spacing';
import { formatNumber } from '@/domain/text';
import { TONES, type Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Metric {
  label: string;
  value: string | number;
  tone?: Tone;
  onPress?(): void;
}

/** False inside a list whose records are still to download, where a figure would mislead. */
export const IsDataCompleteContext = createContext(true);

/** The strip of two to four figures above a list. */
export function SummaryMetrics({ metrics }: { metrics: Metric[] }): ReactElement {
  const isDataComplete = useContext(IsDataCompleteContext);
  return (
    <View style={styles.strip}>
      {metrics.map(({ label, value, tone, onPress }, index) => {
        const valueText = typeof value === 'number' ? formatNumber(value) : value;
        const Cell = onPress ? Touchable : View;
        return (
          <Cell
            key={label}
            accessible
            aria-label={`${label}: ${isDataComplete ? valueText : 'not downloaded yet'}`}
            {...(onPress && { onPress })}
            style={[styles.cell, index > 0 && styles.dividedCell]}
          >
            <AppText variant="overline" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
            <AppText
              variant="figure"
              color={tone && isDataComplete && value !== 0 ? TONES[tone].text : undefined}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {isDataComplete ? valueText : '–'}
            </AppText>
          </Cell>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingVertical: SPACING.sm, backgroundColor: COLORS.surface },
  cell: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: COLORS.border },
});
