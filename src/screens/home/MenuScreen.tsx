import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { SearchInput } from '@/components/common/Input';
import { ListRow } from '@/components/common/ListRow';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { AREAS, type Area } from '@/constants/areas';
import { useRouter, useRouteTable } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';
import type { RouteArguments, RouteName } from '@/navigation/types';

interface MenuEntry {
  id: RouteName;
  title: string;
  area: Area;
}

function getSearchText({ title, area }: MenuEntry): string {
  return `${title} ${AREAS[area].label}`;
}

export function MenuScreen(): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const routes = useRouteTable();
  const entries = useMemo(
    () =>
      Object.entries(routes)
        .filter(([name, route]) => route.isInMenu && canOpenRoute(name as RouteName))
        .map(([name, { title, area }]) => ({ id: name as RouteName, title, area })),
    [routes, canOpenRoute],
  );
  const { query, setQuery, results } = useSearch(entries, getSearchText);
  const sections = Object.entries(AREAS).map(([area, { label }]) => ({
    title: label,
    items: results.filter((entry) => entry.area === area),
  }));

  return (
    <Screen title="All areas and forms" isScrollable={false}>
      <RecordList
        loadState="ready"
        sections={sections}
        header={
          <ListControls>
            <SearchInput placeholder="Area or form" value={query} onChange={setQuery} />
          </ListControls>
        }
        empty={{
          icon: SearchX,
          title: 'No matches',
          message: 'Try other words.',
          action: { label: 'Clear search', onPress: () => setQuery('') },
        }}
        renderItem={({ id, title, area }) => (
          <ListRow
            title={title}
            leading={<IconTile icon={AREAS[area].icon} tone={AREAS[area].tone} size={36} />}
            onPress={() => openRoute(...([id] as RouteArguments))}
          />
        )}
      />
    </Screen>
  );
}
