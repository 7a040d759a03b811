import { applyEdits } from '@/domain/edits';
import { buildSections, countLabourMinutes, findFilingProblem } from '@/domain/progressReports';
import { createSearchIndex, searchIndex } from '@/domain/projectSearch';
import { rebaseReport } from '@/domain/reportRebase';
import { isOverdue, sortByUrgency } from '@/domain/requisitions';
import { getNextWorkPackNumber } from '@/domain/workPacks';

import { createReport, createRequisition } from './records';

test.each([
  [[], 1],
  [[7, 62], 63],
  [[1, 2, 99_999], 3],
])('after work packs %j the next number is %i', (numbers, expected) => {
  expect(getNextWorkPackNumber(numbers.map((number) => ({ number })))).toBe(expected);
});

test('an old draft keeps a field that changed after it opened', () => {
  const base = { purpose: 'Old', status: 'submitted' };

  const edited = applyEdits({ ...base, status: 'approved' }, base, { ...base, purpose: 'New' });

  expect(edited).toEqual({ purpose: 'New', status: 'approved' });
});

describe('requisitions', () => {
  test.each([
    [{ dueDate: '2027-01-12' }, true],
    [{ dueDate: '2027-01-13' }, false],
    [{ dueDate: null }, false],
    [{ dueDate: '2027-01-12', status: 'complete' as const }, false],
  ])('on 13 January %j is overdue: %s', (fields, expected) => {
    expect(isOverdue(createRequisition(fields), '2027-01-13')).toBe(expected);
  });

  test('they sort by due date, then priority, with undated ones last', () => {
    const sorted = sortByUrgency([
      createRequisition({ id: 'undated', priority: 'urgent' }),
      createRequisition({ id: 'normal', dueDate: '2027-01-14' }),
      createRequisition({ id: 'urgent', dueDate: '2027-01-14', priority: 'urgent' }),
    ]);

    expect(sorted.map(({ id }) => id)).toEqual(['urgent', 'normal', 'undated']);
  });
});

describe('progress reports', () => {
  test('an unchanged section keeps its time', () => {
    const previous = createReport({ workDone: 'A', sections: [{ key: 'work', savedAt: 'early' }] });

    expect(buildSections({ ...previous, delays: 'Wind' }, previous, 'late')).toEqual([
      { key: 'work', savedAt: 'early' },
      { key: 'delays', savedAt: 'late' },
    ]);
  });

  test('a night shift across a clock change counts elapsed time for each person', () => {
    const shift = { date: '2025-10-25', startTime: '19:00', endTime: '05:00', userIds: ['a', 'b'] };

    expect(countLabourMinutes(shift, 'Europe/London')).toBe(22 * 60);
  });

  test('a crew without a finish time cannot be filed', () => {
    const report = createReport({ userIds: ['user-1'], startTime: '07:00' });

    expect(findFilingProblem(report)).toMatch(/finish time/);
  });
});

describe('reapplying a report edit', () => {
  const withJacks = (qty: number) => createReport({ materials: [{ itemId: 'jack', qty }] });

  test('adds both sides’ changes to a quantity', () => {
    const { materials } = rebaseReport(withJacks(13), withJacks(15), withJacks(10));

    expect(materials).toEqual([{ itemId: 'jack', qty: 18 }]);
  });

  test('counts nothing twice when the base is unknown', () => {
    const { materials } = rebaseReport(withJacks(13), withJacks(10), null);

    expect(materials).toEqual([{ itemId: 'jack', qty: 13 }]);
  });

  test('keeps both sides’ text', () => {
    const [local, server, base] = ['Mine', 'Theirs', ''].map((workDone) =>
      createReport({ workDone }),
    );

    expect(rebaseReport(local, server, base).workDone).toBe('Theirs\nMine');
  });

  test('keeps their photo and my removal', () => {
    const [local, server, base] = [[], ['old', 'theirs'], ['old']].map((photoKeys) =>
      createReport({ photoKeys }),
    );

    expect(rebaseReport(local, server, base).photoKeys).toEqual(['theirs']);
  });
});

describe('search', () => {
  const index = createSearchIndex([
    { id: 'a', code: 'WP-00620', text: 'Pipe rack' },
    { id: 'b', code: 'WP-00062', text: 'Josée’s pipe bridge' },
  ]);

  test.each(['62', 'wp62', 'WP 62', 'wp-00062'])('"%s" ranks WP-00062 first', (query) => {
    expect(searchIndex(index, query, 5).ids[0]).toBe('b');
  });

  test('every word must match, in any order and without accents', () => {
    expect(searchIndex(index, 'pipe josee', 5).ids).toEqual(['b']);
  });

  test('matches past the limit are reported but not listed', () => {
    expect(searchIndex(index, 'pipe', 1)).toMatchObject({ ids: ['a'], hasMore: true });
  });
});
