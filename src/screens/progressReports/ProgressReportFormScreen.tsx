import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { RecordLoader } from '@/components/common/RecordLoader';
import { SendStateNotice } from '@/components/common/SendState';
import { Row } from '@/components/common/Stack';
import { FormScreen } from '@/components/form/FormScreen';
import {
  isSectionEqual,
  SECTION_KEYS,
  type ProgressReport,
  type SectionKey,
} from '@/domain/progressReports';
import { joinParts } from '@/domain/text';
import { formatDate } from '@/domain/time';
import { useCanAddToReport } from '@/hooks/useCanAddToReport';
import type { RouteProps } from '@/navigation/types';

import { OpenReportNotice } from './components/OpenReportNotice';
import { ReportDetailsFields } from './components/ReportDetailsFields';
import { ReportSectionFields } from './components/ReportSectionFields';
import { ProgressReportDetail } from './ProgressReportDetailScreen';
import { useReportForm } from './useReportForm';

type Props = RouteProps<'progressReport'>;

/** Spoken materials come first, so that they show without scrolling. */
function listParts(isNew: boolean, hasSpokenMaterials: boolean): (SectionKey | 'details')[] {
  const details = 'details' as const;
  const parts = isNew ? [details, ...SECTION_KEYS] : [...SECTION_KEYS, details];
  return hasSpokenMaterials ? ['materials', ...parts.filter((key) => key !== 'materials')] : parts;
}

interface ViewProps extends Props {
  report?: ProgressReport;
  /** A report that the user cannot add to. Their unsent changes to it become a new report. */
  lockedReport?: ProgressReport;
  /** Called when the report changes under an untouched form, which must then reopen. */
  onStale?(): void;
}

function ReportFormView({ params, report, lockedReport, onStale }: ViewProps): ReactElement {
  const reportForm = useReportForm(report, params.initialValues);
  const { form, saveReport, fileReport } = reportForm;
  const [openedReport] = useState(report);
  const isUntouched = form.saveState === 'unchanged' && !params.initialValues;
  const isStale =
    report &&
    openedReport &&
    SECTION_KEYS.some((key) => !isSectionEqual(key, report, openedReport));
  useEffect(() => {
    if (isUntouched && isStale) onStale?.();
  }, [isUntouched, isStale, onStale]);
  if (lockedReport && isUntouched) return <ProgressReportDetail report={lockedReport} />;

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
            isDisabled={report && isUntouched}
            onPress={saveReport}
          />
        </Row>
      }
    >
      {lockedReport && !form.isSubmitting && (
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
      {listParts(!report, params.heardFields?.includes('materials') ?? false).map((key) =>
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

function ExistingReport({ params, report }: Props & { report: ProgressReport }): ReactElement {
  const canAdd = useCanAddToReport(report);
  const [formKey, setFormKey] = useState(0);
  return (
    <ReportFormView
      key={formKey}
      params={params}
      report={canAdd ? report : undefined}
      lockedReport={canAdd ? undefined : report}
      onStale={() => setFormKey(formKey + 1)}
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
