import { useMemo } from 'react';

import { sortBy } from '@/domain/collections';
import {
  indexSignatures,
  type DocumentSignature,
  type SignaturesByPerson,
  type SiteDocument,
} from '@/domain/documents';
import { normalizeForSearch } from '@/domain/text';
import { usePersonNames, useRecordMap, useRecords } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useSession';

export interface Signer {
  id: string;
  name: string;
  signature: DocumentSignature | undefined;
}

/** By document id. */
export function useSignatureIndex(): Map<string, SignaturesByPerson> {
  const signatures = useRecordMap('document-signatures');
  return useMemo(() => indexSignatures(signatures.values()), [signatures]);
}

export function useOwnSignature(documentId: string | null): DocumentSignature | undefined {
  const userId = useUser().id;
  return useSignatureIndex()
    .get(documentId ?? '')
    ?.get(userId);
}

/** Everyone who is expected to sign, and anyone else who has, by name. */
export function useSigners({ id, kind, attendeeIds }: SiteDocument): Signer[] {
  const people = useRecords('people');
  const getName = usePersonNames();
  const signatures = useSignatureIndex().get(id);
  return useMemo(() => {
    const expectedIds =
      kind === 'hse' ? people.filter(({ isActive }) => isActive).map((p) => p.id) : attendeeIds;
    const signers = [...new Set([...expectedIds, ...(signatures?.keys() ?? [])])].map((userId) => ({
      id: userId,
      name: getName(userId),
      signature: signatures?.get(userId),
    }));
    return sortBy(signers, ({ name }) => normalizeForSearch(name));
  }, [kind, people, attendeeIds, signatures, getName]);
}
