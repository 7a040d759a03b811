import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Stack';
import { COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/spacing';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Props extends ConfirmOptions {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmDialog(props: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onAnswer } = props;
  return (
    <Column role="alertdialog" aria-modal aria-label={title} gap="xl" style={styles.dialog}>
      <Column gap="sm">
        <AppText role="heading" variant="header">
          {title}
        </AppText>
        <AppText color={COLORS.textSecondary}>{message}</AppText>
      </Column>
      <Column gap="sm">
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
        />
        <Button variant="secondary" label={cancelLabel} onPress={() => onAnswer(false)} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  dialog: {
    marginVertical: 'auto',
    marginHorizontal: SPACING.xxl,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: COLORS.surface,
  },
});
