import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: COLORS.primary, border: COLORS.primary, text: COLORS.textInverse },
  secondary: { fill: COLORS.surface, border: COLORS.borderStrong, text: COLORS.text },
  danger: { fill: COLORS.tagRed, border: COLORS.tagRed, text: COLORS.textInverse },
  link: { fill: 'transparent', border: 'transparent', text: COLORS.brand },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Needed when several buttons on a screen share a label. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares a row's width with its siblings. */
  isFlexible?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon: Icon, isLoading = false } = props;
  const { fill, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={props.isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        props.isFlexible && styles.flexible,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      {isLoading ? <ActivityIndicator color={text} /> : Icon && <Icon color={text} size={20} />}
      <AppText variant="strong" color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  flexible: { flex: 1, alignSelf: 'stretch', paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
