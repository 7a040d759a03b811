import type { Lease } from '@/domain/leases';
import type { InventoryItem } from '@/domain/materials';
import type { Message } from '@/domain/threads';

import { createEnvelope } from '../support/records';

export function createInventoryItem(fields: Partial<InventoryItem> = {}): InventoryItem {
  return {
    ...createEnvelope('ledger-5-ft'),
    name: 'Ledger',
    size: '5 ft',
    unit: 'each',
    isActive: true,
    qtyOnHand: 100,
    countedAt: null,
    lastMovementId: null,
    ...fields,
  };
}

export function createLease(fields: Partial<Lease> = {}): Lease {
  return {
    ...createEnvelope('lease-1'),
    scaffoldId: 'scaffold-1',
    start: '2027-01-04',
    end: null,
    minimumDays: 28,
    recipientName: 'Ana Costa',
    signatureUri: '00000000-0000-4000-8000-000000000000.sig',
    handoverNote: '',
    offHireNote: '',
    offHiredBy: null,
    ...fields,
  };
}

export function createMessage(fields: Partial<Message> = {}): Message {
  return {
    ...createEnvelope('message-1'),
    parentType: 'scaffold',
    parentId: 'scaffold-1',
    authorId: 'user-2',
    text: 'Crane at two',
    at: '2027-01-12T22:00:00.000Z',
    ...fields,
  };
}
