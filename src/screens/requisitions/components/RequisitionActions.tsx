import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { useModals } from '@/components/overlay/ModalHost';
import type { Requisition } from '@/domain/requisitions';
import { useEnqueue } from '@/hooks/useOutbox';
import { useRouter } from '@/hooks/useRoutes';
import { createUpdate } from '@/services/outbox/writeDefinition';

const STEPS = {
  approved: {
    title: 'Approve this requisition?',
    message: 'The crew can then start the work.',
    confirmLabel: 'Yes, approve',
  },
  in_progress: {
    title: 'Start the work?',
    message: 'Everyone will see this requisition as in progress.',
    confirmLabel: 'Yes, start',
  },
  complete: {
    title: 'Mark as complete?',
    message: 'This closes the requisition. It does not change any tag.',
    confirmLabel: 'Yes, complete',
  },
};

/** The next step of an open requisition. No step can be undone, so each asks first. */
export function RequisitionActions({ requisition }: { requisition: Requisition }): ReactElement {
  const enqueue = useEnqueue();
  const { confirm } = useModals();
  const { openRoute } = useRouter();

  async function changeStatus(status: keyof typeof STEPS): Promise<void> {
    if (await confirm(STEPS[status])) {
      await enqueue([createUpdate('requisitions', requisition, { status })]);
    }
  }

  if (requisition.status === 'approved') {
    return <Button label="Start work" onPress={() => changeStatus('in_progress')} />;
  }
  if (requisition.status === 'in_progress') {
    return <Button label="Mark complete" onPress={() => changeStatus('complete')} />;
  }
  return (
    <Row>
      <Button
        isFlexible
        variant="secondary"
        label="Reject"
        onPress={() => openRoute('requisitionRejection', { id: requisition.id })}
      />
      <Button isFlexible label="Approve" onPress={() => changeStatus('approved')} />
    </Row>
  );
}
