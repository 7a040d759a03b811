import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { RecordLoader } from '@/components/common/RecordLoader';
import { SendStateNotice } from '@/components/common/SendState';
import { Row } from '@/components/common/Stack';
import { FormScreen } from '@/components/form/FormScreen';
import { SECTION_KEYS, type ProgressReport, type SectionKey } from '@/domain/progressReports';
import { joinParts } from '@/domain/text';
import { formatDate } from '@/domain/time';
import type { RouteProps } from '@/navigation/types';

import { OpenReportNotice } from './components/OpenReportNotice';
import { ReportDetailsFields } from './components/ReportDetailsFields';
import { ReportSectionFields } from './components/ReportSectionFields';
import { ProgressReportDetail } from './ProgressReportDetailScreen';
import { useCanAddToReport } from './useCanAddToReport';
import { useReportForm } from './useReportForm';

type Props = RouteProps<'progressReport'>;

/** Spoken materials come first, so that they show without scrolling. A new report then asks for its details. */
function listParts(isNew: boolean, hasSpokenMaterials: boolean): (SectionKey | 'details')[] {
  const details = 'details' as const;
  const parts = isNew ? [details, ...SECTION_KEYS] : [...SECTION_KEYS, details];
  return hasSpokenMaterials ? ['materials', ...parts.filter((key) => key !== 'materials')] : parts;
}

function ReportFormView(
  props: Props & { report?: ProgressReport; isOriginalLocked?: boolean },
): ReactElement {
  const { params, report } = props;
  const reportForm = useReportForm(report, params.initialValues);
  const { form, saveReport, fileReport } = reportForm;
  const isOriginalLocked = props.isOriginalLocked === true && !form.isSubmitting;
  return (
    <FormScreen
      form={form}
      title="Progress report"
      subtitle={report && joinParts(report.workPackId, formatDate(report.date))}
      submitLabel="Save progress"
      footer={
        <Row>
          <Button
            isFlexible
            variant="secondary"
            label="File report"
            isDisabled={form.isSubmitting}
            onPress={fileReport}
          />
          <Button
            isFlexible
            label="Save progress"
            isLoading={form.isSubmitting}
            isDisabled={report && form.saveState === 'unchanged' && !params.initialValues}
            onPress={saveReport}
          />
        </Row>
      }
    >
      {isOriginalLocked && (
        <Notice
          title="The original report is locked"
          message="This saves as a new report. Remove whatever the original already holds, so that nothing is counted twice."
        />
      )}
      {report ? (
        <SendStateNotice entity="progress-reports" id={report.id} />
      ) : (
        <OpenReportNotice reportForm={reportForm} />
      )}
      {listParts(!report, params.initialValues?.materials !== undefined).map((key) =>
        key === 'details' ? (
          <Section key={key} title="Details">
            <ReportDetailsFields reportForm={reportForm} />
          </Section>
        ) : (
          <ReportSectionFields key={key} sectionKey={key} control={form.control} report={report} />
        ),
      )}
    </FormScreen>
  );
}

/** A draft outlives its report: if someone files the report first, the draft becomes a new one. */
function ExistingReport({ params, report }: Props & { report: ProgressReport }): ReactElement {
  const canAdd = useCanAddToReport(report);
  const [hasForm] = useState(canAdd || params.draftId !== undefined);
  if (!hasForm) return <ProgressReportDetail report={report} />;
  return (
    <ReportFormView
      params={params}
      report={canAdd ? report : undefined}
      isOriginalLocked={!canAdd}
    />
  );
}

export function ProgressReportFormScreen({ params }: Props): ReactElement {
  if (params.id === undefined) return <ReportFormView params={params} />;
  return (
    <RecordLoader entity="progress-reports" id={params.id} title="Progress report">
      {(report) => <ExistingReport params={params} report={report} />}
    </RecordLoader>
  );
}
