import { useMemo } from 'react';

import type { Option } from '@/components/overlay/OptionPicker';
import { sortBy } from '@/domain/collections';
import { usePersonNames, useRecords } from '@/hooks/useRecords';

export function useCompanyOptions(): Option[] {
  const companies = sortBy(useRecords('companies'), ({ name }) => name);
  return companies.map(({ id, name }) => ({ value: id, label: name }));
}

/** Everyone who leads a crew, and anyone else whom `entries` name as a supervisor. */
export function useSupervisorOptions(entries: { supervisorId: string | null }[]): Option[] {
  const crews = useRecords('crews');
  const getName = usePersonNames();
  return useMemo(() => {
    const supervisorIds = new Set([...crews, ...entries].map(({ supervisorId }) => supervisorId));
    const options = [...supervisorIds].flatMap((id) =>
      id ? [{ value: id, label: getName(id) }] : [],
    );
    return sortBy(options, ({ label }) => label);
  }, [crews, entries, getName]);
}
