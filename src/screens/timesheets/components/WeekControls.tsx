import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { SearchInput } from '@/components/common/Input';
import { Notice } from '@/components/common/Notice';
import { ListControls } from '@/components/common/RecordList';

import { useCompanyOptions, useSupervisorOptions } from '../useTimesheetOptions';
import type { TimesheetWeek } from '../useTimesheetWeek';
import { WeekHeader } from './WeekHeader';

export type Grouping = 'supervisor' | 'day';

const GROUPINGS: Grouping[] = ['supervisor', 'day'];

interface Props {
  view: TimesheetWeek;
  grouping: Grouping;
  onGroupingChange(grouping: Grouping): void;
}

export function WeekControls({ view, grouping, onGroupingChange }: Props): ReactElement {
  const { week, isWholeWeek, filter, changeFilter, shifts, loadState } = view;
  const companyOptions = useCompanyOptions();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isPartial = shifts.length > 0 && (loadState === 'offline' || loadState === 'error');
  return (
    <ListControls>
      <WeekHeader view={view} />
      <ChipRow>
        {GROUPINGS.map((option) => (
          <Chip
            key={option}
            label={`By ${option}`}
            isSelected={option === grouping}
            onPress={() => onGroupingChange(option)}
          />
        ))}
        {!isSearchOpen && <Chip icon={Search} label="Name" onPress={() => setIsSearchOpen(true)} />}
      </ChipRow>
      <ChipRow>
        {!isWholeWeek && (
          <Chip icon={X} label="Whole week" onPress={() => changeFilter({ range: week })} />
        )}
        <FilterChip
          allLabel="All supervisors"
          options={useSupervisorOptions(view.weekShifts)}
          value={filter.supervisorId}
          onChange={(supervisorId) => changeFilter({ supervisorId })}
        />
        {companyOptions.length > 1 && (
          <FilterChip
            allLabel="All companies"
            options={companyOptions}
            value={filter.companyId}
            onChange={(companyId) => changeFilter({ companyId })}
          />
        )}
      </ChipRow>
      {isSearchOpen && (
        <SearchInput
          autoFocus
          placeholder="Name"
          value={filter.query}
          onChange={(query) => changeFilter({ query })}
        />
      )}
      {isPartial && (
        <Notice
          icon={CloudOff}
          title="This phone may not have all of this week"
          message="The rest downloads when it can reach the server."
        />
      )}
    </ListControls>
  );
}
