import { v5 as deriveUuid } from 'uuid';

import { isRelaxing } from '@/domain/tagEvents';
import type { Tag, TagColour } from '@/domain/tagStatus';
import type { Write } from '@/services/outbox/writeDefinition';

interface StatusChangeRequest {
  /** The form's record id. Each write's id derives from it, so a resubmission reuses the ids. */
  submissionId: string;
  change: TagColour | 'dismantled';
  reason: string;
  at: string;
  seenRestrictionIds: string[];
}

/** Returns one status change for each of `tags`. */
export function createStatusChangeWrites(tags: Tag[], request: StatusChangeRequest): Write[] {
  const { submissionId, change, reason, at, seenRestrictionIds } = request;
  return tags.map((tag) => ({
    entity: 'tag-status-changes',
    id: deriveUuid(tag.id, submissionId),
    payload: {
      tagId: tag.id,
      scaffoldId: tag.scaffoldId,
      colour: change === 'dismantled' ? tag.colour : change,
      status: change === 'dismantled' ? change : null,
      reason,
      at,
      clearedRestrictionIds:
        change === 'dismantled' || isRelaxing(tag, change)
          ? tag.restrictionIds.filter((id) => seenRestrictionIds.includes(id))
          : [],
    },
  }));
}
