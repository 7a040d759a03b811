import { fireEvent, screen } from '@testing-library/react-native';

import { formatBadgeCode } from '@/domain/badge';
import { MINUTE_MS } from '@/domain/time';

import type { FakePosition } from '../../dev/fakes/sensors';
import { createPerson } from '../support/records';
import { drawSignature, pressButton, renderApp, settleApp } from '../support/renderApp';
import type { TestPhone } from '../support/TestPhone';
import { createAttendance, ON_SITE } from './attendanceRecords';

const CREW = [
  createPerson({ id: 'user-2', name: 'Dale McKinnon' }),
  createPerson({ id: 'user-3', name: 'Amar Singh', hasLogin: false }),
];

function listStored(phone: TestPhone) {
  return phone.server.database.listRecords('attendance-records');
}

async function pressControl(role: 'radio' | 'checkbox', name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await settleApp(() => fireEvent.press(control));
}

async function openSelfSignIn(position: FakePosition | null) {
  const phone = await renderApp({ link: 'selfSignIn' });
  await settleApp(() => phone.device.location.setPosition(position));
  return phone;
}

describe('own sign-in', () => {
  test('nothing is saved until the fitness question is answered', async () => {
    const phone = await openSelfSignIn(ON_SITE);

    await pressButton('Sign in now');

    expect(screen.getByText('Choose Fit or Not fit')).toBeOnTheScreen();
    expect(phone.writeRequests).toEqual([]);
  });

  test('"Not fit" is recorded', async () => {
    const phone = await openSelfSignIn(ON_SITE);

    await pressControl('radio', 'Not fit');
    await pressButton('Sign in now');

    expect(listStored(phone)).toMatchObject([{ type: 'in', fitForWork: false, ...ON_SITE }]);
  });

  test('a stale fix blocks it and points to the supervisor', async () => {
    await openSelfSignIn({ ...ON_SITE, ageMs: 5 * MINUTE_MS });

    expect(screen.getByText(/ask your supervisor to sign you in/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in now' })).toBeDisabled();
  });

  test('denied location blocks it with a settings link', async () => {
    const phone = await renderApp();
    phone.device.location.permission = 'denied';
    await settleApp(() => phone.device.links.emit('putlog://selfSignIn'));

    await pressButton('Open settings');

    expect(phone.device.links.openedUrls).toEqual(['app-settings:']);
    expect(screen.queryByRole('button', { name: 'Sign in now' })).toBeNull();
  });

  test('after a storage failure the same press saves one record', async () => {
    const phone = await openSelfSignIn(ON_SITE);
    await pressControl('radio', 'Fit');
    phone.device.storage.isFailing = true;
    await pressButton('Sign in now');
    phone.device.storage.isFailing = false;

    await pressButton('Sign in now');

    expect(listStored(phone)).toHaveLength(1);
  });
});

test('own sign-out needs no position', async () => {
  const phone = await renderApp({ link: 'selfSignOut' });

  await pressControl('radio', 'Fit');
  await pressButton('Sign out now');

  expect(listStored(phone)).toMatchObject([{ type: 'out', lat: null }]);
});

describe('crew sign-in', () => {
  async function finishFirstOfTwo() {
    const phone = await renderApp({ link: 'crewSignIn', records: { people: CREW } });
    await pressControl('checkbox', /Amar Singh/);
    await pressControl('checkbox', /Dale McKinnon/);
    await pressButton('Continue with 2 people');
    await pressControl('radio', 'Fit');
    drawSignature();
    await pressButton('Save signature');
    return phone;
  }

  test('each record is saved as its person finishes', async () => {
    const phone = await finishFirstOfTwo();

    expect(listStored(phone)).toMatchObject([
      { userId: 'user-3', recordedBy: 'user-1', signatureUri: expect.stringMatching(/\.sig$/) },
    ]);
  });

  test('the next person starts with no fitness answer', async () => {
    await finishFirstOfTwo();

    expect(screen.getByText('2 of 2 · Pass the phone')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Fit' })).not.toBeChecked();
  });

  test('going back keeps only the unfinished people selected', async () => {
    await finishFirstOfTwo();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Continue with 1 person' })).toBeOnTheScreen();
  });

  test.each([
    [formatBadgeCode('user-3'), 'Amar Singh added'],
    ['T-1042', 'Badge not on this project'],
  ])('scanning %s shows "%s"', async (code, expectedText) => {
    const phone = await renderApp({ link: 'crewSignIn', records: { people: CREW } });
    await pressButton('Scan badges');

    await settleApp(() => phone.device.camera.codes.emit(code));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test('a supervisor signs out a person who has already left', async () => {
  const phone = await renderApp({ link: 'crewSignOut/user-2', records: { people: CREW } });
  await pressButton('Continue with 1 person');

  await pressButton('Already left the site');
  await pressButton('Sign them out');

  expect(listStored(phone)).toMatchObject([
    { userId: 'user-2', type: 'out', fitForWork: null, signatureUri: null },
  ]);
});

test('a figure on the dashboard opens the people that it counts', async () => {
  const signIns = [
    createAttendance('in', '2027-01-12T21:00Z', { userId: 'user-2' }),
    createAttendance('in', '2027-01-11T21:00Z', { userId: 'user-3' }),
  ];
  await renderApp({ link: 'attendance', records: { people: CREW, 'attendance-records': signIns } });

  await pressButton('Overdue: 1');

  expect(screen.getByText('Amar Singh')).toBeOnTheScreen();
  expect(screen.queryByText('Dale McKinnon')).toBeNull();
});
