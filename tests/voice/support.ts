import { screen } from '@testing-library/react-native';

import type { RecordOf } from '@/types/api';

import { createMusterPoint, createSignIn } from '../musters/musterRecords';
import {
  createEnvelope,
  createPerson,
  createScaffold,
  createTag,
  createWorkPack,
} from '../support/records';
import { pressButton, renderApp, settleApp, type RenderOptions } from '../support/renderApp';
import type { TestPhone } from '../support/TestPhone';
import { SITE_RECORDS as TIMESHEET_RECORDS } from '../timesheets/fixtures';
import { createInventoryItem } from '../yard/records';

type TargetType = RecordOf<'assets'>['targetType'];

function createAsset(name: string, targetType: TargetType): RecordOf<'assets'> {
  const state = { status: 'in_service' as const, restrictionIds: [], lastInspectedAt: null };
  return {
    ...createEnvelope(name.replace(/ /g, '-')),
    ...state,
    name,
    targetType,
    serialNumber: '',
  };
}

function createChecklist(targetType: TargetType | 'tag'): RecordOf<'checklist-templates'> {
  const items = [{ id: 'item-1', section: 'General', text: 'No visible damage' }];
  return { ...createEnvelope(`checklist-${targetType}`), name: 'Checklist', targetType, items };
}

function createDocument(id: string, title: string): RecordOf<'documents'> {
  const file = { fileKey: null, fileByteCount: null, attachedDocumentId: null };
  return {
    ...createEnvelope(id),
    ...file,
    title,
    kind: 'hse',
    date: '2027-01-04',
    notes: '',
    attendeeIds: [],
  };
}

/** Two of most things, so that a screen cannot show the right record by default. */
const SITE_RECORDS: RenderOptions['records'] = {
  companies: TIMESHEET_RECORDS.companies,
  shifts: TIMESHEET_RECORDS.shifts,
  people: [
    createPerson({ id: 'user-2', name: 'Dale McKinnon' }),
    createPerson({ id: 'user-3', name: 'Maria Santos' }),
    createPerson({ id: 'user-4', name: 'Sam Whitford' }),
    createPerson({ id: 'user-5', name: 'Sam Delgado' }),
  ],
  'attendance-records': [createSignIn('user-2')],
  'work-packs': [
    createWorkPack(),
    createWorkPack({ id: 'WP-00044', number: 44, scope: 'Tank roof' }),
  ],
  scaffolds: [
    createScaffold({ name: 'Exchanger E-101' }),
    createScaffold({ id: 'scaffold-2', name: 'Pipe rack 4, bay 12' }),
  ],
  tags: [
    createTag(),
    createTag({ id: 'tag-2', code: 'T-0877', scaffoldId: 'scaffold-2', colour: 'yellow' }),
  ],
  'inventory-items': [
    createInventoryItem(),
    createInventoryItem({ id: 'ledger-7-ft', size: '7 ft' }),
    createInventoryItem({ id: 'base-jack', name: 'Base jack', size: '' }),
  ],
  assets: [
    createAsset('Harness 17', 'ppe'),
    createAsset('Harness 22', 'ppe'),
    createAsset('Truck 12', 'vehicle'),
    createAsset('Truck 3', 'vehicle'),
    createAsset('Gin wheel 4', 'equipment'),
    createAsset('Hoist 1', 'equipment'),
  ],
  'checklist-templates': (['tag', 'ppe', 'vehicle', 'equipment'] as const).map(createChecklist),
  'muster-points': [
    createMusterPoint('point-a', 'Muster A', -27.4),
    createMusterPoint('point-b', 'Muster B', -27.403),
  ],
  documents: [
    createDocument('document-1', 'Rescue plan'),
    createDocument('document-2', 'H2S procedure'),
  ],
  'competency-templates': [
    {
      ...createEnvelope('template-1'),
      name: 'Ringlock erection',
      criteria: ['Bases out level'],
      validityMonths: 12,
      isActive: true,
    },
  ],
};

export function renderSite(options: RenderOptions = {}): Promise<TestPhone> {
  return renderApp({ ...options, records: { ...SITE_RECORDS, ...options.records } });
}

export async function speak(phone: TestPhone, transcript: string): Promise<void> {
  await pressButton('Voice assistant');
  await settleApp(() => phone.device.speech.speak(transcript));
}

export async function speakAndConfirm(phone: TestPhone, transcript: string): Promise<void> {
  await speak(phone, transcript);
  await pressButton('Confirm');
}

/** Each of these looks up something that a test expects on the screen, and throws if it is absent. */
export const find = {
  text: (text: string | RegExp) => () => screen.getAllByText(text),
  input: (value: string | RegExp) => () => screen.getAllByDisplayValue(value),
  button: (name: string | RegExp) => () => screen.getAllByRole('button', { name }),
  choice: (name: string | RegExp) => () => screen.getAllByRole('radio', { name, checked: true }),
  tick: (name: string | RegExp) => () => screen.getAllByRole('checkbox', { name, checked: true }),
};
