import { useMemo, useState } from 'react';

import type { ListSection } from '@/components/common/RecordList';
import type { Option } from '@/components/overlay/OptionPicker';
import { groupBy, sortBy } from '@/domain/collections';
import { formatNumber, normalizeForSearch } from '@/domain/text';
import type { RecordOf } from '@/types/api';

import { useRecord, useRecordMap } from './useRecords';
import { useSearch } from './useSearch';
import { useUser } from './useSession';

type Person = RecordOf<'people'>;

export interface Roster {
  query: string;
  setQuery(query: string): void;
  /** The props of a `FilterChip`. */
  crewFilter: {
    allLabel: string;
    options: Option[];
    value: string | null;
    onChange(crewId: string | null): void;
  };
  /** One section for each crew, with the user's own crew first. */
  sections: ListSection<Person>[];
  isFiltered: boolean;
  clearFilters(): void;
}

function getSearchText({ name, employeeNumber, jobTitle }: Person): string {
  return `${name} ${employeeNumber} ${jobTitle}`;
}

/** Search, the crew filter and grouping for a list of people. Keep `people` stable. */
export function useRoster(people: Person[]): Roster {
  const crews = useRecordMap('crews');
  const ownCrewId = useRecord('people', useUser().id)?.crewId;
  const [crewId, setCrewId] = useState<string | null>(null);
  const options = useMemo(
    () =>
      sortBy(crews.values(), ({ id, name }) => (id === ownCrewId ? '' : name)).map(
        ({ id, name }) => ({ value: id, label: name }),
      ),
    [crews, ownCrewId],
  );
  const sortedPeople = useMemo(
    () => sortBy(people, ({ name }) => normalizeForSearch(name)),
    [people],
  );
  const { query, setQuery, results } = useSearch(sortedPeople, getSearchText);
  const sections = useMemo(() => {
    const groups = groupBy(results, (person) => crews.get(person.crewId ?? '')?.id ?? null);
    return [...options, { value: null, label: 'No crew' }]
      .filter(({ value }) => crewId === null || value === crewId)
      .map(({ value, label }) => {
        const items = groups.get(value) ?? [];
        return { title: label, detail: formatNumber(items.length), items };
      });
  }, [results, crews, options, crewId]);

  return {
    query,
    setQuery,
    sections,
    crewFilter: { allLabel: 'All crews', options, value: crewId, onChange: setCrewId },
    isFiltered: query !== '' || crewId !== null,
    clearFilters() {
      setQuery('');
      setCrewId(null);
    },
  };
}

export function useActivePeople(): Person[] {
  const people = useRecordMap('people');
  return useMemo(() => [...people.values()].filter((person) => person.isActive), [people]);
}
