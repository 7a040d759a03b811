import History from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card, ListCard, Section } from '@/components/common/Card';
import { HistorySection } from '@/components/common/HistorySection';
import { IconTile } from '@/components/common/IconTile';
import { DetailRow, ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { SendStateNotice } from '@/components/common/SendState';
import { SignatureImage } from '@/components/common/SignatureImage';
import { WorkPackLink } from '@/components/common/WorkPackLink';
import { getStatusAppearance } from '@/components/hazards/HazardRow';
import {
  canRevise,
  HAZARD_STATUS_LABELS,
  SIGN_OFF_QUESTIONS,
  type HazardAssessment,
} from '@/domain/hazards';
import { joinParts } from '@/domain/text';
import { usePersonNames } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useDateFormats } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

import { HazardActions } from './components/HazardActions';
import { HazardSummary } from './components/HazardSummary';
import { useHazardViewer } from './useHazardViewer';

function describeChange({ status, supersededById }: Partial<HazardAssessment>): string {
  if (supersededById) return 'Replaced by a new version';
  return status ? HAZARD_STATUS_LABELS[status] : 'Updated';
}

function SignOffSection({ assessment }: { assessment: HazardAssessment }): ReactElement | null {
  const { signOff, signedOffBy, signedOffAt } = assessment;
  const getName = usePersonNames();
  const { formatDateTime } = useDateFormats();
  if (!signOff || !signedOffAt) return null;
  return (
    <Section title="Sign-off">
      <ListCard>
        <ListRow
          title={getName(signedOffBy)}
          subtitle={formatDateTime(signedOffAt)}
          trailing={<SignatureImage mediaKey={signOff.signatureUri} />}
        />
        {SIGN_OFF_QUESTIONS.map(({ name, label }) => (
          <DetailRow key={name} label={label} value={signOff[name] ? 'Yes' : 'No'} />
        ))}
        {signOff.note !== '' && <DetailRow label="Note" value={signOff.note} />}
      </ListCard>
    </Section>
  );
}

function HazardDetail({ assessment }: { assessment: HazardAssessment }): ReactElement {
  const { id, task, version, workPackId, parentId, supersededById, reviewerId } = assessment;
  const viewer = useHazardViewer();
  const getName = usePersonNames();
  const { openRoute } = useRouter();
  const { formatDateTime } = useDateFormats();
  const { label, tone, icon } = getStatusAppearance(assessment);
  const review = reviewerId
    ? joinParts(`Reviewer: ${getName(reviewerId)}`, assessment.reviewComment)
    : 'No supervisor has reviewed it.';
  return (
    <Screen
      title="Hazard assessment"
      subtitle={`Version ${version}`}
      footer={canRevise(assessment, viewer) && <HazardActions assessment={assessment} />}
    >
      <Notice
        tone={tone}
        icon={icon}
        title={label}
        message={review}
        action={
          supersededById
            ? {
                label: 'Open the next version',
                onPress: () => openRoute('hazardDetail', { id: supersededById }),
              }
            : undefined
        }
      />
      <SendStateNotice entity="hazard-assessments" id={id} />
      <Card>
        <AppText variant="header">{task}</AppText>
        <AppText variant="secondary">
          {joinParts(
            `Raised by ${getName(assessment.createdBy)}`,
            formatDateTime(assessment.createdAt),
          )}
        </AppText>
      </Card>
      {(workPackId || parentId) && (
        <ListCard>
          {workPackId && <WorkPackLink workPackId={workPackId} />}
          {parentId && (
            <ListRow
              title={`Version ${version - 1}`}
              subtitle="The assessment that this one revises"
              leading={<IconTile icon={History} />}
              onPress={() => openRoute('hazardDetail', { id: parentId })}
            />
          )}
        </ListCard>
      )}
      <HazardSummary assessment={assessment} />
      <SignOffSection assessment={assessment} />
      <HistorySection
        entity="hazard-assessments"
        record={assessment}
        describeChange={describeChange}
      />
    </Screen>
  );
}

export function HazardDetailScreen({ params }: RouteProps<'hazardDetail'>): ReactElement {
  return (
    <RecordLoader entity="hazard-assessments" id={params.id} title="Hazard assessment">
      {(assessment) => <HazardDetail assessment={assessment} />}
    </RecordLoader>
  );
}
