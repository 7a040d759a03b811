import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card, ListCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ChoiceField, type Choice } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { TagRow } from '@/components/tags/TagRow';
import type { InitialValues } from '@/domain/forms';
import { listRestrictionIds } from '@/domain/tagEvents';
import { isActive, type Tag } from '@/domain/tagStatus';
import { MAX_LONG_TEXT_LENGTH, requireAnswer, requireText } from '@/domain/validation';
import { useRecordForm } from '@/hooks/useRecordForm';
import { usePermission } from '@/hooks/useSession';
import { useTagStatuses } from '@/hooks/useTagStatus';
import type { RouteProps } from '@/navigation/types';

import { COLOUR_CHOICES } from './components/colourChoices';
import { LoadGate, STATUS_ENTITIES } from './components/LoadGate';
import { RemainingTagsNotice } from './components/RemainingTagsNotice';
import { SeenRestrictions } from './components/SeenRestrictions';
import { TagChooser } from './components/TagChooser';
import { createStatusChangeWrites } from './statusChangeWrites';
import { useEventTime } from './useEventTime';

const changeSchema = z.enum(['green', 'yellow', 'red', 'dismantled']);
type Change = z.infer<typeof changeSchema>;

const statusChangeSchema = z.object({
  colour: requireAnswer(changeSchema, 'Choose the new status'),
  reason: requireText('Give the reason', MAX_LONG_TEXT_LENGTH),
  isWholeScaffold: z.boolean(),
  seenRestrictionIds: z.array(z.string()),
});

const CHANGE_CHOICES: Choice<Change>[] = [
  ...COLOUR_CHOICES,
  { value: 'dismantled', label: 'Dismantled', icon: Ban },
];
const WORDING: Record<Change, { reason: string; advice: string }> = {
  green: { reason: 'What was put right?', advice: 'Only a passed inspection renews the expiry.' },
  yellow: { reason: 'Precautions', advice: 'Write the precautions on it too.' },
  red: { reason: 'What is wrong?', advice: 'Keep people off the scaffold.' },
  dismantled: { reason: 'Reason', advice: 'A dismantled tag cannot be brought back.' },
};

interface Props {
  tag: Tag;
  initialValues?: InitialValues<'tagStatusChange'>;
}

function StatusChangeForm({ tag, initialValues = {} }: Props): ReactElement {
  const canManage = usePermission('tags:manage');
  const getEventTime = useEventTime();
  const activeTags = useTagStatuses().getScaffoldTags(tag.scaffoldId).filter(isActive);
  const restrictionIds = listRestrictionIds(activeTags);
  const form = useRecordForm({
    schema: statusChangeSchema,
    defaultValues: {
      colour: null,
      reason: '',
      isWholeScaffold: false,
      seenRestrictionIds: restrictionIds,
    },
    applyInitialValues: (values) => ({
      ...values,
      colour: canManage ? (initialValues.status ?? initialValues.colour ?? values.colour) : 'red',
      reason: initialValues.reason ?? values.reason,
    }),
    createWrites: ({ colour, ...values }, { recordId, submittedAt }) =>
      createStatusChangeWrites(values.isWholeScaffold && isActive(tag) ? activeTags : [tag], {
        ...values,
        submissionId: recordId,
        change: colour,
        at: getEventTime(submittedAt),
      }),
  });
  const { control } = form;
  const [change, seenIds, isWholeScaffold] = useWatch({
    control,
    name: ['colour', 'seenRestrictionIds', 'isWholeScaffold'],
  });
  const isRed = change === 'red';
  const scopeChoices = [
    { value: false, label: 'This tag' },
    { value: true, label: `All ${activeTags.length} tags` },
  ];

  return (
    <FormScreen
      form={form}
      title={isRed ? 'Report unsafe' : 'Change status'}
      subtitle={tag.code}
      submitLabel={isRed ? 'Turn tag red' : 'Save change'}
      submitVariant={isRed ? 'danger' : 'primary'}
      isSubmitDisabled={!isRed && !isActive(tag)}
    >
      <ListCard>
        <TagRow tag={tag} />
      </ListCard>
      <Card>
        {canManage && (
          <ChoiceField
            control={control}
            name="colour"
            label="New status"
            choices={CHANGE_CHOICES}
          />
        )}
        <TextField
          control={control}
          name="reason"
          label={change ? WORDING[change].reason : 'Reason'}
          hint={
            canManage ? undefined : 'Anyone can turn a tag red. A supervisor makes other changes.'
          }
          multiline
        />
        {activeTags.length > 1 && (
          <ChoiceField
            control={control}
            name="isWholeScaffold"
            label="Apply to"
            hint="The scaffold always shows its worst tag."
            choices={scopeChoices}
          />
        )}
      </Card>
      {change === 'dismantled' && !isWholeScaffold && <RemainingTagsNotice tag={tag} />}
      {!isRed && (
        <SeenRestrictions
          restrictionIds={restrictionIds}
          seenIds={seenIds}
          onChange={(seenRestrictionIds) => form.setValues({ seenRestrictionIds })}
        />
      )}
      {change && (
        <Notice
          tone={isRed ? 'red' : 'neutral'}
          title={
            change === 'dismantled' ? 'Remove the physical tag' : 'Change the physical tag too'
          }
          message={WORDING[change].advice}
        />
      )}
    </FormScreen>
  );
}

export function TagStatusChangeScreen({ params }: RouteProps<'tagStatusChange'>): ReactElement {
  const title = usePermission('tags:manage') ? 'Change status' : 'Report unsafe';
  return (
    <LoadGate title={title} entities={STATUS_ENTITIES}>
      <TagChooser title={title} params={params}>
        {(tag) => <StatusChangeForm tag={tag} initialValues={params.initialValues} />}
      </TagChooser>
    </LoadGate>
  );
}
