/** Compares the ledger with the server's history. Each check returns its violations. */
import { groupBy } from '@/domain/collections';

import type { AuditRow } from './auditRows';
import type { SimulatedPhone } from './SimulatedPhone';
import type { Submission } from './submission';

export interface Outcome {
  ledger: Submission[];
  auditRows: AuditRow[];
  phones: SimulatedPhone[];
}

function describeSubmission({ entity, recordId, edit, phoneName }: Submission): string {
  return `${entity}/${recordId}${edit ? ` ${edit.field}=${edit.value}` : ''} from ${phoneName}`;
}

/** Returns a function that lists the audit rows which stored a submission. */
export function indexAuditRows(auditRows: AuditRow[]): (submission: Submission) => AuditRow[] {
  const directRows = auditRows.filter((row) => row.isDirect);
  const rowsByRecordId = groupBy(directRows, (row) => row.recordId);
  return ({ recordId, edit }) =>
    (rowsByRecordId.get(recordId) ?? []).filter(
      ({ changes }) => !edit || changes[edit.field] === edit.value,
    );
}

/** Whether the Outbox shows the submission. After a run, only held items are unsent. */
function isInOutbox({ recordId, userId, edit }: Submission, phone?: SimulatedPhone): boolean {
  return (phone?.items ?? []).some(
    (item) =>
      !item.receipt &&
      item.recordId === recordId &&
      item.userId === userId &&
      (!edit ||
        (item.payload[edit.field] === edit.value && item.changedFields.includes(edit.field))),
  );
}

/** Whether the author typed over the edit, which a Conflict then folds into the later one. */
function isTypedOver({ edit, phoneName, userId }: Submission, ledger: Submission[]): boolean {
  if (!edit) return false;
  const ownEdits = ledger.filter(
    (other) => other.phoneName === phoneName && other.userId === userId,
  );
  return ownEdits.some((other) => other.edit?.seenValues.has(edit.value));
}

export function checkStoredOnce({ ledger, auditRows, phones }: Outcome): string[] {
  const listRows = indexAuditRows(auditRows);
  return ledger.flatMap((submission) => {
    const label = describeSubmission(submission);
    const phone = phones.find(({ name }) => name === submission.phoneName);
    const [row, ...extraRows] = listRows(submission);
    if (extraRows.length > 0) return `${label} is stored ${extraRows.length + 1} times`;
    if (row && row.userId !== submission.userId) return `${label} has author ${row.userId}`;

    const isKept = row || isInOutbox(submission, phone) || isTypedOver(submission, ledger);
    const hasDraft = phone?.runtime.drafts
      .getState()
      .drafts.some(({ id }) => id === submission.draftId);
    if (isKept) return hasDraft ? `${label} is both submitted and a draft` : [];
    return hasDraft && !submission.isConfirmed ? [] : `${label} is lost`;
  });
}

/** An edit may replace another phone's value only if its author saw that value. */
export function checkNoLostUpdate({ ledger, auditRows }: Outcome): string[] {
  const editsByValue = new Map(ledger.map((submission) => [submission.edit?.value, submission]));
  const listRows = indexAuditRows(auditRows);
  const isFolded = (submission: Submission): boolean => listRows(submission).length === 0;

  /** Includes what the author saw through their earlier edits that a Conflict folded away. */
  function hasSeen({ edit }: Submission, value: string): boolean {
    // A Set's iteration also visits the values that are added during it, each once.
    const seenValues = new Set(edit?.seenValues);
    for (const seenValue of seenValues) {
      if (seenValue === value) return true;
      const earlierEdit = editsByValue.get(String(seenValue));
      if (!earlierEdit || !isFolded(earlierEdit)) continue;
      earlierEdit.edit?.seenValues.forEach((earlierValue) => seenValues.add(earlierValue));
    }
    return false;
  }

  const latestEdits = new Map<string, Submission>();
  return auditRows.flatMap(({ recordId, changes }) =>
    Object.entries(changes).flatMap(([field, value]) => {
      const submission = editsByValue.get(String(value));
      if (!submission) return [];
      const previous = latestEdits.get(`${recordId}/${field}`);
      latestEdits.set(`${recordId}/${field}`, submission);
      const isOwn =
        previous?.phoneName === submission.phoneName && previous.userId === submission.userId;
      if (!previous?.edit || isOwn || hasSeen(submission, previous.edit.value)) return [];
      return `${describeSubmission(submission)} replaced the unseen ${previous.edit.value}`;
    }),
  );
}

/** Replays the history: a tag may leave red only through an event that saw every red in force. */
export function checkNoUnseenRedCleared({ ledger, auditRows }: Outcome): string[] {
  const submissionsByRecordId = new Map(ledger.map((item) => [item.recordId, item]));
  const redIdsByTagId = new Map<string, string[]>();
  const coloursByTagId = new Map<string, unknown>();
  const violations: string[] = [];
  let cause: Submission | undefined;
  for (const { entity, recordId, isDirect, changes } of auditRows) {
    if (isDirect) cause = submissionsByRecordId.get(recordId);
    for (const tagId of (isDirect && cause?.redTagIds) || []) {
      redIdsByTagId.set(tagId, [...(redIdsByTagId.get(tagId) ?? []), recordId]);
    }
    if (entity !== 'tags' || !changes.colour) continue;
    coloursByTagId.set(recordId, changes.colour);
    if (changes.colour === 'red') continue;
    const seenIds = cause?.seenRestrictionIds ?? [];
    const unseenIds = redIdsByTagId.get(recordId)?.filter((id) => !seenIds.includes(id)) ?? [];
    if (unseenIds.length > 0) violations.push(`tag ${recordId} lost the unseen reds ${unseenIds}`);
    redIdsByTagId.delete(recordId);
  }
  const nonRedTagIds = [...redIdsByTagId.keys()].filter((id) => coloursByTagId.get(id) !== 'red');
  return [
    ...violations,
    ...nonRedTagIds.map((id) => `tag ${id} has a red in force but is not red`),
  ];
}

/** Runs throughout: a red recorded on a phone shows there until someone who saw it clears it. */
export function checkOwnRedsShown(phone: SimulatedPhone, ledger: Submission[]): string[] {
  const clearedIds = new Set(ledger.flatMap((submission) => submission.seenRestrictionIds ?? []));
  const tags = phone.runtime.records.getRecords('tags');
  return ledger
    .filter(({ phoneName, isConfirmed }) => phoneName === phone.name && isConfirmed)
    .filter(({ recordId, redTagIds }) => redTagIds && !clearedIds.has(recordId))
    .flatMap(({ recordId, redTagIds = [] }) =>
      redTagIds
        .filter((tagId) => tags.get(tagId)?.colour !== 'red')
        .map((tagId) => `${phone.name} does not show tag ${tagId} as red after ${recordId}`),
    );
}
