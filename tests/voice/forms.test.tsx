import { screen } from '@testing-library/react-native';

import type { FormName } from '@/domain/forms';

import { createMuster, createRoster } from '../musters/musterRecords';
import { createHazardAssessment } from '../support/records';
import type { RenderOptions } from '../support/renderApp';
import { createLease } from '../yard/records';
import { find, renderSite, speakAndConfirm } from './support';

type Case = [transcript: string, expected: (() => unknown[])[], records?: RenderOptions['records']];

const { text, input, button, choice, tick } = find;
const HEARD = text('Heard');
const ACTIVE_MUSTER = {
  musters: [createMuster()],
  'muster-rosters': [createRoster({ 'user-2': 'in' })],
};

function createAssessments(status: 'submitted' | 'approved', createdBy: string) {
  return {
    'hazard-assessments': [
      createHazardAssessment({
        status,
        createdBy,
        workPackId: 'WP-00062',
        task: 'Fit a loading bay',
      }),
      createHazardAssessment({ status, createdBy, workPackId: 'WP-00044', id: 'hazard-2' }),
    ],
  };
}

const FORM_CASES: Record<FormName, Case> = {
  selfSignIn: ['sign me in', [text(/fit for work/i)]],
  selfSignOut: ['clock me off', [text(/sign-out|Sign out/)]],
  crewSignIn: ['sign in Maria', [text('Sign In Employees'), tick(/Maria Santos/)]],
  crewSignOut: ['clock Dale off', [text('Sign Out Employees'), tick(/Dale McKinnon/)]],
  musterStart: ['call a fire muster', [choice('Fire'), HEARD]],
  musterCheckIn: ['I’m at muster point B', [tick(/Muster B/), HEARD], ACTIVE_MUSTER],
  musterRollCall: ['roll call at muster B', [text('Roll call'), text(/Muster B/)], ACTIVE_MUSTER],
  musterEnd: ['give the all clear', [text('End muster')], ACTIVE_MUSTER],
  hazardAssessment: [
    'FLHA for work pack 62 with Maria',
    [button(/^Work pack: WP-00062/), button(/^Crew:.*Maria Santos/), HEARD],
  ],
  hazardReview: [
    'review Dale’s FLHA for work pack 62',
    [text(/Fit a loading bay/), text('Decision')],
    createAssessments('submitted', 'user-2'),
  ],
  hazardRevision: [
    'revise my FLHA on work pack 62, add wasps',
    [input('Fit a loading bay'), input(/wasps/i), HEARD],
    createAssessments('approved', 'user-1'),
  ],
  hazardSignOff: [
    'close out my FLHA for work pack 62',
    [text(/Fit a loading bay/), text(/area.*clear/i)],
    createAssessments('approved', 'user-1'),
  ],
  dailyBriefing: [
    'tomorrow’s pre-start with Maria',
    [button(/^Date:.*14 Jan/), button(/:.*Maria Santos/), HEARD],
  ],
  toolboxTalk: ['toolbox talk on dropped objects', [input(/dropped objects/i), HEARD]],
  documentAcknowledgement: [
    'open the rescue plan to sign',
    [button(/^Document: Rescue plan/), HEARD],
  ],
  competencyEvaluation: [
    'evaluate Maria on ringlock',
    [button(/: Maria Santos/), text(/Bases out level/), HEARD],
  ],
  tagInspection: ['inspect tag 877', [text(/T-0877/), text(/No visible damage/)]],
  ppeInspection: ['check harness 17', [text(/Harness 17/), text(/No visible damage/)]],
  vehicleInspection: ['walk-around on truck 12', [text(/Truck 12/), text(/No visible damage/)]],
  equipmentInspection: ['inspect gin wheel 4', [text(/Gin wheel 4/), text(/No visible damage/)]],
  scaffoldRegistration: [
    'new scaffold on work pack 62, 7.5 metres high',
    [input('7.5'), button(/^Work pack: WP-00062/), HEARD],
  ],
  tagIssue: [
    'hang a yellow tag on E-101',
    [button(/^Scaffold: Exchanger E-101/), choice(/Yellow/), HEARD],
  ],
  tagStatusChange: [
    'red tag 1042, bent standard',
    [text(/T-1042/), choice(/Red/), input('bent standard'), HEARD],
  ],
  requisition: [
    'requisition to strip tag 1042 by Friday',
    [choice('Dismantle'), text(/T-1042/), button(/: Fri 15 Jan/), HEARD],
  ],
  workPack: [
    'put work pack 62 on hold',
    [input('Unit 4 pipe rack access'), choice('On hold'), HEARD],
  ],
  progressReport: ['we used 32 5 foot ledgers', [text('Ledger 5 ft'), input('32'), HEARD]],
  leaseStart: [
    'put E-101 on hire from tomorrow',
    [button(/^Scaffold: Exchanger E-101/), button(/: Thu 14 Jan/), HEARD],
  ],
  leaseEnd: [
    'off-hire E-101 on Friday',
    [text(/Exchanger E-101/), button(/: Fri 15 Jan/), HEARD],
    { leases: [createLease()] },
  ],
  inventoryMovement: [
    'return 40 jacks from pipe rack 4',
    [choice(/Return/), input('40'), button(/: Pipe rack 4, bay 12/), HEARD],
  ],
  timesheet: [
    'timesheet for yesterday, Maria, 7 to 3',
    [button(/^Date: Tue 12 Jan/), text('Maria Santos'), text(/15:00/), HEARD],
  ],
  threadMessage: [
    'message on E-101, crane at two',
    [button(/: Exchanger E-101/), input('crane at two'), HEARD],
  ],
};

const NAVIGATION_CASES: [transcript: string, expected: string | RegExp][] = [
  ['show me work pack 62', 'Unit 4 pipe rack access'],
  ['pull up tag 877', /Pipe rack 4, bay 12/],
  ['last week’s timesheets', /4.*10 Jan/],
  ['open the map', /Muster A/],
  ['show the site map', 'Site map'],
  ['scan a tag', /tag code|Scan a tag/i],
  ['what’s still waiting to send', 'Outbox'],
  ['show my attendance', 'My Attendance'],
  ['who’s on site', 'Dale McKinnon'],
  ['list the work packs', 'Tank roof'],
  ['go to requisitions', 'Requisitions'],
  ['show the leases', /No leases|on hire/i],
  ['open inventory', 'Yard inventory'],
  ['take me to the documents', 'Rescue plan'],
  ['open the people list', 'Sam Delgado'],
];

test.each(Object.entries(FORM_CASES))(
  '%s opens with the heard values and sends nothing',
  async (_form, [transcript, expected, records]) => {
    const phone = await renderSite({ records });

    await speakAndConfirm(phone, transcript);

    for (const findExpected of expected) expect(findExpected()[0]).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Outbox: All sent/ })).toBeOnTheScreen();
    expect(phone.writeRequests).toEqual([]);
  },
);

test.each(NAVIGATION_CASES)('"%s" opens its screen', async (transcript, expectedText) => {
  const phone = await renderSite({ link: 'projectSwitch' });

  await speakAndConfirm(phone, transcript);

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

test('"take me home" opens Home', async () => {
  const phone = await renderSite({ link: 'outbox' });

  await speakAndConfirm(phone, 'take me home');

  expect(screen.getByText('PUTLOG')).toBeOnTheScreen();
});

test('a spoken colour filters the tag list', async () => {
  const phone = await renderSite();

  await speakAndConfirm(phone, 'show the yellow tags');

  expect(screen.getByText(/T-0877/)).toBeOnTheScreen();
  expect(screen.queryByText(/T-1042/)).toBeNull();
});
