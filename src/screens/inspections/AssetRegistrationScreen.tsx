import type { ReactElement } from 'react';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { ASSET_TYPES, TARGET_LABELS } from '@/domain/inspections';
import { allowText, MAX_SHORT_TEXT_LENGTH, requireAnswer, requireText } from '@/domain/validation';
import { useRecordForm } from '@/hooks/useRecordForm';

const TYPE_CHOICES = ASSET_TYPES.map((value) => ({ value, label: TARGET_LABELS[value] }));

const assetSchema = z.object({
  targetType: requireAnswer(z.enum(ASSET_TYPES), 'Choose a type'),
  name: requireText('Name the asset'),
  serialNumber: allowText(MAX_SHORT_TEXT_LENGTH),
});

export function AssetRegistrationScreen(): ReactElement {
  const form = useRecordForm({
    schema: assetSchema,
    defaultValues: { targetType: null, name: '', serialNumber: '' },
    createWrites: (payload, { recordId }) => [{ entity: 'assets', id: recordId, payload }],
  });
  const { control } = form;
  return (
    <FormScreen form={form} title="New asset" submitLabel="Add asset">
      <Card>
        <ChoiceField control={control} name="targetType" label="Type" choices={TYPE_CHOICES} />
        <TextField control={control} name="name" label="Name" placeholder="Such as Harness 17" />
        <TextField
          control={control}
          name="serialNumber"
          label="Serial or registration number"
          autoCapitalize="characters"
        />
      </Card>
    </FormScreen>
  );
}
