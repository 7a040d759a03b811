import type { ReactElement } from 'react';
import { z } from 'zod';

import { Card, ListCard } from '@/components/common/Card';
import { DetailRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { RecordLoader } from '@/components/common/RecordLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { formatRequisitionCode, isAwaitingApproval, type Requisition } from '@/domain/requisitions';
import { MAX_LONG_TEXT_LENGTH, requireText } from '@/domain/validation';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { RouteProps } from '@/navigation/types';
import { createUpdate } from '@/services/outbox/writeDefinition';

const rejectionSchema = z.object({
  rejectionReason: requireText('Say why it is rejected', MAX_LONG_TEXT_LENGTH),
});

function RejectionForm({ requisition }: { requisition: Requisition }): ReactElement {
  const form = useRecordForm({
    schema: rejectionSchema,
    defaultValues: { rejectionReason: '' },
    createWrites: ({ rejectionReason }) => [
      createUpdate('requisitions', requisition, { status: 'rejected', rejectionReason }),
    ],
  });
  const isDecided = !isAwaitingApproval(requisition) && !form.isSubmitting;
  return (
    <FormScreen
      form={form}
      title="Reject"
      subtitle={formatRequisitionCode(requisition)}
      submitLabel="Reject requisition"
      submitVariant="danger"
      isSubmitDisabled={isDecided}
    >
      {isDecided && <Notice title="This requisition has already been decided" />}
      <ListCard>
        <DetailRow label="Purpose" value={requisition.purpose} />
      </ListCard>
      <Card>
        <TextField
          control={form.control}
          name="rejectionReason"
          label="Reason"
          hint="The person who raised it will see this."
          multiline
        />
      </Card>
    </FormScreen>
  );
}

export function RequisitionRejectionScreen(
  props: RouteProps<'requisitionRejection'>,
): ReactElement {
  return (
    <RecordLoader entity="requisitions" id={props.params.id} title="Reject">
      {(requisition) => <RejectionForm requisition={requisition} />}
    </RecordLoader>
  );
}
