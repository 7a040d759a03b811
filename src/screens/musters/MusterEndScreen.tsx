import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Card, ListCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import type { HeadcountPerson } from '@/domain/headcount';
import { MUSTER_TYPE_LABELS, type Muster } from '@/domain/musters';
import { formatCount, formatNumber } from '@/domain/text';
import { allowText, MAX_LONG_TEXT_LENGTH, requireText } from '@/domain/validation';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { RouteProps } from '@/navigation/types';
import { createUpdate } from '@/services/outbox/writeDefinition';

import { HeadcountFigures } from './components/HeadcountFigures';
import { NoMusterScreen, RosterAge } from './components/MusterNotices';
import { useActiveMuster, useHeadcount } from './useMuster';

const MAX_NAMED_COUNT = 5;
const noteSchema = z.object({ endReason: allowText() });
const reasonSchema = z.object({
  endReason: requireText('Say why the muster ends with people missing', MAX_LONG_TEXT_LENGTH),
});

function formatNames(people: HeadcountPerson[]): string {
  const names = people.slice(0, MAX_NAMED_COUNT).map(({ name }) => name);
  const otherCount = people.length - names.length;
  return names.join(', ') + (otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : '');
}

function EndForm({ muster }: { muster: Muster }): ReactElement {
  const headcount = useHeadcount(muster);
  const { missing, loadState } = headcount;
  const isReasonRequired = missing.length > 0 || loadState !== 'ready';
  const form = useRecordForm({
    schema: isReasonRequired ? reasonSchema : noteSchema,
    defaultValues: { endReason: '' },
    // `muster`, not the draft's base: a reopened draft can date from an earlier muster.
    createWrites: ({ endReason }) => [
      createUpdate('musters', muster, { status: 'ended', endReason }),
    ],
  });
  return (
    <FormScreen
      form={form}
      title="End muster"
      subtitle={MUSTER_TYPE_LABELS[muster.musterType]}
      submitLabel={isReasonRequired ? 'End with people missing' : 'Give the all clear'}
      submitVariant={isReasonRequired ? 'danger' : 'primary'}
    >
      {loadState === 'ready' ? (
        <ListCard>
          <HeadcountFigures headcount={headcount} />
        </ListCard>
      ) : (
        <Notice title="The list is not on this phone yet" message="People may be missing." />
      )}
      {missing.length > 0 && (
        <Notice
          tone="red"
          icon={TriangleAlert}
          title={`${formatCount(missing.length, 'person', 'people')} not accounted for`}
          message={formatNames(missing)}
        />
      )}
      <Card>
        <TextField
          control={form.control}
          name="endReason"
          label={isReasonRequired ? 'Reason for ending' : 'Note (optional)'}
          hint="It goes on the muster report."
          multiline
        />
      </Card>
      <RosterAge />
    </FormScreen>
  );
}

export function MusterEndScreen({ params }: RouteProps<'musterEnd'>): ReactElement {
  const muster = useActiveMuster();
  if (!muster || (params.id ?? muster.id) !== muster.id)
    return <NoMusterScreen title="End muster" />;
  return <EndForm key={muster.id} muster={muster} />;
}
