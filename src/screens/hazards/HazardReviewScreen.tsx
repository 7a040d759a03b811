import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ChoiceField, type Choice } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { canReview, type HazardAssessment } from '@/domain/hazards';
import { allowText, requireAnswer } from '@/domain/validation';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { RouteProps } from '@/navigation/types';
import { createUpdate } from '@/services/outbox/writeDefinition';

import { AssessmentChooser } from './components/AssessmentChooser';
import { HazardSummary } from './components/HazardSummary';
import { useHazardViewer } from './useHazardViewer';

const DECISIONS: Choice<string>[] = [
  { value: 'approved', label: 'Approve', icon: Check, tone: 'green' },
  { value: 'revision_requested', label: 'Request revision', icon: Undo, tone: 'red' },
];

const reviewSchema = z
  .object({
    status: requireAnswer(z.enum(['approved', 'revision_requested']), 'Choose a decision'),
    reviewComment: allowText(),
  })
  .refine(({ status, reviewComment }) => status !== 'revision_requested' || reviewComment !== '', {
    path: ['reviewComment'],
    message: 'Say what needs to change',
  });

function ReviewForm({ assessment }: { assessment: HazardAssessment }): ReactElement {
  const isReviewable = canReview(assessment, useHazardViewer());
  const form = useRecordForm({
    schema: reviewSchema,
    defaultValues: { status: null, reviewComment: '' },
    base: assessment,
    createWrites(decision, { base }) {
      const reviewStart = createUpdate('hazard-assessments', base, { status: 'under_review' });
      const reviewEnd = createUpdate('hazard-assessments', base, decision);
      return assessment.status === 'submitted' ? [reviewStart, reviewEnd] : [reviewEnd];
    },
  });
  return (
    <FormScreen
      form={form}
      title="Review"
      subtitle={assessment.task}
      submitLabel="Send decision"
      isSubmitDisabled={!isReviewable}
    >
      {!isReviewable && (
        <Notice
          title="You cannot review this one"
          message="It is your own, or it has already been decided or replaced."
        />
      )}
      <HazardSummary assessment={assessment} />
      <Card>
        <ChoiceField control={form.control} name="status" label="Decision" choices={DECISIONS} />
        <TextField control={form.control} name="reviewComment" label="Comment" multiline />
      </Card>
    </FormScreen>
  );
}

export function HazardReviewScreen({ params }: RouteProps<'hazardReview'>): ReactElement {
  return (
    <AssessmentChooser
      title="Review"
      emptyMessage="No hazard assessment that fits is waiting for your review."
      params={params}
      isEligible={canReview}
    >
      {(assessment) => <ReviewForm assessment={assessment} />}
    </AssessmentChooser>
  );
}
