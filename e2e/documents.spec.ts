import { expect, test } from './support/fixtures';

test('a toolbox talk held and signed offline reaches the server', async ({ openPhone, server }) => {
  const phone = await openPhone('supervisor');
  await phone.setConnected(false);
  await phone.openLink('toolboxTalk');
  await phone.pressButton('High winds');
  await phone.pressButton('Save and start signing');
  await phone.addSignature('Sign as Amar Singh');

  await phone.setConnected(true);

  await phone.waitUntilAllSent();
  const talk = (await server.listRecords('documents')).find(({ title }) => title === 'High winds');
  const signatures = (await server.listRecords('document-signatures')).filter(
    ({ documentId }) => documentId === talk?.id,
  );
  expect(signatures).toMatchObject([{ userId: 'user-40204', createdBy: 'user-40117' }]);
  const response = await server.send('office', 'GET', `/media/${signatures[0].signatureUri}`);
  expect(response.status).toBe(200);
});

test('after Download all, a document opens offline and after a restart', async ({ openPhone }) => {
  const phone = await openPhone('crew');
  await phone.openLink('documents');
  await phone.pressButton(/^Download all/);
  await phone.getText('All documents are on this phone').waitFor();
  await phone.setConnected(false);
  await phone.restartApp();

  await phone.openLink('documentDetail/rescue-plan');

  await expect(phone.page.getByTitle('PDF document')).toHaveAttribute('src', /^blob:/);
});
