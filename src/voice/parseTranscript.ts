/** The parser's entry point: a pure function of a transcript and the project's data. */
import type { FormName } from '@/domain/forms';

import { assignFields, type Assignment } from './fields/assignFields';
import { FIELD_READERS } from './fields/fieldReaders';
import { findTextStart, TEXT_FIELDS } from './fields/freeText';
import { FORM_NAMES, isFormName } from './forms';
import { rankIntents, type Ranking } from './intents/rankIntents';
import type { ProjectIndex } from './projectIndex';
import type { Intent, ParseOptions, ParseResult, ScreenSubject } from './types';
import { analyseTranscript } from './utterance';
import { WEAK_SCORE } from './vocabulary/rules';

const CANDIDATE_COUNT = 3;
/** Offered when nothing in the transcript points to a form. */
const COMMON_FORMS: FormName[] = ['hazardAssessment', 'tagInspection', 'progressReport'];
/** In order of preference: a tag stands for its scaffold as well. */
const SUBJECT_FIELDS: (keyof ScreenSubject)[] = [
  'tagCode',
  'scaffoldId',
  'workPackId',
  'documentId',
  'userId',
];

function listCandidates(
  ranking: Ranking,
  { isFormAllowed = () => true }: ParseOptions,
): FormName[] {
  const ranked = ranking.matches.map(({ intent }) => intent).filter(isFormName);
  return [...new Set([...ranked, ...COMMON_FORMS, ...FORM_NAMES])]
    .filter(isFormAllowed)
    .slice(0, CANDIDATE_COUNT);
}

/** Uses the record on the screen, unless the speaker named a record, even an unknown one. */
function addScreenSubject(
  assignment: Assignment,
  intent: Intent,
  subject: ScreenSubject,
): Assignment {
  const { fields, questions, omissions } = assignment;
  const spokenFields = [
    ...Object.keys(fields),
    ...[...questions, ...omissions].map(({ field }) => field),
  ];
  if (SUBJECT_FIELDS.some((field) => spokenFields.includes(field))) return assignment;
  const field = SUBJECT_FIELDS.find((name) => subject[name] && name in FIELD_READERS[intent]);
  return field ? { ...assignment, fields: { [field]: subject[field], ...fields } } : assignment;
}

export function parseTranscript(
  transcript: string,
  index: ProjectIndex,
  options: ParseOptions = {},
): ParseResult {
  const { openForm, chosenForm, subject = {} } = options;
  const utterance = analyseTranscript(transcript, index);
  const ranking = rankIntents(utterance, index);
  const { best, evidence, isCancelled } = ranking;

  function createResult(intent: Intent, assignment: Assignment): ParseResult {
    const isNewRecord = intent === 'workPack' && evidence.has('new');
    const completed = isNewRecord ? assignment : addScreenSubject(assignment, intent, subject);
    // `FIELD_READERS` is typed by intent, so `fields` fits `intent`.
    return { ...completed, intent, candidates: [] } as ParseResult;
  }

  if (chosenForm) {
    const match = ranking.matches.find(({ intent }) => intent === chosenForm);
    return createResult(chosenForm, assignFields(utterance, chosenForm, index, match));
  }
  if (openForm && !isCancelled && (best?.score ?? 0) <= WEAK_SCORE && best?.intent !== openForm) {
    const assignment = assignFields(utterance, openForm, index);
    const textField = TEXT_FIELDS[openForm]?.field;
    const hasValue = Object.keys(assignment.fields).some((field) => field !== textField);
    const hasText = !best && findTextStart(utterance, openForm) !== undefined;
    if (hasValue || hasText || assignment.questions.length > 0)
      return createResult(openForm, assignment);
  }
  if (best && !isCancelled)
    return createResult(best.intent, assignFields(utterance, best.intent, index, best));
  const candidates = listCandidates(ranking, options);
  return {
    intent: 'noMatch',
    fields: {},
    candidates,
    questions: [],
    omissions: [],
    highlights: [],
  };
}
