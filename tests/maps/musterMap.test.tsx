import { screen } from '@testing-library/react-native';

import { MAX_FIX_AGE_MS } from '@/domain/boundary';
import { FIX_POLL_INTERVAL_MS } from '@/hooks/usePosition';
import type { RecordOf } from '@/types/api';

import { createEnvelope } from '../support/records';
import { pressButton, renderApp, settleApp } from '../support/renderApp';

type MusterPoint = RecordOf<'muster-points'>;

const POSITION = { lat: -27.4, lng: 153.15 };

function createPoint(name: string, lat: number, fields: Partial<MusterPoint> = {}): MusterPoint {
  const defaults = { kind: 'muster', locationDescription: 'Gate', isActive: true } as const;
  return { ...createEnvelope(name), ...defaults, name, lat, lng: 153.15, ...fields };
}

async function renderMap(isConnected = true) {
  const points = [
    createPoint('Muster A', -27.397),
    createPoint('Muster B', -27.402),
    createPoint('Muster C', -27.4001, { isActive: false }),
    createPoint('Site office', -27.401, { kind: 'meeting' }),
  ];
  const phone = await renderApp({ link: 'map', isConnected, records: { 'muster-points': points } });
  await settleApp(() => phone.device.location.setPosition(POSITION));
  return phone;
}

test('offline, active points are listed nearest first with their distances', async () => {
  await renderMap(false);

  const texts = screen.getAllByText(/· Gate$|^\d+ m$/).map((text) => text.props.children);

  expect(texts).toEqual([
    'Site office · Gate',
    '110 m',
    'Muster B · Gate',
    '220 m',
    'Muster A · Gate',
    '330 m',
  ]);
});

test('a closer meeting point is not named the nearest', async () => {
  await renderMap();

  expect(screen.getByRole('button', { name: /^Muster B ·/ })).toHaveTextContent(/Nearest · south/);
});

test('distances follow the position', async () => {
  const phone = await renderMap();

  await settleApp(() => phone.device.location.setPosition({ ...POSITION, lat: -27.3974 }));

  expect(screen.getByRole('button', { name: /^Muster A ·/ })).toHaveTextContent(/45 m/);
});

test('a stale fix gives no distances', async () => {
  const phone = await renderMap();
  phone.device.location.setPosition(null);

  await settleApp(() => phone.advanceClock(MAX_FIX_AGE_MS + FIX_POLL_INTERVAL_MS));

  expect(screen.getByText('No GPS position')).toBeOnTheScreen();
  expect(screen.queryByText('approximate')).toBeNull();
});

test('with location denied, the points stay listed beside a settings link', async () => {
  const phone = await renderMap();
  phone.device.location.permission = 'denied';

  await settleApp(() => phone.device.lifecycle.setForeground(false));
  await settleApp(() => phone.device.lifecycle.setForeground(true));

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByText('Muster A · Gate')).toBeOnTheScreen();
});

test('the user switches the base map on', async () => {
  await renderMap();

  await pressButton('Show the street map');

  expect(screen.getByLabelText('Base map')).toBeOnTheScreen();
});

test('the site plan replaces the base map when signal is lost', async () => {
  const phone = await renderMap();
  await pressButton('Show the street map');

  await settleApp(() => phone.device.connectivity.setConnected(false));

  expect(screen.getByLabelText('Site plan')).toBeOnTheScreen();
});
