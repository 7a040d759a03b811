import { test } from '../support/fixtures';
import { openVoiceSheet, speakCommand } from '../support/voiceSteps';

const TRANSCRIPTS_BY_NAME = {
  command:
    'Progress on work pack 901, we used 32 5 foot ledgers and 10 base jacks, seven till three',
  navigation: 'Show me last week’s timesheets',
  'which-person': 'Sign in Sam, Maria and Kofi',
  'which-size': 'We used thirty five foot ledgers and 8 swivels',
  'not-on-project': 'Red tag 9999, bent standard on the second lift',
  'closest-forms': 'The muster thing from this morning',
};

test('the voice sheet', async ({ openPhone }) => {
  const phone = await openPhone('supervisor');
  await phone.captureScreen('voice/microphone');
  await openVoiceSheet(phone);
  await phone.captureScreen('voice/listening');
  await phone.page.evaluate(() =>
    window.putlog.device.speech.speakPartially('Progress on work pack 901, we used'),
  );
  await phone.captureScreen('voice/live-transcript');
  await phone.pressButton('Type instead');
  await phone.captureScreen('voice/typing');
  await phone.pressButton('Close');

  for (const [name, transcript] of Object.entries(TRANSCRIPTS_BY_NAME)) {
    await speakCommand(phone, transcript);
    await phone.captureScreen(`voice/${name}`);
    await phone.pressButton('Close');
  }
  for (const error of ['denied', 'noSpeech', 'unavailable', 'failed'] as const) {
    await openVoiceSheet(phone);
    await phone.page.evaluate((value) => window.putlog.device.speech.fail(value), error);
    await phone.captureScreen(`voice/error-${error}`);
    await phone.pressButton('Close');
  }

  await speakCommand(phone, TRANSCRIPTS_BY_NAME.command);
  await phone.pressButton('Confirm');
  await phone.captureScreen('voice/prefilled-form');
  await speakCommand(phone, 'Add 18 2 metre standards');
  await phone.captureScreen('voice/over-a-form');
});

test('a form that the account may not use', async ({ openPhone }) => {
  const phone = await openPhone('crew');
  await speakCommand(phone, 'Call a muster');
  await phone.captureScreen('voice/not-available');
});
