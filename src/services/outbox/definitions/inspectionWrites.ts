import { applyAssetInspection, getInspectionResult, TARGET_LABELS } from '@/domain/inspections';
import { applyInspection, type InspectionEvent } from '@/domain/tagEvents';
import { joinParts } from '@/domain/text';
import type { PayloadOf } from '@/types/api';

import { PRIORITY, type WriteDefinitions, type WriteOrigin } from '../writeDefinition';
import { listRestrictionReferences, updateScaffoldTags } from './tagEffects';

function createEvent(
  { answers, at }: PayloadOf<'inspections'>,
  origin: WriteOrigin,
): InspectionEvent {
  return {
    id: origin.recordId,
    result: getInspectionResult(answers),
    at,
    createdBy: origin.userId,
  };
}

export const inspectionWrites: WriteDefinitions = {
  assets: {
    area: 'inspections',
    describeWrite: ({ name }) => ({ title: 'New asset', subtitle: name }),
    predictFields: () => ({ status: 'in_service', restrictionIds: [], lastInspectedAt: null }),
  },

  inspections: {
    area: 'inspections',
    describeWrite: ({ targetType, targetId, answers }, getRecords) => ({
      title: `${TARGET_LABELS[targetType]} inspection`,
      subtitle: joinParts(
        getRecords('tags').get(targetId)?.code ?? getRecords('assets').get(targetId)?.name,
        getInspectionResult(answers) === 'fail' ? 'failed' : 'passed',
      ),
    }),
    predictFields: ({ answers }) => ({ result: getInspectionResult(answers) }),
    getReferences: ({ targetType, targetId, clearedRestrictionIds }) => [
      { entity: targetType === 'tag' ? 'tags' : 'assets', id: targetId },
      ...listRestrictionReferences(clearedRestrictionIds),
    ],
    getMediaKeys: ({ photoKeys, signatureUri }) =>
      signatureUri ? [...photoKeys, signatureUri] : photoKeys,
    getPriority: ({ answers }) =>
      getInspectionResult(answers) === 'fail' ? PRIORITY.redEvent : PRIORITY.normal,
    effects: {
      tags(payload, { origin, project, records, isRestrictOnly }) {
        const event = createEvent(payload, origin);
        if (!payload.scaffoldId || (isRestrictOnly && event.result === 'pass')) return [];
        return updateScaffoldTags(records, payload.scaffoldId, (tags) =>
          applyInspection(project, tags, event),
        );
      },
      assets(payload, { origin, records, isRestrictOnly }) {
        const event = createEvent(payload, origin);
        const asset = payload.targetType === 'tag' ? undefined : records.get(payload.targetId);
        if (!asset || (isRestrictOnly && event.result === 'pass')) return [];
        return [applyAssetInspection(asset, event, payload.clearedRestrictionIds)];
      },
    },
  },
};
