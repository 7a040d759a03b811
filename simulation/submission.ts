/** What the simulated users did and saw, recorded outside the app. The checks compare against it. */
import type { WritableEntityName } from '@/types/api';

export interface Submission {
  phoneName: string;
  userId: string;
  entity: WritableEntityName;
  recordId: string;
  draftId: string;
  /** Whether the app reported the write as saved. If not, it may or may not be stored. */
  isConfirmed: boolean;
  /** The SHA-256 of each attached file, by media key. */
  fileHashes: Record<string, string>;
  /** For an update: the field, its new and unique value, and the values that its author saw there. */
  edit?: { field: string; value: string; seenValues: Set<unknown> };
  /** For an event that makes tags red: the tags. */
  redTagIds?: string[];
  /** For an event that relaxes a tag: the restrictions that its author saw. */
  seenRestrictionIds?: string[];
}
