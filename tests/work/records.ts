import { EMPTY_CONTENT, type ProgressReport } from '@/domain/progressReports';
import type { Requisition } from '@/domain/requisitions';
import type { RecordOf } from '@/types/api';

import { createEnvelope } from '../support/records';

export function createRequisition(fields: Partial<Requisition> = {}): Requisition {
  return {
    ...createEnvelope('requisition-1'),
    number: 1,
    workType: 'build',
    purpose: 'Valve access',
    scaffoldId: null,
    location: 'Crude unit',
    dueDate: null,
    priority: 'normal',
    workPackId: null,
    tagIds: [],
    photoKeys: [],
    status: 'submitted',
    rejectionReason: '',
    decidedBy: null,
    closedAt: null,
    ...fields,
  };
}

/** The signed-in user's open report for today. */
export function createReport(fields: Partial<ProgressReport> = {}): ProgressReport {
  return {
    ...createEnvelope('report-1'),
    ...EMPTY_CONTENT,
    createdBy: 'user-1',
    workPackId: 'WP-00062',
    date: '2027-01-13',
    fieldCopyAuthorId: 'user-1',
    buildType: 'Tower',
    activity: 'build',
    status: 'open',
    sections: [],
    labourMinutes: 0,
    filedAt: null,
    ...fields,
  };
}

export function createItem(id: string, name: string): RecordOf<'inventory-items'> {
  const stock = { qtyOnHand: 100, countedAt: null, lastMovementId: null };
  return { ...createEnvelope(id), ...stock, name, size: '', unit: 'each', isActive: true };
}
