import { EMPTY_CONTENT } from '@/domain/progressReports';
import {
  applySpokenValues,
  applyWorkPack,
  type ReportFormValues,
} from '@/screens/progressReports/reportFormValues';

import { createWorkPack } from '../support/records';

const TODAY = '2027-01-13';
const WORK_PACKS = [
  createWorkPack({ plannedDate: '2027-01-14' }),
  createWorkPack({ id: 'WP-00063', buildType: 'Hanging', activity: 'modify' }),
];
const CONTEXT = { today: TODAY, workPacks: new Map(WORK_PACKS.map((pack) => [pack.id, pack])) };
const BLANK: ReportFormValues = {
  ...EMPTY_CONTENT,
  workPackId: null,
  date: TODAY,
  fieldCopyAuthorId: 'user-1',
  buildType: null,
  activity: null,
  pinnedFields: [],
};

test('a work pack supplies the build type, activity and date', () => {
  expect(applyWorkPack(BLANK, 'WP-00062', CONTEXT)).toMatchObject({
    buildType: 'Tower',
    activity: 'build',
    date: '2027-01-14',
  });
});

test('changing the work pack keeps a picked value and replaces the defaults', () => {
  const values = { ...applyWorkPack(BLANK, 'WP-00062', CONTEXT), buildType: 'Birdcage' };

  expect(applyWorkPack(values, 'WP-00063', CONTEXT)).toMatchObject({
    buildType: 'Birdcage',
    activity: 'modify',
    date: TODAY,
  });
});

test('a spoken value overrides the default of a spoken work pack', () => {
  const spokenValues = { workPackId: 'WP-00062', activity: 'dismantle' } as const;

  expect(applySpokenValues(BLANK, spokenValues, CONTEXT).activity).toBe('dismantle');
});

test('a spoken "today" survives a work pack that is picked later', () => {
  const values = applySpokenValues(BLANK, { date: TODAY }, CONTEXT);

  expect(applyWorkPack(values, 'WP-00062', CONTEXT).date).toBe(TODAY);
});

test('spoken materials are added to the existing lines', () => {
  const values = { ...BLANK, materials: [{ itemId: 'jack', qty: 4 }] };
  const materials = [
    { itemId: 'ledger', qty: 32 },
    { itemId: 'jack', qty: 10 },
  ];

  expect(applySpokenValues(values, { materials }, CONTEXT).materials).toEqual([
    { itemId: 'jack', qty: 14 },
    { itemId: 'ledger', qty: 32 },
  ]);
});
