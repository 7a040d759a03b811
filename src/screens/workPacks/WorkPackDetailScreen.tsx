import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card, ListCard } from '@/components/common/Card';
import { HistorySection } from '@/components/common/HistorySection';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { PagedSection } from '@/components/common/PagedSection';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { SendStateNotice } from '@/components/common/SendState';
import { Row } from '@/components/common/Stack';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { HazardRow } from '@/components/hazards/HazardRow';
import { MaterialRow } from '@/components/inventory/MaterialRow';
import { ReportRow } from '@/components/progressReports/ReportRow';
import { RequisitionRow } from '@/components/requisitions/RequisitionRow';
import { ScaffoldRow } from '@/components/tags/ScaffoldRow';
import { TagRow } from '@/components/tags/TagRow';
import { WorkPackStatusBadge } from '@/components/workPacks/WorkPackRow';
import { sortBy, sumBy } from '@/domain/collections';
import { addMaterialLines } from '@/domain/materials';
import { formatLabourHours } from '@/domain/progressReports';
import { isActive } from '@/domain/tagStatus';
import { ACTIVITY_LABELS, WORK_PACK_STATUS_LABELS, type WorkPack } from '@/domain/workPacks';
import { useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { usePermission } from '@/hooks/useSession';
import { useTagStatuses } from '@/hooks/useTagStatus';
import { useDateFormats } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

import { DrawingsSection } from './components/Drawings';
import { ThreadsSection } from './components/ThreadsSection';
import { useWorkPackRecords } from './useWorkPackRecords';

function describeChange({ status }: Partial<WorkPack>, isFirst: boolean): string {
  if (isFirst) return 'Created';
  return status ? `Status: ${WORK_PACK_STATUS_LABELS[status]}` : 'Edited';
}

function ScopeCard({ workPack }: { workPack: WorkPack }): ReactElement {
  const { scope, status, activity, buildType, plannedDate } = workPack;
  const { formatDate } = useDateFormats();
  return (
    <Card>
      <AppText variant="header">{scope}</AppText>
      <Row isWrapping>
        <WorkPackStatusBadge status={status} />
        <Badge label={ACTIVITY_LABELS[activity]} />
        {buildType !== '' && <Badge label={buildType} />}
        {plannedDate && <Badge label={`Planned: ${formatDate(plannedDate)}`} />}
      </Row>
    </Card>
  );
}

function WorkPackActions({ workPackId }: { workPackId: string }): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const params = { initialValues: { workPackId } };
  return (
    <Row>
      {canOpenRoute('requisition') && (
        <Button
          isFlexible
          variant="secondary"
          label="Requisition"
          onPress={() => openRoute('requisition', params)}
        />
      )}
      {canOpenRoute('progressReport') && (
        <Button
          isFlexible
          label="Book progress"
          onPress={() => openRoute('progressReport', params)}
        />
      )}
    </Row>
  );
}

function WorkPackDetail({ workPack }: { workPack: WorkPack }): ReactElement {
  const { id } = workPack;
  const { openRoute, canOpenRoute } = useRouter();
  const { getScaffoldTags } = useTagStatuses();
  const canReadMessages = usePermission('messages:read');
  const allScaffolds = useRecords('scaffolds');
  const assessments = useWorkPackRecords('hazard-assessments', id).records;
  const requisitions = useWorkPackRecords('requisitions', id).records;
  const { records: reports, state: reportState } = useWorkPackRecords('progress-reports', id);
  const scaffolds = useMemo(() => {
    const ownScaffolds = allScaffolds.filter(({ workPackId }) => workPackId === id);
    return sortBy(ownScaffolds, ({ name }) => name.toLowerCase());
  }, [allScaffolds, id]);
  const tags = scaffolds.flatMap((scaffold) => getScaffoldTags(scaffold.id)).filter(isActive);
  const materials = addMaterialLines(reports.flatMap((report) => report.materials));
  const hasActions = canOpenRoute('requisition') || canOpenRoute('progressReport');

  return (
    <Screen
      title={id}
      subtitle="Work pack"
      actions={
        canOpenRoute('workPack') && (
          <IconButton
            icon={Pencil}
            label="Edit work pack"
            onPress={() => openRoute('workPack', { id })}
          />
        )
      }
      footer={hasActions && <WorkPackActions workPackId={id} />}
    >
      <SendStateNotice entity="work-packs" id={id} />
      <ScopeCard workPack={workPack} />
      <ListCard>
        <SummaryMetrics
          metrics={[
            { label: 'Hours', value: formatLabourHours(sumBy(reports, (r) => r.labourMinutes)) },
            { label: 'Pieces', value: sumBy(materials, ({ qty }) => qty) },
            { label: 'Scaffolds', value: scaffolds.length },
          ]}
        />
      </ListCard>
      {workPack.revision > 0 && (reportState === 'offline' || reportState === 'error') && (
        <Notice
          title="Totals may leave out older reports"
          message="Reports filed more than 30 days ago need a connection to the server."
        />
      )}
      <DrawingsSection workPack={workPack} />
      <PagedSection
        title="Scaffolds"
        items={scaffolds}
        renderItem={(scaffold) => <ScaffoldRow scaffold={scaffold} />}
      />
      <PagedSection title="Tags" items={tags} renderItem={(tag) => <TagRow tag={tag} />} />
      <PagedSection
        title="Hazard assessments"
        items={assessments}
        renderItem={(assessment) => (
          <HazardRow
            assessment={assessment}
            onPress={() => openRoute('hazardDetail', { id: assessment.id })}
          />
        )}
      />
      <PagedSection
        title="Progress reports"
        items={reports}
        renderItem={(report) => <ReportRow report={report} />}
      />
      <PagedSection
        title="Materials to date"
        items={materials.map((line) => ({ id: line.itemId, line }))}
        renderItem={({ line }) => <MaterialRow line={line} />}
      />
      <PagedSection
        title="Requisitions"
        items={requisitions}
        renderItem={(requisition) => <RequisitionRow requisition={requisition} />}
      />
      {canReadMessages && <ThreadsSection requisitions={requisitions} scaffolds={scaffolds} />}
      <HistorySection entity="work-packs" record={workPack} describeChange={describeChange} />
    </Screen>
  );
}

export function WorkPackDetailScreen({ params }: RouteProps<'workPackDetail'>): ReactElement {
  return (
    <RecordLoader entity="work-packs" id={params.id} title="Work pack">
      {(workPack) => <WorkPackDetail workPack={workPack} />}
    </RecordLoader>
  );
}
