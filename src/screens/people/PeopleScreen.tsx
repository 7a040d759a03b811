import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Contact from 'lucide-react-native/icons/contact';
import { useMemo, useState, type ReactElement } from 'react';

import { BarChart } from '@/components/common/BarChart';
import { Chip, ChipRow } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { IconButton } from '@/components/common/IconButton';
import { Avatar } from '@/components/common/IconTile';
import { SearchInput } from '@/components/common/Input';
import { ListRow } from '@/components/common/ListRow';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SummaryMetrics, type Metric } from '@/components/common/SummaryMetrics';
import { countExpiriesByMonth } from '@/domain/competencies';
import { joinParts } from '@/domain/text';
import { useLatestEvaluations } from '@/hooks/useCompetencies';
import { useLoadState, useRecord, useRecords } from '@/hooks/useRecords';
import { useRoster } from '@/hooks/useRoster';
import { useRouter } from '@/hooks/useRoutes';
import { usePermission } from '@/hooks/useSession';
import { useToday } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';
import type { RecordOf } from '@/types/api';

import { COMPETENCY_APPEARANCE, CompetencyBadge } from './components/CompetencyBadge';
import { usePeopleGroups, type PeopleFilter } from './usePeopleGroups';

type Person = RecordOf<'people'>;

const RENEWAL_FILTERS = ['expiring', 'expired'] as const;
const EMPTY_TEXTS = {
  all: { title: 'Nobody here yet', message: 'The site office adds people to the project.' },
  expiring: { title: 'Nothing is about to expire', message: 'No evaluation is due in 30 days.' },
  expired: { title: 'Nothing has expired', message: 'Every passed competency is still valid.' },
};

function PersonRow({ person, filter }: { person: Person; filter: PeopleFilter }): ReactElement {
  const { openRoute } = useRouter();
  const company = useRecord('companies', person.companyId);
  return (
    <ListRow
      title={person.name}
      subtitle={joinParts(person.jobTitle, company?.name)}
      leading={<Avatar name={person.name} />}
      trailing={filter === 'all' ? undefined : <CompetencyBadge status={filter} />}
      onPress={() => openRoute('personDetail', { id: person.id })}
    />
  );
}

function ExpiryChart({ people }: { people: Person[] }): ReactElement {
  const evaluations = useLatestEvaluations();
  const today = useToday();
  const bars = useMemo(
    () =>
      countExpiriesByMonth(
        people.flatMap(({ id }) => evaluations.get(id) ?? []),
        today,
      ),
    [people, evaluations, today],
  );
  return <BarChart title="Competencies expiring by month" bars={bars} />;
}

export function PeopleScreen({ params }: RouteProps<'people'>): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const canReadCompetencies = usePermission('competencies:read');
  const companies = useRecords('companies');
  const crewCount = useRecords('crews').length;
  const loadState = useLoadState('people', 'competency-evaluations');
  const isReady = loadState === 'ready';
  const groups = usePeopleGroups();
  const [filter, setFilter] = useState(params.filter ?? 'all');
  const [companyId, setCompanyId] = useState<string | null>(null);
  const people = useMemo(
    () => groups[filter].filter((person) => companyId === null || person.companyId === companyId),
    [groups, filter, companyId],
  );
  const roster = useRoster(people);
  const renewalFilters = canReadCompetencies ? RENEWAL_FILTERS : [];
  const metrics: Metric[] = [
    { label: 'People', value: groups.all.length, onPress: () => setFilter('all') },
    { label: 'Crews', value: crewCount },
    ...renewalFilters.map((name) => ({
      label: COMPETENCY_APPEARANCE[name].label,
      tone: groups[name].length > 0 ? COMPETENCY_APPEARANCE[name].tone : undefined,
      value: groups[name].length,
      onPress: () => setFilter(name),
    })),
  ];

  function clearFilters(): void {
    roster.clearFilters();
    setCompanyId(null);
  }

  return (
    <Screen
      title="People"
      isScrollable={false}
      actions={
        canOpenRoute('competencyEvaluation') && (
          <IconButton
            icon={ClipboardPen}
            label="Evaluate a competency"
            onPress={() => openRoute('competencyEvaluation')}
          />
        )
      }
    >
      <RecordList
        loadState={loadState}
        sections={isReady ? roster.sections : []}
        header={
          isReady && (
            <>
              <SummaryMetrics metrics={metrics} />
              <ListControls>
                {canReadCompetencies && <ExpiryChart people={groups.all} />}
                <SearchInput
                  placeholder="Name, number or job"
                  value={roster.query}
                  onChange={roster.setQuery}
                />
                <ChipRow>
                  <FilterChip {...roster.crewFilter} />
                  <FilterChip
                    allLabel="All companies"
                    options={companies.map(({ id, name }) => ({ value: id, label: name }))}
                    value={companyId}
                    onChange={setCompanyId}
                  />
                  {renewalFilters.map((name) => (
                    <Chip
                      key={name}
                      label={COMPETENCY_APPEARANCE[name].label}
                      isSelected={name === filter}
                      onPress={() => setFilter(name === filter ? 'all' : name)}
                    />
                  ))}
                </ChipRow>
              </ListControls>
            </>
          )
        }
        onClearFilters={(roster.isFiltered || companyId !== null) && clearFilters}
        empty={{ icon: Contact, ...EMPTY_TEXTS[filter] }}
        renderItem={(person) => <PersonRow person={person} filter={filter} />}
      />
    </Screen>
  );
}
