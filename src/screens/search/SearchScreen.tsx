import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ChipSelector } from '@/components/common/ChipSelector';
import { SearchInput } from '@/components/common/Input';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { sortBy } from '@/domain/collections';
import { searchIndex } from '@/domain/projectSearch';
import { useLoadState } from '@/hooks/useRecords';

import { SearchResultRow } from './SearchResultRow';
import { SEARCH_GROUPS, useSearchIndexes, type SearchGroup } from './useSearchIndexes';

const PREVIEW_RESULT_COUNT = 4;
const MAX_RESULT_COUNT = 100;

/** An item without a `recordId` is the button that shows more of its group. */
interface ResultItem {
  id: string;
  group: SearchGroup;
  recordId?: string;
}

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SearchGroup | 'all'>('all');
  // Typing stays ahead of rendering the results.
  const deferredQuery = useDeferredValue(query);
  const indexes = useSearchIndexes();
  const groups = indexes.map(({ group }) => group);
  const isPreview = filter === 'all';
  const limit = isPreview ? PREVIEW_RESULT_COUNT : MAX_RESULT_COUNT;

  const matches = indexes
    .filter(({ group }) => isPreview || group === filter)
    .map(({ group, index }) => ({ group, ...searchIndex(index, deferredQuery, limit) }));
  const sections = sortBy(matches, ({ hasExactMatch }) => (hasExactMatch ? 0 : 1)).map(
    ({ group, ids, hasMore }) => {
      const items: ResultItem[] = ids.map((id) => ({ id: `${group}/${id}`, group, recordId: id }));
      return {
        title: SEARCH_GROUPS[group].label,
        detail: hasMore && !isPreview ? `First ${limit}. Type more to narrow.` : undefined,
        items: hasMore && isPreview ? [...items, { id: group, group }] : items,
      };
    },
  );
  const filters = Object.fromEntries(groups.map((group) => [group, SEARCH_GROUPS[group]]));
  const groupNames = groups.map((group) => SEARCH_GROUPS[group].label.toLowerCase()).join(', ');

  function clearFilters(): void {
    if (isPreview) setQuery('');
    setFilter('all');
  }

  function renderItem({ group, recordId }: ResultItem): ReactElement {
    if (recordId) return <SearchResultRow group={group} recordId={recordId} />;
    const label = `More ${SEARCH_GROUPS[group].label.toLowerCase()}`;
    return <Button variant="link" label={label} onPress={() => setFilter(group)} />;
  }

  return (
    <Screen
      title="Search"
      isScrollable={false}
      toolbar={
        <ListControls>
          <SearchInput autoFocus placeholder="Number or name" value={query} onChange={setQuery} />
          <ChipSelector
            options={{ all: { label: 'All' }, ...filters }}
            value={filter}
            onChange={setFilter}
          />
        </ListControls>
      }
    >
      <RecordList
        loadState={useLoadState(...groups)}
        sections={sections}
        renderItem={renderItem}
        onClearFilters={deferredQuery.trim() !== '' && clearFilters}
        empty={{
          icon: Search,
          title: 'Search this project',
          message: `Works without signal. Covers ${groupNames}.`,
        }}
      />
    </Screen>
  );
}
