import { CommonActions, useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { ButtonProps } from '@/components/common/Button';
import { Column, Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { useModals } from '@/components/overlay/ModalHost';
import { showStorageErrorToast } from '@/components/overlay/toasts';
import { COLORS } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/spacing';
import { formatMusterTitle, getCheckInStatus, isStored, type Muster } from '@/domain/musters';
import { usePosition } from '@/hooks/usePosition';
import { useRuntime } from '@/hooks/useRuntime';
import { usePermission, useUser } from '@/hooks/useSession';
import { useDateFormats } from '@/hooks/useTime';
import type { OutboxItem } from '@/services/outbox/outboxItem';
import { TONES, type Tone } from '@/theme/tones';

import { CHECK_IN_APPEARANCES } from '../checkInAppearance';
import { useCheckInActions, useMusterPoints } from '../useCheckInActions';
import { useActiveMuster, useOwnCheckIn, useRejectedStart } from '../useMuster';

const NOT_ALERTED = {
  tone: 'yellow',
  icon: TriangleAlert,
  title: 'Nobody has been alerted',
  message: 'Use the site alarm',
} as const;

interface FrameProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
  /** The route that a press on the text opens. */
  routeName: 'musterHeadcount' | 'musterCheckIn' | 'outbox';
  musterId?: string;
  children: ReactNode;
}

function BannerFrame({ tone, icon: Icon, title, message, ...props }: FrameProps): ReactElement {
  const navigation = useNavigation();
  const { solid, onSolid } = TONES[tone];
  return (
    <Row role="alert" aria-live="assertive" style={[styles.banner, { backgroundColor: solid }]}>
      <Touchable
        aria-label={`${title}. ${message}`}
        onPress={() =>
          navigation.dispatch(CommonActions.navigate(props.routeName, { id: props.musterId }))
        }
        style={styles.summary}
      >
        <Icon color={onSolid} size={24} />
        <Column gap="none" isFlexible>
          <AppText variant="strong" color={onSolid}>
            {title}
          </AppText>
          <AppText variant="secondary" color={onSolid}>
            {message}
          </AppText>
        </Column>
      </Touchable>
      {props.children}
    </Row>
  );
}

function BannerButton({ label, accessibilityLabel = label, onPress }: ButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <AppText variant="strong">{label}</AppText>
    </Touchable>
  );
}

/** Uses the position if the phone already has one, and never waits for it. */
function CheckInButton({ muster }: { muster: Muster }): ReactElement {
  const userId = useUser().id;
  const { fix } = usePosition();
  const [nearestPoint] = useMusterPoints(fix);
  const { checkIn } = useCheckInActions(muster);
  const location = fix && { musterPointId: nearestPoint?.id, lat: fix.lat, lng: fix.lng };
  return (
    <BannerButton
      label="Check in"
      accessibilityLabel="Check in to the muster"
      onPress={() => checkIn({ userId, ...location })}
    />
  );
}

function ActiveBanner({ muster }: { muster: Muster }): ReactElement {
  const navigation = useNavigation();
  const { formatTime, formatDay, formatDateTime } = useDateFormats();
  const routeName = usePermission('musters:read') ? 'musterHeadcount' : 'musterCheckIn';
  const checkIn = useOwnCheckIn(muster);
  const appearance = checkIn && CHECK_IN_APPEARANCES[getCheckInStatus(checkIn)];
  const formatCallTime = formatDay(muster.calledAt) === 'Today' ? formatTime : formatDateTime;
  const alert: Pick<FrameProps, 'tone' | 'icon' | 'title' | 'message'> = {
    // A green banner could be read as the all clear.
    tone: appearance?.tone === 'green' ? 'neutral' : (appearance?.tone ?? 'red'),
    icon: appearance?.icon ?? Siren,
    title: formatMusterTitle(muster),
    message: appearance?.title ?? `Called ${formatCallTime(muster.calledAt)}`,
  };
  return (
    <BannerFrame
      {...(isStored(muster) ? alert : NOT_ALERTED)}
      routeName={routeName}
      musterId={muster.id}
    >
      {checkIn ? (
        <BannerButton
          label="Details"
          accessibilityLabel="Details of your check-in"
          onPress={() => navigation.dispatch(CommonActions.navigate('musterCheckIn'))}
        />
      ) : (
        <CheckInButton muster={muster} />
      )}
    </BannerFrame>
  );
}

function RejectedStartBanner({ item }: { item: OutboxItem }): ReactElement {
  const { outboxService } = useRuntime();
  const { confirm } = useModals();
  const { formatDateTime } = useDateFormats();

  async function confirmStart(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Is the muster still needed?',
      message: `Your call (${formatDateTime(item.createdAt)}) was not sent. Confirming alerts everyone now. If it is over, discard it in the Outbox.`,
      confirmLabel: 'Confirm',
      isDestructive: true,
    });
    if (isConfirmed) await outboxService.retryItem(item).catch(showStorageErrorToast);
  }

  return (
    <BannerFrame {...NOT_ALERTED} routeName="outbox">
      <BannerButton label="Call again" onPress={confirmStart} />
    </BannerFrame>
  );
}

/** Shown under the sync bar, on every screen. */
export function MusterBanner(): ReactElement | null {
  const muster = useActiveMuster();
  const rejectedStart = useRejectedStart();
  if (muster) return <ActiveBanner muster={muster} />;
  return rejectedStart ? <RejectedStartBanner item={rejectedStart} /> : null;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  summary: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  button: {
    minHeight: SIZES.button,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.surface,
  },
});
