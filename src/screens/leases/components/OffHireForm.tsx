import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { countDaysOnHire, getLeaseStatus, getMinimumEndDate, type Lease } from '@/domain/leases';
import { formatCount } from '@/domain/text';
import { formatDate } from '@/domain/time';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useTime';
import { createUpdate } from '@/services/outbox/writeDefinition';

import { offHireSchema } from '../leaseFormSchemas';
import { HireSummary } from './HireSummary';

export function OffHireForm({ lease }: { lease: Lease }): ReactElement {
  const today = useToday();
  const form = useRecordForm({
    schema: offHireSchema.refine(({ date }) => date >= lease.start, {
      path: ['date'],
      message: `Choose ${formatDate(lease.start)} or later`,
    }),
    defaultValues: { date: lease.end ?? today, offHireNote: lease.offHireNote },
    base: lease,
    createWrites: ({ date, offHireNote }, { base }) => [
      createUpdate('leases', base, { end: date, offHireNote }),
    ],
  });
  const { control } = form;
  const date = useWatch({ control, name: 'date' });
  const dayCount = countDaysOnHire({ start: lease.start, end: date }, date);
  const isEnded = getLeaseStatus(lease, today) === 'offHired' && !form.isSubmitting;
  return (
    <FormScreen
      form={form}
      title="Off-hire"
      subtitle={useRecord('scaffolds', lease.scaffoldId)?.name}
      submitLabel="Confirm off-hire"
      isSubmitDisabled={isEnded}
    >
      {isEnded && <Notice title="This lease has already ended" />}
      <HireSummary lease={lease} />
      <Card>
        <DateTimeField
          control={control}
          name="date"
          label="Last day on hire"
          mode="date"
          hint={`${formatCount(dayCount, 'day')} in all. The scaffold can be dismantled later.`}
        />
        {dayCount > 0 && dayCount < lease.minimumDays && (
          <Notice
            title="Inside the minimum period"
            message={`It runs to ${formatDate(getMinimumEndDate(lease))}. You can still off-hire.`}
          />
        )}
        <TextField control={control} name="offHireNote" label="Note" multiline />
      </Card>
    </FormScreen>
  );
}
