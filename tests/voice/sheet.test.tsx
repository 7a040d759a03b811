import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, settleApp, typeText } from '../support/renderApp';
import { renderSite, speak, speakAndConfirm } from './support';

describe('listening', () => {
  test('the transcript shows while the user speaks', async () => {
    const phone = await renderSite();
    await pressButton('Voice assistant');

    await settleApp(() => phone.device.speech.speakPartially('we used'));

    expect(screen.getByText('“we used”')).toBeOnTheScreen();
  });

  test('closing the sheet releases the microphone', async () => {
    const phone = await renderSite();
    await pressButton('Voice assistant');

    await pressButton('Close');

    expect(phone.device.speech.isListening).toBe(false);
  });

  test.each([
    ['denied', 'Microphone is off for Putlog'],
    ['noSpeech', 'Didn’t hear anything'],
    ['unavailable', 'Speech isn’t available'],
    ['failed', 'Listening stopped'],
  ] as const)('the recogniser error %s is explained', async (error, title) => {
    const phone = await renderSite();
    phone.device.speech.startError = error;

    await pressButton('Voice assistant');

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('typed text is parsed when the recogniser is unavailable', async () => {
    const phone = await renderSite();
    phone.device.speech.startError = 'unavailable';
    await pressButton('Voice assistant');
    await pressButton('Type instead');

    await typeText('Type what you would say', 'progress on WP62, Dale and Maria, 7 to 3');
    await pressButton('Continue');

    expect(
      screen.getByLabelText('Open Progress report, WP-00062, 2 people, 07:00–15:00'),
    ).toBeOnTheScreen();
  });
});

describe('unclear speech', () => {
  test('choosing between namesakes adds that person', async () => {
    const phone = await renderSite();
    await speak(phone, 'sign in Maria and Sam');

    await pressButton('Sam Delgado');

    expect(screen.getByText('Maria Santos, Sam Delgado')).toBeOnTheScreen();
  });

  test('choosing a size fills the material line', async () => {
    const phone = await renderSite();
    await speak(phone, 'we used thirty five foot ledgers');

    await pressButton('30 × Ledger 5 ft');
    await pressButton('Confirm');

    expect(screen.getByLabelText('Ledger 5 ft')).toHaveDisplayValue('30');
  });

  test('a chosen candidate keeps the heard values', async () => {
    const phone = await renderSite();
    await speak(phone, 'something about Maria');

    await pressButton(/Sign In Employees/);

    expect(screen.getByLabelText('Open Sign In Employees, 1 person')).toBeOnTheScreen();
  });

  test('an unknown work pack is reported', async () => {
    const phone = await renderSite();

    await speak(phone, 'show me work pack 99');

    expect(screen.getByText('“work pack 99” is not on this project')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test('a form that the account lacks cannot be confirmed', async () => {
    const phone = await renderSite({ permissions: [] });

    await speak(phone, 'call a muster');

    expect(screen.getByText('Not available for your account')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });

  test('a form that the account lacks is not a candidate', async () => {
    const phone = await renderSite({ permissions: [] });

    await speak(phone, 'the muster thing from earlier');

    expect(screen.getByText(/closest forms/)).toBeOnTheScreen();
    expect(screen.queryByText('Start muster')).toBeNull();
  });
});

describe('the screen beneath', () => {
  test('"inspect this" on a tag inspects that tag', async () => {
    const phone = await renderSite({ link: 'tagDetail/tag-2' });

    await speak(phone, 'inspect this');

    expect(screen.getByLabelText('Open Tag inspection, T-0877')).toBeOnTheScreen();
  });

  test('materials spoken over a progress report are added to its lines', async () => {
    const phone = await renderSite();
    await speakAndConfirm(phone, 'progress on work pack 62, we used 32 5 foot ledgers');

    await speakAndConfirm(phone, 'and 10 base jacks');

    expect(screen.getByLabelText('Ledger 5 ft')).toHaveDisplayValue('32');
    expect(screen.getByLabelText('Base jack')).toHaveDisplayValue('10');
  });

  test('a report for another work pack does not take the open report’s lines', async () => {
    const phone = await renderSite();
    await speakAndConfirm(phone, 'progress on work pack 62, we used 32 5 foot ledgers');
    await speakAndConfirm(phone, 'seven till three');

    await speakAndConfirm(phone, 'progress on work pack 44, we used 10 base jacks');

    expect(screen.getByLabelText('Base jack')).toHaveDisplayValue('10');
    expect(screen.queryByLabelText('Ledger 5 ft')).toBeNull();
  });

  test('an inspection of another asset does not take the open inspection’s answers', async () => {
    const phone = await renderSite();
    await speakAndConfirm(phone, 'inspect harness 17');
    await settleApp(() => fireEvent.press(screen.getByRole('radio', { name: /Pass/ })));

    await speakAndConfirm(phone, 'inspect harness 22');

    expect(screen.getByRole('radio', { name: /Pass/ })).not.toBeChecked();
  });

  test('typed text is still there after another form was opened by voice', async () => {
    const phone = await renderSite({ link: 'hazardAssessment' });
    await typeText('Task', 'Fit a loading bay');
    await speakAndConfirm(phone, 'FLHA for work pack 44');

    await pressButton('Back');

    expect(screen.getByDisplayValue('Fit a loading bay')).toBeOnTheScreen();
  });
});
