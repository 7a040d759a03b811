import { MAX_UNSENT_START_MS, MUSTER_TYPE_LABELS } from '@/domain/musters';

import { PRIORITY, type WriteDefinitions } from '../writeDefinition';

export const musterWrites: WriteDefinitions = {
  musters: {
    area: 'musters',
    errorMessages: {
      confirmation_expired:
        'Nobody was alerted, and this is over 10 minutes old. Retry calls the muster now.',
      reason_required: 'Someone is still missing, so the muster is still on. Edit to add a reason.',
      muster_merged: 'Your muster joined one that was already on. End that one from its headcount.',
      conflict: 'Someone else ended or replaced this muster first.',
    },
    describeWrite: ({ status, musterType }) => ({
      title: status === 'active' ? 'Muster call' : 'Muster all clear',
      subtitle: MUSTER_TYPE_LABELS[musterType],
    }),
    predictFields({ status }, { origin, records }) {
      const previous = records.get(origin.recordId);
      const isEnd = status === 'ended';
      return {
        calledBy: previous?.calledBy ?? origin.userId,
        calledAt: previous?.calledAt ?? origin.createdAt,
        mergedIntoId: null,
        replacedById: null,
        endedBy: isEnd ? origin.userId : null,
        endedAt: isEnd ? origin.createdAt : null,
      };
    },
    // With equal priority, a start goes ahead of the check-ins that were made for it.
    getPriority: ({ status }) => (status === 'active' ? PRIORITY.checkIn : PRIORITY.muster),
    getMaxUnsentMs: ({ status }) => (status === 'active' ? MAX_UNSENT_START_MS : undefined),
    describeFields: ({ musterType, status, endReason }) => [
      { label: 'Type', value: MUSTER_TYPE_LABELS[musterType] },
      { label: 'Status', value: status === 'active' ? 'Still on' : 'Ended' },
      { label: 'Reason for ending', value: endReason },
    ],
  },
  // A check-in lists no references, so a start that awaits confirmation cannot hold it back.
  'muster-check-ins': {
    area: 'musters',
    describeWrite: ({ userId, withdrawnCheckInId }, getRecords) => ({
      title: withdrawnCheckInId ? 'Muster mark removed' : 'Muster check-in',
      subtitle: getRecords('people').get(userId)?.name,
    }),
    predictFields: ({ musterId }) => ({ requestedMusterId: musterId ?? null }),
    getPriority: () => PRIORITY.checkIn,
    getEndpoint: ({ musterId }, projectId) => ({
      method: 'POST',
      path: musterId ? `/musters/${musterId}/checkins` : `/projects/${projectId}/checkins`,
    }),
  },
};
