import { joinParts } from '@/domain/text';

import type { WriteDefinitions } from '../writeDefinition';

export const competencyWrites: WriteDefinitions = {
  'competency-evaluations': {
    area: 'people',
    errorMessages: { self_evaluation: 'You cannot evaluate yourself. Ask another supervisor.' },
    describeWrite: ({ userId, templateId }, getRecords) => ({
      title: 'Competency evaluation',
      subtitle: joinParts(
        getRecords('people').get(userId)?.name,
        getRecords('competency-templates').get(templateId)?.name,
      ),
    }),
    predictFields: (_, { origin }) => ({ evaluatorId: origin.userId }),
    getMediaKeys: ({ signatureUri }) => [signatureUri],
  },
};
