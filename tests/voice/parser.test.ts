import { RULES } from '@/voice/intents/rankIntents';
import { parseTranscript } from '@/voice/parseTranscript';
import { createProjectIndex } from '@/voice/projectIndex';
import type { ParseOptions, VoiceContext } from '@/voice/types';
import { CONCEPTS } from '@/voice/vocabulary/concepts';

import context from './context.json';

const index = createProjectIndex(context as VoiceContext);

function parse(transcript: string, options?: ParseOptions) {
  return parseTranscript(transcript, index, options);
}

test.each([
  '',
  '   ',
  '!!!',
  '😀',
  'constructor __proto__',
  '\u0000',
  '9'.repeat(400),
  'no '.repeat(5000),
  'in 999 days on the 99th of May',
])('input with no command is noMatch with three candidates (%#)', (transcript) => {
  const { intent, candidates } = parse(transcript);

  expect(intent).toBe('noMatch');
  expect(candidates).toHaveLength(3);
});

test('every condition of a rule is a concept or a built-in condition', () => {
  const knownNames = [...Object.keys(CONCEPTS), 'movementType', 'short', 'alone'];
  const conditions = RULES.flatMap(({ required, excluded }) => [...required.flat(), ...excluded]);

  expect(conditions.filter((name) => !name.startsWith('@') && !knownNames.includes(name))).toEqual(
    [],
  );
});

test.each([
  ['tag', 'red tag nine one four'],
  ['work pack', 'put work pack 620 on hold'],
  ['numbered asset', 'inspect gin wheel 9'],
  ['scaffold', 'inspect E one oh five'],
  ['size', 'we used 4 6 foot ledgers'],
])('an unknown %s is reported, and not replaced by a similar one', (_kind, transcript) => {
  const { fields, omissions } = parse(transcript);

  expect(omissions).toMatchObject([{ reason: 'notOnProject' }]);
  expect(Object.keys(fields).filter((field) => /Id$|Code$|materials/.test(field))).toEqual([]);
});

test('a shared given name is a question with each person as an option', () => {
  expect(parse('sign in Sam').questions).toEqual([
    { field: 'userIds', heard: 'Sam', options: [{ id: 'user-10' }, { id: 'user-11' }] },
  ]);
});

test('a size with no count is reported', () => {
  expect(parse('we used 21 foot tubes').omissions).toEqual([
    { field: 'materials', heard: '21 foot tubes', reason: 'noCount' },
  ]);
});

test('digits that hold a count and a size are split against the inventory', () => {
  expect(parse('we used 325 foot ledgers').fields).toEqual({
    materials: [{ itemId: 'ledger-5-ft', qty: 32 }],
  });
});

test('a reason keeps its leading "no"', () => {
  expect(parse('red tag 877 no handrail').fields).toMatchObject({ reason: 'no handrail' });
});

test('highlights cover the words that gave values', () => {
  const transcript = 'Progress on work pack 62, seven till three';

  const parts = parse(transcript).highlights.map(({ start, end }) => transcript.slice(start, end));

  expect(parts).toEqual(['work pack 62', 'seven till three']);
});

test('an unknown spoken tag is not replaced by the tag on the screen', () => {
  expect(parse('inspect tag 5555', { subject: { tagCode: 'T-1042' } }).fields).toEqual({});
});

test('a new work pack does not edit the work pack on the screen', () => {
  expect(parse('create a new work pack', { subject: { workPackId: 'WP-00062' } }).fields).toEqual(
    {},
  );
});

test('materials alone go to the open stock movement', () => {
  expect(parse('and 10 base jacks', { openForm: 'inventoryMovement' }).intent).toBe(
    'inventoryMovement',
  );
});

test('a remark does not replace the scope of a work pack', () => {
  const { fields } = parse('work pack 62 is on hold waiting on permits');

  expect(fields).toEqual({ workPackId: 'WP-00062', status: 'on_hold' });
});

test('"add" over an open hazard assessment gives a hazard', () => {
  const { fields } = parse('add high wind', { openForm: 'hazardAssessment' });

  expect(fields).toEqual({ hazards: 'high wind' });
});
