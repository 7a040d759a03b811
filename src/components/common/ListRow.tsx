import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { Column } from './Stack';
import { Touchable } from './Touchable';

/** One element for every render, so that React skips its SVG. */
const CHEVRON = <ChevronRight color={COLORS.textSecondary} size={20} />;

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It must not be pressable if the row is. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Makes a pressable row a checkbox. */
  isChecked?: boolean;
}

export function ListRow(props: Props): ReactElement {
  const { title, subtitle, leading, trailing, onPress, isChecked } = props;
  const content = (
    <>
      {leading}
      <Column gap="none" isFlexible>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing ?? (onPress && CHEVRON)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** A labelled value, for a `ListCard`. The value is never truncated. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.detailRow}>
      <AppText variant="secondary">{label}</AppText>
      <AppText>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: COLORS.surface,
  },
  detailRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
