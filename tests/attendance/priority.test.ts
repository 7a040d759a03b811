import { createAttendanceWrite } from '@/services/attendance/createAttendanceWrite';
import type { RecordOf } from '@/types/api';

import { createEnvelope, createHazardWrite } from '../support/records';
import { createServer, START_TIME_MS, TestPhone } from '../support/TestPhone';

test.each([
  ['active', 'attendance-records'],
  ['ended', 'hazard-assessments'],
])('when the muster is %s, the first write is to %s', async (status, expectedEntity) => {
  const server = createServer();
  const muster = { ...createEnvelope('muster-1'), status } as RecordOf<'musters'>;
  server.database.saveRecord('musters', muster);
  const phone = await TestPhone.createSignedIn(server);
  await phone.setConnected(false);
  const signOut = { userId: 'user-1', atMs: START_TIME_MS, fix: null, fitForWork: true };
  await phone.enqueue(createHazardWrite('hazard-1'));
  await phone.enqueue(createAttendanceWrite({ ...signOut, type: 'out' }));

  await phone.setConnected(true);

  expect(phone.writeRequests[0].path).toContain(expectedEntity);
});
