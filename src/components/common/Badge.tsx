import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/spacing';
import { TONES, type Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Row } from './Stack';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactElement {
  const { tint, text } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint }]}>
      {Icon && <Icon color={text} size={14} />}
      <AppText variant="caption" color={text} numberOfLines={1}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.chip },
});
