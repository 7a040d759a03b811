import { addDays, DAY_MS } from '@/domain/time';

import type { Token } from '../normalize/tokenize';
import { scanTokens, type DateMention } from './mentions';

type DateReading = Omit<DateMention, 'start' | 'end'>;
type Resolver = (groups: string[], today: string) => DateReading | undefined;

const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY = `(${WEEKDAYS.join('|')})s?`;
const MONTH =
  '(jan(?:uary)?|feb(?:ruary)?|march|apr(?:il)?|may|june|july|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const LEADING_WEEKDAY = `(?:(?:${WEEKDAYS.join('|')}) )?`;
const MAX_TOKEN_COUNT = 7;

/** Monday is 0. Day 0 of the Unix epoch was a Thursday. */
function getWeekdayIndex(date: string): number {
  return (Date.parse(date) / DAY_MS + 3) % 7;
}

function createDay(today: string, dayOffset: number): DateReading {
  const date = addDays(today, dayOffset);
  return { past: date, future: date };
}

function createWeekday(today: string, weekOffset: number, weekday: string): DateReading {
  return createDay(today, weekOffset * 7 + WEEKDAYS.indexOf(weekday) - getWeekdayIndex(today));
}

function createWeek(today: string, weekOffset: number): DateReading {
  const monday = createWeekday(today, weekOffset, 'monday');
  return { ...monday, periodEnd: addDays(monday.past, 6) };
}

/** `monthIndex` can be outside 0 to 11. Returns undefined for a day that the month lacks. */
function createDate(today: string, monthIndex: number, day: number): string | undefined {
  const date = new Date(Date.UTC(Number(today.slice(0, 4)), monthIndex, day));
  return day === 0 || date.getUTCDate() === day ? date.toISOString().slice(0, 10) : undefined;
}

function getMonthIndex(date: string): number {
  return Number(date.slice(5, 7)) - 1;
}

function createMonth(today: string, monthIndex: number): DateReading {
  const first = createDate(today, monthIndex, 1) ?? today;
  return { past: first, future: first, periodEnd: createDate(today, monthIndex + 1, 0) };
}

/** A named month gives the nearest such date, in either direction. */
function resolveMonthDay(today: string, month: string, day: string): DateReading | undefined {
  const monthIndex = MONTHS.indexOf(month.slice(0, 3));
  const monthsAhead = (monthIndex - getMonthIndex(today) + 12) % 12;
  const getDate = (maxMonthsAhead: number): string | undefined =>
    createDate(
      today,
      getMonthIndex(today) + monthsAhead - (monthsAhead > maxMonthsAhead ? 12 : 0),
      Number(day),
    );
  const [past, future] = [getDate(1), getDate(9)];
  return past && future && Number(day) > 0 ? { past, future } : undefined;
}

function resolveDayOfMonth([day]: string[], today: string): DateReading | undefined {
  const dates = [-2, -1, 0, 1, 2].flatMap(
    (offset) => createDate(today, getMonthIndex(today) + offset, Number(day)) ?? [],
  );
  const past = dates.filter((date) => date <= today).pop();
  const future = dates.find((date) => date >= today);
  return past && future ? { past, future } : undefined;
}

function resolveWeekday([modifier, weekday = '']: string[], today: string): DateReading {
  const daysAhead = (WEEKDAYS.indexOf(weekday) - getWeekdayIndex(today) + 7) % 7;
  if (modifier === 'next') return createWeekday(today, 1, weekday);
  if (modifier === 'last') return createDay(today, daysAhead - 7);
  if (modifier === 'this' && daysAhead === 0) return createDay(today, 0);
  return {
    past: addDays(today, daysAhead && daysAhead - 7),
    future: addDays(today, daysAhead || 7),
  };
}

function getOffset(modifier: string | undefined): number {
  if (modifier === 'next') return 1;
  return /^(last|previous)$/.test(modifier ?? '') ? -1 : 0;
}

function countDays([count, unit]: string[]): number {
  return (count === 'a' ? 1 : Number(count)) * (unit === 'week' ? 7 : 1);
}

