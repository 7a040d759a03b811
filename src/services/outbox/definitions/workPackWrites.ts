import { formatCount, joinParts } from '@/domain/text';
import { formatDate } from '@/domain/time';
import {
  ACTIVITY_LABELS,
  formatWorkPackId,
  getNextWorkPackNumber,
  WORK_PACK_STATUS_LABELS,
} from '@/domain/workPacks';

import type { WriteDefinitions } from '../writeDefinition';

export const workPackWrites: WriteDefinitions = {
  'work-packs': {
    area: 'workPacks',
    errorMessages: { duplicate_key: 'Another phone took this work pack number first.' },
    describeWrite: ({ number, scope }) => ({
      title: 'Work pack',
      subtitle: joinParts(formatWorkPackId(number), scope),
    }),
    predictFields: () => ({}),
    getMediaKeys: ({ drawingKeys }) => drawingKeys,
    describeFields: ({ number, scope, buildType, activity, plannedDate, status, drawingKeys }) => [
      { label: 'Number', value: formatWorkPackId(number) },
      { label: 'Scope', value: scope },
      { label: 'Build type', value: buildType },
      { label: 'Activity', value: ACTIVITY_LABELS[activity] },
      { label: 'Planned date', value: plannedDate ? formatDate(plannedDate) : '' },
      { label: 'Status', value: WORK_PACK_STATUS_LABELS[status] },
      { label: 'Drawings', value: formatCount(drawingKeys.length, 'drawing') },
    ],
    resolveDuplicate(payload, serverRecord, getRecords) {
      const number = getNextWorkPackNumber([serverRecord, ...getRecords('work-packs').values()]);
      const id = formatWorkPackId(number);
      return {
        label: `Renumber mine to ${id}`,
        write: { entity: 'work-packs', id, payload: { ...payload, number } },
      };
    },
  },
};
