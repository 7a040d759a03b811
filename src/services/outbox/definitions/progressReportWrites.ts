import { formatMaterialLines } from '@/domain/materials';
import {
  buildSections,
  countLabourMinutes,
  describeCrewHours,
  isOpenReport,
} from '@/domain/progressReports';
import { rebaseReport } from '@/domain/reportRebase';
import { formatCount, joinParts } from '@/domain/text';
import { formatDate, formatDuration, MINUTE_MS } from '@/domain/time';
import { ACTIVITY_LABELS } from '@/domain/workPacks';

import { createUpdate, type WriteDefinitions } from '../writeDefinition';

export const progressReportWrites: WriteDefinitions = {
  'progress-reports': {
    area: 'progressReports',
    errorMessages: {
      report_empty: 'Fill in at least one section before you file the report.',
      record_immutable: 'This report is already filed. Edit your change to save it as a new one.',
    },
    describeWrite: (payload) => ({
      title: isOpenReport(payload) ? 'Progress report' : 'Filed progress report',
      subtitle: joinParts(payload.workPackId, formatDate(payload.date)),
    }),
    predictFields: (payload, { origin, project, records }) => ({
      sections: buildSections(payload, records.get(origin.recordId), origin.createdAt),
      labourMinutes: countLabourMinutes(payload, project.timeZone),
      filedAt: isOpenReport(payload) ? null : origin.createdAt,
    }),
    getReferences: ({ workPackId }) => [{ entity: 'work-packs', id: workPackId }],
    getMediaKeys: ({ photoKeys }) => photoKeys,
    rebaseEdit: (payload, serverRecord, base) =>
      createUpdate('progress-reports', serverRecord, rebaseReport(payload, serverRecord, base)),
    describeFields(payload, getRecords) {
      const { delays, delayMinutes } = payload;
      const author = getRecords('people').get(payload.fieldCopyAuthorId);
      const materials = formatMaterialLines(payload.materials, getRecords('inventory-items'));
      const lostTime = delayMinutes > 0 && formatDuration(delayMinutes * MINUTE_MS);
      return [
        { label: 'Status', value: isOpenReport(payload) ? 'Open' : 'Filed' },
        { label: 'Work done', value: payload.workDone },
        { label: 'Crew and hours', value: describeCrewHours(payload) },
        { label: 'Materials', value: materials },
        { label: 'Delays', value: joinParts(delays, lostTime) },
        { label: 'Photos', value: formatCount(payload.photoKeys.length, 'photo') },
        { label: 'Work pack', value: joinParts(payload.workPackId, formatDate(payload.date)) },
        { label: 'Scope', value: joinParts(payload.buildType, ACTIVITY_LABELS[payload.activity]) },
        { label: 'Field-copy author', value: author?.name ?? '' },
      ];
    },
  },
};
