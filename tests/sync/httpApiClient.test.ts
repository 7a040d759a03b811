import axios from 'axios';

import { createHttpApiClient } from '@/services/api/httpApiClient';

import { createMemoryStore } from '../../dev/fakes/backingStore';
import { FakeFileStore } from '../../dev/fakes/storage';

const LOGIN = { method: 'POST', path: '/auth/login', body: {} } as const;
const adapter = jest.fn();
axios.defaults.adapter = adapter;
const client = createHttpApiClient(
  'https://putlog.example',
  new FakeFileStore(createMemoryStore()),
);

beforeEach(() => adapter.mockResolvedValue({ status: 200, headers: {}, data: '{}' }));

test('signing in times out after 15 s', async () => {
  await client.send(LOGIN);

  expect(adapter.mock.lastCall[0].timeout).toBe(15_000);
});

test('the access token is sent as a bearer header', async () => {
  await client.send({ method: 'GET', path: '/auth/me' }, 'token');

  expect(adapter.mock.lastCall[0].headers.Authorization).toBe('Bearer token');
});

test('a request with no response is a network error', async () => {
  adapter.mockRejectedValue(new Error('timeout of 15000ms exceeded'));

  await expect(client.send(LOGIN)).rejects.toMatchObject({ code: 'network_error' });
});
