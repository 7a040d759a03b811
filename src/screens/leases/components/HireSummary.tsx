import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Stack';
import { LEASE_APPEARANCES } from '@/components/leases/leaseAppearance';
import { countDaysOnHire, getLeaseStatus, getMinimumEndDate, type Lease } from '@/domain/leases';
import { formatCount, formatNumber } from '@/domain/text';
import { formatDate } from '@/domain/time';
import { useToday } from '@/hooks/useTime';
import { TONES } from '@/theme/tones';

function describeMinimum(lease: Lease, today: string): string {
  const minimum = `${lease.minimumDays}-day minimum`;
  const extraDays = countDaysOnHire(lease, today) - lease.minimumDays;
  if (extraDays > 0) return `${formatCount(extraDays, 'day')} past the ${minimum}`;
  if (getLeaseStatus(lease, today) === 'offHired' && extraDays < 0) {
    return `Off-hired ${formatCount(-extraDays, 'day')} inside the ${minimum}`;
  }
  return `The ${minimum} runs to ${formatDate(getMinimumEndDate(lease))}`;
}

/** Days on hire, against the minimum period. */
export function HireSummary({ lease }: { lease: Lease }): ReactElement {
  const today = useToday();
  const appearance = LEASE_APPEARANCES[getLeaseStatus(lease, today)];
  const dayCount = countDaysOnHire(lease, today);
  return (
    <Card>
      <Row>
        <Row gap="xs" isFlexible isWrapping style={styles.figure}>
          <AppText variant="display">{formatNumber(dayCount)}</AppText>
          <AppText variant="strong">{dayCount === 1 ? 'day on hire' : 'days on hire'}</AppText>
        </Row>
        <Badge {...appearance} />
      </Row>
      {lease.minimumDays > 0 && (
        <ProgressBar
          label="Minimum period"
          fraction={dayCount / lease.minimumDays}
          color={TONES[appearance.tone].solid}
          height={8}
        />
      )}
      <AppText variant="secondary">
        {lease.minimumDays > 0 ? describeMinimum(lease, today) : 'No minimum period'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'baseline' } });
