import type { MovementType } from '@/domain/inventory';
import type { Write } from '@/services/outbox/writeDefinition';

import { createServer, TestPhone } from '../support/TestPhone';
import { createInventoryItem } from './records';

async function createPhone(item = createInventoryItem()): Promise<TestPhone> {
  const server = createServer();
  server.database.saveRecord('inventory-items', item);
  return TestPhone.createSignedIn(server);
}

function createMovement(movementType: MovementType, qty: number): Write {
  const scaffoldId = movementType === 'issue' ? 'scaffold-1' : null;
  const materials = [{ itemId: 'ledger-5-ft', qty }];
  const payload = { movementType, scaffoldId, materials, note: '' };
  return { entity: 'inventory-movements', id: `${movementType}-${qty}`, payload };
}

function getQtyOnHand(phone: TestPhone): number | undefined {
  return phone.runtime.records.getRecords('inventory-items').get('ledger-5-ft')?.qtyOnHand;
}

test('unsent issues move stock from the yard to the scaffold', async () => {
  const phone = await createPhone();
  await phone.setConnected(false);

  await phone.enqueue(createMovement('issue', 30), createMovement('issue', 12));

  const balance = phone.runtime.records.getRecords('scaffold-balances').get('scaffold-1');
  expect(getQtyOnHand(phone)).toBe(58);
  expect(balance?.qtyByItemId).toEqual({ 'ledger-5-ft': 42 });
});

test('an issue after an unsent count starts from the counted quantity', async () => {
  const phone = await createPhone();
  await phone.setConnected(false);
  await phone.enqueue(createMovement('count', 80));
  await phone.advanceClock(1000);

  await phone.enqueue(createMovement('issue', 30));

  expect(getQtyOnHand(phone)).toBe(50);
});

test('an unsent issue from before the latest count leaves the stock unchanged', async () => {
  const phone = await createPhone(createInventoryItem({ countedAt: '2027-01-13T01:00:00.000Z' }));
  await phone.setConnected(false);

  await phone.enqueue(createMovement('issue', 30));

  expect(getQtyOnHand(phone)).toBe(100);
});

test('a sent issue is not applied again once the server’s stock arrives', async () => {
  const phone = await createPhone();
  await phone.enqueue(createMovement('issue', 30));

  phone.server.database.saveRecord('inventory-items', createInventoryItem({ qtyOnHand: 70 }));
  await phone.runtime.puller.pull();

  expect(getQtyOnHand(phone)).toBe(70);
});

test('a refused issue leaves the stock unchanged', async () => {
  const phone = await createPhone();
  phone.network.setFault('refuseWrites');

  await phone.enqueue(createMovement('issue', 30));

  expect(getQtyOnHand(phone)).toBe(100);
});
