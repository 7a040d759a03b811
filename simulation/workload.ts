/** The forms that a simulated user submits, each built from what their phone shows. */
import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Runtime } from '@/runtime/createRuntime';
import { listMediaKeys } from '@/services/outbox/createItem';
import { createUpdate, type Write } from '@/services/outbox/writeDefinition';
import type { EntityName, RecordOf } from '@/types/api';

import { projectId } from '../dev/demoSite.json';
import type { Random } from './Random';
import type { SimulatedPhone } from './SimulatedPhone';
import type { Submission } from './submission';

/** All phones work on the same few records, so that their writes collide. */
const SHARED_RECORD_COUNT = 4;
const JPEG_HEADER = Buffer.from([0xff, 0xd8, 0xff]);

interface FormContext {
  runtime: Runtime;
  random: Random;
  userId: string;
  timestamp: string;
}
type FilledForm = { write: Write } & Pick<Submission, 'edit' | 'redTagIds' | 'seenRestrictionIds'>;
type FillForm = (context: FormContext) => Promise<FilledForm>;

function pickSharedRecord<Name extends EntityName>(
  { runtime, random }: FormContext,
  entity: Name,
  isEligible: (record: RecordOf<Name>) => boolean = () => true,
): RecordOf<Name> {
  const records = [...runtime.records.getRecords(entity).values()].filter(isEligible);
  records.sort((a, b) => (a.id < b.id ? -1 : 1));
  return random.pickItem(records.slice(0, SHARED_RECORD_COUNT));
}

function pickTag(context: FormContext): RecordOf<'tags'> {
  return pickSharedRecord(context, 'tags', (tag) => tag.status === 'active');
}

function saveSignature({ runtime, random }: FormContext): Promise<string> {
  return runtime.media.saveSignature(`M0 0L${random.drawInteger(1, 1e9)} 9`);
}

async function savePhoto({ runtime }: FormContext): Promise<string> {
  const key = `${randomUUID()}.jpg`;
  await runtime.files.writeFile(key, Buffer.concat([JPEG_HEADER, randomBytes(20_000)]));
  return key;
}

const fillHazardAssessment: FillForm = async (context) => {
  const { runtime, random, userId, timestamp } = context;
  const latestOwnItem = runtime.outbox
    .getState()
    .items.findLast((item) => item.entity === 'hazard-assessments' && item.userId === userId);
  const payload = {
    workPackId: pickSharedRecord(context, 'work-packs').id,
    task: 'Add a lift',
    hazards: [{ text: 'Falls', control: 'Harness' }],
    userIds: [userId],
    signatures: [{ userId, at: timestamp, signatureUri: await saveSignature(context) }],
    parentId: latestOwnItem && random.drawBoolean(0.3) ? latestOwnItem.recordId : null,
    status: 'submitted' as const,
    reviewComment: '',
    signOff: null,
  };
  return { write: { entity: 'hazard-assessments', id: randomUUID(), payload } };
};

const fillRedTag: FillForm = async (context) => {
  const { id: tagId, scaffoldId } = pickTag(context);
  const payload = {
    tagId,
    scaffoldId,
    colour: 'red' as const,
    reason: 'Loose tie',
    at: context.timestamp,
  };
  return { write: { entity: 'tag-status-changes', id: randomUUID(), payload }, redTagIds: [tagId] };
};

const fillRelaxedTag: FillForm = async (context) => {
  const { id: tagId, scaffoldId, restrictionIds } = pickTag(context);
  const payload = {
    tagId,
    scaffoldId,
    colour: context.random.pickItem(['green', 'yellow'] as const),
    reason: 'Tie replaced',
    at: context.timestamp,
    clearedRestrictionIds: restrictionIds,
  };
  const write: Write = { entity: 'tag-status-changes', id: randomUUID(), payload };
  return { write, seenRestrictionIds: restrictionIds };
};

