import MapPin from 'lucide-react-native/icons/map-pin';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { CheckMark } from '@/components/common/CheckMark';
import { Avatar } from '@/components/common/IconTile';
import { SearchInput } from '@/components/common/Input';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ListControls, RecordList, type ListSection } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { PickerBox } from '@/components/form/PickerField';
import { useOptionPicker } from '@/components/overlay/OptionPicker';
import { showSuccessToast } from '@/components/overlay/toasts';
import {
  createHeadcountPerson,
  getPersonSearchText,
  groupByCrew,
  isAccounted,
  sortByName,
  type HeadcountPerson,
} from '@/domain/headcount';
import { formatNumber } from '@/domain/text';
import { useRouter } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';
import type { RouteProps } from '@/navigation/types';

import { RosterAge } from './components/MusterNotices';
import { useCheckInActions } from './useCheckInActions';
import { useActiveMuster, useDirectory, useHeadcount, useOwnCrewName } from './useMuster';
import { usePersonStatus } from './usePersonStatus';
import { usePointSelection } from './usePointSelection';

function formatProgress(people: HeadcountPerson[]): string {
  return `${formatNumber(people.filter(isAccounted).length)} of ${formatNumber(people.length)}`;
}

/** A marked person stays where they are, so that the next row never moves under a finger. */
function buildSections(
  people: HeadcountPerson[],
  ownCrewName: string,
): ListSection<HeadcountPerson>[] {
  return groupByCrew(people, ownCrewName).map(([title, items]) => ({
    title,
    items,
    detail: formatProgress(items),
  }));
}

export function RollCallScreen({ params }: RouteProps<'musterRollCall'>): ReactElement {
  const { openRoute } = useRouter();
  const { pickOne } = useOptionPicker();
  const muster = useActiveMuster();
  const directory = useDirectory();
  const { expected, loadState } = useHeadcount(muster);
  const actions = useCheckInActions(muster);
  const getStatus = usePersonStatus(muster);
  const { points, point, selectPoint, isHeard } = usePointSelection(params);
  const ownCrewName = useOwnCrewName();

  // A search also finds people who are at the muster point without having signed in.
  const everyone = useMemo(() => {
    const expectedIds = new Set(expected.map(({ id }) => id));
    const others = [...directory.people.values()]
      .filter(({ id, isActive }) => isActive && !expectedIds.has(id))
      .map(({ id }) => createHeadcountPerson(id, directory));
    return sortByName([...expected, ...others]);
  }, [expected, directory]);
  const { query, setQuery, results } = useSearch(everyone, getPersonSearchText);
  const people = query.trim() === '' ? expected : results;
  const sections = useMemo(() => buildSections(people, ownCrewName), [people, ownCrewName]);

  function toggleMark(person: HeadcountPerson): void {
    if (!isAccounted(person)) void actions.checkIn({ userId: person.id, musterPointId: point?.id });
    else if (actions.listOwnMarks(person).length > 0) void actions.withdrawMarks(person);
    else showSuccessToast(`${person.name} is already counted`, getStatus(person));
  }

  function openPointPicker(): void {
    const options = points.map(({ id, name, locationDescription }) => ({
      value: id,
      label: name,
      description: locationDescription,
    }));
    pickOne({ title: 'Muster point', options, value: point?.id, onChange: selectPoint });
  }

  return (
    <Screen
      title="Roll call"
      subtitle={loadState === 'ready' ? `${formatProgress(expected)} accounted for` : undefined}
      isScrollable={false}
      footer={
        <Button
          icon={ScanLine}
          label="Scan badges"
          onPress={() => openRoute('musterBadgeScan', { musterPointId: point?.id })}
        />
      }
    >
      <RecordList
        loadState={loadState}
        sections={sections}
        header={
          <ListControls>
            {!muster && (
              <Notice
                tone="blue"
                title="No muster on this phone"
                message="Marks count for a muster that is on now, or is called within 15 minutes."
              />
            )}
            {points.length > 0 && (
              <PickerBox
                frame={{ label: 'Muster point', isHeard }}
                text={point?.name}
                icon={MapPin}
                onPress={openPointPicker}
              />
            )}
            <SearchInput placeholder="Anyone on the project" value={query} onChange={setQuery} />
            <RosterAge />
          </ListControls>
        }
        onClearFilters={query !== '' && (() => setQuery(''))}
        empty={{
          icon: Users,
          title: 'Nobody is signed in',
          message: 'Search for a person, or scan their badge, to mark them present.',
        }}
        renderItem={(person) => (
          <ListRow
            title={person.name}
            subtitle={getStatus(person)}
            leading={<Avatar name={person.name} />}
            trailing={<CheckMark isChecked={isAccounted(person)} />}
            isChecked={isAccounted(person)}
            onPress={() => toggleMark(person)}
          />
        )}
      />
    </Screen>
  );
}
