import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chip, ChipRow } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Column, Row } from '@/components/common/Stack';
import { FieldFrame, useIsHeard } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { COMMON_HAZARDS } from '@/domain/hazards';

import type { HazardFormValues } from '../hazardFormSchema';

export function HazardRowsField({ control }: { control: Control<HazardFormValues> }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'hazards' });
  const hazards = useWatch({ control, name: 'hazards' });
  const { errors } = useFormState({ control, name: 'hazards' });
  const suggestions = COMMON_HAZARDS.filter(
    ({ text }) => !hazards.some((row) => row.text === text),
  );
  return (
    <FieldFrame
      label="Hazards and controls"
      isHeard={useIsHeard('hazards')}
      error={errors.hazards?.message ?? errors.hazards?.root?.message}
    >
      <ChipRow>
        {suggestions.map((hazard) => (
          <Chip
            key={hazard.text}
            icon={Plus}
            label={hazard.text}
            onPress={() => append(hazard, { shouldFocus: false })}
          />
        ))}
      </ChipRow>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <Row gap="xs" style={styles.hazard}>
            <Column isFlexible>
              <TextField
                control={control}
                name={`hazards.${index}.text`}
                label={`Hazard ${index + 1}`}
              />
            </Column>
            <IconButton
              icon={Trash}
              label={`Remove hazard ${index + 1}`}
              onPress={() => remove(index)}
            />
          </Row>
          <TextField
            control={control}
            name={`hazards.${index}.control`}
            label={`Control ${index + 1}`}
            multiline
          />
        </Card>
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={fields.length === 0 ? 'Add your own hazard' : 'Add another hazard'}
        onPress={() => append({ text: '', control: '' }, { shouldFocus: false })}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ hazard: { alignItems: 'flex-end' } });
