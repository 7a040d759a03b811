import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/renderApp';

test('an optional date can be cleared', async () => {
  await renderApp({ link: 'requisition' });
  await pressButton(/^Due date:/);
  await pressButton('Tomorrow');
  await pressButton(/^Due date:/);

  await pressButton('Clear');

  expect(screen.getByRole('button', { name: 'Due date: Choose' })).toBeOnTheScreen();
});

test('a required date cannot be cleared', async () => {
  await renderApp({ link: 'leaseStart' });

  await pressButton(/^First day on hire:/);

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clear' })).toBeNull();
});
