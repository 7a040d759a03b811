import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { Notice, type NoticeProps } from '@/components/common/Notice';
import { Column, Row } from '@/components/common/Stack';
import {
  listAttendanceFlags,
  MAX_SHIFT_MS,
  type AttendanceFlag,
  type AttendanceRecord,
} from '@/domain/attendance';
import { joinParts } from '@/domain/text';
import { formatDuration, HOUR_MS } from '@/domain/time';
import { useLatestAttendance, usePresenceFormat } from '@/hooks/useAttendance';
import { useSendState } from '@/hooks/useOutbox';
import { useLoadState, usePersonNames } from '@/hooks/useRecords';
import { useNow } from '@/hooks/useTime';

import { FLAG_APPEARANCE } from './AttendanceFlagBadge';

const FLAG_TEXTS: Record<AttendanceFlag, Pick<NoticeProps, 'title' | 'message'>> = {
  notFit: { title: 'Not fit for work', message: 'Supervisors can see this in Attendance.' },
  forgotten: {
    title: 'No sign-out',
    message: `This sign-in is over ${MAX_SHIFT_MS / HOUR_MS} hours old, and still counts in a muster.`,
  },
  outside: {
    title: 'Signed in outside the site boundary',
    message: 'It is saved, and marked for supervisors.',
  },
};

function useRecordDetail(latest: AttendanceRecord | undefined): string {
  const getName = usePersonNames();
  const isWaiting = useSendState('attendance-records', latest?.id) === 'waiting';
  if (!latest) return '';
  return joinParts(
    latest.type === 'in' && latest.fitForWork && 'Fit for work',
    latest.auto && 'Automatic, on leaving the site',
    latest.recordedBy !== latest.userId && `Recorded by ${getName(latest.recordedBy)}`,
    isWaiting && 'Waiting to send',
  );
}

/** Whether a person is on site and since when, with a warning for each flag. */
export function PresenceSummary({ userId }: { userId: string }): ReactElement {
  const latest = useLatestAttendance().get(userId);
  const nowMs = useNow();
  const formatPresence = usePresenceFormat();
  const detail = useRecordDetail(latest);
  const isKnown = useLoadState('attendance-records') === 'ready' || latest !== undefined;
  const flags = latest ? listAttendanceFlags(latest, nowMs) : [];
  const isOnSite = latest?.type === 'in';
  return (
    <>
      <Row gap="md">
        <IconTile icon={isOnSite ? MapPinCheck : MapPin} tone={isOnSite ? 'green' : 'neutral'} />
        <Column gap="none" isFlexible>
          <AppText variant="strong">
            {isKnown ? formatPresence(latest) : 'Attendance is not downloaded yet'}
          </AppText>
          {detail !== '' && <AppText variant="secondary">{detail}</AppText>}
        </Column>
        {isOnSite && !flags.includes('forgotten') && (
          <AppText variant="header">{formatDuration(nowMs - Date.parse(latest.at))}</AppText>
        )}
      </Row>
      {flags.map((flag) => (
        <Notice key={flag} {...FLAG_APPEARANCE[flag]} {...FLAG_TEXTS[flag]} />
      ))}
    </>
  );
}
