/** What the screen beneath the voice sheet is about. */
import { findTagByCode } from '@/domain/tagStatus';
import type { RecordReader } from '@/types/api';

/** The fields that say which record a form is about. */
export const SUBJECT_FIELDS = [
  'tagCode',
  'scaffoldId',
  'workPackId',
  'documentId',
  'assetId',
  'userId',
  'authorId',
  'templateId',
  'companyId',
  'date',
] as const;

export type Subject = Partial<Record<(typeof SUBJECT_FIELDS)[number], string>>;

export interface CurrentParams {
  id?: string;
  parentId?: string;
  draftId?: string;
  initialValues?: object;
  heardFields?: string[];
  /** The subject of an open form, which later speech no longer repeats in `initialValues`. */
  voiceSubject?: Subject;
}

export interface CurrentRoute {
  key: string;
  name: string;
  params?: CurrentParams;
}

export function pickSubject(values: object = {}): Subject {
  const entries = Object.entries(values);
  return Object.fromEntries(
    entries.filter(([name, value]) => value && SUBJECT_FIELDS.some((field) => field === name)),
  );
}

/** Record ids are unique across entities, so the id alone finds the record. */
function getRecordSubject(id: string, readRecords: RecordReader): Subject {
  const tag = readRecords('tags').get(id);
  if (tag) return { tagCode: tag.code };
  if (readRecords('scaffolds').has(id)) return { scaffoldId: id };
  if (readRecords('work-packs').has(id)) return { workPackId: id };
  if (readRecords('assets').has(id)) return { assetId: id };
  if (readRecords('people').has(id)) return { userId: id };
  if (readRecords('documents').has(id)) return { documentId: id };
  const entities = [
    'progress-reports',
    'hazard-assessments',
    'requisitions',
    'leases',
    'timesheets',
  ] as const;
  return pickSubject(entities.map((entity) => readRecords(entity).get(id)).find(Boolean));
}

/** A tag also stands for its scaffold, and a scaffold for its work pack. */
export function getScreenSubject(
  route: CurrentRoute | undefined,
  readRecords: RecordReader,
): Subject {
  const { id, parentId, initialValues, voiceSubject } = route?.params ?? {};
  const subject = {
    ...getRecordSubject(id ?? parentId ?? '', readRecords),
    ...voiceSubject,
    ...pickSubject(initialValues),
  };
  const tag = subject.tagCode
    ? findTagByCode(readRecords('tags').values(), subject.tagCode)
    : undefined;
  const scaffold = readRecords('scaffolds').get(subject.scaffoldId ?? tag?.scaffoldId ?? '');
  return {
    ...pickSubject({ scaffoldId: scaffold?.id, workPackId: scaffold?.workPackId }),
    ...subject,
  };
}
