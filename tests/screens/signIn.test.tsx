import { screen } from '@testing-library/react-native';

import { FAKE_PASSWORD, FAKE_USER } from '../../dev/fakes/fakeAccounts';
import { pressButton, renderApp, renderPhone, typeText } from '../support/renderApp';
import { TestPhone } from '../support/TestPhone';

async function submitPassword(phone: TestPhone, password: string) {
  await renderPhone(phone);
  await typeText('Email or employee number', 'user-1');
  await typeText('Password', password);
  await pressButton('Sign in');
}

test('valid credentials lead to Home', async () => {
  await submitPassword(new TestPhone(), FAKE_PASSWORD);

  expect(await screen.findByText('Test Refinery')).toBeOnTheScreen();
});

test('refused credentials show a message and store nothing', async () => {
  const phone = new TestPhone();

  await submitPassword(phone, 'incorrect');

  expect(screen.getByText('Check your credentials')).toBeOnTheScreen();
  expect(await phone.device.storage.getAllKeys()).toEqual([]);
});

test('an unreachable server asks the user to connect once', async () => {
  const phone = new TestPhone();
  phone.network.setFault('dropRequest');

  await submitPassword(phone, FAKE_PASSWORD);

  expect(screen.getByText('Connect once to sign in')).toBeOnTheScreen();
});

test('the button is busy while the server is slow', async () => {
  const phone = new TestPhone();
  phone.network.setFault('delay');

  await submitPassword(phone, FAKE_PASSWORD);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
});

test('a signed-in user opens the app offline', async () => {
  await renderApp({ isConnected: false });

  expect(screen.getByText('Test Refinery')).toBeOnTheScreen();
});

test('a link without its permission is not available', async () => {
  await renderApp({ permissions: ['hazards:read'], link: 'hazardReview' });

  expect(screen.getByText('Not available for your account')).toBeOnTheScreen();
});

test('a temporary password must be replaced before Home opens', async () => {
  const phone = new TestPhone();
  phone.server.users = [{ ...FAKE_USER, mustChangePassword: true }];
  await submitPassword(phone, FAKE_PASSWORD);

  await typeText('Temporary password', FAKE_PASSWORD);
  await typeText('New password', 'a longer password');
  await pressButton('Save password');

  expect(await screen.findByText('Test Refinery')).toBeOnTheScreen();
});
