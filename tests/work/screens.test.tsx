import { fireEvent, screen } from '@testing-library/react-native';

import { AUTOSAVE_DELAY_MS } from '@/hooks/useDraftAutosave';

import { createPerson, createScaffold, createTag, createWorkPack } from '../support/records';
import { pressButton, renderApp, settleApp, typeText } from '../support/renderApp';
import type { TestPhone } from '../support/TestPhone';
import { createItem, createReport, createRequisition } from './records';

const WORK_PACKS = { 'work-packs': [createWorkPack()] };

async function selectChoice(name: string) {
  await settleApp(() => fireEvent.press(screen.getByRole('radio', { name })));
}

async function speakCommand(phone: TestPhone, transcript: string) {
  await pressButton('Voice assistant');
  await settleApp(() => phone.device.speech.speak(transcript));
  await pressButton('Confirm');
}

describe('work packs', () => {
  test('the form proposes the next free number', async () => {
    await renderApp({ records: WORK_PACKS, link: 'workPack' });

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('63');
  });

  test('the form refuses a number that the phone already has', async () => {
    const phone = await renderApp({ records: WORK_PACKS, link: 'workPack' });
    await typeText('Number', '62');
    await typeText('Scope', 'Valve access');

    await pressButton('Create work pack');

    expect(screen.getAllByText('Another work pack already has this number')).not.toEqual([]);
    expect(phone.writeRequests).toEqual([]);
  });

  test('renumbering a Conflict takes its queued report along', async () => {
    const phone = await renderApp({ records: WORK_PACKS, link: 'workPack', isConnected: false });
    const { database } = phone.server;
    await typeText('Scope', 'Valve access');
    await pressButton('Create work pack');
    await pressButton('Book progress');
    await pressButton('Save progress');
    database.saveRecord('work-packs', createWorkPack({ id: 'WP-00063', number: 63 }));
    await settleApp(() => phone.setConnected(true));

    await pressButton(/^Outbox:/);
    await pressButton('Compare');
    await pressButton('Renumber mine to WP-00064');

    expect(database.listRecords('work-packs').at(-1)).toMatchObject({ scope: 'Valve access' });
    expect(database.listRecords('progress-reports')).toMatchObject([{ workPackId: 'WP-00064' }]);
  });

  test('the detail totals the hours of its reports', async () => {
    const reports = ['a', 'b'].map((id) => createReport({ id, labourMinutes: 450 }));

    await renderApp({
      records: { ...WORK_PACKS, 'progress-reports': reports },
      link: 'workPackDetail/WP-00062',
    });

    expect(screen.getByLabelText('Hours: 15 h')).toBeOnTheScreen();
  });
});

