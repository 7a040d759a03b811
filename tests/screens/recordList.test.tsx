import { screen } from '@testing-library/react-native';

import { createHazardAssessment } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

test('pressing a figure lists the records that it counts', async () => {
  const assessments = [
    createHazardAssessment({ task: 'Add a lift' }),
    createHazardAssessment({ id: 'hazard-2', task: 'Strike a bay', status: 'revision_requested' }),
  ];
  await renderApp({ records: { 'hazard-assessments': assessments }, link: 'hazardAssessments' });

  await pressButton('Sent back: 1');

  expect(screen.getByText('Strike a bay')).toBeOnTheScreen();
  expect(screen.queryByText('Add a lift')).toBeNull();
});

test('a figure has no value while its records are still to download', async () => {
  await renderApp({ link: 'timesheets', isConnected: false });

  for (let weekCount = 0; weekCount < 10; weekCount++) await pressButton('Previous week');

  expect(screen.getByLabelText('Hours: not downloaded yet')).toBeOnTheScreen();
});
