import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Card';
import { Chip, ChipRow } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { FormScreen } from '@/components/form/FormScreen';
import { showErrorToast } from '@/components/overlay/toasts';
import { AREAS } from '@/constants/areas';
import { groupBy, sortBy } from '@/domain/collections';
import { getInspectionResult, TARGET_LABELS } from '@/domain/inspections';
import { listRestrictionIds } from '@/domain/tagEvents';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useRuntime } from '@/hooks/useRuntime';
import { useEventTime } from '@/screens/tags/useEventTime';

import {
  createChecklistValues,
  createInspectionWrites,
  getChecklistError,
  inspectionSchema,
  type ChecklistTemplate,
  type InspectionTarget,
} from '../inspectionForm';
import { ChecklistItemCard } from './ChecklistItemCard';
import { OldDraftNotice } from './OldDraftNotice';
import { ReviewStep } from './ReviewStep';

interface Props {
  target: InspectionTarget;
  targetName: string;
}

interface StepsProps extends Props {
  title: string;
  templates: ChecklistTemplate[];
  defaultTemplate: ChecklistTemplate;
}

function InspectionSteps(props: StepsProps): ReactElement {
  const { title, target, targetName, templates, defaultTemplate } = props;
  const { replaceRoute } = useRouter();
  const { status } = useRuntime();
  const getEventTime = useEventTime();
  const [isReviewing, setIsReviewing] = useState(false);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const isTag = target.type === 'tag';
  const restrictionIds = isTag
    ? listRestrictionIds(target.activeTags)
    : target.asset.restrictionIds;
  const form = useRecordForm({
    schema: inspectionSchema,
    defaultValues: {
      ...createChecklistValues(defaultTemplate),
      startedAtMs: status.getTrustedNow(),
      photoKeys: [],
      actionTaken: '',
      furtherAction: '',
      release: 'none',
      precautions: '',
      seenRestrictionIds: restrictionIds,
      signatureUri: null,
    },
    // The initial values only choose the target.
    applyInitialValues: (values) => values,
    createWrites: (values, { recordId, submittedAt }) =>
      createInspectionWrites(target, values, { id: recordId, at: getEventTime(submittedAt) }),
    onSubmitted: (_, { recordId }) =>
      replaceRoute('inspectionDetail', { id: recordId, isNew: true }),
  });
  const { control } = form;
  const [answers, templateId] = useWatch({ control, name: ['answers', 'templateId'] });
  const answeredCount = answers.filter(({ result }) => result !== null).length;
  const isFailed = getInspectionResult(answers) === 'fail';
  const consequence = isTag
    ? 'A fail turns every tag on this scaffold red.'
    : 'A fail takes this out of service.';
  const frame = { form, title, subtitle: targetName };

  function startReview(): void {
    const error = getChecklistError(answers);
    setIsErrorShown(error !== undefined);
    if (error) showErrorToast('Not finished yet', error);
    else setIsReviewing(true);
  }

  // Each step has its own key, so that it opens scrolled to the top.
  if (isReviewing) {
    return (
      <FormScreen
        key="review"
        {...frame}
        submitLabel={isFailed ? 'Submit as failed' : 'Submit as passed'}
        submitVariant={isFailed ? 'danger' : 'primary'}
        onBack={() => setIsReviewing(false)}
      >
        <ReviewStep {...{ form, target, restrictionIds, consequence }} />
      </FormScreen>
    );
  }
  const sections = groupBy(answers.entries(), ([, answer]) => answer.section || 'Checklist');
  return (
    <FormScreen
      key="checklist"
      {...frame}
      submitLabel="Review and sign"
      toolbar={<ProgressBar label="Items answered" fraction={answeredCount / answers.length} />}
      footer={<Button label="Review and sign" onPress={startReview} />}
    >
      {answeredCount > 0 && <OldDraftNotice startedAtMs={form.getValues('startedAtMs')} />}
      {templates.length > 1 && answeredCount === 0 && (
        <ChipRow>
          {templates.map((template) => (
            <Chip
              key={template.id}
              label={template.name}
              isSelected={template.id === templateId}
              onPress={() => form.setValues(createChecklistValues(template))}
            />
          ))}
        </ChipRow>
      )}
      {[...sections].map(([section, entries]) => (
        <Section
          key={`${templateId}/${section}`}
          title={section}
          detail={`${entries.filter(([, { result }]) => result !== null).length} of ${entries.length} answered`}
        >
          {entries.map(([index, { itemId }]) => (
            <ChecklistItemCard key={itemId} {...{ control, index, consequence, isErrorShown }} />
          ))}
        </Section>
      ))}
    </FormScreen>
  );
}

export function InspectionForm(props: Props): ReactElement {
  const title = `${TARGET_LABELS[props.target.type]} inspection`;
  const templates = sortBy(
    useRecords('checklist-templates').filter(
      ({ targetType, items }) => targetType === props.target.type && items.length > 0,
    ),
    ({ createdAt }) => createdAt,
  );
  const [defaultTemplate] = templates;
  if (defaultTemplate)
    return <InspectionSteps {...props} {...{ title, templates, defaultTemplate }} />;
  return (
    <Screen title={title} subtitle={props.targetName}>
      <EmptyState
        icon={AREAS.inspections.icon}
        title="No checklist for this"
        message="Ask the site office to add one to the project."
      />
    </Screen>
  );
}
