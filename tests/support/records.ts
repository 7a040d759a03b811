import type { Write } from '@/services/outbox/writeDefinition';
import type { PayloadOf, RecordEnvelope, RecordOf } from '@/types/api';

import { FAKE_PROJECT } from '../../dev/fakes/fakeAccounts';

export function createEnvelope(id: string): RecordEnvelope {
  const createdAt = '2027-01-12T22:00:00.000Z';
  return { id, projectId: FAKE_PROJECT.id, revision: 1, createdBy: 'user-2', createdAt };
}

export function createPerson(fields: Partial<RecordOf<'people'>> = {}): RecordOf<'people'> {
  return {
    ...createEnvelope('user-2'),
    name: 'Dale McKinnon',
    employeeNumber: fields.id ?? '40203',
    jobTitle: 'Scaffolder',
    phone: '',
    companyId: null,
    crewId: null,
    roleIds: ['crew'],
    hasLogin: true,
    isActive: true,
    ...fields,
  };
}

export function createWorkPack(
  fields: Partial<RecordOf<'work-packs'>> = {},
): RecordOf<'work-packs'> {
  return {
    ...createEnvelope('WP-00062'),
    number: 62,
    scope: 'Unit 4 pipe rack access',
    buildType: 'Tower',
    activity: 'build',
    plannedDate: null,
    drawingKeys: [],
    status: 'active',
    ...fields,
  };
}

export function createScaffold(fields: Partial<RecordOf<'scaffolds'>> = {}): RecordOf<'scaffolds'> {
  return {
    ...createEnvelope('scaffold-1'),
    name: 'E-101',
    area: 'Unit 4',
    workPackId: null,
    lat: -27.4,
    lng: 153.15,
    heightM: 6,
    lengthM: 4,
    widthM: 2,
    ...fields,
  };
}

export function createTag(fields: Partial<RecordOf<'tags'>> = {}): RecordOf<'tags'> {
  return {
    ...createEnvelope('tag-1'),
    code: 'T-1042',
    scaffoldId: 'scaffold-1',
    entryPoint: 'North ladder',
    colour: 'green',
    status: 'active',
    expiresAt: '2027-01-18',
    dutyRating: 'medium',
    precautions: '',
    isHarnessRequired: false,
    restrictionIds: [],
    lastInspectedAt: null,
    lastInspectedBy: null,
    ...fields,
  };
}

type HazardPayload = PayloadOf<'hazard-assessments'>;

const HAZARD_PAYLOAD: HazardPayload = {
  workPackId: null,
  task: 'Add a lift',
  hazards: [{ text: 'Falls', control: 'Harness' }],
  userIds: ['user-1'],
  signatures: [],
  parentId: null,
  status: 'submitted',
  reviewComment: '',
  signOff: null,
};

export function createHazardWrite(id: string, fields: Partial<HazardPayload> = {}): Write {
  return { entity: 'hazard-assessments', id, payload: { ...HAZARD_PAYLOAD, ...fields } };
}

export function createHazardAssessment(
  fields: Partial<RecordOf<'hazard-assessments'>> = {},
): RecordOf<'hazard-assessments'> {
  return {
    ...createEnvelope('hazard-1'),
    ...HAZARD_PAYLOAD,
    version: 1,
    supersededById: null,
    reviewerId: null,
    signedOffBy: null,
    signedOffAt: null,
    ...fields,
  };
}
