import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { COLORS } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/spacing';
import { useOpenSignIn, useRecordTimeFormat } from '@/hooks/useAttendance';
import { useLoadState } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { usePermission, useUser } from '@/hooks/useSession';

/** Whether the user is signed in to the site. It opens their sign-in or sign-out. */
export function OwnAttendanceLine(): ReactElement | null {
  const { openRoute } = useRouter();
  const signIn = useOpenSignIn(useUser().id);
  const formatRecordTime = useRecordTimeFormat();
  const isReady = useLoadState('attendance-records') === 'ready';
  if (!usePermission('attendance:self')) return null;

  const signedOutLabel = isReady ? 'Not signed in' : 'Sign in to site';
  return (
    <Touchable onPress={() => openRoute(signIn ? 'selfSignOut' : 'selfSignIn')} style={styles.line}>
      <View style={[styles.dot, signIn && styles.signedInDot]} />
      <AppText variant="secondary" numberOfLines={2} style={styles.label}>
        {signIn ? `Signed in since ${formatRecordTime(signIn.at)}` : signedOutLabel}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: COLORS.textSecondary,
  },
  signedInDot: { borderColor: COLORS.tagGreen, backgroundColor: COLORS.tagGreen },
  label: { flexShrink: 1 },
});
