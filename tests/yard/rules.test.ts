import { countDaysOnHire, getLeaseStatus, getMinimumEndDate } from '@/domain/leases';
import { addMaterialLines, sortItems } from '@/domain/materials';
import { buildThreads, type Message } from '@/domain/threads';

import { createInventoryItem, createLease, createMessage } from './records';

function buildThread(messages: Message[], lastReadId: string) {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  const threadId = 'scaffold/scaffold-1';
  return buildThreads(messagesById, { [threadId]: lastReadId }, 'user-1').get(threadId);
}

test('spoken lines add to an existing line and append new items', () => {
  const spokenLines = [
    { itemId: 'jack', qty: 10 },
    { itemId: 'ledger', qty: 32 },
  ];

  expect(addMaterialLines([{ itemId: 'ledger', qty: 8 }], spokenLines)).toEqual([
    { itemId: 'ledger', qty: 40 },
    { itemId: 'jack', qty: 10 },
  ]);
});

test('sizes sort by number, imperial before metric', () => {
  const items = ['1.57 m', '10 ft', '5 ft'].map((size) => createInventoryItem({ size }));

  expect(sortItems(items).map(({ size }) => size)).toEqual(['5 ft', '10 ft', '1.57 m']);
});

test.each([
  ['2027-02-28', 'upcoming', 0],
  ['2027-03-01', 'onHire', 1],
  ['2027-03-10', 'onHire', 10],
  ['2027-03-11', 'offHired', 10],
])('on %s a lease from 1 to 10 March is %s, with %i days', (today, status, dayCount) => {
  const period = { start: '2027-03-01', end: '2027-03-10' };

  expect(getLeaseStatus(period, today)).toBe(status);
  expect(countDaysOnHire(period, today)).toBe(dayCount);
});

test('the minimum period includes the first day', () => {
  expect(getMinimumEndDate(createLease({ start: '2027-03-01' }))).toBe('2027-03-28');
});

test('a message that was written earlier but arrives later is last and unread', () => {
  const read = createMessage({ id: 'read', revision: 5 });
  const late = createMessage({ id: 'late', revision: 6, at: '2027-01-01T00:00:00.000Z' });

  expect(buildThread([late, read], 'read')).toMatchObject({
    messages: [read, late],
    unreadCount: 1,
  });
});

test('the user’s own messages are never unread', () => {
  expect(buildThread([createMessage({ authorId: 'user-1' })], 'absent')?.unreadCount).toBe(0);
});
