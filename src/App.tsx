import { useEffect, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { ToastHost } from '@/components/overlay/toasts';
import { COLORS } from '@/constants/colors';
import type { DeviceServices } from '@/device/types';
import { AutoSignOutContext } from '@/hooks/useAutoSignOut';
import { DeviceContext, RuntimeContext } from '@/hooks/useRuntime';
import { SessionGate } from '@/navigation/SessionGate';
import { createAutoSignOutService } from '@/runtime/autoSignOutService';
import { createRuntime, type Runtime } from '@/runtime/createRuntime';
import { startRuntime } from '@/runtime/startRuntime';
import { LaunchScreen } from '@/screens/auth/LaunchScreen';
import type { ApiClient } from '@/services/api/apiClient';

function RuntimeGate({
  runtime,
  device,
}: {
  runtime: Runtime;
  device: DeviceServices;
}): ReactElement {
  const [autoSignOut] = useState(() => createAutoSignOutService(runtime, device));
  const [state, setState] = useState<'starting' | 'running' | 'failed'>('starting');
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const started = startRuntime(runtime);
    started.then(
      () => setState('running'),
      () => setState('failed'),
    );
    return () =>
      void started.then(
        (stopRuntime) => stopRuntime(),
        () => undefined,
      );
  }, [runtime, attemptCount]);

  useEffect(() => (state === 'running' ? autoSignOut.start() : undefined), [state, autoSignOut]);

  if (state === 'running') {
    return (
      <AutoSignOutContext value={autoSignOut}>
        <SessionGate />
      </AutoSignOutContext>
    );
  }
  const retryStart = (): void => setAttemptCount(attemptCount + 1);
  return <LaunchScreen onRetry={state === 'failed' ? retryStart : undefined} />;
}

interface Props {
  device: DeviceServices;
  apiClient: ApiClient;
}

export function App({ device, apiClient }: Props): ReactElement {
  const [runtime] = useState(() => createRuntime(device, apiClient));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <DeviceContext value={device}>
          <RuntimeContext value={runtime}>
            {/* Edge-to-edge Android does not resize the window, so both platforms use padding. */}
            <KeyboardAvoidingView behavior="padding" style={styles.root}>
              <ErrorBoundary>
                <RuntimeGate runtime={runtime} device={device} />
              </ErrorBoundary>
            </KeyboardAvoidingView>
          </RuntimeContext>
        </DeviceContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: COLORS.surface } });
