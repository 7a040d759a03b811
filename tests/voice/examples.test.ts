import { listExamples } from '@/screens/voice/examples';
import { isFormName } from '@/voice/forms';
import { parseTranscript } from '@/voice/parseTranscript';
import { createProjectIndex } from '@/voice/projectIndex';
import type { VoiceContext } from '@/voice/types';

import context from './context.json';

const index = createProjectIndex(context as VoiceContext);
const FORM_EXAMPLES = ['tagDetail', 'workPackDetail', 'progressReport'].flatMap((screenName) =>
  listExamples(screenName, isFormName).map((example) => ({ ...example, screenName })),
);

test.each(FORM_EXAMPLES)('the example "$phrase" on $screenName opens $route', (example) => {
  const openForm = isFormName(example.screenName) ? example.screenName : undefined;

  expect(parseTranscript(example.phrase, index, { openForm }).intent).toBe(example.route);
});
