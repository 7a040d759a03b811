import { formatCount } from '@/domain/text';
import { formatDate } from '@/domain/time';

import type { WriteDefinitions } from '../writeDefinition';

export const leaseWrites: WriteDefinitions = {
  leases: {
    area: 'leases',
    errorMessages: {
      duplicate_key: 'This scaffold is already on hire for some of those days.',
      record_immutable: 'This lease has already ended, so its dates can no longer be changed.',
    },
    describeWrite: ({ scaffoldId, end }, getRecords) => ({
      title: end ? 'Off-hire' : 'Lease handover',
      subtitle: getRecords('scaffolds').get(scaffoldId)?.name,
    }),
    predictFields: ({ end }, { origin }) => ({ offHiredBy: end ? origin.userId : null }),
    getReferences: ({ scaffoldId }) => [{ entity: 'scaffolds', id: scaffoldId }],
    getMediaKeys: ({ signatureUri }) => [signatureUri],
    describeFields: (lease) => [
      { label: 'On hire from', value: formatDate(lease.start) },
      { label: 'Off-hire date', value: lease.end ? formatDate(lease.end) : '' },
      { label: 'Minimum period', value: formatCount(lease.minimumDays, 'day') },
      { label: 'Handed over to', value: lease.recipientName },
      { label: 'Handover note', value: lease.handoverNote },
      { label: 'Off-hire note', value: lease.offHireNote },
    ],
  },
};
