import type { ReactElement } from 'react';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { ChoiceField, YES_NO_CHOICES } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { SignatureField } from '@/components/form/SignatureField';
import { TextField } from '@/components/form/TextField';
import { canSignOff, SIGN_OFF_QUESTIONS, type HazardAssessment } from '@/domain/hazards';
import { allowText, requireAnswer } from '@/domain/validation';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { RouteProps } from '@/navigation/types';
import { createUpdate } from '@/services/outbox/writeDefinition';

import { AssessmentChooser } from './components/AssessmentChooser';
import { useHazardViewer } from './useHazardViewer';

const answerSchema = requireAnswer(z.boolean(), 'Answer yes or no');
const signOffSchema = z
  .object({
    isAreaClear: answerSchema,
    isPermitClosed: answerSchema,
    hasRemainingHazards: answerSchema,
    note: allowText(),
    signatureUri: requireAnswer(z.string(), 'Sign to close this assessment'),
  })
  .refine(
    ({ isAreaClear, isPermitClosed, hasRemainingHazards, note }) =>
      (isAreaClear && isPermitClosed && !hasRemainingHazards) || note !== '',
    { path: ['note'], message: 'Say what is left and who knows about it' },
  );

function SignOffForm({ assessment }: { assessment: HazardAssessment }): ReactElement {
  const isEligible = canSignOff(assessment, useHazardViewer());
  const form = useRecordForm({
    schema: signOffSchema,
    defaultValues: {
      isAreaClear: null,
      isPermitClosed: null,
      hasRemainingHazards: null,
      note: '',
      signatureUri: null,
    },
    base: assessment,
    createWrites: (signOff, { base }) => [
      createUpdate('hazard-assessments', base, { status: 'closed', signOff }),
    ],
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title="Sign off"
      subtitle={assessment.task}
      submitLabel="Sign off and close"
      isSubmitDisabled={!isEligible}
    >
      {!isEligible && (
        <Notice
          title="You cannot sign this one off"
          message="Only its crew or a supervisor can, and only while it is approved."
        />
      )}
      <Card>
        {SIGN_OFF_QUESTIONS.map(({ name, label }) => (
          <ChoiceField
            key={name}
            control={control}
            name={name}
            label={label}
            choices={YES_NO_CHOICES}
          />
        ))}
        <TextField control={control} name="note" label="Note" multiline />
        <SignatureField control={control} name="signatureUri" label="Your signature" />
      </Card>
    </FormScreen>
  );
}

export function HazardSignOffScreen({ params }: RouteProps<'hazardSignOff'>): ReactElement {
  return (
    <AssessmentChooser
      title="Sign off"
      emptyMessage="An assessment can be signed off once a supervisor has approved it."
      params={params}
      isEligible={canSignOff}
    >
      {(assessment) => <SignOffForm assessment={assessment} />}
    </AssessmentChooser>
  );
}
