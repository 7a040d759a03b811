import { screen } from '@testing-library/react-native';

import type { RecordOf } from '@/types/api';

import { FAKE_USER } from '../../dev/fakes/fakeAccounts';
import { createScaffold, createTag } from '../support/records';
import { pressButton, renderApp, renderPhone } from '../support/renderApp';
import { TestPhone } from '../support/TestPhone';

const HEATER = createScaffold({ id: 'scaffold-2', name: 'Heater H-1', lng: 153.15015 });

function renderSiteMap(tags: RecordOf<'tags'>[], scaffolds = [createScaffold()], link = 'siteMap') {
  return renderApp({ link, records: { scaffolds, tags } });
}

test.each([
  ['a green tag', [createTag()], 'Safe to use'],
  ['an expired green tag', [createTag({ expiresAt: '2020-01-01' })], 'Do not use'],
  ['a green and a red tag', [createTag(), createTag({ id: 'tag-2', colour: 'red' })], 'Do not use'],
  ['no tag', [], 'Do not use'],
])('the pin of a scaffold with %s reads its status', async (_, tags, expected) => {
  await renderSiteMap(tags);

  expect(await screen.findByRole('button', { name: `E-101, 6 m, ${expected}` })).toBeOnTheScreen();
});

test('the pin of a scaffold with several tags opens a card that lists them', async () => {
  await renderSiteMap([
    createTag(),
    createTag({ id: 'tag-2', code: 'T-7', entryPoint: 'East stair' }),
  ]);

  await pressButton(/^E-101, 6 m/);

  expect(screen.getByRole('button', { name: /^T-1042/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^T-7/ })).toBeOnTheScreen();
});

test('a link with an id selects that scaffold', async () => {
  await renderSiteMap([createTag()], [createScaffold(), HEATER], 'siteMap/scaffold-2');

  expect(await screen.findByRole('heading', { name: 'Heater H-1' })).toBeOnTheScreen();
});

test('the status filter hides other scaffolds', async () => {
  await renderSiteMap([createTag()], [createScaffold(), HEATER]);

  await pressButton('Do not use: 1');

  expect(screen.getByRole('button', { name: /^Heater H-1, 6 m/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^E-101, 6 m/ })).toBeNull();
});

test('a cluster that zooming cannot separate opens a list', async () => {
  await renderSiteMap([createTag()], [createScaffold(), { ...HEATER, lng: 153.15 }]);
  await pressButton('Zoom in');

  await pressButton('2 scaffolds, worst status: Do not use');

  expect(screen.getByRole('button', { name: /^E-101/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Heater H-1/ })).toBeOnTheScreen();
});

test('a project without scaffolds says so', async () => {
  await renderSiteMap([], []);

  expect(await screen.findByText('No scaffolds yet')).toBeOnTheScreen();
});

test('Home shows no pin while the tags have not downloaded', async () => {
  const phone = new TestPhone();
  phone.server.database.saveRecord('scaffolds', createScaffold());
  phone.server.database.saveRecord('tags', createTag());
  const { send } = phone.network;
  phone.network.send = async (request, token) =>
    request.path.startsWith('/tags') ? { status: 503, body: '' } : send(request, token);
  await phone.restartApp();
  await phone.signIn(FAKE_USER.id);
  phone.stopApp();

  await renderPhone(phone);

  expect(screen.getByText('Could not download the scaffolds yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^E-101/ })).toBeNull();
});
