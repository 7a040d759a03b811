import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ListCard, Section } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Skeleton } from '@/components/common/LoadStateView';
import { sortBy } from '@/domain/collections';
import { useOlderRecords, useRecords } from '@/hooks/useRecords';
import { usePermission } from '@/hooks/useSession';

import { useInspectionReports } from '../useInspectionReports';
import { InspectionRow } from './InspectionRow';

const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 20;

interface Props {
  /** A scaffold's inspections are those of all its tags. */
  field: 'scaffoldId' | 'targetId';
  value: string;
}

export function InspectionHistory({ field, value }: Props): ReactElement | null {
  const canRead = usePermission('inspections:read');
  const { state, retry } = useOlderRecords('inspections', canRead ? { field, from: value } : null);
  const { isSharing, shareRegister } = useInspectionReports();
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  const allInspections = useRecords('inspections');
  const inspections = useMemo(() => {
    const matches = allInspections.filter((inspection) => inspection[field] === value);
    return sortBy(matches, ({ at }) => at, 'descending');
  }, [allInspections, field, value]);
  if (!canRead) return null;

  const isEmpty = inspections.length === 0;
  const hiddenCount = inspections.length - shownCount;
  return (
    <Section title="Inspections">
      <ListCard>
        {inspections.slice(0, shownCount).map((inspection) => (
          <InspectionRow key={inspection.id} inspection={inspection} />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={`Show earlier (${hiddenCount})`}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
        {isEmpty && state === 'loading' && <Skeleton rowCount={1} />}
        {isEmpty && state === 'ready' && <ListRow title="No inspections yet" />}
        {hiddenCount <= 0 && state === 'offline' && (
          <ListRow title="Older inspections need signal" />
        )}
        {state === 'error' && (
          <ListRow title="Could not load older ones" subtitle="Tap to try again." onPress={retry} />
        )}
      </ListCard>
      {!isEmpty && (
        <Button
          variant="secondary"
          icon={Share}
          label="Share register"
          isLoading={isSharing}
          onPress={() => shareRegister(inspections, state === 'ready')}
        />
      )}
    </Section>
  );
}
