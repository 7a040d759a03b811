import { expect, test } from './support/fixtures';
import { failToeBoards, passEveryItem, scanCode, signInspection } from './support/inspectionSteps';

const E_101_CODES = ['T-0019', 'T-0020', 'T-0021'];

test('a tag failed offline reaches the server with its photos, and turns its scaffold red', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('crew');
  await phone.setConnected(false);
  await scanCode(phone, 'T-0020');
  await expect(phone.getText('Safe to use')).toBeVisible();

  await phone.pressButton('Inspect');
  await passEveryItem(phone);
  await failToeBoards(phone, 2);
  await phone.pressButton('Review and sign');
  await signInspection(phone);
  await expect(phone.getText('Change the physical tags to red')).toBeVisible();
  await phone.restartApp();
  await scanCode(phone, 'T-0019');
  await expect(phone.getText('Red tag')).toBeVisible();
  await phone.setConnected(true);

  await phone.waitUntilAllSent();
  const stored = (await server.listRecords('inspections')).filter((i) => i.targetId === 'tag-0020');
  expect(stored).toMatchObject([{ result: 'fail', createdBy: 'user-40203' }]);
  expect(stored[0].photoKeys).toHaveLength(2);
  for (const key of stored[0].photoKeys) {
    expect((await server.send('supervisor', 'GET', `/media/${key}`)).status).toBe(200);
  }
  const tags = (await server.listRecords('tags')).filter(({ code }) => E_101_CODES.includes(code));
  expect(tags.map(({ colour }) => colour)).toEqual(['red', 'red', 'red']);
});

test('a scaffold failed, fixed and passed offline ends green on the server', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('supervisor');
  await phone.setConnected(false);
  await phone.openLink('tagInspection/tag-0019');
  await passEveryItem(phone);
  await failToeBoards(phone, 0);
  await phone.pressButton('Review and sign');
  await signInspection(phone);

  await phone.openLink('tagInspection/tag-0019');
  await passEveryItem(phone);
  await phone.pressButton('Review and sign');
  await phone.selectChoice('Colour after this inspection', 'Green');
  await signInspection(phone);
  await phone.setConnected(true);

  await phone.waitUntilAllSent();
  const tags = (await server.listRecords('tags')).filter(({ code }) => E_101_CODES.includes(code));
  expect(tags.map(({ colour }) => colour)).toEqual(['green', 'green', 'green']);
});

test('a green made offline leaves an unseen red in force, and its author is told', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone('supervisor');
  await phone.setConnected(false);
  await server.putRecord('crew', 'tag-status-changes', {
    tagId: 'tag-0877',
    colour: 'red',
    reason: 'Struck by a forklift',
    at: new Date().toISOString(),
  });
  await phone.openLink('tagDetail/tag-0877');
  await phone.pressButton('Change status');
  await phone.selectChoice('New status', 'Green');
  await phone.getInput('What was put right?').fill('Deck opening closed');
  await phone.pressButton('Save change');

  await phone.setConnected(true);

  await expect(phone.getText('T-0877 did not change to green')).toBeVisible();
  await expect(phone.getText('Struck by a forklift')).toBeVisible();
});
