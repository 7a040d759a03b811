import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { canReview, canSignOff, type HazardAssessment } from '@/domain/hazards';
import { useEnqueue } from '@/hooks/useOutbox';
import { useRouter } from '@/hooks/useRoutes';
import { createUpdate } from '@/services/outbox/writeDefinition';

import { useHazardViewer } from '../useHazardViewer';

/** The next steps for an assessment that the user may revise. */
export function HazardActions({ assessment }: { assessment: HazardAssessment }): ReactElement {
  const { id, status } = assessment;
  const viewer = useHazardViewer();
  const enqueue = useEnqueue();
  const { openRoute } = useRouter();

  async function startReview(): Promise<void> {
    const write = createUpdate('hazard-assessments', assessment, { status: 'under_review' });
    if (status === 'under_review' || (await enqueue([write], { isSilent: true }))) {
      openRoute('hazardReview', { id });
    }
  }

  return (
    <Row>
      <Button
        isFlexible
        variant={status === 'revision_requested' ? 'primary' : 'secondary'}
        label="Revise"
        onPress={() => openRoute('hazardRevision', { id })}
      />
      {canReview(assessment, viewer) && <Button isFlexible label="Review" onPress={startReview} />}
      {canSignOff(assessment, viewer) && (
        <Button isFlexible label="Sign off" onPress={() => openRoute('hazardSignOff', { id })} />
      )}
    </Row>
  );
}
