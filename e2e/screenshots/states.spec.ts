/** The states that every list shares. Each capture also checks the controls on the screen. */
import { listControlProblems, scaleText } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const LIST_ROUTES = [
  'assets',
  'attendance',
  'documents',
  'hazardAssessments',
  'inbox',
  'inspections',
  'inventory',
  'leases',
  'musters',
  'myAttendance',
  'people',
  'progressReports',
  'requisitions',
  'scaffolds',
  'tags',
  'timesheets',
  'workPacks',
];
const ROUTES_DENIED_TO_CREW = ['attendance', 'leases', 'musters', 'people', 'timesheets'];
const DENSE_LINKS = [
  'timesheets',
  'requisitions',
  'inventory',
  'hazardAssessments',
  'workPackDetail/WP-00062',
  'progressReport/report-240-0',
];
const LARGE_TEXT_SCALE = 1.3;

async function captureAndCheck(phone: Phone, name: string): Promise<void> {
  await phone.captureScreen(`states/${name}`);
  expect.soft(await listControlProblems(phone.page), name).toEqual([]);
}

async function captureRoutes(phone: Phone, state: string, routes = LIST_ROUTES): Promise<void> {
  for (const route of routes) {
    await phone.openLink(route);
    await captureAndCheck(phone, `${state}/${route}`);
  }
}

async function openProjectPicker(phone: Phone): Promise<void> {
  await phone.submitCredentials('supervisor');
  await phone.getText('Choose a project').waitFor();
}

test('lists during the first download', async ({ openPhone }) => {
  const phone = await openPhone();
  await openProjectPicker(phone);
  await phone.holdRequests();
  await phone.getText('Eastbank Refinery').click();
  await phone.syncBar.waitFor();
  await captureRoutes(phone, 'loading');
});

test('lists when the first download cannot start or fails', async ({ openPhone }) => {
  const phone = await openPhone();
  await openProjectPicker(phone);
  await phone.setConnected(false);
  await phone.getText('Eastbank Refinery').click();
  await phone.syncBar.waitFor();
  await captureRoutes(phone, 'offline');
  await phone.setFault('serverError');
  await phone.setConnected(true);
  await captureRoutes(phone, 'error');
});

test('lists of a new project', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn('supervisor', 'Harbour Grain Terminal');
  await captureRoutes(phone, 'new-project');
});

test('lists with no search results', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  for (const route of [...LIST_ROUTES, 'menu']) {
    await phone.openLink(route);
    await phone.waitForLayout();
    expect.soft(await listControlProblems(phone.page), route).toEqual([]);
    const searchBox = phone.page.getByRole('textbox');
    if (!(await searchBox.isVisible())) continue;
    await searchBox.fill('zzz');
    await captureAndCheck(phone, `no-results/${route}`);
  }
});

test('lists that the account may not read', async ({ openPhone }) => {
  await captureRoutes(await openPhone('crew'), 'not-available', ROUTES_DENIED_TO_CREW);
});

test('dense screens on a wide phone and with large text', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  for (const link of DENSE_LINKS) {
    await phone.openLink(link);
    await phone.captureScreen(`states/wide/${link.split('/')[0]}`, [{ width: 430, height: 932 }]);
  }
  for (const link of DENSE_LINKS) {
    await phone.openLink(link);
    await phone.waitForLayout();
    await scaleText(phone.page, LARGE_TEXT_SCALE);
    await captureAndCheck(phone, `large-text/${link.split('/')[0]}`);
  }
});

test('a temporary password', async ({ openPhone }) => {
  const phone = await openPhone();
  // No demo login has a temporary password, so the flag is set in each response that carries it.
  await phone.page.route(/\/auth\/(login|me)$/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/("mustChangePassword":)false/, '$1true');
    await route.fulfill({ response, body });
  });
  await phone.submitCredentials('crew');
  await phone.getText('Choose a password').waitFor();
  await captureAndCheck(phone, 'first-password');
  await phone.pressButton('Save password');
  await captureAndCheck(phone, 'first-password-errors');
});
