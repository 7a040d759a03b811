/** Reads one transcript per line on standard input, and prints one JSON result per line. */
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { parseTranscript } from '@/voice/parseTranscript';
import { createProjectIndex } from '@/voice/projectIndex';

const [contextPath] = process.argv.slice(2);
if (!contextPath) {
  console.error('Usage: npm run -s voice:parse -- CONTEXT.json < transcripts.txt');
  process.exit(2);
}

const index = createProjectIndex(JSON.parse(readFileSync(contextPath, 'utf8')));
createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (transcript) => {
  const { intent, fields, candidates, questions, omissions } = parseTranscript(transcript, index);
  console.log(JSON.stringify({ intent, fields, candidates, questions, omissions }));
});
