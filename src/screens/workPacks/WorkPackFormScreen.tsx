import type { ReactElement } from 'react';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { RecordLoader } from '@/components/common/RecordLoader';
import { ChoiceField } from '@/components/form/ChoiceField';
import { createChoices } from '@/components/form/createChoices';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { applyEdits } from '@/domain/edits';
import { MAX_LONG_TEXT_LENGTH, requireText } from '@/domain/validation';
import {
  ACTIVITY_LABELS,
  formatWorkPackId,
  getNextWorkPackNumber,
  listBuildTypeOptions,
  WORK_PACK_STATUS_LABELS,
  type WorkPack,
} from '@/domain/workPacks';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecordMap } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import type { RouteProps } from '@/navigation/types';
import { createUpdate } from '@/services/outbox/writeDefinition';

import { DrawingsField } from './components/Drawings';

const ACTIVITY_CHOICES = createChoices(ACTIVITY_LABELS);
const STATUS_CHOICES = createChoices(WORK_PACK_STATUS_LABELS);

const workPackSchema = z.object({
  number: z
    .string()
    .trim()
    .regex(/^0*[1-9]\d{0,4}$/, 'Enter a number from 1 to 99999')
    .transform(Number),
  scope: requireText('Describe the scope', MAX_LONG_TEXT_LENGTH),
  buildType: z
    .string()
    .nullable()
    .transform((buildType) => buildType ?? ''),
  activity: z.enum(['build', 'modify', 'dismantle']),
  plannedDate: z.string().nullable(),
  status: z.enum(['active', 'on_hold', 'complete']),
  drawingKeys: z.array(z.string()),
});

function WorkPackForm({ workPack }: { workPack?: WorkPack }): ReactElement {
  const { goBack, replaceRoute } = useRouter();
  const workPacks = useRecordMap('work-packs');
  const form = useRecordForm({
    schema: workPackSchema.refine(
      ({ number }) => workPack !== undefined || !workPacks.has(formatWorkPackId(number)),
      { path: ['number'], message: 'Another work pack already has this number' },
    ),
    defaultValues: {
      number: String(workPack?.number ?? getNextWorkPackNumber(workPacks.values())),
      scope: workPack?.scope ?? '',
      buildType: workPack?.buildType || null,
      activity: workPack?.activity ?? 'build',
      plannedDate: workPack?.plannedDate ?? null,
      status: workPack?.status ?? 'active',
      drawingKeys: workPack?.drawingKeys ?? [],
    },
    base: workPack,
    createWrites: (payload, { base }) => [
      workPack && base
        ? createUpdate('work-packs', base, applyEdits(workPack, base, payload))
        : { entity: 'work-packs', id: formatWorkPackId(payload.number), payload },
    ],
    onSubmitted({ number }) {
      if (workPack) goBack();
      else replaceRoute('workPackDetail', { id: formatWorkPackId(number) });
    },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={workPack ? 'Edit work pack' : 'New work pack'}
      subtitle={workPack?.id}
      submitLabel={workPack ? 'Save changes' : 'Create work pack'}
    >
      <Card>
        {!workPack && (
          <TextField
            control={control}
            name="number"
            label="Number"
            hint="The next free number is filled in. It cannot be changed later."
            inputMode="numeric"
            maxLength={5}
          />
        )}
        <TextField
          control={control}
          name="scope"
          label="Scope"
          placeholder="What is the job, and where?"
          multiline
        />
        <ChoiceField control={control} name="status" label="Status" choices={STATUS_CHOICES} />
      </Card>
      <Card>
        <ChoiceField
          control={control}
          name="activity"
          label="Activity"
          choices={ACTIVITY_CHOICES}
        />
        <PickerField
          control={control}
          name="buildType"
          label="Build type"
          options={listBuildTypeOptions(workPack?.buildType)}
          clearLabel="Not set"
        />
        <DateTimeField
          control={control}
          name="plannedDate"
          label="Planned date"
          hint="Progress reports start with this activity, build type and date."
          mode="date"
          isOptional
        />
      </Card>
      <Card>
        <DrawingsField control={control} name="drawingKeys" label="Drawings" />
      </Card>
    </FormScreen>
  );
}

export function WorkPackFormScreen({ params }: RouteProps<'workPack'>): ReactElement {
  const id = params.initialValues?.workPackId ?? params.id;
  if (id === undefined) return <WorkPackForm />;
  return (
    <RecordLoader entity="work-packs" id={id} title="Edit work pack">
      {(workPack) => <WorkPackForm key={workPack.id} workPack={workPack} />}
    </RecordLoader>
  );
}
