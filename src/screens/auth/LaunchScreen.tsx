import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/common/BrandMark';
import { EmptyState } from '@/components/common/EmptyState';

/** Continues the native launch screen while stored data loads. `onRetry` is set if that failed. */
export function LaunchScreen({ onRetry }: { onRetry?(): void }): ReactElement {
  if (onRetry) {
    return (
      <EmptyState
        icon={HardDrive}
        tone="red"
        title="Putlog could not open its saved data"
        message="Nothing has been deleted. Free up some space or restart the phone, then try again."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <View accessible aria-label="Opening Putlog" style={styles.screen}>
      <BrandMark size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
