import { listDefects } from '@/domain/inspections';
import { joinParts } from '@/domain/text';
import { usePersonNames, useRecordMap } from '@/hooks/useRecords';
import { useDateFormats } from '@/hooks/useTime';
import type { RecordEnvelope } from '@/types/api';

export interface Restriction {
  id: string;
  reason: string;
  /** When it was recorded, and by whom. */
  source: string;
}

/** Words each restriction from the status change, inspection or new tag that it names. */
export function useRestrictions(restrictionIds: string[]): Restriction[] {
  const changes = useRecordMap('tag-status-changes');
  const inspections = useRecordMap('inspections');
  const tags = useRecordMap('tags');
  const getName = usePersonNames();
  const { formatDateTime } = useDateFormats();

  function describeEvent(
    { id, createdAt, createdBy }: RecordEnvelope,
    reason: string,
  ): Restriction {
    return { id, reason, source: joinParts(formatDateTime(createdAt), getName(createdBy)) };
  }

  return restrictionIds.map((id) => {
    const change = changes.get(id);
    if (change) return describeEvent(change, change.reason || `Changed to ${change.colour}`);
    const inspection = inspections.get(id);
    if (inspection) return describeEvent(inspection, listDefects(inspection.answers).join('\n'));
    const tag = tags.get(id);
    if (tag) return describeEvent(tag, tag.precautions || `${tag.code} was raised as restricted`);
    return { id, reason: 'Its reason is not on this phone yet.', source: 'Restriction' };
  });
}
