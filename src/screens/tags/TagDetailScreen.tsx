import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ListCard, Section } from '@/components/common/Card';
import { HistorySection } from '@/components/common/HistorySection';
import { IconButton } from '@/components/common/IconButton';
import { DetailRow } from '@/components/common/ListRow';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { SendStateNotice } from '@/components/common/SendState';
import { Row } from '@/components/common/Stack';
import { AREAS } from '@/constants/areas';
import { isActive, type Tag } from '@/domain/tagStatus';
import { joinParts } from '@/domain/text';
import { formatDate } from '@/domain/time';
import { useCacheAge } from '@/hooks/useCacheAge';
import { usePersonNames, useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { usePermission } from '@/hooks/useSession';
import { useDateFormats } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';
import { InspectionHistory } from '@/screens/inspections/components/InspectionHistory';

import { LoadGate, STATUS_ENTITIES } from './components/LoadGate';
import { ReportUnsafeButton } from './components/ReportUnsafeButton';
import { ScaffoldActions } from './components/ScaffoldActions';
import { TagFacts } from './components/TagFacts';
import { TagStatusBanner } from './components/TagStatusBanner';
import { UnappliedChangeNotices } from './components/UnappliedChangeNotices';
import { UnsentEventNotice } from './components/UnsentEventNotice';

function describeChange(changes: Partial<Tag>): string {
  if (changes.code) return `Raised as ${changes.colour}`;
  if (changes.status === 'dismantled') return 'Dismantled';
  if (changes.colour) return `Changed to ${changes.colour}`;
  if (changes.expiresAt) return `Renewed to ${formatDate(changes.expiresAt)}`;
  return changes.restrictionIds ? 'Another restriction added' : 'Inspected';
}

function TagDetail({ tag }: { tag: Tag }): ReactElement {
  const { id, code, scaffoldId, entryPoint, lastInspectedAt, lastInspectedBy } = tag;
  const { openRoute, canOpenRoute } = useRouter();
  const { formatDateTime } = useDateFormats();
  const getName = usePersonNames();
  const scaffold = useRecord('scaffolds', scaffoldId);
  const { ageText } = useCacheAge();
  const canChange = usePermission('tags:manage') && isActive(tag);
  const footer = (
    <Row>
      <ReportUnsafeButton tagId={id} />
      {canOpenRoute('tagInspection') && (
        <Button
          isFlexible
          icon={AREAS.inspections.icon}
          label="Inspect"
          onPress={() => openRoute('tagInspection', { id })}
        />
      )}
    </Row>
  );
  return (
    <Screen
      title={code}
      subtitle={joinParts(scaffold?.name, entryPoint)}
      actions={
        canChange && (
          <IconButton
            icon={Pencil}
            label="Change status"
            onPress={() => openRoute('tagStatusChange', { id })}
          />
        )
      }
      footer={isActive(tag) && footer}
    >
      <TagStatusBanner scaffoldId={scaffoldId} tag={tag} />
      <UnappliedChangeNotices tagId={id} />
      <UnsentEventNotice scaffoldId={scaffoldId}>
        <SendStateNotice entity="tags" id={id} />
      </UnsentEventNotice>
      <TagFacts tag={tag} />
      <ScaffoldActions tagCode={code} scaffoldId={scaffoldId} />
      <InspectionHistory field="scaffoldId" value={scaffoldId} />
      <Section title="Details">
        <ListCard>
          {lastInspectedAt && (
            <DetailRow
              label="Last inspected"
              value={joinParts(formatDateTime(lastInspectedAt), getName(lastInspectedBy))}
            />
          )}
          <DetailRow label="This phone’s copy" value={`Updated ${ageText}`} />
        </ListCard>
      </Section>
      <HistorySection entity="tags" record={tag} describeChange={describeChange} />
    </Screen>
  );
}

export function TagDetailScreen({ params }: RouteProps<'tagDetail'>): ReactElement {
  return (
    <LoadGate title="Tag" entities={STATUS_ENTITIES}>
      <RecordLoader entity="tags" id={params.id} title="Tag">
        {(tag) => <TagDetail tag={tag} />}
      </RecordLoader>
    </LoadGate>
  );
}
