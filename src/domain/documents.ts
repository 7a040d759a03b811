import type { RecordOf } from '@/types/api';

import { isSignOutForgotten, type AttendanceRecord } from './attendance';

export type SiteDocument = RecordOf<'documents'>;
export type DocumentSignature = RecordOf<'document-signatures'>;
export type TalkKind = Exclude<SiteDocument['kind'], 'hse'>;

export const MAX_ATTENDEE_COUNT = 4000;
/** How far back the server's first pull of talks reaches. */
export const RECENT_TALK_DAYS = 14;

export const DOCUMENT_KIND_LABELS: Record<SiteDocument['kind'], string> = {
  briefing: 'Daily briefing',
  toolbox: 'Toolbox talk',
  hse: 'HSE document',
};

export const COMMON_TALK_TOPICS = [
  'Dropped objects',
  'Working at height',
  'Manual handling',
  'Heat stress',
  'H2S awareness',
  'High winds',
  'Housekeeping',
];

/** By person id. */
export type SignaturesByPerson = ReadonlyMap<string, DocumentSignature>;

/** By document id. When two phones record one person, the earlier signature stands. */
export function indexSignatures(
  signatures: Iterable<DocumentSignature>,
): Map<string, SignaturesByPerson> {
  const index = new Map<string, Map<string, DocumentSignature>>();
  for (const signature of signatures) {
    const byPerson = index.get(signature.documentId) ?? new Map<string, DocumentSignature>();
    const other = byPerson.get(signature.userId);
    if (!other || signature.at < other.at) byPerson.set(signature.userId, signature);
    index.set(signature.documentId, byPerson);
  }
  return index;
}

/** Everyone signs for an HSE document; a talk is signed by its attendees. */
export function isExpectedToSign({ kind, attendeeIds }: SiteDocument, userId: string): boolean {
  return kind === 'hse' || attendeeIds.includes(userId);
}

export function getSigningStatement({ kind, title }: SiteDocument): string {
  return kind === 'hse'
    ? `I have read and understood “${title}”.`
    : `I attended “${title}” and understood it.`;
}

/** People who are on site now. A sign-in from a previous shift that was never closed is left out. */
export function listPresentUserIds(
  openSignIns: Iterable<AttendanceRecord>,
  nowMs: number,
): string[] {
  return [...openSignIns]
    .filter((signIn) => !isSignOutForgotten(signIn, nowMs))
    .map(({ userId }) => userId);
}

/** "48 kB", "1.2 MB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 999_500) return `${Math.max(1, Math.round(byteCount / 1000))} kB`;
  return `${(byteCount / 1_000_000).toFixed(1)} MB`;
}
