import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { COLORS } from '@/constants/colors';
import { TYPOGRAPHY } from '@/constants/typography';

interface Props extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: string;
}

const MUTED_VARIANTS = ['secondary', 'caption', 'overline'];

export function AppText({ variant = 'body', color, style, ...props }: Props): ReactElement {
  const defaultColor = MUTED_VARIANTS.includes(variant) ? COLORS.textSecondary : COLORS.text;
  return <Text {...props} style={[TYPOGRAPHY[variant], { color: color ?? defaultColor }, style]} />;
}
