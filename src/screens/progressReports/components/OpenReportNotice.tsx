import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/common/Notice';
import { showStorageErrorToast } from '@/components/overlay/toasts';
import { findOpenReport, listFilledSections } from '@/domain/progressReports';
import { joinParts } from '@/domain/text';
import { useDrafts } from '@/hooks/useOutbox';
import { useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useUser } from '@/hooks/useSession';
import { useDateFormats } from '@/hooks/useTime';

import type { ReportFormValues } from '../reportFormValues';
import type { ReportForm } from '../useReportForm';

/** Offers the user's open report for the same work pack and day, in place of a second one. */
export function OpenReportNotice({ reportForm }: { reportForm: ReportForm }): ReactElement | null {
  const { form, addToReport } = reportForm;
  const values = useWatch({ control: form.control }) as ReportFormValues;
  const { openRoute, replaceRoute } = useRouter();
  const { formatDate } = useDateFormats();
  const drafts = useDrafts();
  const openReport = findOpenReport(useRecords('progress-reports'), useUser().id, values);
  if (!openReport || form.isSubmitting) return null;

  const { id, workPackId, date } = openReport;
  // A draft of the open report would replace the added content when it is saved.
  const hasDraft = drafts.some((draft) => draft.params.id === id);
  const hasContent = listFilledSections(values).length > 0;

  async function continueReport(): Promise<void> {
    if (hasContent) return replaceRoute('progressReport', { id });
    await form.discardDraft().catch(showStorageErrorToast);
    openRoute('progressReport', { id });
  }

  return (
    <Notice
      icon={FilePen}
      tone="purple"
      title="You already have an open report"
      message={joinParts(workPackId, formatDate(date))}
      action={
        hasContent && !hasDraft
          ? { label: 'Add this to that report', onPress: () => addToReport(openReport) }
          : { label: 'Continue that report', onPress: continueReport }
      }
    />
  );
}
