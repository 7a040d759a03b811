import { useMemo, type ReactElement } from 'react';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { Chip, ChipRow } from '@/components/common/Chip';
import { RecordLoader } from '@/components/common/RecordLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { useWorkPackOptions } from '@/components/form/recordOptions';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { allowText, MAX_SHORT_TEXT_LENGTH, requireAnswer, requireText } from '@/domain/validation';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import type { RouteProps } from '@/navigation/types';

import { PositionField } from './components/PositionField';
import type { Scaffold } from './useScaffoldsByColour';

const MAX_SIZE_M = 500;
const MAX_AREA_CHIP_COUNT = 20;
const DIMENSIONS = [
  { name: 'heightM', label: 'Height' },
  { name: 'lengthM', label: 'Length' },
  { name: 'widthM', label: 'Width' },
] as const;

const sizeSchema = z
  .number()
  .positive('Enter the size in metres')
  .max(MAX_SIZE_M, `Use at most ${MAX_SIZE_M} m`);
const scaffoldSchema = z.object({
  name: requireText('Name the scaffold'),
  area: allowText(MAX_SHORT_TEXT_LENGTH),
  workPackId: z.string().nullable(),
  position: requireAnswer(z.object({ lat: z.number(), lng: z.number() }), 'Place the scaffold'),
  heightM: sizeSchema,
  lengthM: sizeSchema,
  widthM: sizeSchema,
});

function ScaffoldForm({ scaffold }: { scaffold?: Scaffold }): ReactElement {
  const { goBack, replaceRoute } = useRouter();
  const scaffolds = useRecords('scaffolds');
  const areas = useMemo(
    () => [...new Set(scaffolds.map(({ area }) => area))].filter(Boolean).sort(),
    [scaffolds],
  );
  const form = useRecordForm({
    schema: scaffoldSchema,
    defaultValues: {
      name: scaffold?.name ?? '',
      area: scaffold?.area ?? '',
      workPackId: scaffold?.workPackId ?? null,
      position: scaffold ? { lat: scaffold.lat, lng: scaffold.lng } : null,
      heightM: scaffold?.heightM ?? 0,
      lengthM: scaffold?.lengthM ?? 0,
      widthM: scaffold?.widthM ?? 0,
    },
    base: scaffold,
    createWrites: ({ position, ...fields }, { recordId, base }) => [
      { entity: 'scaffolds', id: base?.id ?? recordId, base, payload: { ...fields, ...position } },
    ],
    onSubmitted: (_, { recordId, base }) =>
      base ? goBack() : replaceRoute('scaffoldDetail', { id: recordId }),
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={scaffold ? 'Edit scaffold' : 'New scaffold'}
      submitLabel={scaffold ? 'Save changes' : 'Register scaffold'}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Such as Exchanger E-101"
        />
        <TextField
          control={control}
          name="area"
          label="Area"
          placeholder="Type one, or pick below"
        />
        <ChipRow>
          {areas.slice(0, MAX_AREA_CHIP_COUNT).map((area) => (
            <Chip key={area} label={area} onPress={() => form.setValues({ area })} />
          ))}
        </ChipRow>
        <PickerField
          control={control}
          name="workPackId"
          label="Work pack"
          options={useWorkPackOptions()}
          clearLabel="No work pack"
        />
      </Card>
      <Card>
        <PositionField control={control} name="position" label="Position" />
      </Card>
      <Card>
        {DIMENSIONS.map((dimension) => (
          <StepperField
            key={dimension.name}
            {...dimension}
            control={control}
            max={MAX_SIZE_M}
            step={0.5}
            unit="m"
          />
        ))}
      </Card>
    </FormScreen>
  );
}

export function ScaffoldRegistrationScreen(
  props: RouteProps<'scaffoldRegistration'>,
): ReactElement {
  if (!props.params.id) return <ScaffoldForm />;
  return (
    <RecordLoader entity="scaffolds" id={props.params.id} title="Edit scaffold">
      {(scaffold) => <ScaffoldForm scaffold={scaffold} />}
    </RecordLoader>
  );
}
