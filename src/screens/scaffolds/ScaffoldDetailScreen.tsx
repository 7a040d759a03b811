import Box from 'lucide-react-native/icons/box';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ListCard, Section } from '@/components/common/Card';
import { HistorySection } from '@/components/common/HistorySection';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { SendStateNotice } from '@/components/common/SendState';
import { Row } from '@/components/common/Stack';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { WorkPackLink } from '@/components/common/WorkPackLink';
import { ScaffoldMaterials } from '@/components/inventory/ScaffoldMaterials';
import { ScaffoldLeaseLink } from '@/components/leases/ScaffoldLeaseLink';
import { TagRow } from '@/components/tags/TagRow';
import { sortBy } from '@/domain/collections';
import { isActive } from '@/domain/tagStatus';
import { useRouter } from '@/hooks/useRoutes';
import { useTagStatuses } from '@/hooks/useTagStatus';
import type { RouteProps } from '@/navigation/types';
import { InspectionHistory } from '@/screens/inspections/components/InspectionHistory';
import { LoadGate, STATUS_ENTITIES } from '@/screens/tags/components/LoadGate';
import { ReportUnsafeButton } from '@/screens/tags/components/ReportUnsafeButton';
import { ScaffoldActions } from '@/screens/tags/components/ScaffoldActions';
import { TagStatusBanner } from '@/screens/tags/components/TagStatusBanner';
import { UnsentEventNotice } from '@/screens/tags/components/UnsentEventNotice';

import type { Scaffold } from './useScaffoldsByColour';

function describeChange(changes: Partial<Scaffold>, isFirst: boolean): string {
  if (isFirst) return 'Registered';
  if (changes.name) return `Renamed to ${changes.name}`;
  if (changes.heightM) return `Height changed to ${changes.heightM} m`;
  return changes.lat || changes.lng ? 'Position changed' : 'Details changed';
}

function ScaffoldDetail({ scaffold }: { scaffold: Scaffold }): ReactElement {
  const { id, name, area, workPackId, heightM, lengthM, widthM } = scaffold;
  const { openRoute, canOpenRoute } = useRouter();
  const tags = sortBy(useTagStatuses().getScaffoldTags(id), (tag) => tag.status + tag.code);
  const activeTag = tags.find(isActive);
  const canRaiseTag = canOpenRoute('tagIssue');
  const footer = (
    <Row>
      {activeTag && <ReportUnsafeButton tagId={activeTag.id} />}
      {canRaiseTag && (
        <Button
          isFlexible
          icon={Plus}
          label="Raise a tag"
          onPress={() => openRoute('tagIssue', { initialValues: { scaffoldId: id } })}
        />
      )}
    </Row>
  );
  return (
    <Screen
      title={name}
      subtitle={area}
      actions={
        canOpenRoute('scaffoldRegistration') && (
          <IconButton
            icon={Pencil}
            label="Edit scaffold"
            onPress={() => openRoute('scaffoldRegistration', { id })}
          />
        )
      }
      footer={(activeTag !== undefined || canRaiseTag) && footer}
    >
      <TagStatusBanner scaffoldId={id} />
      <UnsentEventNotice scaffoldId={id}>
        <SendStateNotice entity="scaffolds" id={id} />
      </UnsentEventNotice>
      {tags.length > 0 && (
        <Section title="Tags">
          <ListCard>
            {tags.map((tag) => (
              <TagRow key={tag.id} tag={tag} detail="" />
            ))}
          </ListCard>
        </Section>
      )}
      <ListCard>
        <SummaryMetrics
          metrics={[
            { label: 'Height', value: `${heightM} m` },
            { label: 'Length', value: `${lengthM} m` },
            { label: 'Width', value: `${widthM} m` },
          ]}
        />
        {workPackId && <WorkPackLink workPackId={workPackId} />}
        {canOpenRoute('leases') && <ScaffoldLeaseLink scaffoldId={id} />}
        {canOpenRoute('siteMap') && (
          <ListRow
            title="Show on the site map"
            leading={<IconTile icon={Box} />}
            onPress={() => openRoute('siteMap', { id })}
          />
        )}
      </ListCard>
      <ScaffoldActions scaffoldId={id} />
      <InspectionHistory field="scaffoldId" value={id} />
      <ScaffoldMaterials scaffoldId={id} />
      <HistorySection entity="scaffolds" record={scaffold} describeChange={describeChange} />
    </Screen>
  );
}

export function ScaffoldDetailScreen({ params }: RouteProps<'scaffoldDetail'>): ReactElement {
  return (
    <LoadGate title="Scaffold" entities={STATUS_ENTITIES}>
      <RecordLoader entity="scaffolds" id={params.id} title="Scaffold">
        {(scaffold) => <ScaffoldDetail scaffold={scaffold} />}
      </RecordLoader>
    </LoadGate>
  );
}
