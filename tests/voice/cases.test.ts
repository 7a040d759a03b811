import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseTranscript } from '@/voice/parseTranscript';
import { createProjectIndex } from '@/voice/projectIndex';

interface Case {
  text: string;
  intent: string;
  fields: Record<string, unknown>;
  expectedSubstrings?: Record<string, string>;
}

const TEXT_FIELDS = ['hazards', 'title', 'reason', 'purpose', 'scope', 'text'];

function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, fileName), 'utf8');
}

function getComparableFields(fields: object): object {
  const entries = Object.entries(fields).filter(([field]) => !TEXT_FIELDS.includes(field));
  return Object.fromEntries(
    entries.map(([field, value]) => [field, field === 'userIds' ? [...value].sort() : value]),
  );
}

describe.each([
  ['cases.jsonl', 'context.json'],
  ['secondCases.jsonl', 'secondContext.json'],
  ['thirdCases.jsonl', 'thirdContext.json'],
])('%s', (casesFileName, contextFileName) => {
  const index = createProjectIndex(JSON.parse(readFixture(contextFileName)));
  const cases: Case[] = readFixture(casesFileName)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

  test.each(cases)('$intent: $text', ({ text, intent, fields, expectedSubstrings = {} }) => {
    const result = parseTranscript(text, index);

    expect(result.intent).toBe(intent);
    expect(getComparableFields(result.fields)).toEqual(getComparableFields(fields));
    for (const [field, substring] of Object.entries(expectedSubstrings)) {
      expect((result.fields as Record<string, string>)[field]?.toLowerCase()).toContain(
        substring.toLowerCase(),
      );
    }
  });
});
