import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { useRuntime } from '@/hooks/useRuntime';

import { AuthLayout } from './components/AuthLayout';
import { SignInForm } from './components/SignInForm';

export function SignInScreen(): ReactElement {
  const unsentCount = useStore(
    useRuntime().outbox,
    ({ items }) => items.filter((item) => item.state !== 'sent').length,
  );
  return (
    <AuthLayout title="Putlog" subtitle="Scaffold work, with or without signal">
      <SignInForm />
      <AppText variant="secondary" style={styles.note}>
        Your employer issues your account.
      </AppText>
      {unsentCount > 0 && (
        <Notice
          icon={CloudUpload}
          title={`${unsentCount} waiting to send`}
          message="Work saved before logging out is still on this phone. Keep Putlog installed."
        />
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
