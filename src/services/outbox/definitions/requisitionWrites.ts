import {
  isOpenRequisition,
  PRIORITY_LABELS,
  REQUISITION_STATUS_LABELS,
  WORK_TYPE_LABELS,
} from '@/domain/requisitions';
import { formatCount, joinParts } from '@/domain/text';
import { formatDate } from '@/domain/time';

import type { WriteDefinitions } from '../writeDefinition';

export const requisitionWrites: WriteDefinitions = {
  requisitions: {
    area: 'requisitions',
    errorMessages: {
      forbidden: 'Only a supervisor can decide on a requisition, or change one after approval.',
      record_immutable: 'This requisition is closed, and can no longer be changed.',
    },
    describeWrite: ({ status, purpose }) => ({
      title: 'Requisition',
      subtitle: joinParts(status !== 'submitted' && REQUISITION_STATUS_LABELS[status], purpose),
    }),
    predictFields(payload, { origin, records }) {
      const previous = records.get(origin.recordId);
      const decidedBy = previous?.decidedBy ?? origin.userId;
      return {
        number: previous?.number ?? 0,
        decidedBy: payload.status === 'submitted' ? null : decidedBy,
        closedAt: isOpenRequisition(payload) ? null : origin.createdAt,
      };
    },
    getReferences: ({ workPackId, scaffoldId, tagIds }) => [
      { entity: 'work-packs', id: workPackId },
      { entity: 'scaffolds', id: scaffoldId },
      ...tagIds.map((id) => ({ entity: 'tags' as const, id })),
    ],
    getMediaKeys: ({ photoKeys }) => photoKeys,
    describeFields(payload, getRecords) {
      const { scaffoldId, dueDate, tagIds } = payload;
      const tagCodes = tagIds.flatMap((id) => getRecords('tags').get(id)?.code ?? []);
      return [
        { label: 'Purpose', value: payload.purpose },
        { label: 'Status', value: REQUISITION_STATUS_LABELS[payload.status] },
        { label: 'Reason for rejection', value: payload.rejectionReason },
        { label: 'Type of work', value: WORK_TYPE_LABELS[payload.workType] },
        { label: 'Priority', value: PRIORITY_LABELS[payload.priority] },
        { label: 'Due date', value: dueDate ? formatDate(dueDate) : '' },
        { label: 'Scaffold', value: getRecords('scaffolds').get(scaffoldId ?? '')?.name ?? '' },
        { label: 'Location', value: payload.location },
        { label: 'Work pack', value: payload.workPackId ?? '' },
        { label: 'Tags', value: tagCodes.join(', ') },
        { label: 'Photos', value: formatCount(payload.photoKeys.length, 'photo') },
      ];
    },
  },
};
