import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const ITEM_ID = 'swivel-coupler';
const OPENING_QTY = 1150;

async function issueCouplersOffline(phone: Phone, qty: number): Promise<void> {
  await phone.setConnected(false);
  await phone.openLink(`inventoryMovement/${ITEM_ID}`);
  await phone.selectChoice('Movement', 'Issue');
  await phone.pickOption('Scaffold', 'Flare knockout drum');
  await phone.getInput('Swivel coupler').fill(String(qty));
  await phone.pressButton('Issue from the yard');
  await expect(phone.syncBar).toContainText('1 waiting');
}

test('two offline stock issues both apply', async ({ openPhone, server }) => {
  const phones = [await openPhone('supervisor'), await openPhone('secondSupervisor')];
  await issueCouplersOffline(phones[0], 30);
  await issueCouplersOffline(phones[1], 12);

  for (const phone of phones) await phone.setConnected(true);
  for (const phone of phones) await phone.waitUntilAllSent();

  const items = await server.listRecords('inventory-items');
  expect(items.find(({ id }) => id === ITEM_ID)?.qtyOnHand).toBe(OPENING_QTY - 42);
  await phones[0].openLink(`inventoryItemDetail/${ITEM_ID}`);
  await expect(phones[0].page.getByLabel('In yard: 1,108')).toBeVisible();
  await expect(phones[0].page.getByLabel('Issued: 42')).toBeVisible();
});

test('a handover and its off-hire, both made offline, reach the server', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('supervisor');
  await phone.setConnected(false);
  await phone.openLink('leaseStart/scaffold-6');
  await phone.getInput('Handed over to').fill('Ana Costa');
  await phone.addSignature();
  await phone.pressButton('Put on hire');
  await phone.pressButton('Off-hire');
  await phone.pressButton('Confirm off-hire');
  await phone.getButton('Change the off-hire date').waitFor();

  await phone.setConnected(true);
  await phone.waitUntilAllSent();

  const leases = (await server.listRecords('leases')).filter((l) => l.scaffoldId === 'scaffold-6');
  expect(leases).toMatchObject([{ recipientName: 'Ana Costa', end: leases[0].start }]);
  const signature = await server.send('supervisor', 'GET', `/media/${leases[0].signatureUri}`);
  expect(signature.status).toBe(200);
});
