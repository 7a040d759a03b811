import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/spacing';
import type { LoadState } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';

import { EmptyState } from './EmptyState';
import { Column, Row } from './Stack';

export function Skeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <View style={[styles.block, styles.tile]} />
          <Column gap="sm" isFlexible>
            <View style={[styles.block, styles.longLine]} />
            <View style={[styles.block, styles.shortLine]} />
          </Column>
        </Row>
      ))}
    </View>
  );
}

interface Props {
  state: Exclude<LoadState, 'ready'>;
  /** By default, pulls the project. */
  onRetry?(): void;
}

/** What a screen shows in place of data that is not on the phone yet. */
export function LoadStateView({ state, onRetry }: Props): ReactElement {
  const { puller } = useRuntime();
  if (state === 'loading') return <Skeleton />;
  if (state === 'offline') {
    return (
      <EmptyState
        icon={CloudOff}
        tone="yellow"
        title="Not on this phone yet"
        message="It downloads by itself when you have signal. After that it works offline."
      />
    );
  }
  return (
    <EmptyState
      icon={CloudAlert}
      tone="red"
      title="Could not download this"
      message="The server did not answer. Your own work is safe on this phone."
      action={{ label: 'Try again', onPress: onRetry ?? puller.pull }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { backgroundColor: COLORS.surface },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  block: { borderRadius: RADIUS.chip, backgroundColor: COLORS.border },
  tile: { width: SIZES.iconTile, height: SIZES.iconTile, borderRadius: RADIUS.input },
  longLine: { width: '70%', height: 14 },
  shortLine: { width: '45%', height: 12 },
});
