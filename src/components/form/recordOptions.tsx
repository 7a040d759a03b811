/** Picker options for the records that many forms refer to. Each covers the whole project. */
import { useMemo } from 'react';

import { Avatar } from '@/components/common/IconTile';
import type { Option } from '@/components/overlay/OptionPicker';
import { sortBy } from '@/domain/collections';
import { joinParts, normalizeForSearch } from '@/domain/text';
import { useRecordMap, useRecords } from '@/hooks/useRecords';
import { useUser } from '@/hooks/useSession';

/** Active people, with the user's own crew first. */
export function usePersonOptions(): Option[] {
  const people = useRecordMap('people');
  const crews = useRecordMap('crews');
  const ownCrewId = people.get(useUser().id)?.crewId;
  return useMemo(() => {
    const activePeople = [...people.values()].filter((person) => person.isActive);
    const sortedPeople = sortBy(
      activePeople,
      ({ crewId, name }) => `${crewId && crewId === ownCrewId ? 0 : 1}${normalizeForSearch(name)}`,
    );
    return sortedPeople.map(({ id, name, crewId, employeeNumber }) => ({
      value: id,
      label: name,
      description: joinParts(`No. ${employeeNumber}`, crews.get(crewId ?? '')?.name),
      leading: <Avatar name={name} />,
    }));
  }, [people, crews, ownCrewId]);
}

/** Work packs, with completed ones last. */
export function useWorkPackOptions(): Option[] {
  const workPacks = useRecords('work-packs');
  return useMemo(
    () =>
      sortBy(workPacks, ({ status, id }) => `${status === 'complete' ? 1 : 0}${id}`).map(
        ({ id, scope }) => ({ value: id, label: id, description: scope }),
      ),
    [workPacks],
  );
}

export function useScaffoldOptions(): Option[] {
  const scaffolds = useRecords('scaffolds');
  return useMemo(
    () =>
      sortBy(scaffolds, ({ name }) => name.toLowerCase()).map(({ id, name, area, workPackId }) => ({
        value: id,
        label: name,
        description: joinParts(area, workPackId),
      })),
    [scaffolds],
  );
}
