import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { ListCard } from '@/components/common/Card';
import { TextTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SendStateBadge } from '@/components/common/SendState';
import { SignatureImage } from '@/components/common/SignatureImage';
import { SheetBody } from '@/components/overlay/BottomSheet';
import { useModals } from '@/components/overlay/ModalHost';
import {
  isSignOutForgotten,
  type AttendanceDay,
  type AttendanceRecord,
  type AttendanceShift,
} from '@/domain/attendance';
import { joinParts } from '@/domain/text';
import { formatDate, formatDuration } from '@/domain/time';
import { usePersonNames } from '@/hooks/useRecords';
import { useDateFormats, useNow } from '@/hooks/useTime';

function listDayRecords({ shifts }: AttendanceDay): AttendanceRecord[] {
  return shifts.flatMap(({ signIn, signOut }) => (signOut ? [signIn, signOut] : [signIn]));
}

function describePlace({ insideBoundary }: AttendanceRecord): string {
  if (insideBoundary === null) return 'No position';
  return insideBoundary ? 'Inside the boundary' : 'Outside the boundary';
}

function RecordRow({ record }: { record: AttendanceRecord }): ReactElement {
  const { formatDateTime } = useDateFormats();
  const getName = usePersonNames();
  const { type, at, auto, fitForWork, signatureUri, recordedBy, userId } = record;
  return (
    <ListRow
      title={joinParts(type === 'in' ? 'In' : 'Out', formatDateTime(at))}
      subtitle={joinParts(
        auto && 'Automatic',
        fitForWork !== null && (fitForWork ? 'Fit' : 'Not fit'),
        describePlace(record),
        recordedBy !== userId && `by ${getName(recordedBy)}`,
      )}
      trailing={
        <SendStateBadge entity="attendance-records" id={record.id}>
          {signatureUri && <SignatureImage mediaKey={signatureUri} height={36} />}
        </SendStateBadge>
      }
    />
  );
}

/** One day of a person's history. It opens that day's records. */
export function AttendanceDayRow({ day }: { day: AttendanceDay }): ReactElement {
  const { openSheet } = useModals();
  const { formatTime } = useDateFormats();
  const nowMs = useNow();
  const title = formatDate(day.id, 'dddd D MMMM');
  const records = listDayRecords(day);
  const isInProgress = day.shifts.some(
    ({ signIn, signOut }) => !signOut && !isSignOutForgotten(signIn, nowMs),
  );
  const hasHours = day.shifts.some((shift) => shift.durationMs !== null);

  function describeShift({ signIn, signOut, durationMs }: AttendanceShift): string {
    const start = formatTime(signIn.at);
    if (signOut && durationMs !== null) return `${start} – ${formatTime(signOut.at)}`;
    if (signOut) return `${start}, signed out late`;
    return isSignOutForgotten(signIn, nowMs) ? `${start}, no sign-out` : `${start} – now`;
  }

  function openRecords(): void {
    openSheet({
      title,
      render: () => (
        <SheetBody>
          <ListCard>
            {records.map((record) => (
              <RecordRow key={record.id} record={record} />
            ))}
          </ListCard>
        </SheetBody>
      ),
    });
  }

  return (
    <ListRow
      title={title}
      subtitle={joinParts(
        day.shifts.map(describeShift).join(', '),
        records.some(({ fitForWork }) => fitForWork === false) && 'not fit',
        records.some(({ auto, insideBoundary }) => !auto && insideBoundary === false) &&
          'outside boundary',
        records.some(({ auto }) => auto) && 'auto sign-out',
      )}
      leading={<TextTile text={formatDate(day.id, 'D')} />}
      trailing={
        isInProgress ? (
          <Badge label="On site" tone="green" />
        ) : (
          <AppText variant="strong">{hasHours ? formatDuration(day.durationMs) : '–'}</AppText>
        )
      }
      onPress={openRecords}
    />
  );
}
