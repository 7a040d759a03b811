import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { MaterialLinesField } from '@/components/form/MaterialLinesField';
import { PickerField } from '@/components/form/PickerField';
import { useScaffoldOptions } from '@/components/form/recordOptions';
import { TextField } from '@/components/form/TextField';
import type { MaterialLine } from '@/domain/forms';
import { canNameScaffold, getYardSign } from '@/domain/inventory';
import { addMaterialLines } from '@/domain/materials';
import { formatNumber } from '@/domain/text';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecord, useRecordMap } from '@/hooks/useRecords';
import type { RouteProps } from '@/navigation/types';

import { MOVEMENT_APPEARANCES } from './movementAppearance';
import { movementFormSchema } from './movementFormSchema';

const TYPE_CHOICES = Object.entries(MOVEMENT_APPEARANCES).map(([value, { label }]) => ({
  value,
  label,
}));

/** The route's `id` is an inventory item, which becomes the first line. */
export function InventoryMovementScreen({ params }: RouteProps<'inventoryMovement'>): ReactElement {
  const { id: itemId, initialValues } = params;
  const form = useRecordForm({
    schema: movementFormSchema,
    defaultValues: {
      movementType: null,
      scaffoldId: null,
      materials: itemId ? [{ itemId, qty: 1 }] : [],
      note: '',
    },
    applyInitialValues: (values) => ({
      ...values,
      ...initialValues,
      materials: addMaterialLines(values.materials, initialValues?.materials),
    }),
    createWrites: (payload, { recordId }) => [
      { entity: 'inventory-movements', id: recordId, payload },
    ],
  });
  const { control } = form;
  const [movementType, scaffoldId] = useWatch({ control, name: ['movementType', 'scaffoldId'] });
  const items = useRecordMap('inventory-items');
  const balance = useRecord('scaffold-balances', scaffoldId);
  const scaffoldOptions = useScaffoldOptions();
  const appearance = movementType ? MOVEMENT_APPEARANCES[movementType] : undefined;

  function describeLine({ itemId: id, qty }: MaterialLine): { text: string; isWarning: boolean } {
    const isFromScaffold =
      scaffoldId !== null && (movementType === 'return' || movementType === 'damage');
    const isFromYard = movementType !== null && getYardSign({ movementType, scaffoldId }) < 0;
    const available = (isFromScaffold ? balance?.qtyByItemId[id] : items.get(id)?.qtyOnHand) ?? 0;
    const isWarning = (isFromScaffold || isFromYard) && qty > available;
    const stockText = `${formatNumber(available)} ${isFromScaffold ? 'on scaffold' : 'in yard'}`;
    const shortfallText = isWarning ? `\n${formatNumber(qty - available)} short` : '';
    return { text: stockText + shortfallText, isWarning };
  }

  return (
    <FormScreen
      form={form}
      title="Stock movement"
      submitLabel={appearance?.submitLabel ?? 'Save the movement'}
    >
      <Card>
        <ChoiceField
          control={control}
          name="movementType"
          label="Movement"
          hint={appearance?.hint}
          choices={TYPE_CHOICES}
        />
        {canNameScaffold(movementType) && (
          <PickerField
            control={control}
            name="scaffoldId"
            label="Scaffold"
            options={scaffoldOptions}
            clearLabel={movementType === 'issue' ? undefined : 'No scaffold'}
          />
        )}
      </Card>
      <Card>
        <MaterialLinesField
          control={control}
          name="materials"
          label="Materials"
          minQty={movementType === 'count' ? 0 : 1}
          describeLine={describeLine}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="Docket number or reason"
          multiline
        />
      </Card>
    </FormScreen>
  );
}
