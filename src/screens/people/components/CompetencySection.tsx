import { useMemo, type ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { ListCard, Section } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SendStateBadge } from '@/components/common/SendState';
import { sortBy } from '@/domain/collections';
import { describeExpiry, getCompetencyStatus } from '@/domain/competencies';
import { useCompetencyNames, useLatestEvaluations } from '@/hooks/useCompetencies';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useDateFormats, useToday } from '@/hooks/useTime';

import { CompetencyBadge } from './CompetencyBadge';

/** A person's evaluations, newest first. */
export function CompetencySection({ userId }: { userId: string }): ReactElement {
  const { openRoute } = useRouter();
  const today = useToday();
  const { formatDay } = useDateFormats();
  const getCompetencyName = useCompetencyNames();
  const isReady = useLoadState('competency-evaluations') === 'ready';
  const latestEvaluations = useLatestEvaluations().get(userId) ?? [];
  const allEvaluations = useRecords('competency-evaluations');
  const evaluations = useMemo(() => {
    const ownEvaluations = allEvaluations.filter((evaluation) => evaluation.userId === userId);
    return sortBy(ownEvaluations, ({ at }) => at, 'descending');
  }, [allEvaluations, userId]);

  return (
    <Section title="Competencies">
      <ListCard>
        {evaluations.map((evaluation) => {
          const { id, templateId, at, expiresAt } = evaluation;
          const isLatest = latestEvaluations.includes(evaluation);
          return (
            <ListRow
              key={id}
              title={getCompetencyName(templateId)}
              subtitle={
                isLatest && expiresAt
                  ? describeExpiry(expiresAt, today)
                  : `Evaluated: ${formatDay(at)}`
              }
              trailing={
                <SendStateBadge entity="competency-evaluations" id={id}>
                  {isLatest ? (
                    <CompetencyBadge status={getCompetencyStatus(evaluation, today)} />
                  ) : (
                    <Badge label="Replaced" />
                  )}
                </SendStateBadge>
              }
              onPress={() => openRoute('competencyDetail', { id })}
            />
          );
        })}
        {evaluations.length === 0 && (
          <ListRow
            title={isReady ? 'No evaluations yet' : 'Not on this phone yet'}
            subtitle="A supervisor evaluates each competency on site."
          />
        )}
      </ListCard>
    </Section>
  );
}
