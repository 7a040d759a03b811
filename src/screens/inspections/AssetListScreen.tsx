import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { SearchInput } from '@/components/common/Input';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { groupBy, sortBy } from '@/domain/collections';
import { ASSET_TYPES, TARGET_LABELS } from '@/domain/inspections';
import { formatNumber } from '@/domain/text';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';

import {
  ASSET_SEARCH_PLACEHOLDER,
  AssetRow,
  getAssetSearchText,
  TARGET_ICONS,
} from './components/AssetRow';

const SECTION_TITLES = ['Out of service', ...ASSET_TYPES.map((type) => TARGET_LABELS[type])];

export function AssetListScreen(): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const { query, setQuery, results } = useSearch(useRecords('assets'), getAssetSearchText);
  const sections = useMemo(() => {
    const groups = groupBy(
      sortBy(results, ({ name }) => name.toLowerCase()),
      ({ status, targetType }) =>
        status === 'out_of_service' ? SECTION_TITLES[0] : TARGET_LABELS[targetType],
    );
    return SECTION_TITLES.map((title) => {
      const items = groups.get(title) ?? [];
      return { title, items, detail: formatNumber(items.length) };
    });
  }, [results]);
  const createAction = canOpenRoute('assetRegistration') && {
    label: 'Add an asset',
    onPress: () => openRoute('assetRegistration'),
  };
  return (
    <Screen
      title="Assets"
      subtitle="PPE, vehicles and equipment"
      isScrollable={false}
      actions={createAction && <IconButton icon={Plus} {...createAction} />}
    >
      <RecordList
        loadState={useLoadState('assets')}
        sections={sections}
        header={
          <ListControls>
            <SearchInput placeholder={ASSET_SEARCH_PLACEHOLDER} value={query} onChange={setQuery} />
          </ListControls>
        }
        onClearFilters={query !== '' && (() => setQuery(''))}
        empty={{
          icon: TARGET_ICONS.ppe,
          title: 'No assets yet',
          message: 'A supervisor adds the harnesses, vehicles and equipment that get inspected.',
          action: createAction,
        }}
        renderItem={(asset) => (
          <AssetRow asset={asset} onPress={() => openRoute('assetDetail', { id: asset.id })} />
        )}
      />
    </Screen>
  );
}
