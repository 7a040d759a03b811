import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { ListCard, Section } from '@/components/common/Card';
import { useOptionPicker } from '@/components/overlay/OptionPicker';
import { TagRow } from '@/components/tags/TagRow';
import { isActive } from '@/domain/tagStatus';
import { useTagStatuses } from '@/hooks/useTagStatus';

import type { RequisitionFormValues } from '../requisitionFormSchema';

/** The chosen scaffold's tags that the requisition covers. Renders nothing if it has no tags. */
export function ScopeTagsField(props: {
  control: Control<RequisitionFormValues>;
}): ReactElement | null {
  const { control } = props;
  const { pickMany } = useOptionPicker();
  const { value: tagIds, onChange } = useController({ control, name: 'tagIds' }).field;
  const scaffoldId = useWatch({ control, name: 'scaffoldId' });
  const tags = useTagStatuses()
    .getScaffoldTags(scaffoldId ?? '')
    .filter((tag) => isActive(tag) || tagIds.includes(tag.id));
  if (tags.length === 0) return null;

  const options = tags.map((tag) => ({
    value: tag.id,
    label: tag.code,
    description: tag.entryPoint,
  }));
  return (
    <Section title="Tags in scope" detail={`${tagIds.length} of ${tags.length}`}>
      <ListCard>
        {tags
          .filter((tag) => tagIds.includes(tag.id))
          .map((tag) => (
            <TagRow key={tag.id} tag={tag} />
          ))}
        <Button
          variant="link"
          label="Change tags"
          onPress={() => pickMany({ title: 'Tags in scope', options, values: tagIds, onChange })}
        />
      </ListCard>
    </Section>
  );
}
