import { HAZARD_STATUS_LABELS } from '@/domain/hazards';

import type { WriteDefinitions } from '../writeDefinition';

const TITLES_BY_STATUS = {
  submitted: 'Hazard assessment',
  under_review: 'Hazard review started',
  revision_requested: 'Hazard revision request',
  approved: 'Hazard approval',
  closed: 'Hazard sign-off',
};

export const hazardWrites: WriteDefinitions = {
  'hazard-assessments': {
    area: 'safety',
    errorMessages: {
      self_review: 'You cannot review your own hazard assessment. Ask another supervisor.',
    },
    describeWrite: ({ status, workPackId, task }) => ({
      title: TITLES_BY_STATUS[status],
      subtitle: workPackId ?? task,
    }),
    predictFields({ status, parentId }, { origin, records }) {
      const previous = records.get(origin.recordId);
      const parent = parentId ? records.get(parentId) : undefined;
      const isReview = status !== 'submitted' && status !== 'closed';
      return {
        version: previous?.version ?? (parent?.version ?? 0) + 1,
        supersededById: previous?.supersededById ?? null,
        reviewerId: isReview ? origin.userId : (previous?.reviewerId ?? null),
        signedOffBy: status === 'closed' ? origin.userId : null,
        signedOffAt: status === 'closed' ? origin.createdAt : null,
      };
    },
    getReferences: ({ workPackId, parentId }) => [
      { entity: 'work-packs', id: workPackId },
      { entity: 'hazard-assessments', id: parentId },
    ],
    getMediaKeys: ({ signatures, signOff }) =>
      [...signatures, ...(signOff ? [signOff] : [])].map(({ signatureUri }) => signatureUri),
    effects: {
      'hazard-assessments': ({ parentId }, { origin, records, isRestrictOnly }) => {
        const parent = parentId ? records.get(parentId) : undefined;
        if (isRestrictOnly || !parent || parent.status === 'closed' || parent.supersededById) {
          return [];
        }
        return [{ ...parent, supersededById: origin.recordId }];
      },
    },
    describeFields: ({ task, status, reviewComment, signOff }) => [
      { label: 'Task', value: task },
      { label: 'Status', value: HAZARD_STATUS_LABELS[status] },
      { label: 'Reviewer’s comment', value: reviewComment },
      { label: 'Sign-off note', value: signOff?.note ?? '' },
    ],
  },
};
