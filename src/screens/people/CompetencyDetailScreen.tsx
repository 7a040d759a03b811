import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card, ListCard, Section } from '@/components/common/Card';
import { DetailRow, ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { SendStateNotice } from '@/components/common/SendState';
import { SignatureImage } from '@/components/common/SignatureImage';
import { Column, Row } from '@/components/common/Stack';
import {
  describeExpiry,
  getCompetencyStatus,
  type CompetencyEvaluation,
} from '@/domain/competencies';
import { useCompetencyNames, useLatestEvaluations } from '@/hooks/useCompetencies';
import { usePersonNames } from '@/hooks/useRecords';
import { useDateFormats, useToday } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

import { COMPETENCY_APPEARANCE } from './components/CompetencyBadge';

const RESULT_BADGES = {
  pass: { label: 'Pass', tone: 'green', icon: Check },
  fail: { label: 'Fail', tone: 'red', icon: X },
} as const;

function CompetencyDetail({ evaluation }: { evaluation: CompetencyEvaluation }): ReactElement {
  const { id, userId, expiresAt, note } = evaluation;
  const getName = usePersonNames();
  const getCompetencyName = useCompetencyNames();
  const { formatDateTime } = useDateFormats();
  const today = useToday();
  const { label, tone, icon } = COMPETENCY_APPEARANCE[getCompetencyStatus(evaluation, today)];
  const isLatest = useLatestEvaluations().get(userId)?.includes(evaluation);
  const validity = expiresAt ? describeExpiry(expiresAt, today) : undefined;
  return (
    <Screen title={getCompetencyName(evaluation.templateId)} subtitle={getName(userId)}>
      <SendStateNotice entity="competency-evaluations" id={id} />
      {isLatest ? (
        <Notice title={label} tone={tone} icon={icon} message={validity} />
      ) : (
        <Notice title="Replaced by a later evaluation" tone="neutral" />
      )}
      <Section title="Criteria">
        <Card>
          {evaluation.answers.map(({ criterion, result }, index) => (
            <Row key={index} gap="md">
              <Column isFlexible>
                <AppText>{criterion}</AppText>
              </Column>
              <Badge {...RESULT_BADGES[result]} />
            </Row>
          ))}
        </Card>
      </Section>
      <Section title="Evaluated by">
        <ListCard>
          <ListRow
            title={getName(evaluation.evaluatorId)}
            subtitle={formatDateTime(evaluation.at)}
            trailing={<SignatureImage mediaKey={evaluation.signatureUri} />}
          />
          {note !== '' && <DetailRow label="Note" value={note} />}
        </ListCard>
      </Section>
    </Screen>
  );
}

export function CompetencyDetailScreen({ params }: RouteProps<'competencyDetail'>): ReactElement {
  return (
    <RecordLoader entity="competency-evaluations" id={params.id} title="Competency">
      {(evaluation) => <CompetencyDetail evaluation={evaluation} />}
    </RecordLoader>
  );
}
