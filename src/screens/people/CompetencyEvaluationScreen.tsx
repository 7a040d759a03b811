import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card, Section } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadStateView } from '@/components/common/LoadStateView';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ChoiceField, type Choice } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { usePersonOptions } from '@/components/form/recordOptions';
import { SignatureField } from '@/components/form/SignatureField';
import { TextField } from '@/components/form/TextField';
import { addMonths, getOverallResult } from '@/domain/competencies';
import { formatCount } from '@/domain/text';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';
import type { RecordOf } from '@/types/api';

import { COMPETENCY_APPEARANCE } from './components/CompetencyBadge';
import { createCompetencySchema, type CompetencyFormValues } from './competencyFormSchema';

const TITLE = 'Competency evaluation';
const RESULT_CHOICES: Choice<'pass' | 'fail'>[] = [
  { value: 'pass', label: 'Pass', icon: Check, tone: 'green' },
  { value: 'fail', label: 'Fail', icon: X, tone: 'red' },
];
const RESULT_NOTICES = {
  pass: { ...COMPETENCY_APPEARANCE.current, title: 'Passed', message: 'It shows on their badge.' },
  fail: {
    ...COMPETENCY_APPEARANCE.failed,
    title: 'Not passed',
    message: 'This also ends any earlier pass of this competency.',
  },
};

type Template = RecordOf<'competency-templates'>;
type Subject = Pick<CompetencyFormValues, 'userId' | 'templateId'>;

function buildBlankValues(
  subject: Subject,
  templates: Template[],
  today: string,
): CompetencyFormValues {
  const template = templates.find(({ id }) => id === subject.templateId);
  return {
    ...subject,
    answers: template?.criteria.map((criterion) => ({ criterion, result: null })) ?? [],
    expiresAt: template ? addMonths(today, template.validityMonths) : '',
    note: '',
    signatureUri: null,
  };
}

function EvaluationForm(
  props: RouteProps<'competencyEvaluation'> & { templates: Template[] },
): ReactElement {
  const { params, templates } = props;
  const evaluatorId = useUser().id;
  const today = useToday();
  const allOptions = usePersonOptions();
  const personOptions = useMemo(
    () => allOptions.filter(({ value }) => value !== evaluatorId),
    [allOptions, evaluatorId],
  );

  /** Answers belong to one template, and a signature to one person and template. */
  function changeSubject(
    values: CompetencyFormValues,
    { userId = values.userId, templateId = values.templateId }: Partial<Subject> = {},
  ): CompetencyFormValues {
    if (templateId !== values.templateId) {
      return { ...buildBlankValues({ userId, templateId }, templates, today), note: values.note };
    }
    return userId === values.userId ? values : { ...values, userId, signatureUri: null };
  }

  const form = useRecordForm({
    schema: createCompetencySchema(evaluatorId, today),
    defaultValues: buildBlankValues({ userId: params.id ?? null, templateId: null }, [], today),
    applyInitialValues: (values) => changeSubject(values, params.initialValues),
    createWrites(output, { recordId, submittedAt }) {
      const result = getOverallResult(output.answers) ?? 'fail';
      const expiresAt = result === 'pass' ? output.expiresAt : null;
      const payload = { ...output, result, expiresAt, at: submittedAt };
      return [{ entity: 'competency-evaluations', id: recordId, payload }];
    },
  });
  const { control } = form;
  const [userId, templateId, answers] = useWatch({
    control,
    name: ['userId', 'templateId', 'answers'],
  });
  const result = getOverallResult(answers);
  const answeredCount = answers.filter((answer) => answer.result !== null).length;
  // The picker has already stored its value, so the previous subject comes from this render.
  const applyPick = (subject: Partial<Subject>): void =>
    form.setValues(changeSubject({ ...form.getValues(), userId, templateId }, subject));

  return (
    <FormScreen form={form} title={TITLE} submitLabel="Save evaluation">
      <Card>
        <PickerField
          control={control}
          name="userId"
          label="Person"
          hint="Nobody evaluates themselves."
          options={personOptions}
          onPicked={(value) => applyPick({ userId: value })}
        />
        <PickerField
          control={control}
          name="templateId"
          label="Competency"
          options={templates.map(({ id, name, validityMonths }) => ({
            value: id,
            label: name,
            description: `Valid for ${formatCount(validityMonths, 'month')}`,
          }))}
          onPicked={(value) => applyPick({ templateId: value })}
        />
      </Card>
      {answers.length > 0 && (
        <>
          <Section title="Criteria" detail={`${answeredCount} of ${answers.length} answered`}>
            {answers.map(({ criterion }, index) => (
              <Card key={`${templateId}/${index}`}>
                <ChoiceField
                  control={control}
                  name={`answers.${index}.result`}
                  label={criterion}
                  choices={RESULT_CHOICES}
                />
              </Card>
            ))}
          </Section>
          <Card>
            {result && <Notice {...RESULT_NOTICES[result]} />}
            {result !== 'fail' && (
              <DateTimeField control={control} name="expiresAt" label="Valid to" mode="date" />
            )}
            <TextField control={control} name="note" label="Note" multiline />
            <SignatureField
              control={control}
              name="signatureUri"
              label="Your signature"
              statement="I observed this person against each criterion."
            />
          </Card>
        </>
      )}
    </FormScreen>
  );
}

export function CompetencyEvaluationScreen({
  params,
}: RouteProps<'competencyEvaluation'>): ReactElement {
  const loadState = useLoadState('competency-templates', 'people');
  const templates = useRecords('competency-templates').filter((template) => template.isActive);
  if (loadState === 'ready' && templates.length > 0) {
    return <EvaluationForm params={params} templates={templates} />;
  }
  return (
    <Screen title={TITLE} isScrollable={false}>
      {loadState === 'ready' ? (
        <EmptyState
          icon={BadgeCheck}
          title="No competencies set up for this project"
          message="Ask the site office to add them."
        />
      ) : (
        <LoadStateView state={loadState} />
      )}
    </Screen>
  );
}
