import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: LucideIcon;
  /** Shows a caret, for a chip that opens a list of options. */
  hasMenu?: boolean;
}

export function Chip({ label, onPress, isSelected, icon: Icon, hasMenu }: Props): ReactElement {
  const color = isSelected ? COLORS.textInverse : COLORS.text;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {Icon && <Icon color={color} size={SIZES.smallIcon} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {hasMenu && <ChevronDown color={color} size={SIZES.smallIcon} />}
    </Touchable>
  );
}

/** Scrolls sideways to the screen's edges, inside a parent with the standard padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
