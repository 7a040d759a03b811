import type { RecordMap, RecordOf } from '@/types/api';

import { sortBy } from './collections';
import { ACTIVITY_LABELS } from './workPacks';

export type Requisition = RecordOf<'requisitions'>;

export const WORK_TYPE_LABELS: Record<Requisition['workType'], string> = {
  ...ACTIVITY_LABELS,
  other: 'Other',
};

export const PRIORITY_LABELS: Record<Requisition['priority'], string> = {
  low: 'Low',
  normal: 'Normal',
  urgent: 'Urgent',
};

export const REQUISITION_STATUS_LABELS: Record<Requisition['status'], string> = {
  submitted: 'Submitted',
  approved: 'Approved',
  rejected: 'Rejected',
  in_progress: 'In progress',
  complete: 'Complete',
};

const PRIORITY_RANKS: Record<Requisition['priority'], number> = { urgent: 0, normal: 1, low: 2 };
const LATEST_DATE = '9999-12-31';

/** "RQ-0042". Undefined until the server has numbered the requisition. */
export function formatRequisitionCode({ number }: Pick<Requisition, 'number'>): string | undefined {
  return number > 0 ? `RQ-${String(number).padStart(4, '0')}` : undefined;
}

export function isOpenRequisition({ status }: Pick<Requisition, 'status'>): boolean {
  return status !== 'rejected' && status !== 'complete';
}

export function isAwaitingApproval({ status }: Requisition): boolean {
  return status === 'submitted';
}

export function isOverdue(requisition: Requisition, today: string): boolean {
  return isOpenRequisition(requisition) && (requisition.dueDate ?? LATEST_DATE) < today;
}

/** Earliest due date first, then highest priority. Those without a date come last. */
export function sortByUrgency(requisitions: Requisition[]): Requisition[] {
  return sortBy(
    requisitions,
    ({ dueDate, priority, createdAt }) =>
      `${dueDate ?? LATEST_DATE}${PRIORITY_RANKS[priority]}${createdAt}`,
  );
}

/** The author may edit until the decision, and an approver until the requisition is closed. */
export function canEditRequisition(
  requisition: Requisition,
  viewer: { userId: string; canApprove: boolean },
): boolean {
  if (viewer.canApprove) return isOpenRequisition(requisition);
  return isAwaitingApproval(requisition) && requisition.createdBy === viewer.userId;
}

export function getRequisitionSearchText(
  requisition: Requisition,
  scaffolds: RecordMap<'scaffolds'>,
): string {
  const { purpose, location, workPackId, scaffoldId } = requisition;
  const scaffoldName = scaffolds.get(scaffoldId ?? '')?.name;
  return [formatRequisitionCode(requisition), purpose, location, workPackId, scaffoldName].join(
    ' ',
  );
}
