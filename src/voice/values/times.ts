/** Shift times. With no "am" or "pm", a shift starts in the daytime and lasts under 13 hours. */
import { getText, isClauseBreak, type Span, type Token } from '../normalize/tokenize';
import { createWordSet } from '../vocabulary/lists';
import { UNITS } from '../vocabulary/words';
import { scanTokens, type TimeMention } from './mentions';

const HALF_DAY_MINUTES = 12 * 60;
const DAY_MINUTES = 24 * 60;
const EARLIEST_START_MINUTES = 5 * 60;
const SHORTEST_SHIFT_MINUTES = 60;
const START_WORDS = createWordSet('start started starting began from in on since');
const END_WORDS = createWordSet(
  'finish finished finishing end ended ending till off out done left stopped wrapped',
);
const NAMED_TIMES = new Map([
  ['noon', HALF_DAY_MINUTES],
  ['midday', HALF_DAY_MINUTES],
  ['midnight', 0],
]);

interface ClockTime extends Span {
  minutes: number;
  /** The half of the day is known. */
  isExact: boolean;
}

function readHourAndMinutes(tokens: Token[], start: number): ClockTime | undefined {
  const token = tokens[start];
  if (!token || token.isOrdinal) return undefined;
  const written = /^(\d\d?)(?:[:.]?([0-5]\d))?$/.exec(token.text);
  const hour = Number(written?.[1]);
  if (!written || hour > 24) return undefined;
  if (token.text === '0' && tokens[start + 1]?.value) {
    const time = readHourAndMinutes(tokens, start + 1);
    return time && { ...time, start, isExact: true };
  }
  const isExact = hour > 12 || token.text.startsWith('0');
  const time = { start, end: start + 1, minutes: hour * 60 + Number(written[2] ?? 0), isExact };
  const extra = tokens[time.end]?.value ?? 0;
  const hasExtra =
    !written[2] && extra >= 10 && extra < 60 && extra % 5 === 0 && !isClauseBreak(tokens, time.end);
  return hasExtra ? { ...time, minutes: time.minutes + extra, end: time.end + 1 } : time;
}

function readClockTime(tokens: Token[], start: number): ClockTime | undefined {
  const getWords = (from: number): string =>
    tokens
      .slice(from, from + 3)
      .map(({ text }) => text)
      .join(' ');
  const named = NAMED_TIMES.get(getText(tokens, start));
  if (named !== undefined) return { start, end: start + 1, minutes: named, isExact: true };

  const prefix = /^(half past|half|quarter (?:past|after|to))\b/.exec(getWords(start))?.[0];
  const time = readHourAndMinutes(tokens, start + (prefix?.split(' ').length ?? 0));
  if (!time || UNITS.has(getText(tokens, time.end))) return undefined;
  let offset = 0;
  if (prefix) offset = prefix.startsWith('half') ? 30 : prefix.endsWith('to') ? -15 : 15;

  const suffix =
    /^(oclock )?(am|pm|noon|in the (morning|afternoon|evening)|at night)\b|^oclock/.exec(
      getWords(time.end),
    )?.[0];
  const end = time.end + (suffix?.split(' ').length ?? 0);
  if (!suffix || suffix === 'oclock')
    return { ...time, start, end, minutes: time.minutes + offset };
  const halfDay = /am|morning/.test(suffix) ? 0 : HALF_DAY_MINUTES;
  return {
    start,
    end,
    minutes: (time.minutes % HALF_DAY_MINUTES) + halfDay + offset,
    isExact: true,
  };
}

function resolveStart(time: ClockTime, isNightShift: boolean): number {
  if (time.isExact || time.minutes >= HALF_DAY_MINUTES) return time.minutes;
  return isNightShift || time.minutes < EARLIEST_START_MINUTES
    ? time.minutes + HALF_DAY_MINUTES
    : time.minutes;
}

function resolveEnd(time: ClockTime, startMinutes: number): number {
  if (time.isExact) return time.minutes;
  const duration = (time.minutes - startMinutes + DAY_MINUTES) % HALF_DAY_MINUTES;
  return startMinutes + duration + (duration < SHORTEST_SHIFT_MINUTES ? HALF_DAY_MINUTES : 0);
}

function formatMinutes(minutes: number): string {
  const minuteOfDay = (minutes + DAY_MINUTES) % DAY_MINUTES;
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

function readRangeEnd(tokens: Token[], first: ClockTime): ClockTime | undefined {
  if (tokens[first.end]?.separator === 'dash') return readClockTime(tokens, first.end);
  const link = getText(tokens, first.end);
  const isLink =
    /^(to|too|till|through)$/.test(link) ||
    (link === 'and' && getText(tokens, first.start - 1) === 'between');
  const isRough = /^(about|around)$/.test(getText(tokens, first.end + 1));
  return isLink ? readClockTime(tokens, first.end + (isRough ? 2 : 1)) : undefined;
}

export function findTimes(tokens: Token[]): TimeMention[] {
  const isNightShift = tokens.some(({ text }) => /^(nights?|nightshift|overnight)$/.test(text));
  let startMinutes = resolveStart(
    { start: 0, end: 0, minutes: 7 * 60, isExact: false },
    isNightShift,
  );

  return scanTokens(tokens, (start): TimeMention | undefined => {
    const first = readClockTime(tokens, start);
    if (!first) return undefined;
    const last = readRangeEnd(tokens, first);
    let labelIndex = start - 1;
    while (/^(at|about|around|time|is|was|work|up)$/.test(getText(tokens, labelIndex)))
      labelIndex -= 1;
    const label = getText(tokens, labelIndex);
    const isLabelled = labelIndex < start - 1 || label.length > 3;

    if (last || (START_WORDS.has(label) && isLabelled) || getText(tokens, first.end) === 'start') {
      startMinutes = resolveStart(first, isNightShift);
      const endTime = last && formatMinutes(resolveEnd(last, startMinutes));
      return { start, end: (last ?? first).end, startTime: formatMinutes(startMinutes), endTime };
    }
    if (!(END_WORDS.has(label) && isLabelled) && getText(tokens, first.end) !== 'finish')
      return undefined;
    return { start, end: first.end, endTime: formatMinutes(resolveEnd(first, startMinutes)) };
  });
}
