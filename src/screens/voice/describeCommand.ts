/** Puts a parsed command into the crew's words: names and codes, never ids. */
import type { MaterialLine } from '@/domain/forms';
import { MOVEMENT_LABELS } from '@/domain/inventory';
import { formatItemName } from '@/domain/materials';
import { MUSTER_TYPE_LABELS } from '@/domain/musters';
import { COLOUR_LABELS } from '@/domain/tagStatus';
import { formatCount, formatNumber, joinParts } from '@/domain/text';
import { formatRelativeDate } from '@/domain/time';
import { ACTIVITY_LABELS, WORK_PACK_STATUS_LABELS } from '@/domain/workPacks';
import type { FieldName, NamedRecord, Omission, Question, VoiceContext } from '@/voice/types';

export interface CommandSummary {
  /** Short values, for one line under the title. */
  details: string[];
  rows: { label: string; count?: string }[];
}

type Fields = Partial<Record<FieldName, unknown>>;
type NameList = {
  [Key in keyof VoiceContext]: VoiceContext[Key] extends NamedRecord[] ? Key : never;
}[keyof VoiceContext];

const NAME_LISTS: Partial<Record<FieldName, NameList>> = {
  userIds: 'people',
  userId: 'people',
  authorId: 'people',
  fieldCopyAuthorId: 'people',
  supervisorId: 'people',
  companyId: 'companies',
  scaffoldId: 'scaffolds',
  assetId: 'assets',
  musterPointId: 'musterPoints',
  documentId: 'documents',
  templateId: 'competencyTemplates',
};
const CHOICE_LABELS: Partial<Record<FieldName, Record<string, string>>> = {
  musterType: MUSTER_TYPE_LABELS,
  colour: COLOUR_LABELS,
  colourFilter: COLOUR_LABELS,
  activity: ACTIVITY_LABELS,
  workType: { ...ACTIVITY_LABELS, other: 'Other work' },
  status: { ...WORK_PACK_STATUS_LABELS, dismantled: 'Dismantled' },
  movementType: MOVEMENT_LABELS,
};
const TEXT_FIELDS: FieldName[] = ['hazards', 'title', 'reason', 'purpose', 'scope', 'text'];

function getItemName(itemId: string, context: VoiceContext): string {
  return formatItemName(context.inventoryItems.find(({ id }) => id === itemId));
}

function getValueLabel(field: FieldName, value: string, context: VoiceContext): string {
  const list = NAME_LISTS[field];
  if (list) return context[list].find(({ id }) => id === value)?.name ?? '';
  return CHOICE_LABELS[field]?.[value] ?? value;
}

function describeDetail(field: FieldName, fields: Fields, context: VoiceContext): string {
  const value = String(fields[field]);
  const formatDate = (date: unknown): string => formatRelativeDate(String(date), context.today);
  switch (field) {
    case 'materials':
    case 'screen':
    case 'dateTo':
      return '';
    case 'userIds':
      return formatCount((fields.userIds as string[]).length, 'person', 'people');
    case 'fieldCopyAuthorId':
      return `Field copy by ${getValueLabel(field, value, context)}`;
    case 'date':
      return formatDate(value);
    case 'dueDate':
      return `Due ${formatDate(value)}`;
    case 'dateFrom':
      return [...new Set([value, fields.dateTo])].map(formatDate).join(' – ');
    case 'startTime':
      return fields.endTime ? `${value}–${fields.endTime}` : `From ${value}`;
    case 'endTime':
      return fields.startTime ? '' : `Until ${value}`;
    case 'heightM':
      return `${value} m high`;
    case 'expiresWithinDays':
      return value === '0' ? 'Expiring today' : `Expiring in ${formatCount(Number(value), 'day')}`;
    default:
      return TEXT_FIELDS.includes(field) ? '' : getValueLabel(field, value, context);
  }
}

export function describeFields(fields: Fields, context: VoiceContext): CommandSummary {
  const fieldNames = Object.keys(fields) as FieldName[];
  const userIds = (fields.userIds ?? []) as string[];
  const materials = (fields.materials ?? []) as MaterialLine[];
  const labels = [
    userIds.map((id) => getValueLabel('userIds', id, context)).join(', '),
    ...TEXT_FIELDS.map((field) => (fields[field] ? `“${fields[field]}”` : '')),
  ];
  return {
    details: fieldNames.map((field) => describeDetail(field, fields, context)).filter(Boolean),
    rows: [
      ...labels.filter(Boolean).map((label) => ({ label })),
      ...materials.map(({ itemId, qty }) => ({
        label: getItemName(itemId, context),
        count: formatNumber(qty),
      })),
    ],
  };
}

export function describeOption(
  { field }: Question,
  { id, qty }: Question['options'][number],
  context: VoiceContext,
): string {
  if (qty !== undefined) return `${formatNumber(qty)} × ${getItemName(id, context)}`;
  const name = getValueLabel(field, id, context);
  if (NAME_LISTS[field] !== 'people') return name;
  const namesakes = context.people.filter((person) => person.name === name);
  return joinParts(
    name,
    namesakes.length > 1 && namesakes.find((person) => person.id === id)?.description,
  );
}

export function describeOmission({ heard, field, reason }: Omission): string {
  if (reason === 'noCount') return `No count was heard for “${heard}”`;
  return field === 'tagCode'
    ? `Tag “${heard}” is not on this project`
    : `“${heard}” is not on this project`;
}