describe('requisitions', () => {
  test('choosing a scaffold puts its active tags into the scope', async () => {
    const tags = [createTag(), createTag({ id: 'tag-2', code: 'T-2', status: 'dismantled' })];
    const records = { scaffolds: [createScaffold()], tags };
    const phone = await renderApp({ records, link: 'requisition' });
    await selectChoice('Modify');
    await typeText('Purpose', 'Add a lift');

    await pressButton(/^Scaffold:/);
    await pressButton(/E-101/);
    await pressButton('Submit for approval');

    expect(phone.server.database.listRecords('requisitions')).toMatchObject([
      { tagIds: ['tag-1'] },
    ]);
  });

  test('an account that cannot approve is offered no decision', async () => {
    await renderApp({
      records: { requisitions: [createRequisition()] },
      permissions: ['requisitions:read', 'requisitions:write'],
      link: 'requisitionDetail/requisition-1',
    });

    expect(screen.getByText('Valve access')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  test('a rejection is sent with its reason', async () => {
    const records = { requisitions: [createRequisition()] };
    const phone = await renderApp({ records, link: 'requisitionDetail/requisition-1' });

    await pressButton('Reject');
    await typeText('Reason', 'No permit');
    await pressButton('Reject requisition');

    expect(phone.server.database.listRecords('requisitions')).toMatchObject([
      { status: 'rejected', rejectionReason: 'No permit' },
    ]);
  });
});

describe('progress reports', () => {
  const report = createReport({ workDone: 'Based out', materials: [{ itemId: 'jack', qty: 4 }] });
  const records = {
    ...WORK_PACKS,
    'progress-reports': [report],
    'inventory-items': [createItem('jack', 'Base jack')],
  };

  test('the field-copy author defaults to the user', async () => {
    await renderApp({ link: 'progressReport' });

    expect(screen.getByLabelText('Field-copy author: Priya Nair')).toBeOnTheScreen();
  });

  test('spoken materials show in a report that has no work pack yet', async () => {
    const phone = await renderApp({ records: { ...records, 'progress-reports': [] } });

    await speakCommand(phone, 'we used 10 base jacks');

    expect(screen.getByLabelText('Base jack')).toHaveDisplayValue('10');
  });

  test('materials spoken over an open report are added to it', async () => {
    const phone = await renderApp({ records, link: 'progressReport/report-1' });

    await speakCommand(phone, 'we used 10 base jacks');
    await pressButton('Save progress');

    expect(phone.server.database.listRecords('progress-reports')).toMatchObject([
      { materials: [{ itemId: 'jack', qty: 14 }] },
    ]);
  });

  test('starting a second report offers the open one', async () => {
    await renderApp({ records, link: 'workPackDetail/WP-00062' });
    await pressButton('Book progress');

    await pressButton('Continue that report');

    expect(screen.getByLabelText('What was done')).toHaveDisplayValue('Based out');
  });

  test('content of a second report can be added to the open one', async () => {
    const phone = await renderApp({ records, link: 'progressReport' });
    await typeText('What was done', 'Decked out');

    await pressButton('Add this to that report');

    expect(phone.server.database.listRecords('progress-reports')).toMatchObject([
      { workDone: 'Based out\nDecked out', materials: report.materials },
    ]);
  });

  test('an untouched form shows a change that arrives while it is open', async () => {
    const phone = await renderApp({ records, link: 'progressReport/report-1' });

    await settleApp(() =>
      phone.server.database.saveRecord('progress-reports', { ...report, workDone: 'Theirs' }),
    );

    expect(screen.getByLabelText('What was done')).toHaveDisplayValue('Theirs');
  });

  test('a reapplied Conflict keeps the other person’s materials', async () => {
    const phone = await renderApp({ records, link: 'progressReport/report-1', isConnected: false });
    const { database } = phone.server;
    await typeText('Base jack', '6');
    await pressButton('Save progress');
    database.saveRecord('progress-reports', { ...report, materials: [{ itemId: 'jack', qty: 9 }] });
    await settleApp(() => phone.setConnected(true));

    await pressButton(/^Outbox:/);
    await pressButton('Compare');
    await pressButton('Reapply my change');

    expect(database.listRecords('progress-reports')).toMatchObject([{ materials: [{ qty: 11 }] }]);
  });

  test('a filed report opens for reading only', async () => {
    const filedReport = createReport({ status: 'filed', filedAt: '2027-01-12T23:00:00.000Z' });

    await renderApp({
      records: { 'progress-reports': [filedReport] },
      link: 'progressReport/report-1',
    });

    expect(screen.getByText(/can no longer be changed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save progress' })).toBeNull();
  });

  test('a draft of a report that someone else files saves as a new report', async () => {
    const phone = await renderApp({ records, link: 'progressReport/report-1' });
    const { database } = phone.server;
    await typeText('What held you up', 'Wind');
    await settleApp(() => phone.advanceClock(AUTOSAVE_DELAY_MS));
    await settleApp(() => database.saveRecord('progress-reports', { ...report, status: 'filed' }));

    await pressButton('Save progress');

    expect(database.listRecords('progress-reports')).toMatchObject([
      { status: 'filed', delays: '' },
      { status: 'open', delays: 'Wind' },
    ]);
  });
});

describe('search', () => {
  const records = {
    people: [createPerson()],
    requisitions: [createRequisition({ purpose: 'Ladder for Dale' })],
  };

  test('it finds records of several kinds without signal', async () => {
    await renderApp({ records, link: 'search', isConnected: false });

    await typeText('Search', 'dale');

    expect(screen.getByText('Dale McKinnon')).toBeOnTheScreen();
    expect(screen.getByText('Ladder for Dale')).toBeOnTheScreen();
  });

  test('it leaves out people for an account without that permission', async () => {
    await renderApp({ records, link: 'search', permissions: ['requisitions:read'] });

    await typeText('Search', 'dale');

    expect(screen.getByText('Ladder for Dale')).toBeOnTheScreen();
    expect(screen.queryByText('Dale McKinnon')).toBeNull();
  });
});
