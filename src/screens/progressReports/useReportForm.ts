/** The report form's three ways to submit: save it open, file it, or add it to an open report. */
import { useRef } from 'react';

import { useModals } from '@/components/overlay/ModalHost';
import { showErrorToast } from '@/components/overlay/toasts';
import type { InitialValues } from '@/domain/forms';
import {
  EMPTY_CONTENT,
  findFilingProblem,
  getScopeDefaults,
  mergeContent,
  type ProgressReport,
} from '@/domain/progressReports';
import { useRecordForm, type RecordForm } from '@/hooks/useRecordForm';
import { useRecordMap } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useUser } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';
import { createUpdate } from '@/services/outbox/writeDefinition';

import {
  applySpokenValues,
  applyWorkPack,
  reportContentSchema,
  reportFormSchema,
  SCOPE_FIELDS,
  type ReportFormValues,
} from './reportFormValues';

export interface ReportForm {
  form: RecordForm<ReportFormValues>;
  selectWorkPack(workPackId: string | null): void;
  saveReport(): Promise<void>;
  fileReport(): Promise<void>;
  addToReport(openReport: ProgressReport): Promise<void>;
}

interface Submission {
  status: ProgressReport['status'];
  /** Another report, which receives this form's content. */
  target?: ProgressReport;
}

/** Without `report`, the form creates a new one. */
export function useReportForm(
  report: ProgressReport | undefined,
  initialValues: InitialValues<'progressReport'> = {},
): ReportForm {
  const { replaceRoute } = useRouter();
  const { confirm } = useModals();
  const userId = useUser().id;
  const context = { workPacks: useRecordMap('work-packs'), today: useToday() };
  const submission = useRef<Submission>({ status: 'open' });

  const form = useRecordForm({
    schema: reportFormSchema,
    defaultValues: report
      ? { ...report, buildType: report.buildType || null, pinnedFields: [...SCOPE_FIELDS] }
      : {
          ...EMPTY_CONTENT,
          ...getScopeDefaults(undefined, context.today),
          workPackId: null,
          fieldCopyAuthorId: userId,
          pinnedFields: [],
        },
    base: report,
    applyInitialValues: (values) => applySpokenValues(values, initialValues, context),
    createWrites({ pinnedFields: _, ...fields }, { recordId, base }) {
      const { status, target } = submission.current;
      if (target) return [createUpdate('progress-reports', target, mergeContent(target, fields))];
      const payload = { ...fields, status };
      if (!report || !base) return [{ entity: 'progress-reports', id: recordId, payload }];
      return [createUpdate('progress-reports', base, payload)];
    },
    onSubmitted(_, { recordId }) {
      const { status, target } = submission.current;
      const id = (target ?? report)?.id ?? recordId;
      replaceRoute(status === 'filed' ? 'progressReportDetail' : 'progressReport', { id });
    },
  });

  function submitAs(nextSubmission: Submission): Promise<void> {
    submission.current = nextSubmission;
    return form.submit();
  }

  return {
    form,
    selectWorkPack: (id) => form.setValues(applyWorkPack(form.getValues(), id, context)),
    saveReport: () => submitAs({ status: 'open' }),

    async fileReport() {
      // Submitting an invalid form stores nothing and shows its errors.
      if (!(await form.trigger())) return submitAs({ status: 'open' });
      const problem = findFilingProblem(reportContentSchema.parse(form.getValues()));
      if (problem) return showErrorToast('Not ready to file', problem);
      const isConfirmed = await confirm({
        title: 'File this report?',
        message: 'Filing locks it. Nothing can be added or changed afterwards.',
        confirmLabel: 'File and lock',
      });
      if (isConfirmed) await submitAs({ status: 'filed' });
    },

    async addToReport(target) {
      const { error } = reportContentSchema.safeParse(mergeContent(target, form.getValues()));
      if (error) return showErrorToast('Too much for one report', error.issues[0]?.message);
      form.setValues({ workPackId: target.workPackId, activity: target.activity });
      await submitAs({ status: 'open', target });
    },
  };
}
