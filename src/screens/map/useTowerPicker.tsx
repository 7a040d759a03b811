import { useOptionPicker } from '@/components/overlay/OptionPicker';
import { STATUS_APPEARANCES } from '@/components/tags/statusAppearance';
import { StatusTile } from '@/components/tags/StatusTile';
import type { Tower } from '@/domain/map/scene';
import { isActive } from '@/domain/tagStatus';
import { joinParts } from '@/domain/text';
import { useTagStatuses } from '@/hooks/useTagStatus';

/** Returns a function that lists towers in a sheet, searchable by name, area, status and tag code. */
export function useTowerPicker(
  onPick: (tower: Tower) => void,
): (title: string, towers: Tower[]) => void {
  const { pickOne } = useOptionPicker();
  const { getScaffoldTags } = useTagStatuses();
  return (title, towers) =>
    pickOne({
      title,
      options: towers.map(({ id, name, area, status }) => ({
        value: id,
        label: name,
        description: joinParts(
          STATUS_APPEARANCES[status].instruction,
          area,
          ...getScaffoldTags(id)
            .filter(isActive)
            .map((tag) => tag.code),
        ),
        leading: <StatusTile status={status} />,
      })),
      onChange(id) {
        const tower = towers.find((candidate) => candidate.id === id);
        if (tower) onPick(tower);
      },
    });
}
