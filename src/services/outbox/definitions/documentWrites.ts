import { DOCUMENT_KIND_LABELS } from '@/domain/documents';
import { joinParts } from '@/domain/text';

import type { WriteDefinitions } from '../writeDefinition';

export const documentWrites: WriteDefinitions = {
  documents: {
    area: 'documents',
    describeWrite: ({ kind, title }) => ({ title: DOCUMENT_KIND_LABELS[kind], subtitle: title }),
    predictFields: () => ({ fileKey: null, fileByteCount: null }),
  },
  'document-signatures': {
    area: 'documents',
    describeWrite: ({ documentId, userId }, getRecords) => ({
      title: 'Signature',
      subtitle: joinParts(
        getRecords('people').get(userId)?.name,
        getRecords('documents').get(documentId)?.title,
      ),
    }),
    predictFields: () => ({}),
    getReferences: ({ documentId }) => [{ entity: 'documents', id: documentId }],
    getMediaKeys: ({ signatureUri }) => [signatureUri],
  },
};
