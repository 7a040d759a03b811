import { listDueTags } from '@/domain/tagExpiry';
import {
  findScannedTag,
  getDisplayedStatus,
  getScaffoldStatus,
  getTagStatus,
} from '@/domain/tagStatus';

import { FAKE_PROJECT } from '../../dev/fakes/fakeAccounts';
import { createTag } from '../support/records';

const TODAY = '2027-01-13';
const green = createTag();
const red = createTag({ id: 'tag-2', code: 'T-0877', colour: 'red' });

test('a tag is valid on its expiry date', () => {
  expect(getTagStatus(createTag({ expiresAt: TODAY }), TODAY)).toBe('green');
});

test('a tag is expired on the day after its expiry date', () => {
  expect(getTagStatus(createTag({ expiresAt: '2027-01-12' }), TODAY)).toBe('expired');
});

test('a dismantled tag ignores its colour', () => {
  expect(getTagStatus(createTag({ status: 'dismantled' }), TODAY)).toBe('dismantled');
});

test('a scaffold shows its worst active tag', () => {
  const tags = [green, createTag({ colour: 'yellow' }), { ...red, status: 'dismantled' as const }];

  expect(getScaffoldStatus(tags, TODAY)).toBe('yellow');
});

test('a scaffold with no active tag is untagged', () => {
  expect(getScaffoldStatus([createTag({ status: 'dismantled' })], TODAY)).toBe('untagged');
});

test('a tag never shows better than its scaffold', () => {
  expect(getDisplayedStatus(green, [green, red], TODAY)).toBe('red');
});

test('a typed number finds the only tag that ends in it', () => {
  expect(findScannedTag([green, red], '877', 'keyboard')).toBe(red);
});

test('a typed number that two tags share finds neither', () => {
  expect(findScannedTag([red, createTag({ code: 'G-877' })], '877', 'keyboard')).toBeUndefined();
});

test('a scanned number must be the whole code', () => {
  expect(findScannedTag([red], '877', 'camera')).toBeUndefined();
});

test('a tag that failed today is no longer due', () => {
  const failed = { ...red, expiresAt: TODAY, lastInspectedAt: '2027-01-12T22:00:00.000Z' };
  const expiring = createTag({ expiresAt: TODAY });

  expect(listDueTags([failed, expiring], TODAY, FAKE_PROJECT)).toEqual([expiring]);
});
