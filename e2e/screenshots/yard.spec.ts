import { test } from '../support/fixtures';

test('inventory, leases and threads', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  await phone.captureScreen('messages/home');
  const linksByName = {
    'inventory/list': 'inventory',
    'inventory/item-short': 'inventoryItemDetail/swing-gate',
    'leases/list': 'leases',
    'leases/detail': 'leaseDetail/lease-2',
    'leases/detail-ended': 'leaseDetail/lease-12',
    'leases/handover': 'leaseStart/scaffold-6',
    'leases/handover-on-hire': 'leaseStart/scaffold-1',
    'leases/off-hire-chooser': 'leaseEnd',
    'leases/off-hire': 'leaseEnd/lease-2',
    'messages/form': 'threadMessage',
    'messages/inbox': 'inbox',
  };
  for (const [name, link] of Object.entries(linksByName)) {
    await phone.openLink(link);
    await phone.captureScreen(name);
  }

  await phone.pressButton(/^Pipe rack 4, bay 12/);
  await phone.getText('Crane is booked').waitFor();
  await phone.setConnected(false);
  await phone.getInput('Message').fill('Gate arrives at noon.');
  await phone.pressButton('Send');
  await phone.getInput('Message').fill('I will fit it');
  await phone.captureScreen('messages/thread');

  await phone.openLink('inventoryItemDetail/ledger-5-ft');
  await phone.pressButton('Move or count');
  await phone.selectChoice('Movement', 'Issue');
  await phone.pickOption('Scaffold', 'Heater H-1');
  await phone.pressButton('Add materials');
  await phone.page.getByRole('dialog').getByRole('textbox').fill('ca');
  await phone.page.getByRole('checkbox', { name: 'Caster' }).click();
  await phone.captureScreen('inventory/picker');
  await phone.pressButton(/^Done/);
  await phone.getInput('Ledger 5 ft').fill('32');
  await phone.getInput('Note').scrollIntoViewIfNeeded();
  await phone.captureScreen('inventory/form');
  await phone.pressButton('Issue from the yard');
  await phone.captureScreen('inventory/item-waiting');
  await phone.pressButton(/^Issued · Heater H-1\s*Today/);
  await phone.captureScreen('inventory/movement');

  await phone.openLink('leaseDetail/lease-2');
  await phone.pressButton(/^Thread/);
  await phone.captureScreen('messages/thread-empty');
  await phone.setFault('refuseWrites');
  await phone.setConnected(true);
  await phone.getInput('Message').fill('Is the heater isolated?');
  await phone.pressButton('Send');
  await phone.getButton(/Not sent/).waitFor();
  await phone.captureScreen('messages/thread-refused');
});
