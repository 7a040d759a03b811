import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import type { Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Stack';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress(): void } | false;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs">
        <AppText role="heading" variant="header" style={styles.text}>
          {title}
        </AppText>
        <AppText color={COLORS.textSecondary} style={styles.text}>
          {message}
        </AppText>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxxl,
  },
  action: { minWidth: 180 },
  text: { textAlign: 'center' },
});
