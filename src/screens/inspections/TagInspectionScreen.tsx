import type { ReactElement } from 'react';

import { isActive } from '@/domain/tagStatus';
import { joinParts } from '@/domain/text';
import { useRecordMap } from '@/hooks/useRecords';
import { useTagStatuses } from '@/hooks/useTagStatus';
import type { RouteProps } from '@/navigation/types';
import { LoadGate, STATUS_ENTITIES } from '@/screens/tags/components/LoadGate';
import { TagChooser } from '@/screens/tags/components/TagChooser';

import { InspectionForm } from './components/InspectionForm';

export function TagInspectionScreen({ params }: RouteProps<'tagInspection'>): ReactElement {
  const scaffolds = useRecordMap('scaffolds');
  const { getScaffoldTags } = useTagStatuses();
  return (
    <LoadGate title="Tag inspection" entities={[...STATUS_ENTITIES, 'checklist-templates']}>
      <TagChooser title="Tag inspection" params={params}>
        {(tag) => (
          <InspectionForm
            target={{
              type: 'tag',
              tag,
              activeTags: getScaffoldTags(tag.scaffoldId).filter(isActive),
            }}
            targetName={joinParts(tag.code, scaffolds.get(tag.scaffoldId)?.name)}
          />
        )}
      </TagChooser>
    </LoadGate>
  );
}