/** Tried in order. An ordinal number is written with "th". */
const PATTERNS: [string, Resolver][] = [
  ['day after tomorrow', (_, today) => createDay(today, 2)],
  ['day before yesterday', (_, today) => createDay(today, -2)],
  ['(?:yesterdays?|last nights?)', (_, today) => createDay(today, -1)],
  ['tomorrows?', (_, today) => createDay(today, 1)],
  [
    '(?:todays?|tonights?|this (?:mornings?|afternoon|arvo|evening))',
    (_, today) => createDay(today, 0),
  ],
  [
    '(\\d{1,3}|a) (?:of )?(day|week)s? (?:ago|back)',
    ([count = '', unit = ''], today) =>
      unit === 'week'
        ? createWeek(today, -countDays([count]))
        : createDay(today, -countDays([count])),
  ],
  [
    '(?:in|within) (\\d{1,3}|a) (?:of )?(day|week)s?',
    (groups, today) => createDay(today, countDays(groups)),
  ],
  [
    '(\\d{1,3}|a) (day|week)s? from (?:now|today)',
    (groups, today) => createDay(today, countDays(groups)),
  ],
  [
    '(?:last|past) (\\d{1,3}) (day|week)s',
    (groups, today) => ({ ...createDay(today, 1 - countDays(groups)), periodEnd: today }),
  ],
  [
    `${LEADING_WEEKDAY}${MONTH} (?:the )?(\\d\\d?)(?:th)?`,
    ([month = '', day = ''], today) => resolveMonthDay(today, month, day),
  ],
  [
    `${LEADING_WEEKDAY}(?:the )?(\\d\\d?)(?:th)? (?:of )?${MONTH}`,
    ([day = '', month = ''], today) => resolveMonthDay(today, month, day),
  ],
  [
    `(?:the )?(\\d\\d?)th of (this|next|last) month`,
    ([day, modifier], today) => {
      const date = createDate(today, getMonthIndex(today) + getOffset(modifier), Number(day));
      return date ? { past: date, future: date } : undefined;
    },
  ],
  [
    `${LEADING_WEEKDAY}the (\\d\\d?)th(?! (?:lift|level|floor|bay|deck|time|shift|thing))`,
    resolveDayOfMonth,
  ],
  [
    `${WEEKDAY} (?:of )?(this|next|last) week`,
    ([weekday = '', modifier], today) => createWeekday(today, getOffset(modifier), weekday),
  ],
  [
    `(this|next|last) week (?:on )?${WEEKDAY}`,
    ([modifier, weekday = ''], today) => createWeekday(today, getOffset(modifier), weekday),
  ],
  [`(?:(this|next|last) )?(?:coming |past )?${WEEKDAY}`, resolveWeekday],
  [
    'end of (?:the |this )?month',
    (_, today) => {
      const date = createMonth(today, getMonthIndex(today)).periodEnd ?? today;
      return { past: date, future: date };
    },
  ],
  [
    'end of (?:the )?(?:(this|next|last) )?week',
    ([modifier], today) => createWeekday(today, getOffset(modifier), 'sunday'),
  ],
  ['week before last', (_, today) => createWeek(today, -2)],
  [
    '(this|current|next|last|previous) weeks?',
    ([modifier], today) => createWeek(today, getOffset(modifier)),
  ],
  [
    '(this|current|next|last|previous) months?',
    ([modifier], today) => createMonth(today, getMonthIndex(today) + getOffset(modifier)),
  ],
];
const RESOLVERS = PATTERNS.map(([pattern, resolve]) => ({
  pattern: new RegExp(`^${pattern}(?= |$)`),
  resolve,
}));

export function findDates(tokens: Token[], today: string): DateMention[] {
  const words = tokens.map((token) => token.text + (token.isOrdinal ? 'th' : ''));
  return scanTokens(tokens, (start) => {
    const text = words.slice(start, start + MAX_TOKEN_COUNT).join(' ');
    for (const { pattern, resolve } of RESOLVERS) {
      const match = pattern.exec(text);
      const reading = match && resolve(match.slice(1), today);
      if (match && reading) return { ...reading, start, end: start + match[0].split(' ').length };
    }
    return undefined;
  });
}
