import { applyStatusChange, computeExpiry, restrictTag } from '@/domain/tagEvents';
import { COLOUR_LABELS, DUTY_LABELS, type TagColour } from '@/domain/tagStatus';

import { PRIORITY, type WriteDefinitions } from '../writeDefinition';
import { listRestrictionReferences, updateScaffoldTags } from './tagEffects';

function getColourPriority({ colour }: { colour: TagColour }): number {
  return colour === 'red' ? PRIORITY.redEvent : PRIORITY.normal;
}

export const tagWrites: WriteDefinitions = {
  scaffolds: {
    area: 'scaffolds',
    describeWrite: ({ name }) => ({ title: 'Scaffold', subtitle: name }),
    predictFields: () => ({}),
    getReferences: ({ workPackId }) => [{ entity: 'work-packs', id: workPackId }],
    describeFields: ({ name, area, workPackId, lat, lng, heightM, lengthM, widthM }) => [
      { label: 'Name', value: name },
      { label: 'Area', value: area },
      { label: 'Work pack', value: workPackId ?? '' },
      { label: 'Position', value: `${lat.toFixed(5)}, ${lng.toFixed(5)}` },
      { label: 'Height, length and width', value: `${heightM} × ${lengthM} × ${widthM} m` },
    ],
  },

  tags: {
    area: 'tags',
    errorMessages: { duplicate_key: 'Another tag already has this code. Use a different tag.' },
    describeWrite: ({ code, colour }) => ({ title: `New ${colour} tag`, subtitle: code }),
    predictFields: ({ colour }, { origin, project }) => ({
      status: 'active',
      expiresAt: computeExpiry(project, origin.createdAt),
      restrictionIds: colour === 'green' ? [] : [origin.recordId],
      lastInspectedAt: origin.createdAt,
      lastInspectedBy: origin.userId,
    }),
    getReferences: ({ scaffoldId }) => [{ entity: 'scaffolds', id: scaffoldId }],
    getPriority: getColourPriority,
    effects: {
      // A rejected or another user's unsent tag is not shown, so the other tags carry its colour.
      tags: ({ scaffoldId, colour, precautions }, { origin, records, isRestrictOnly }) =>
        isRestrictOnly && !records.has(origin.recordId)
          ? updateScaffoldTags(records, scaffoldId, (tags) =>
              tags.map((tag) => restrictTag(tag, colour, [origin.recordId], precautions)),
            )
          : [],
    },
    describeFields: ({ code, scaffoldId, entryPoint, colour, dutyRating }, getRecords) => [
      { label: 'Code', value: code },
      { label: 'Scaffold', value: getRecords('scaffolds').get(scaffoldId)?.name ?? '' },
      { label: 'Entry point', value: entryPoint },
      { label: 'Colour', value: COLOUR_LABELS[colour] },
      { label: 'Duty rating', value: DUTY_LABELS[dutyRating] },
    ],
  },

  'tag-status-changes': {
    area: 'tags',
    describeWrite: ({ tagId, colour, status }, getRecords) => ({
      title: status === 'dismantled' ? 'Tag dismantled' : `Tag changed to ${colour}`,
      subtitle: getRecords('tags').get(tagId)?.code,
    }),
    predictFields: () => ({ isApplied: true }),
    getReferences: ({ tagId, clearedRestrictionIds = [] }) => [
      { entity: 'tags', id: tagId },
      ...listRestrictionReferences(clearedRestrictionIds),
    ],
    getPriority: getColourPriority,
    effects: {
      tags(payload, { origin, records, isRestrictOnly }) {
        const { tagId, colour, reason, status = null, clearedRestrictionIds = [] } = payload;
        const id = origin.recordId;
        const target = records.get(tagId);
        if (isRestrictOnly && status === 'dismantled') return [];
        return updateScaffoldTags(records, target?.scaffoldId ?? payload.scaffoldId, (tags) => {
          if (!target) return tags.map((tag) => restrictTag(tag, colour, [id], reason));
          if (isRestrictOnly && target.status === 'active') {
            return [restrictTag(target, colour, [id], reason)];
          }
          return applyStatusChange(tags, {
            id,
            tagId,
            colour,
            reason,
            status,
            clearedRestrictionIds,
          });
        });
      },
    },
  },
};
