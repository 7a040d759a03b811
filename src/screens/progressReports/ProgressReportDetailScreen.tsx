import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card, ListCard, Section } from '@/components/common/Card';
import { HistorySection } from '@/components/common/HistorySection';
import { DetailRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { PhotoStrip } from '@/components/common/PhotoStrip';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { SendStateNotice } from '@/components/common/SendState';
import { WorkPackLink } from '@/components/common/WorkPackLink';
import { MaterialRow } from '@/components/inventory/MaterialRow';
import { STATUS_APPEARANCES } from '@/components/progressReports/ReportRow';
import {
  describeCrewHours,
  formatLabourHours,
  REPORT_SECTIONS,
  SECTION_KEYS,
  type ProgressReport,
  type SectionKey,
} from '@/domain/progressReports';
import { joinParts } from '@/domain/text';
import { formatDate, formatDuration, MINUTE_MS } from '@/domain/time';
import { ACTIVITY_LABELS } from '@/domain/workPacks';
import { useCanAddToReport } from '@/hooks/useCanAddToReport';
import { usePersonNames } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useDateFormats } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

function describeChange(changes: Partial<ProgressReport>, isFirst: boolean): string {
  if (changes.status === 'filed') return 'Filed';
  if (isFirst) return 'Started';
  const labels = SECTION_KEYS.map((key) => REPORT_SECTIONS[key])
    .filter(({ fields }) => fields.some((name) => name in changes))
    .map(({ label }) => label.toLowerCase());
  return `Saved ${labels.join(', ') || 'details'}`;
}

function SectionContent(props: { report: ProgressReport; sectionKey: SectionKey }): ReactElement {
  const { report, sectionKey } = props;
  const getName = usePersonNames();
  switch (sectionKey) {
    case 'work':
      return (
        <Card>
          <AppText>{report.workDone}</AppText>
        </Card>
      );
    case 'crew':
      return (
        <Card>
          <AppText variant="strong">
            {joinParts(
              describeCrewHours(report),
              report.labourMinutes > 0 && formatLabourHours(report.labourMinutes),
            )}
          </AppText>
          {report.userIds.length > 0 && <AppText>{report.userIds.map(getName).join(', ')}</AppText>}
        </Card>
      );
    case 'materials':
      return (
        <ListCard>
          {report.materials.map((line) => (
            <MaterialRow key={line.itemId} line={line} />
          ))}
        </ListCard>
      );
    case 'delays':
      return (
        <Card>
          {report.delayMinutes > 0 && (
            <AppText variant="strong">
              {formatDuration(report.delayMinutes * MINUTE_MS)} lost
            </AppText>
          )}
          {report.delays !== '' && <AppText>{report.delays}</AppText>}
        </Card>
      );
    case 'photos':
      return <PhotoStrip mediaKeys={report.photoKeys} />;
  }
}

export function ProgressReportDetail({ report }: { report: ProgressReport }): ReactElement {
  const { id, date, workPackId, activity, buildType, filedAt } = report;
  const { replaceRoute } = useRouter();
  const { formatDateTime } = useDateFormats();
  const getName = usePersonNames();
  const { label, tone, icon } = STATUS_APPEARANCES[report.status];
  return (
    <Screen
      title="Progress report"
      subtitle={joinParts(workPackId, formatDate(date))}
      footer={
        useCanAddToReport(report) && (
          <Button label="Add to report" onPress={() => replaceRoute('progressReport', { id })} />
        )
      }
    >
      <Notice
        tone={tone}
        icon={icon}
        title={label}
        message={
          filedAt
            ? `${formatDateTime(filedAt)}. It can no longer be changed.`
            : 'More can be added until it is filed.'
        }
      />
      <SendStateNotice entity="progress-reports" id={id} />
      <ListCard>
        <WorkPackLink workPackId={workPackId} />
        <DetailRow label="Activity" value={joinParts(ACTIVITY_LABELS[activity], buildType)} />
        <DetailRow label="Field-copy author" value={getName(report.fieldCopyAuthorId)} />
      </ListCard>
      {report.sections.map(({ key, savedAt }) => (
        <Section key={key} title={REPORT_SECTIONS[key].label} detail={formatDateTime(savedAt)}>
          <SectionContent report={report} sectionKey={key} />
        </Section>
      ))}
      <HistorySection entity="progress-reports" record={report} describeChange={describeChange} />
    </Screen>
  );
}

export function ProgressReportDetailScreen(
  props: RouteProps<'progressReportDetail'>,
): ReactElement {
  return (
    <RecordLoader entity="progress-reports" id={props.params.id} title="Progress report">
      {(report) => <ProgressReportDetail report={report} />}
    </RecordLoader>
  );
}
