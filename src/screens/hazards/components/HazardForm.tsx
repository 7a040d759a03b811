import Copy from 'lucide-react-native/icons/copy';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { FormScreen } from '@/components/form/FormScreen';
import { MultiPickerField, PickerField } from '@/components/form/PickerField';
import { usePersonOptions, useWorkPackOptions } from '@/components/form/recordOptions';
import { TextField } from '@/components/form/TextField';
import { sortBy } from '@/domain/collections';
import type { InitialValues } from '@/domain/forms';
import { parseHazardText, type HazardAssessment } from '@/domain/hazards';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecords } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useSession';

import { hazardFormSchema, type HazardFormValues } from '../hazardFormSchema';
import { CrewSignaturesField } from './CrewSignaturesField';
import { HazardRowsField } from './HazardRowsField';

/** Signatures are never copied: the crew signs each version. */
function copyAnswers({ workPackId, task, hazards, userIds }: HazardAssessment): HazardFormValues {
  return { workPackId, task, hazards, userIds, signatures: [] };
}

interface Props {
  /** The assessment that this form revises. */
  parent?: HazardAssessment;
  initialValues?: InitialValues<'hazardAssessment'>;
}

export function HazardForm({ parent, initialValues = {} }: Props): ReactElement {
  const userId = useUser().id;
  const ownAssessments = useRecords('hazard-assessments').filter((a) => a.createdBy === userId);
  const [previous] = sortBy(ownAssessments, ({ createdAt }) => createdAt, 'descending');
  const form = useRecordForm({
    schema: hazardFormSchema,
    defaultValues: parent
      ? copyAnswers(parent)
      : { workPackId: null, task: '', hazards: [], userIds: [userId], signatures: [] },
    applyInitialValues: (values) => ({
      ...values,
      workPackId: initialValues.workPackId ?? values.workPackId,
      userIds: [...new Set([...values.userIds, ...(initialValues.userIds ?? [])])],
      hazards: [...values.hazards, ...parseHazardText(initialValues.hazards)],
    }),
    createWrites: (answers, { recordId }) => [
      {
        entity: 'hazard-assessments',
        id: recordId,
        payload: {
          ...answers,
          parentId: parent?.id ?? null,
          status: 'submitted',
          reviewComment: '',
          signOff: null,
        },
      },
    ],
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title="Hazard assessment"
      subtitle={parent && `Version ${parent.version + 1}`}
      submitLabel="Submit for review"
    >
      {parent?.status === 'revision_requested' && (
        <Notice icon={Undo} title="The reviewer asked for this" message={parent.reviewComment} />
      )}
      {!parent && previous && form.saveState === 'unchanged' && !initialValues.hazards && (
        <Button
          variant="secondary"
          icon={Copy}
          label="Start from my last one"
          onPress={() => form.setValues(copyAnswers(previous))}
        />
      )}
      <Card>
        <PickerField
          control={control}
          name="workPackId"
          label="Work pack"
          options={useWorkPackOptions()}
          clearLabel="No work pack"
        />
        <TextField
          control={control}
          name="task"
          label="Task"
          placeholder="What are you about to do?"
        />
        <MultiPickerField
          control={control}
          name="userIds"
          label="Crew"
          options={usePersonOptions()}
        />
      </Card>
      <HazardRowsField control={control} />
      <CrewSignaturesField control={control} />
    </FormScreen>
  );
}
