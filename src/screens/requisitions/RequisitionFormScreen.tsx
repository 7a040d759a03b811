import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { RecordLoader } from '@/components/common/RecordLoader';
import { ChoiceField } from '@/components/form/ChoiceField';
import { createChoices } from '@/components/form/createChoices';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { PhotosField } from '@/components/form/PhotosField';
import { PickerField } from '@/components/form/PickerField';
import { useScaffoldOptions, useWorkPackOptions } from '@/components/form/recordOptions';
import { TextField } from '@/components/form/TextField';
import { applyEdits } from '@/domain/edits';
import type { InitialValues } from '@/domain/forms';
import {
  canEditRequisition,
  formatRequisitionCode,
  PRIORITY_LABELS,
  WORK_TYPE_LABELS,
  type Requisition,
} from '@/domain/requisitions';
import { findTagByCode, isActive } from '@/domain/tagStatus';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecordMap } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { usePermission, useUser } from '@/hooks/useSession';
import { useTagStatuses } from '@/hooks/useTagStatus';
import type { RouteProps } from '@/navigation/types';
import { createUpdate } from '@/services/outbox/writeDefinition';

import { ScopeTagsField } from './components/ScopeTagsField';
import {
  BLANK_REQUISITION,
  requisitionFormSchema,
  type RequisitionFormValues,
} from './requisitionFormSchema';

const WORK_TYPE_CHOICES = createChoices(WORK_TYPE_LABELS);
const PRIORITY_CHOICES = createChoices(PRIORITY_LABELS);

interface Props {
  requisition?: Requisition;
  initialValues?: InitialValues<'requisition'>;
}

function RequisitionForm({ requisition, initialValues = {} }: Props): ReactElement {
  const { goBack, replaceRoute } = useRouter();
  const viewer = { userId: useUser().id, canApprove: usePermission('requisitions:approve') };
  const scaffolds = useRecordMap('scaffolds');
  const tags = useRecordMap('tags');
  const { getScaffoldTags } = useTagStatuses();
  const isRaisedFromTag = initialValues.tagCode !== undefined;
  const isLocked = requisition !== undefined && !canEditRequisition(requisition, viewer);

  /** A scaffold brings all its tags, and its work pack if it has one. */
  function applyScaffold(
    values: RequisitionFormValues,
    scaffoldId: string | null,
  ): RequisitionFormValues {
    const activeTags = getScaffoldTags(scaffoldId ?? '').filter(isActive);
    const workPackId = scaffolds.get(scaffoldId ?? '')?.workPackId ?? values.workPackId;
    return { ...values, scaffoldId, workPackId, tagIds: activeTags.map(({ id }) => id) };
  }

  const form = useRecordForm({
    schema: requisitionFormSchema,
    defaultValues: requisition ?? BLANK_REQUISITION,
    base: requisition,
    applyInitialValues(values) {
      const { tagCode, scaffoldId: namedScaffoldId, ...otherValues } = initialValues;
      const tag = tagCode ? findTagByCode(tags.values(), tagCode) : undefined;
      const scaffoldId = tag?.scaffoldId ?? namedScaffoldId;
      return { ...(scaffoldId ? applyScaffold(values, scaffoldId) : values), ...otherValues };
    },
    createWrites: (content, { recordId, base }) => [
      requisition && base
        ? createUpdate('requisitions', base, applyEdits(requisition, base, content))
        : {
            entity: 'requisitions',
            id: recordId,
            payload: { ...content, status: 'submitted', rejectionReason: '' },
          },
    ],
    onSubmitted(_, { recordId }) {
      if (requisition) goBack();
      else replaceRoute('requisitionDetail', { id: recordId });
    },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title="Requisition"
      subtitle={requisition && formatRequisitionCode(requisition)}
      submitLabel={requisition ? 'Save changes' : 'Submit for approval'}
      isSubmitDisabled={isLocked}
    >
      {isLocked && (
        <Notice
          title="You cannot change this requisition"
          message="It is closed, or only a supervisor can change it. Use its thread or raise a new one."
        />
      )}
      {isRaisedFromTag && <ScopeTagsField control={control} />}
      <Card>
        <ChoiceField
          control={control}
          name="workType"
          label="Type of work"
          choices={WORK_TYPE_CHOICES}
        />
        <TextField
          control={control}
          name="purpose"
          label="Purpose"
          placeholder="What is the scaffold needed for?"
          multiline
        />
      </Card>
      <Card>
        <PickerField
          control={control}
          name="scaffoldId"
          label="Scaffold"
          options={useScaffoldOptions()}
          clearLabel="No scaffold yet"
          onPicked={(scaffoldId) => form.setValues(applyScaffold(form.getValues(), scaffoldId))}
        />
        <TextField
          control={control}
          name="location"
          label="Location"
          placeholder="Unit, equipment or level"
        />
        <PickerField
          control={control}
          name="workPackId"
          label="Work pack"
          options={useWorkPackOptions()}
          clearLabel="No work pack"
        />
      </Card>
      {!isRaisedFromTag && <ScopeTagsField control={control} />}
      <Card>
        <DateTimeField control={control} name="dueDate" label="Due date" mode="date" isOptional />
        <ChoiceField
          control={control}
          name="priority"
          label="Priority"
          choices={PRIORITY_CHOICES}
        />
        <PhotosField control={control} name="photoKeys" label="Photos" />
      </Card>
    </FormScreen>
  );
}

export function RequisitionFormScreen({ params }: RouteProps<'requisition'>): ReactElement {
  const { id, initialValues } = params;
  if (id === undefined) return <RequisitionForm initialValues={initialValues} />;
  return (
    <RecordLoader entity="requisitions" id={id} title="Requisition">
      {(requisition) => <RequisitionForm requisition={requisition} initialValues={initialValues} />}
    </RecordLoader>
  );
}
