import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { SearchInput } from '@/components/common/Input';
import { OlderRecordsLoader } from '@/components/common/OlderRecordsLoader';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { AREAS } from '@/constants/areas';
import { sortBy } from '@/domain/collections';
import type { Inspection, TargetType } from '@/domain/inspections';
import { useLoadState, usePersonNames, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';

import { InspectionRow } from './components/InspectionRow';
import { NewInspectionButton, TARGET_OPTIONS } from './components/NewInspectionButton';
import { useTargetNames } from './useTargetNames';

export function InspectionListScreen(): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const inspections = useRecords('inspections');
  const getTargetName = useTargetNames();
  const getName = usePersonNames();
  const [type, setType] = useState<TargetType | null>(null);
  const [isFailedOnly, setIsFailedOnly] = useState(false);
  const filtered = useMemo(() => {
    const matches = inspections.filter(
      ({ targetType, result }) =>
        (!type || targetType === type) && (!isFailedOnly || result === 'fail'),
    );
    return sortBy(matches, ({ at }) => at, 'descending');
  }, [inspections, type, isFailedOnly]);
  const getSearchText = useCallback(
    (inspection: Inspection) => `${getTargetName(inspection)} ${getName(inspection.createdBy)}`,
    [getTargetName, getName],
  );
  const { query, setQuery, results } = useSearch(filtered, getSearchText);

  function clearFilters(): void {
    setType(null);
    setIsFailedOnly(false);
    setQuery('');
  }

  return (
    <Screen title="Inspections" isScrollable={false} actions={<NewInspectionButton />}>
      <RecordList
        loadState={useLoadState('inspections')}
        sections={[{ items: results }]}
        header={
          <ListControls>
            <SearchInput placeholder="Tag, asset or inspector" value={query} onChange={setQuery} />
            <ChipRow>
              <FilterChip<TargetType>
                allLabel="All types"
                options={TARGET_OPTIONS}
                value={type}
                onChange={setType}
              />
              <Chip
                label="Failed"
                isSelected={isFailedOnly}
                onPress={() => setIsFailedOnly(!isFailedOnly)}
              />
            </ChipRow>
          </ListControls>
        }
        footer={<OlderRecordsLoader entity="inspections" periodDays={30} />}
        onClearFilters={inspections.length > 0 && clearFilters}
        empty={{
          icon: AREAS.inspections.icon,
          title: 'No recent inspections',
          message: 'Inspections of tags, PPE, vehicles and equipment appear here.',
          action: canOpenRoute('inspectionRound') && {
            label: 'See what is due',
            onPress: () => openRoute('inspectionRound'),
          },
        }}
        renderItem={(inspection) => (
          <InspectionRow inspection={inspection} targetName={getTargetName(inspection)} />
        )}
      />
    </Screen>
  );
}
