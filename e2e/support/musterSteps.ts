import type { RecordOf } from '@/types/api';

import type { Phone } from './Phone';
import type { Server } from './Server';

export function callMuster(server: Server): Promise<RecordOf<'musters'>> {
  const start = { musterType: 'gas', status: 'active', endReason: '' } as const;
  return server.putRecord('secondSupervisor', 'musters', start);
}

export async function confirmMusterStart(phone: Phone, typeLabel: string): Promise<void> {
  await phone.selectChoice('Type of muster', typeLabel);
  await phone.pressButton('Start muster');
  await phone.pressButton('Confirm');
}
