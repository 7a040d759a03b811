/** Readers for choices, dates, times and measurements. */
import { countDaysBetween } from '@/domain/time';

import { createPhraseIndex, findPhrases } from '../intents/phrases';
import { NUMBER_HOMOPHONES } from '../normalize/numbers';
import { getText } from '../normalize/tokenize';
import { COLOURS, MOVEMENT_TYPES, MUSTER_TYPES } from '../vocabulary/choices';
import { isCorrectedBy, selectMention, type FieldReader, type Reading } from './reading';

/** `overriding` wins wherever it is heard: a fire drill is a drill. */
export function createChoiceReader<Choice extends string>(
  choices: Record<Choice, string>,
  overriding?: NoInfer<Choice>,
): FieldReader<Choice> {
  const index = createPhraseIndex(choices);
  return (reading) => {
    const { terms, tokens } = reading.utterance;
    // "From yellow to red" and "yellow tag 913 to red" both choose red.
    const matches = findPhrases(terms, index).filter(
      ({ start }) => getText(tokens, start - 1) !== 'from',
    );
    const targetIndex = matches.findIndex(({ start }) =>
      /^(to|as)$/.test(getText(tokens, start - 1)),
    );
    const overridingIndex = matches.findIndex(({ name }) => name === overriding);
    const firstIndex = Math.max(0, overridingIndex >= 0 ? overridingIndex : targetIndex);
    return selectMention(reading, matches.slice(firstIndex))?.name;
  };
}

export const readMusterType = createChoiceReader(MUSTER_TYPES, 'drill');
export const readMovementType = createChoiceReader(MOVEMENT_TYPES, 'damage');
export const readColour = createChoiceReader(COLOURS);

/** Only an inspection makes a tag green, so voice never chooses it. */
export const readRestrictiveColour: FieldReader<'yellow' | 'red'> = (reading) => {
  const colour = readColour(reading);
  return colour === 'green' ? undefined : colour;
};

export function createDateReader(direction: 'past' | 'future'): FieldReader<string> {
  return (reading) =>
    selectMention(
      reading,
      reading.utterance.dates.filter((date) => !date.periodEnd),
    )?.[direction];
}

/** On a Thursday, "Thursday's pre-start" is today's. */
export const readUpcomingDate: FieldReader<string> = (reading) => {
  const date = selectMention(
    reading,
    reading.utterance.dates.filter(({ periodEnd }) => !periodEnd),
  );
  return date?.past === reading.index.today ? date.past : date?.future;
};

/** The due date is the one after "by", if the speaker gave several. */
export const readDueDate: FieldReader<string> = (reading) => {
  const { dates, tokens } = reading.utterance;
  const deadlineIndex = dates.findIndex(({ start }) =>
    /^(by|due|before)$/.test(getText(tokens, start - 1)),
  );
  return selectMention(
    reading,
    dates.slice(Math.max(0, deadlineIndex)).filter((date) => !date.periodEnd),
  )?.future;
};

function readDateRange(reading: Reading): { from?: string; to?: string } {
  const { utterance, index } = reading;
  const first = selectMention(reading, utterance.dates);
  if (!first) return {};
  const next = utterance.dates.find(({ start }) => start >= first.end);
  if (next && !isCorrectedBy(utterance, first, next)) {
    reading.usedSpans.push(next);
    const to = next.periodEnd ?? next.past;
    return { from: first.past, to: to < first.past ? next.future : to };
  }
  const isOpenEnded = getText(utterance.tokens, first.start - 1) === 'since';
  return { from: first.past, to: isOpenEnded ? index.today : (first.periodEnd ?? first.past) };
}

export const readDateFrom: FieldReader<string> = (reading) => readDateRange(reading).from;
export const readDateTo: FieldReader<string> = (reading) => readDateRange(reading).to;

export function createTimeReader(field: 'startTime' | 'endTime'): FieldReader<string> {
  return (reading) =>
    selectMention(
      reading,
      reading.utterance.times.filter((time) => time[field]),
    )?.[field];
}

export const readHeight: FieldReader<number> = (reading) => {
  const { lengths, tokens } = reading.utterance;
  const heights = lengths.filter(({ end }) => !/^(long|wide|deep|by)$/.test(getText(tokens, end)));
  const labelledIndex = heights.findIndex(({ end }) => /^(high|tall)$/.test(getText(tokens, end)));
  const height = selectMention(reading, heights.slice(Math.max(0, labelledIndex)));
  const text = tokens.map((token) => token.text).join(' ');
  const metres = height?.metres ?? Number(/\bheight (?:of |is )?([\d.]+)/.exec(text)?.[1]);
  return metres > 0 ? Math.round(metres * 10) / 10 : undefined;
};

export const readExpiryDays: FieldReader<number> = (reading) => {
  const { utterance, index } = reading;
  const text = utterance.tokens.map((token) => token.text).join(' ');
  const periods = [
    ...text.matchAll(/\b(\d+|a|next|to|for) (?:of )?(day|week|fortnight|hour)s?\b/g),
  ];
  const [, count = '', unit] = periods.pop() ?? [];
  if (unit && (count !== 'next' || /\b(the|within) next\b/.test(text))) {
    const dayCount = { day: 1, week: 7, fortnight: 14, hour: 1 / 24 }[unit] ?? 1;
    return Math.ceil((NUMBER_HOMOPHONES.get(count) ?? (Number(count) || 1)) * dayCount);
  }
  const date = selectMention(reading, utterance.dates);
  const dayCount = date && countDaysBetween(index.today, date.periodEnd ?? date.future);
  return dayCount !== undefined && dayCount >= 0 ? dayCount : undefined;
};
