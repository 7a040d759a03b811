import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card, ListCard, Section } from '@/components/common/Card';
import { HistorySection } from '@/components/common/HistorySection';
import { IconButton } from '@/components/common/IconButton';
import { DetailRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { PagedSection } from '@/components/common/PagedSection';
import { PhotoStrip } from '@/components/common/PhotoStrip';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { SendStateNotice } from '@/components/common/SendState';
import { Row } from '@/components/common/Stack';
import { WorkPackLink } from '@/components/common/WorkPackLink';
import { ThreadLink } from '@/components/messages/ThreadLink';
import { OVERDUE_STYLE, STATUS_STYLES } from '@/components/requisitions/RequisitionRow';
import { ScaffoldRow } from '@/components/tags/ScaffoldRow';
import { TagRow } from '@/components/tags/TagRow';
import {
  canEditRequisition,
  formatRequisitionCode,
  isAwaitingApproval,
  isOpenRequisition,
  isOverdue,
  PRIORITY_LABELS,
  REQUISITION_STATUS_LABELS,
  WORK_TYPE_LABELS,
  type Requisition,
} from '@/domain/requisitions';
import { formatCount, joinParts } from '@/domain/text';
import { countDaysBetween } from '@/domain/time';
import { usePersonNames, useRecord, useRecordMap } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { usePermission, useUser } from '@/hooks/useSession';
import { useDateFormats, useToday } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

import { RequisitionActions } from './components/RequisitionActions';

function describeChange({ status }: Partial<Requisition>): string {
  return status ? REQUISITION_STATUS_LABELS[status] : 'Edited';
}

function StatusNotices({ requisition }: { requisition: Requisition }): ReactElement {
  const { status, dueDate, decidedBy, rejectionReason } = requisition;
  const today = useToday();
  const deciderName = usePersonNames()(decidedBy);
  const messages: Partial<Record<Requisition['status'], string>> = {
    submitted: 'Waiting for a supervisor to approve it.',
    rejected: `${deciderName}: ${rejectionReason}`,
  };
  return (
    <>
      {dueDate && isOverdue(requisition, today) && (
        <Notice
          {...OVERDUE_STYLE}
          title={`Overdue by ${formatCount(countDaysBetween(dueDate, today), 'day')}`}
        />
      )}
      <Notice
        {...STATUS_STYLES[status]}
        title={REQUISITION_STATUS_LABELS[status]}
        message={messages[status] ?? `Approved by ${deciderName}.`}
      />
    </>
  );
}

function SummaryCard({ requisition }: { requisition: Requisition }): ReactElement {
  const { purpose, workType, priority, dueDate, createdBy, createdAt } = requisition;
  const getName = usePersonNames();
  const { formatDate, formatDateTime } = useDateFormats();
  return (
    <Card>
      <AppText variant="header">{purpose}</AppText>
      <Row isWrapping>
        <Badge label={WORK_TYPE_LABELS[workType]} />
        <Badge
          label={`${PRIORITY_LABELS[priority]} priority`}
          tone={priority === 'urgent' ? 'red' : 'neutral'}
        />
        {dueDate && <Badge label={`Due: ${formatDate(dueDate)}`} />}
      </Row>
      <AppText variant="secondary">
        {joinParts(`Raised by ${getName(createdBy)}`, formatDateTime(createdAt))}
      </AppText>
    </Card>
  );
}

function RequisitionDetail({ requisition }: { requisition: Requisition }): ReactElement {
  const { id, location, workPackId, tagIds, photoKeys } = requisition;
  const { openRoute } = useRouter();
  const userId = useUser().id;
  const canWrite = usePermission('requisitions:write');
  const canApprove = usePermission('requisitions:approve');
  const scaffold = useRecord('scaffolds', requisition.scaffoldId);
  const tags = useRecordMap('tags');
  const canEdit = canWrite && canEditRequisition(requisition, { userId, canApprove });
  const canAdvance =
    canWrite && isOpenRequisition(requisition) && (canApprove || !isAwaitingApproval(requisition));
  return (
    <Screen
      title="Requisition"
      subtitle={formatRequisitionCode(requisition) ?? 'Numbered once it is sent'}
      actions={
        canEdit && (
          <IconButton
            icon={Pencil}
            label="Edit requisition"
            onPress={() => openRoute('requisition', { id })}
          />
        )
      }
      footer={canAdvance && <RequisitionActions requisition={requisition} />}
    >
      <StatusNotices requisition={requisition} />
      <SendStateNotice entity="requisitions" id={id} />
      <SummaryCard requisition={requisition} />
      <ListCard>
        {scaffold && <ScaffoldRow scaffold={scaffold} />}
        {location !== '' && <DetailRow label="Location" value={location} />}
        {workPackId && <WorkPackLink workPackId={workPackId} />}
        <ThreadLink parentType="requisition" parentId={id} />
      </ListCard>
      <PagedSection
        title="Tags in scope"
        items={tagIds.flatMap((tagId) => tags.get(tagId) ?? [])}
        renderItem={(tag) => <TagRow tag={tag} />}
      />
      {photoKeys.length > 0 && (
        <Section title="Photos">
          <PhotoStrip mediaKeys={photoKeys} />
        </Section>
      )}
      <HistorySection entity="requisitions" record={requisition} describeChange={describeChange} />
    </Screen>
  );
}

export function RequisitionDetailScreen({ params }: RouteProps<'requisitionDetail'>): ReactElement {
  return (
    <RecordLoader entity="requisitions" id={params.id} title="Requisition">
      {(requisition) => <RequisitionDetail requisition={requisition} />}
    </RecordLoader>
  );
}
