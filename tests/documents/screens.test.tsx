import { screen, within } from '@testing-library/react-native';

import type { DocumentSignature, SiteDocument } from '@/domain/documents';

import { createEnvelope } from '../support/records';
import { drawSignature, pressButton, renderApp } from '../support/renderApp';
import { createServer } from '../support/TestPhone';
import { createAttendance, SITE_RECORDS, TODAY } from '../timesheets/fixtures';

const TALK: SiteDocument = {
  ...createEnvelope('talk-1'),
  kind: 'toolbox',
  title: 'Dropped objects',
  date: TODAY,
  notes: '',
  attendeeIds: ['dale', 'amar'],
  attachedDocumentId: null,
  fileKey: null,
  fileByteCount: null,
};

function createHseDocument(id: string): SiteDocument {
  const file = { fileKey: `${id}.pdf`, fileByteCount: 48_000 };
  return { ...TALK, ...file, id, kind: 'hse', title: id, attendeeIds: [] };
}

function createSignature(id: string, userId: string): DocumentSignature {
  const envelope = createEnvelope(id);
  return {
    ...envelope,
    documentId: TALK.id,
    userId,
    at: envelope.createdAt,
    signatureUri: `${id}.sig`,
  };
}

test('attendees default to the crew who are signed in', async () => {
  const attendance = [createAttendance('dale', 'in', `${TODAY}T06:50`)];

  await renderApp({
    records: { ...SITE_RECORDS, 'attendance-records': attendance },
    link: 'dailyBriefing',
  });

  expect(screen.getByRole('button', { name: 'Attendees: Dale McKinnon' })).toBeOnTheScreen();
});

test('a person whom two phones recorded counts once', async () => {
  const signatures = [createSignature('first', 'dale'), createSignature('second', 'dale')];

  await renderApp({
    records: { ...SITE_RECORDS, documents: [TALK], 'document-signatures': signatures },
    link: 'documentDetail/talk-1',
  });

  expect(screen.getByLabelText('Signed: 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pass to Amar Singh' })).toBeOnTheScreen();
});

test('crew cannot sign in another attendee’s name', async () => {
  await renderApp({
    records: { ...SITE_RECORDS, documents: [{ ...TALK, attendeeIds: ['dale', 'user-1'] }] },
    permissions: ['documents:read', 'documents:sign'],
    link: 'documentDetail/talk-1',
  });

  expect(screen.getByRole('button', { name: 'Sign as Priya Nair' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign as Dale McKinnon' })).toBeNull();
});

test('an acknowledgement stores the user’s signature for the document', async () => {
  const records = { documents: [createHseDocument('rescue')] };
  const phone = await renderApp({ records, link: 'documentAcknowledgement/rescue' });

  await pressButton('Tap to sign');
  drawSignature();
  await pressButton('Save signature');
  await pressButton('Confirm and save');

  expect(phone.server.database.listRecords('document-signatures')).toMatchObject([
    { documentId: 'rescue', userId: 'user-1' },
  ]);
});

test('a download that fails does not show as on the phone', async () => {
  const server = createServer();
  await server.mediaStore.setMany([['rules.pdf', Uint8Array.of(1)]]);
  const documents = [createHseDocument('rescue'), createHseDocument('rules')];
  await renderApp({ server, records: { documents }, link: 'documents' });

  await pressButton('Download all (96 kB)');

  expect(await screen.findByText('1 of 2 documents on this phone')).toBeOnTheScreen();
  const row = screen.getByRole('button', { name: /^rescue/ });
  expect(within(row).getByText('48 kB · Not downloaded')).toBeOnTheScreen();
});