const fillInspection: FillForm = async (context) => {
  const { id: targetId, scaffoldId } = pickTag(context);
  const template = pickSharedRecord(
    context,
    'checklist-templates',
    (item) => item.targetType === 'tag',
  );
  const result = context.random.pickWeighted({ pass: 3, fail: 1 });
  const payload = {
    targetType: 'tag' as const,
    targetId,
    scaffoldId,
    templateId: template.id,
    templateName: template.name,
    answers: [{ itemId: 'ties', section: '', text: 'Ties', result, note: '', photoKeys: [] }],
    photoKeys: [await savePhoto(context)],
    actionTaken: '',
    furtherAction: '',
    signatureUri: await saveSignature(context),
    clearedRestrictionIds: [],
    at: context.timestamp,
  };
  const scaffoldTagIds = [...context.runtime.records.getRecords('tags').values()]
    .filter((tag) => tag.scaffoldId === scaffoldId && tag.status === 'active')
    .map(({ id }) => id);
  const redTagIds = result === 'fail' ? scaffoldTagIds : undefined;
  return { write: { entity: 'inspections', id: randomUUID(), payload }, redTagIds };
};

const fillStockMovement: FillForm = async (context) => {
  const itemId = pickSharedRecord(context, 'inventory-items').id;
  const payload = {
    movementType: context.random.pickItem(['issue', 'return'] as const),
    materials: [{ itemId, qty: context.random.drawInteger(1, 20) }],
    scaffoldId: pickTag(context).scaffoldId,
    note: '',
  };
  return { write: { entity: 'inventory-movements', id: randomUUID(), payload } };
};

const fillWorkPackEdit: FillForm = async (context) => {
  const workPack = pickSharedRecord(context, 'work-packs');
  const field = context.random.pickItem(['scope', 'buildType'] as const);
  const value = randomUUID();
  // While a record is in Conflict, its author's values show in the Outbox and not on the record.
  const unsentValues = context.runtime.outbox
    .getState()
    .items.filter((item) => item.recordId === workPack.id && item.userId === context.userId)
    .filter((item) => !item.receipt && item.changedFields.includes(field))
    .map((item) => item.payload[field]);
  return {
    write: createUpdate('work-packs', workPack, { [field]: value }),
    edit: { field, value, seenValues: new Set([workPack[field], ...unsentValues]) },
  };
};

const fillCheckIn: FillForm = async ({ userId, timestamp }) => {
  const payload = { musterId: null, userId, at: timestamp, queuedOffline: false };
  return { write: { entity: 'muster-check-ins', id: randomUUID(), payload } };
};

const FORMS = {
  hazardAssessment: fillHazardAssessment,
  redTag: fillRedTag,
  relaxedTag: fillRelaxedTag,
  inspection: fillInspection,
  stockMovement: fillStockMovement,
  workPackEdit: fillWorkPackEdit,
  checkIn: fillCheckIn,
};
export type FormName = keyof typeof FORMS;

async function hashFiles({ files }: Runtime, write: Write): Promise<Record<string, string>> {
  const keys = write.base ? [] : listMediaKeys(write.entity, write.payload);
  const hashes: Record<string, string> = {};
  for (const key of keys) hashes[key] = hashBytes(await files.readFile(key));
  return hashes;
}

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Saves a draft and submits it, as a form does. Adds the submission to `ledger`. */
export async function submitForm(
  phone: SimulatedPhone,
  formName: FormName,
  random: Random,
  ledger: Submission[],
): Promise<void> {
  const { name: phoneName, userId } = phone;
  await phone.attemptTask(async (runtime) => {
    const timestamp = new Date(runtime.clock.now()).toISOString();
    const { write, ...observations } = await FORMS[formName]({
      runtime,
      random,
      userId,
      timestamp,
    });
    const form = { routeName: formName, params: {}, values: {}, base: write.base ?? null };
    const draft = { ...form, id: randomUUID(), userId, projectId, updatedAt: timestamp };
    await runtime.drafts.saveDraft(draft);
    const submission: Submission = {
      ...observations,
      phoneName,
      userId,
      entity: write.entity,
      recordId: write.id,
      draftId: draft.id,
      fileHashes: await hashFiles(runtime, write),
      isConfirmed: false,
    };
    ledger.push(submission);
    await runtime.outboxService.enqueueWrites([write], draft);
    submission.isConfirmed = true;
  });
}
