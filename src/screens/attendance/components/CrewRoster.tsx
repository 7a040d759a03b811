import Mic from 'lucide-react-native/icons/mic';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { CheckMark } from '@/components/common/CheckMark';
import { Chip, ChipRow } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { IconButton } from '@/components/common/IconButton';
import { Avatar } from '@/components/common/IconTile';
import { SearchInput } from '@/components/common/Input';
import { ListRow } from '@/components/common/ListRow';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { Row } from '@/components/common/Stack';
import { isNextStep, type AttendanceType } from '@/domain/attendance';
import { toggleItem } from '@/domain/collections';
import { useLatestAttendance, usePresenceFormat } from '@/hooks/useAttendance';
import { useLoadState, useRecord, useRecords } from '@/hooks/useRecords';
import { useRoster } from '@/hooks/useRoster';
import { useUser } from '@/hooks/useSession';
import { useNow } from '@/hooks/useTime';

import { ContinueButton } from './ContinueButton';

interface Props {
  title: string;
  type: AttendanceType;
  selectedIds: string[];
  /** The people that the route named, by voice or from a profile. */
  namedIds: string[];
  isHeard: boolean;
  onChange(selectedIds: string[]): void;
  onScan(): void;
  onContinue(): void;
}

/** Anyone can be selected, because without signal the phone's view of who is on site may be old. */
export function CrewRoster(props: Props): ReactElement {
  const { title, type, selectedIds, namedIds, isHeard, onChange } = props;
  const allPeople = useRecords('people');
  const latestRecords = useLatestAttendance();
  const formatPresence = usePresenceFormat();
  const nowMs = useNow();
  const ownCrewId = useRecord('people', useUser().id)?.crewId;
  const people = useMemo(
    () => allPeople.filter(({ id, isActive }) => isActive || latestRecords.get(id)?.type === 'in'),
    [allPeople, latestRecords],
  );
  const roster = useRoster(people);
  const selectedIdSet = new Set(selectedIds);
  const crewId = roster.crewFilter.value ?? ownCrewId;
  const dueIds = people
    .filter((person) => crewId && person.crewId === crewId)
    .map(({ id }) => id)
    .filter((id) => !selectedIdSet.has(id) && isNextStep(type, latestRecords.get(id), nowMs));
  // Named people can be anywhere in the roster, so they are moved to the top.
  const pinnedIds = roster.isFiltered ? [] : namedIds;
  const sections = [
    { title: 'Named', items: people.filter(({ id }) => pinnedIds.includes(id)) },
    ...roster.sections.map(({ title: crewName, items }) => ({
      title: crewName,
      items: items.filter(({ id }) => !pinnedIds.includes(id)),
    })),
  ];

  return (
    <Screen
      title={title}
      isScrollable={false}
      actions={<IconButton icon={ScanLine} label="Scan badges" onPress={props.onScan} />}
      footer={<ContinueButton selectedCount={selectedIds.length} onPress={props.onContinue} />}
    >
      <RecordList
        loadState={useLoadState('people')}
        sections={sections}
        header={
          <ListControls>
            <SearchInput
              placeholder="Name or employee number"
              value={roster.query}
              onChange={roster.setQuery}
            />
            <ChipRow>
              <FilterChip {...roster.crewFilter} />
              {dueIds.length > 0 && (
                <Chip
                  label={`Select ${crewId === ownCrewId ? 'my' : 'this'} crew (${dueIds.length})`}
                  onPress={() => onChange([...selectedIds, ...dueIds])}
                />
              )}
              {selectedIds.length > 0 && <Chip label="Select none" onPress={() => onChange([])} />}
            </ChipRow>
          </ListControls>
        }
        onClearFilters={roster.isFiltered && roster.clearFilters}
        empty={{
          icon: Users,
          title: 'Nobody on this project yet',
          message: 'The site office adds people to the roster.',
        }}
        renderItem={({ id, name }) => (
          <ListRow
            title={name}
            subtitle={formatPresence(latestRecords.get(id))}
            leading={<Avatar name={name} />}
            isChecked={selectedIdSet.has(id)}
            trailing={
              <Row>
                {isHeard && namedIds.includes(id) && (
                  <Badge label="Heard" tone="brand" icon={Mic} />
                )}
                <CheckMark isChecked={selectedIdSet.has(id)} />
              </Row>
            }
            onPress={() => onChange(toggleItem(selectedIds, id))}
          />
        )}
      />
    </Screen>
  );
}
