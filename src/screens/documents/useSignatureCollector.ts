import { v4 as createUuid } from 'uuid';

import { useSignatureSheet } from '@/components/form/SignatureField';
import { getSigningStatement, type SiteDocument } from '@/domain/documents';
import { useEnqueue } from '@/hooks/useOutbox';
import { usePersonNames } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { usePermission, useUser } from '@/hooks/useSession';

export interface SignatureCollector {
  /** Whether other people may sign on this user's phone. */
  canCollectForOthers: boolean;
  canCollect(userId: string): boolean;
  /** Opens the pad. The signature is stored as its own record as soon as it is saved. */
  collectSignature(userId: string): void;
}

export function useSignatureCollector(document: SiteDocument): SignatureCollector {
  const { clock } = useRuntime();
  const ownUserId = useUser().id;
  const canSign = usePermission('documents:sign');
  const canCollectForOthers = usePermission('documents:write') && canSign;
  const getName = usePersonNames();
  const requestSignature = useSignatureSheet();
  const enqueue = useEnqueue();
  return {
    canCollectForOthers,
    canCollect: (userId) => (userId === ownUserId ? canSign : canCollectForOthers),
    collectSignature: (userId) =>
      requestSignature({
        title: getName(userId),
        statement: getSigningStatement(document),
        onSigned(signatureUri) {
          const at = new Date(clock.now()).toISOString();
          const payload = { documentId: document.id, userId, at, signatureUri };
          void enqueue([{ entity: 'document-signatures', id: createUuid(), payload }]);
        },
      }),
  };
}
