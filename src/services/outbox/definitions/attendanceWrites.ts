import { isInsideBoundary } from '@/domain/boundary';
import { getActiveMuster } from '@/domain/musters';

import { PRIORITY, type WriteDefinitions } from '../writeDefinition';

const TITLES = { in: 'Site sign-in', out: 'Site sign-out' };

export const attendanceWrites: WriteDefinitions = {
  'attendance-records': {
    area: 'attendance',
    describeWrite: ({ type, auto, userId }, getRecords) => ({
      title: auto ? 'Automatic sign-out' : TITLES[type],
      subtitle: getRecords('people').get(userId)?.name,
    }),
    predictFields: ({ lat, lng }, { origin, project }) => ({
      insideBoundary:
        lat === null || lng === null ? null : isInsideBoundary(project.boundary, { lat, lng }),
      recordedBy: origin.userId,
    }),
    getPriority: (_, getRecords) =>
      getActiveMuster(getRecords('musters').values()) ? PRIORITY.attendance : PRIORITY.normal,
    getMediaKeys: ({ signatureUri }) => (signatureUri ? [signatureUri] : []),
  },
};
