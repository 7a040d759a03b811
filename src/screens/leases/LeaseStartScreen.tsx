import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { useScaffoldOptions } from '@/components/form/recordOptions';
import { SignatureField } from '@/components/form/SignatureField';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { formatHirePeriod } from '@/components/leases/leaseAppearance';
import { DEFAULT_MINIMUM_DAYS, findOverlappingLease, MAX_MINIMUM_DAYS } from '@/domain/leases';
import { formatCount } from '@/domain/text';
import { formatDate } from '@/domain/time';
import { useChangeEffect } from '@/hooks/useChangeEffect';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useToday } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

import { handoverSchema } from './leaseFormSchemas';

/** The route's `id` is a scaffold. */
export function LeaseStartScreen({ params }: RouteProps<'leaseStart'>): ReactElement {
  const { openRoute, replaceRoute } = useRouter();
  const today = useToday();
  const form = useRecordForm({
    schema: handoverSchema,
    defaultValues: {
      scaffoldId: params.id ?? null,
      date: today,
      minimumDays: DEFAULT_MINIMUM_DAYS,
      recipientName: '',
      handoverNote: '',
      signatureUri: null,
    },
    createWrites: ({ date: start, ...handover }, { recordId }) => [
      {
        entity: 'leases',
        id: recordId,
        payload: { ...handover, start, end: null, offHireNote: '' },
      },
    ],
    onSubmitted: (_, { recordId }) => replaceRoute('leaseDetail', { id: recordId }),
  });
  const { control, setValue } = form;
  const [scaffoldId, date, minimumDays] = useWatch({
    control,
    name: ['scaffoldId', 'date', 'minimumDays'],
  });
  const scaffoldName = useRecord('scaffolds', scaffoldId)?.name ?? 'this scaffold';
  const otherLeases = useRecords('leases').filter(({ id }) => id !== form.draftId);
  const overlap = findOverlappingLease(otherLeases, scaffoldId ?? '', { start: date, end: null });

  // A signature covers the terms that were shown when it was made.
  useChangeEffect([scaffoldId, date, minimumDays], () => setValue('signatureUri', null));

  return (
    <FormScreen
      form={form}
      title="Handover"
      submitLabel="Put on hire"
      isSubmitDisabled={overlap !== undefined}
    >
      {overlap && (
        <Notice
          title="This scaffold is already on hire"
          message={`${formatHirePeriod(overlap, today)}. A new lease can start the day after its off-hire.`}
          action={{
            label: 'Open that lease',
            onPress: () => openRoute('leaseDetail', { id: overlap.id }),
          }}
        />
      )}
      <Card>
        <PickerField
          control={control}
          name="scaffoldId"
          label="Scaffold"
          options={useScaffoldOptions()}
        />
        <DateTimeField control={control} name="date" label="First day on hire" mode="date" />
        <StepperField
          control={control}
          name="minimumDays"
          label="Minimum period"
          unit="days"
          max={MAX_MINIMUM_DAYS}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="recipientName"
          label="Handed over to"
          placeholder="Name and company"
          autoCapitalize="words"
        />
        <TextField control={control} name="handoverNote" label="Note" multiline />
        <SignatureField
          control={control}
          name="signatureUri"
          label="Recipient’s signature"
          hint="Changing the scaffold, date or minimum period clears it."
          statement={`I take over ${scaffoldName} from ${formatDate(date)}, for at least ${formatCount(minimumDays, 'day')}.`}
        />
      </Card>
    </FormScreen>
  );
}
