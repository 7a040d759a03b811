/** What the inspector does straight after submitting. */
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Stack';
import { AREAS } from '@/constants/areas';
import type { Inspection } from '@/domain/inspections';
import { isActive } from '@/domain/tagStatus';
import { formatDate } from '@/domain/time';
import { useRecord } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useTagStatuses } from '@/hooks/useTagStatus';

import { useDueTags } from '../useDueTags';

export function PhysicalTagNotice({ inspection }: { inspection: Inspection }): ReactElement | null {
  const { result, scaffoldId } = inspection;
  const tags = useTagStatuses()
    .getScaffoldTags(scaffoldId ?? '')
    .filter(isActive);
  const { icon } = AREAS.tags;
  if (result === 'fail') {
    const codes = tags.map(({ code }) => code).join(', ');
    return (
      <Notice
        tone="red"
        icon={icon}
        title={scaffoldId ? 'Change the physical tags to red' : 'Take it out of use now'}
        message={
          scaffoldId ? `${codes}. Keep people off the scaffold.` : 'Label it so nobody uses it.'
        }
      />
    );
  }
  if (tags.length === 0) return null;
  const lines = tags.map((tag) => `${tag.code}: ${tag.colour}, to ${formatDate(tag.expiresAt)}`);
  return <Notice icon={icon} title="Update the physical tags" message={lines.join('\n')} />;
}

/** Offers the due tag nearest to the scaffold that was just inspected. */
export function NextInspectionActions({ inspection }: { inspection: Inspection }): ReactElement {
  const { goBack, replaceRoute } = useRouter();
  const scaffold = useRecord('scaffolds', inspection.scaffoldId);
  const dueTags = useDueTags(scaffold ?? null);
  const next = scaffold && dueTags.find(({ tag }) => tag.scaffoldId !== scaffold.id);
  return (
    <Row>
      <Button isFlexible variant={next ? 'secondary' : 'primary'} label="Done" onPress={goBack} />
      {next && (
        <Button
          isFlexible
          label={`Next: ${next.tag.code}`}
          onPress={() => replaceRoute('tagInspection', { id: next.id })}
        />
      )}
    </Row>
  );
}
