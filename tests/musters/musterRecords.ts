import type { CheckIn, Muster } from '@/domain/musters';
import { MINUTE_MS } from '@/domain/time';
import type { RecordOf } from '@/types/api';

import { createEnvelope, createPerson } from '../support/records';
import { START_TIME_MS } from '../support/TestPhone';

export const DALE = createPerson({ id: 'user-2', name: 'Dale McKinnon', phone: '07 5550 0014' });
export const AMAR = createPerson({ id: 'user-3', name: 'Amar Singh' });

export function getTime(minutesAgo: number): string {
  return new Date(START_TIME_MS - minutesAgo * MINUTE_MS).toISOString();
}

export function createMuster(fields: Partial<Muster> = {}): Muster {
  return {
    ...createEnvelope('muster-1'),
    musterType: 'gas',
    status: 'active',
    calledBy: 'user-9',
    calledAt: getTime(5),
    mergedIntoId: null,
    replacedById: null,
    endedBy: null,
    endedAt: null,
    endReason: '',
    ...fields,
  };
}

export function createRoster(
  types: Record<string, 'in' | 'out'>,
  revision = 1,
): RecordOf<'muster-rosters'> {
  return {
    ...createEnvelope(`roster-${revision}`),
    revision,
    musterId: 'muster-1',
    entries: Object.entries(types).map(([userId, type]) => ({ userId, type, at: getTime(180) })),
  };
}

export function createCheckIn(fields: Partial<CheckIn> = {}): CheckIn {
  return {
    ...createEnvelope('check-in-1'),
    musterId: 'muster-1',
    requestedMusterId: 'muster-1',
    musterPointId: null,
    withdrawnCheckInId: null,
    userId: DALE.id,
    at: getTime(2),
    lat: null,
    lng: null,
    queuedOffline: false,
    ...fields,
  };
}

export function createMusterPoint(
  id: string,
  name: string,
  lat: number,
): RecordOf<'muster-points'> {
  const fields = { name, lat, lng: 153.15, locationDescription: '', isActive: true };
  return { ...createEnvelope(id), ...fields, kind: 'muster' };
}

export function createSignIn(userId: string): RecordOf<'attendance-records'> {
  return {
    ...createEnvelope(`sign-in-${userId}`),
    userId,
    type: 'in',
    at: getTime(180),
    lat: null,
    lng: null,
    insideBoundary: true,
    fitForWork: true,
    signatureUri: null,
    recordedBy: userId,
    auto: false,
  };
}
