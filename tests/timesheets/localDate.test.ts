import { getLocalDate } from '@/domain/time';

test('the same instant has a different date in another time zone', () => {
  const zones = ['UTC', 'Australia/Brisbane'];

  const dates = zones.map((zone) => getLocalDate('2027-01-13T20:00:00.000Z', zone));

  expect(dates).toEqual(['2027-01-13', '2027-01-14']);
});

test('the date changes exactly at local midnight', () => {
  const midnightMs = Date.parse('2027-01-13T18:15:00.000Z');

  const dates = [midnightMs - 1, midnightMs].map((ms) => getLocalDate(ms, 'Asia/Kathmandu'));

  expect(dates).toEqual(['2027-01-13', '2027-01-14']);
});
