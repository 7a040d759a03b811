import type { FormName, InitialValues } from '@/domain/forms';

export interface NamedRecord {
  id: string;
  name: string;
  /** Tells namesakes apart on screen. The parser ignores it. */
  description?: string;
}

export type AssetKind = 'ppe' | 'vehicle' | 'equipment';

/** The whole project's data. Keep a list's identity while it is unchanged, so its index is reused. */
export interface VoiceContext {
  /** `YYYY-MM-DD` in the project's time zone. */
  today: string;
  currentUserId: string;
  people: NamedRecord[];
  companies: NamedRecord[];
  workPackIds: string[];
  buildTypes: string[];
  scaffolds: NamedRecord[];
  tagCodes: string[];
  inventoryItems: (NamedRecord & { size: string })[];
  assets: (NamedRecord & { kind: AssetKind })[];
  musterPoints: NamedRecord[];
  documents: NamedRecord[];
  competencyTemplates: NamedRecord[];
}

export type ScreenName =
  | 'home'
  | 'map'
  | 'siteMap'
  | 'scan'
  | 'outbox'
  | 'myAttendance'
  | 'attendance'
  | 'workPacks'
  | 'requisitions'
  | 'leases'
  | 'inventory'
  | 'documents'
  | 'people';

interface NavigationFields {
  openWorkPack: { workPackId?: string };
  openTag: { tagCode?: string };
  openTagList: { colourFilter?: 'green' | 'yellow' | 'red'; expiresWithinDays?: number };
  openTimesheets: { dateFrom?: string; dateTo?: string; supervisorId?: string };
  openScreen: { screen?: ScreenName };
}

/** The fields of each intent. None can hold a signature, a declaration or a decision. */
export type IntentFields = { [Name in FormName]: InitialValues<Name> } & NavigationFields;
export type Intent = keyof IntentFields;
export type Command = { [Name in Intent]: { intent: Name; fields: IntentFields[Name] } }[Intent];

type KeysOf<Union> = Union extends unknown ? keyof Union : never;
export type FieldName = KeysOf<IntentFields[Intent]>;

/** A value that fits several records. It stays out of `fields` until the user chooses. */
export interface Question {
  field: FieldName;
  heard: string;
  /** `qty` is set for a material line. */
  options: { id: string; qty?: number }[];
}

/** A value that was heard and cannot be used. */
export interface Omission {
  field: FieldName;
  heard: string;
  reason: 'notOnProject' | 'noCount';
}

/** Character offsets in the transcript; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export type ParseResult = (Command | { intent: 'noMatch'; fields: Record<never, never> }) & {
  /** The three closest forms, for `noMatch`. */
  candidates: FormName[];
  questions: Question[];
  omissions: Omission[];
  /** The parts of the transcript that gave a value, in order and without overlaps. */
  highlights: TextRange[];
};

/** The records that the current screen shows. */
export interface ScreenSubject {
  tagCode?: string;
  scaffoldId?: string;
  workPackId?: string;
  documentId?: string;
  userId?: string;
}

export interface ParseOptions {
  /** The form that is open beneath the voice sheet. */
  openForm?: FormName;
  subject?: ScreenSubject;
  /** Limits `candidates`. */
  isFormAllowed?(form: FormName): boolean;
  /** Skips ranking, for a candidate that the user chose. */
  chosenForm?: FormName;
}
