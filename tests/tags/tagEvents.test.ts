/** Runs the cases that the server's tests/tags/test_tag_event_cases.py also runs. */
import {
  applyInspection,
  applyStatusChange,
  type InspectionEvent,
  type StatusChange,
} from '@/domain/tagEvents';
import type { Tag } from '@/domain/tagStatus';

import { createTag } from '../support/records';
import { cases, initialExpiry, project } from './tagEventCases.json';

function applyEvent(tags: Tag[], event: { type: string }): Tag[] {
  const values: object = { reason: '', status: null, createdBy: 'user-1', ...event };
  return event.type === 'change'
    ? applyStatusChange(tags, values as StatusChange)
    : applyInspection(project, tags, values as InspectionEvent);
}

test.each(cases)('$name', ({ tags, events, expected }) => {
  const initialTags = tags.map((tag) =>
    createTag({ expiresAt: initialExpiry, ...(tag as object) }),
  );

  const finalTags = (events as { type: string }[]).reduce(applyEvent, initialTags);

  expect(finalTags).toMatchObject(expected);
});
