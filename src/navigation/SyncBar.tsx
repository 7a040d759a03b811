import { useNavigation, CommonActions } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { COLORS } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/spacing';
import { useCacheUpdatedAt } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useSyncSummary, type SyncSummary } from '@/hooks/useSyncSummary';
import { useDateFormats } from '@/hooks/useTime';
import { TONES } from '@/theme/tones';

function getAppearance(summary: SyncSummary): { icon: LucideIcon; tint: string; text: string } {
  if (summary.attentionCount > 0 || summary.isSessionExpired) {
    return { ...TONES.red, icon: CircleAlert };
  }
  if (!summary.isConnected) return { ...TONES.yellow, icon: CloudOff };
  if (summary.unsentCount > 0) return { ...TONES.yellow, icon: CloudUpload };
  return { icon: CloudCheck, tint: COLORS.surface, text: COLORS.textSecondary };
}

function useStatusText(summary: SyncSummary): string {
  const updatedAt = useCacheUpdatedAt();
  const hasPullError = useStore(useRuntime().status, (state) => state.pullErrorCode !== null);
  const { formatTime, formatDay } = useDateFormats();
  if (summary.isSessionExpired) return 'Password needed';
  if (summary.attentionCount > 0) return `${summary.attentionCount} to fix`;
  if (!summary.isConnected) return 'No signal';
  if (hasPullError) return 'Server unreachable';
  if (summary.isClockWrong) return 'Phone clock is wrong';
  if (updatedAt === null) return 'Downloading';
  const day = formatDay(updatedAt);
  return `Updated ${day === 'Today' ? formatTime(updatedAt) : day}`;
}

/** Shows what is still waiting to send, at the top of every screen. */
export function SyncBar(): ReactElement {
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top;
  const summary = useSyncSummary();
  const statusText = useStatusText(summary);
  const { icon: Icon, tint, text } = getAppearance(summary);
  const hasUnsent = summary.unsentCount > 0;
  const countText = hasUnsent ? `${summary.unsentCount} waiting to send` : 'All sent';
  return (
    <View style={{ paddingTop, backgroundColor: tint }}>
      <Touchable
        aria-label={`Outbox: ${countText}. ${statusText}`}
        onPress={() => navigation.dispatch(CommonActions.navigate('outbox'))}
        style={styles.bar}
      >
        <Icon color={Icon === CloudCheck ? COLORS.tagGreen : text} size={18} />
        <AppText variant={hasUnsent ? 'label' : 'secondary'} color={text}>
          {countText}
        </AppText>
        <AppText variant="secondary" color={text} numberOfLines={2} style={styles.status}>
          {statusText}
        </AppText>
        <ChevronRight color={text} size={SIZES.smallIcon} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  status: { flex: 1, textAlign: 'right' },
});
