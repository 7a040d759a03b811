import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Stack';
import { COLORS } from '@/constants/colors';
import { RADIUS, SHADOWS, SIZES, SPACING } from '@/constants/spacing';

export function showSuccessToast(title: string, message?: string): void {
  Toast.show({ type: 'success', text1: title, text2: message, visibilityTime: 2500 });
}

export function showErrorToast(title: string, message?: string): void {
  Toast.show({ type: 'error', text1: title, text2: message, visibilityTime: 5000 });
}

export function showSavedToast(): void {
  showSuccessToast('Saved on device');
}

export function showStorageErrorToast(): void {
  showErrorToast('Not saved', 'This phone could not store it. Free up some space and try again.');
}

function ToastCard({ type, text1, text2, isVisible }: ToastConfigParams<unknown>): ReactElement {
  const isError = type === 'error';
  const Icon = isError ? CircleAlert : CircleCheck;
  return (
    <Row role="alert" aria-hidden={!isVisible} gap="md" style={styles.card}>
      <Icon color={isError ? COLORS.tagRed : COLORS.tagGreen} size={SIZES.icon} />
      <Column gap="none" style={styles.text}>
        <AppText variant="strong">{text1}</AppText>
        {text2 ? <AppText variant="secondary">{text2}</AppText> : null}
      </Column>
    </Row>
  );
}

const TOAST_CONFIG = { success: ToastCard, error: ToastCard };

/** Toasts appear under the sync bar, so that they never cover it. */
export function ToastHost(): ReactElement {
  const topOffset = useSafeAreaInsets().top + SIZES.touchTarget + SPACING.xs;
  return <Toast config={TOAST_CONFIG} topOffset={topOffset} />;
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '90%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.floating,
  },
  text: { flexShrink: 1 },
});
