/** Decides which screen a command opens, or whether it adds to the form that is already open. */
import type { FormName } from '@/domain/forms';
import { findTagByCode } from '@/domain/tagStatus';
import type { RouteArguments } from '@/navigation/types';
import type { RecordReader } from '@/types/api';
import type { Command } from '@/voice/types';

import { pickSubject, type CurrentParams, type CurrentRoute, type Subject } from './screenSubject';

export interface Destination {
  route: RouteArguments;
  /** The new parameters of the open form. When they are absent, `route` is pushed. */
  openFormParams?: CurrentParams;
}

/** Forms with no answer or signature, which may be told their subject after they open. */
const UNSIGNED_FORMS: FormName[] = [
  'scaffoldRegistration',
  'requisition',
  'progressReport',
  'inventoryMovement',
  'timesheet',
  'threadMessage',
];
/** Forms that hold their subject in a field. The others read it from the route's parameters. */
const FORMS_WITH_SUBJECT_FIELD: FormName[] = [
  ...UNSIGNED_FORMS,
  'hazardAssessment',
  'dailyBriefing',
  'competencyEvaluation',
  'tagIssue',
  'leaseStart',
];

/** Returns undefined if the speech may concern another record than the open form does. */
function getOpenFormParams(
  form: FormName,
  fields: object,
  current: CurrentParams,
  subject: Subject,
): CurrentParams | undefined {
  const spokenSubject = Object.entries(pickSubject(fields)) as [keyof Subject, string][];
  const isBlank = UNSIGNED_FORMS.includes(form) && !current.id && !current.draftId;
  const isSameSubject = spokenSubject.every(
    ([field, value]) => subject[field] === value || (isBlank && !subject[field]),
  );
  if (!isSameSubject) return undefined;

  if (!FORMS_WITH_SUBJECT_FIELD.includes(form)) {
    const isSubjectMissing = spokenSubject.length === 0 && Object.keys(subject).length > 0;
    return isSubjectMissing ? undefined : { initialValues: fields };
  }
  // The subject is not applied again, since the user may have changed it by hand.
  const entries = Object.entries(fields).filter(([field]) => !(field in subject));
  return {
    initialValues: Object.fromEntries(entries),
    voiceSubject: { ...subject, ...pickSubject(fields) },
  };
}

export function getDestination(
  command: Command,
  currentRoute: CurrentRoute | undefined,
  subject: Subject,
  readRecords: RecordReader,
): Destination {
  switch (command.intent) {
    case 'openWorkPack': {
      const id = command.fields.workPackId;
      return { route: id ? ['workPackDetail', { id }] : ['workPacks'] };
    }
    case 'openTag': {
      const tag = findTagByCode(readRecords('tags').values(), command.fields.tagCode ?? '');
      return { route: tag ? ['tagDetail', { id: tag.id }] : ['tags'] };
    }
    case 'openTagList':
      return { route: ['tags', command.fields] };
    case 'openTimesheets':
      return { route: ['timesheets', command.fields] };
    case 'openScreen':
      return { route: [command.fields.screen ?? 'home'] as RouteArguments };
  }

  const { intent, fields } = command;
  const heardFields = Object.entries(fields)
    .filter(([field, value]) => subject[field as keyof Subject] !== value)
    .map(([field]) => field);
  // With no values, the form opens as it does by touch, and so restores the same draft.
  const params = Object.keys(fields).length > 0 ? { initialValues: fields, heardFields } : {};
  const route = [intent, params] as RouteArguments;
  if (currentRoute?.name !== intent) return { route };

  const current = currentRoute.params ?? {};
  const openFormParams = getOpenFormParams(intent, fields, current, subject);
  const allHeardFields = [...new Set([...(current.heardFields ?? []), ...heardFields])];
  return {
    route,
    openFormParams: openFormParams && { ...openFormParams, heardFields: allHeardFields },
  };
}
