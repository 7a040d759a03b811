import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card, ListCard } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckMark';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { FieldFrame } from '@/components/form/Field';
import { formatDistance, getDistanceM } from '@/domain/geo';
import { getCheckInStatus, MUSTER_TYPE_LABELS, type CheckIn } from '@/domain/musters';
import { joinParts } from '@/domain/text';
import { useRecord } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useSession';
import { useDateFormats } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

import { CHECK_IN_APPEARANCES } from './checkInAppearance';
import { RecentEndNotice } from './components/RecentEndNotice';
import { useCheckInActions } from './useCheckInActions';
import { useActiveMuster, useOwnCheckIn } from './useMuster';
import { usePointSelection } from './usePointSelection';

const NOT_CHECKED_IN = {
  tone: 'red',
  icon: Siren,
  title: 'You are not checked in',
  message: 'Go to a muster point, then check in. It works without signal.',
} as const;
const NO_MUSTER = {
  tone: 'neutral',
  icon: Siren,
  title: 'No muster on this phone',
  message: 'Heard the siren? Check in anyway. It counts once the muster reaches the server.',
} as const;

function StatusCard(props: { checkIn: CheckIn | undefined; hasMuster: boolean }): ReactElement {
  const { checkIn, hasMuster } = props;
  const { formatTime } = useDateFormats();
  const point = useRecord('muster-points', checkIn?.musterPointId);
  const initialAppearance = hasMuster ? NOT_CHECKED_IN : NO_MUSTER;
  const { tone, icon, title, message } = checkIn
    ? CHECK_IN_APPEARANCES[getCheckInStatus(checkIn)]
    : initialAppearance;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={56} isSolid />
        <Column gap="none" isFlexible>
          <AppText role="heading" variant="header">
            {title}
          </AppText>
          {checkIn && (
            <AppText variant="secondary">{joinParts(formatTime(checkIn.at), point?.name)}</AppText>
          )}
        </Column>
      </Row>
      <AppText>{message}</AppText>
    </Card>
  );
}

export function CheckInScreen({ params }: RouteProps<'musterCheckIn'>): ReactElement {
  const userId = useUser().id;
  const muster = useActiveMuster();
  const ownCheckIn = useOwnCheckIn(muster);
  const { checkIn } = useCheckInActions(muster);
  const selection = usePointSelection(params, ownCheckIn?.musterPointId);
  const { points, point, fix } = selection;
  const isRepeat =
    ownCheckIn !== undefined && point?.id === (ownCheckIn.musterPointId ?? undefined);
  const firstLabel = point ? `Check in at ${point.name}` : 'Check in now';

  return (
    <Screen
      title="Muster check-in"
      subtitle={muster && MUSTER_TYPE_LABELS[muster.musterType]}
      footer={
        <Button
          variant={isRepeat ? 'secondary' : 'danger'}
          label={isRepeat ? 'Check in again' : firstLabel}
          onPress={() =>
            checkIn({ userId, musterPointId: point?.id, lat: fix?.lat, lng: fix?.lng })
          }
        />
      }
    >
      {!muster && <RecentEndNotice />}
      <StatusCard checkIn={ownCheckIn} hasMuster={muster !== undefined} />
      {points.length > 0 && (
        <FieldFrame
          label="Muster point"
          isHeard={selection.isHeard}
          hint={
            fix
              ? 'Distances are approximate, in a straight line.'
              : 'This phone has no position. Pick your point, or check in without one.'
          }
        >
          <ListCard>
            {points.map((option) => (
              <ListRow
                key={option.id}
                title={option.name}
                subtitle={joinParts(
                  option.locationDescription,
                  fix && formatDistance(getDistanceM(fix, option)),
                )}
                leading={<IconTile icon={MapPin} tone="green" />}
                trailing={<CheckMark isChecked={option === point} />}
                isChecked={option === point}
                onPress={() => selection.selectPoint(option.id)}
              />
            ))}
          </ListCard>
        </FieldFrame>
      )}
    </Screen>
  );
}
