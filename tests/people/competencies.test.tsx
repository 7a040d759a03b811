import { fireEvent, screen } from '@testing-library/react-native';

import { getCompetencyStatus, type CompetencyEvaluation } from '@/domain/competencies';

import { createEnvelope, createPerson } from '../support/records';
import { drawSignature, pressButton, renderApp, settleApp, typeText } from '../support/renderApp';

const RECORDS = {
  people: [createPerson()],
  'competency-templates': [
    {
      ...createEnvelope('ringlock'),
      name: 'Ringlock',
      criteria: ['Levels the base'],
      validityMonths: 24,
      isActive: true,
    },
  ],
};

function createEvaluation(fields: Partial<CompetencyEvaluation> = {}): CompetencyEvaluation {
  return {
    ...createEnvelope('evaluation-1'),
    userId: 'user-2',
    evaluatorId: 'user-1',
    templateId: 'ringlock',
    answers: [{ criterion: 'Levels the base', result: 'pass' }],
    result: 'pass',
    at: '2026-06-01T00:00:00.000Z',
    expiresAt: '2028-06-01',
    note: '',
    signatureUri: 'signature.sig',
    ...fields,
  };
}

async function fillEvaluation(result: 'Pass' | 'Fail') {
  const phone = await renderApp({ link: 'competencyEvaluation/user-2', records: RECORDS });
  await pressButton(/^Competency:/);
  await pressButton(/Ringlock/);
  await settleApp(() => fireEvent.press(screen.getByRole('radio', { name: result })));
  await pressButton('Tap to sign');
  drawSignature();
  await pressButton('Save signature');
  return phone;
}

test.each([
  ['2028-05-01', 'current'],
  ['2028-05-02', 'expiring'],
  ['2028-06-01', 'expiring'],
  ['2028-06-02', 'expired'],
])('on %s a pass that is valid to 2028-06-01 is %s', (today, expected) => {
  expect(getCompetencyStatus(createEvaluation(), today)).toBe(expected);
});

test('a pass expires after the template’s validity', async () => {
  const phone = await fillEvaluation('Pass');

  await pressButton('Save evaluation');

  expect(phone.server.database.listRecords('competency-evaluations')).toMatchObject([
    { userId: 'user-2', result: 'pass', expiresAt: '2029-01-13' },
  ]);
});

test('a failed criterion fails the evaluation', async () => {
  const phone = await fillEvaluation('Fail');
  await typeText('Note', 'Base was out of level');

  await pressButton('Save evaluation');

  expect(phone.server.database.listRecords('competency-evaluations')).toMatchObject([
    { result: 'fail', expiresAt: null },
  ]);
});

test('the evaluator is not offered as the person', async () => {
  await renderApp({ link: 'competencyEvaluation', records: RECORDS });

  await pressButton(/^Person:/);

  expect(screen.getByText('Dale McKinnon')).toBeOnTheScreen();
  expect(screen.queryByText('Priya Nair')).toBeNull();
});

test('a later fail replaces a pass on the profile', async () => {
  const failure = { id: 'evaluation-2', at: '2026-09-01T00:00:00.000Z', expiresAt: null };
  const evaluations = [createEvaluation(), createEvaluation({ ...failure, result: 'fail' })];

  await renderApp({
    link: 'personDetail/user-2',
    records: { ...RECORDS, 'competency-evaluations': evaluations },
  });

  expect(screen.getByText('Not passed')).toBeOnTheScreen();
  expect(screen.queryByText('Current')).toBeNull();
});

test('a profile hides attendance without the permission', async () => {
  await renderApp({ link: 'personDetail/user-2', records: RECORDS, permissions: ['people:read'] });

  expect(screen.getByRole('heading', { name: 'Dale McKinnon' })).toBeOnTheScreen();
  expect(screen.queryByText('Attendance')).toBeNull();
});
