import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CheckMark } from '@/components/common/CheckMark';
import { Avatar } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Stack';
import { COLORS } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/spacing';
import type { CheckedEntry, EntryFlag } from '@/domain/timesheetAttendance';
import { formatHours, formatTimeRange } from '@/domain/timesheets';
import { usePersonNames } from '@/hooks/useRecords';
import { useDateFormats } from '@/hooks/useTime';

const FLAG_MESSAGES: Record<EntryFlag, string> = {
  overlap: 'Overlaps their other hours',
  tooLong: 'Longer than 16 hours',
  notSignedIn: 'Did not sign in that day',
  notSignedOut: 'Did not sign out',
  timesDiffer: 'Attendance shows',
};

function FlagLine({ entry, flag }: { entry: CheckedEntry; flag: EntryFlag }): ReactElement {
  const { formatTime } = useDateFormats();
  const signedTimes = entry.attendanceShifts.map(({ signIn, signOut }) =>
    signOut
      ? `${formatTime(signIn.at)}–${formatTime(signOut.at)}`
      : `in at ${formatTime(signIn.at)}`,
  );
  const detail = flag === 'timesDiffer' ? ` ${signedTimes.join(', ')}` : '';
  return (
    <Row style={styles.flag}>
      <TriangleAlert color={COLORS.waiting} size={SIZES.smallIcon} />
      <AppText variant="label" color={COLORS.waiting} style={styles.flagText}>
        {FLAG_MESSAGES[flag] + detail}
      </AppText>
    </Row>
  );
}

interface Props {
  entry: CheckedEntry;
  isSelected?: boolean;
  /** Makes the row a checkbox. */
  onToggle?(): void;
}

export function EntryRow({ entry, isSelected, onToggle }: Props): ReactElement {
  const name = usePersonNames()(entry.userId);
  return (
    <View>
      <ListRow
        title={name}
        subtitle={formatTimeRange(entry)}
        leading={onToggle ? <CheckMark isChecked={isSelected ?? false} /> : <Avatar name={name} />}
        trailing={<AppText variant="strong">{formatHours(entry.minutes)}</AppText>}
        isChecked={isSelected}
        onPress={onToggle}
      />
      {entry.flag && <FlagLine entry={entry} flag={entry.flag} />}
    </View>
  );
}

const styles = StyleSheet.create({
  flag: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: COLORS.waitingTint,
  },
  flagText: { flex: 1 },
});
