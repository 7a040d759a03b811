import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { SearchInput } from '@/components/common/Input';
import { ListRow } from '@/components/common/ListRow';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { AREAS } from '@/constants/areas';
import { groupBy, sortBy, sumBy } from '@/domain/collections';
import { isShort, sumIssuedByItem } from '@/domain/inventory';
import { formatItemName, sortItems, type InventoryItem } from '@/domain/materials';
import { formatNumber, joinParts } from '@/domain/text';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';

/** Includes the plural and the unspaced size, so that "ledgers 5ft" matches. */
function getSearchText({ name, size }: InventoryItem): string {
  return `${name}s ${size} ${size.replace(/ /g, '')} ${size.replace('ft', 'foot')}`;
}

function sumStock(items: InventoryItem[]): number {
  return sumBy(items, ({ qtyOnHand }) => Math.max(0, qtyOnHand));
}

function ItemRow({ item, issuedQty }: { item: InventoryItem; issuedQty: number }): ReactElement {
  const { openRoute } = useRouter();
  return (
    <ListRow
      title={formatItemName(item)}
      subtitle={joinParts(
        !item.isActive && 'Retired',
        issuedQty > 0 ? `${formatNumber(issuedQty)} on scaffolds` : 'None on scaffolds',
      )}
      trailing={
        isShort(item) ? (
          <Badge label={`${formatNumber(-item.qtyOnHand)} short`} tone="red" icon={TriangleAlert} />
        ) : (
          <AppText variant="header">{formatNumber(item.qtyOnHand)}</AppText>
        )
      }
      onPress={() => openRoute('inventoryItemDetail', { id: item.id })}
    />
  );
}

export function InventoryListScreen(): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const allItems = useRecords('inventory-items');
  const balances = useRecords('scaffold-balances');
  const [componentName, setComponentName] = useState<string | null>(null);
  const [isShortOnly, setIsShortOnly] = useState(false);
  const issuedByItem = useMemo(() => sumIssuedByItem(balances), [balances]);
  const items = useMemo(
    () => sortItems(allItems.filter((item) => item.isActive || item.qtyOnHand !== 0)),
    [allItems],
  );
  const { query, setQuery, results } = useSearch(items, getSearchText);
  const sections = useMemo(() => {
    const matches = results.filter(
      (item) => (!componentName || item.name === componentName) && (!isShortOnly || isShort(item)),
    );
    const sizedFirst = sortBy(matches, ({ size }) => (size ? 0 : 1));
    const groups = groupBy(sizedFirst, ({ name, size }) =>
      size ? name : 'Fittings and accessories',
    );
    return Array.from(groups, ([title, group]) => ({
      title,
      detail: `${formatNumber(sumStock(group))} in yard`,
      items: group,
    }));
  }, [results, componentName, isShortOnly]);
  const componentNames = [...new Set(items.map(({ name }) => name))];
  const shortCount = items.filter(isShort).length;

  function clearFilters(): void {
    setQuery('');
    setComponentName(null);
    setIsShortOnly(false);
  }

  return (
    <Screen
      title="Yard inventory"
      isScrollable={false}
      footer={
        canOpenRoute('inventoryMovement') && (
          <Button icon={Plus} label="Move stock" onPress={() => openRoute('inventoryMovement')} />
        )
      }
    >
      <RecordList
        loadState={useLoadState('inventory-items')}
        sections={sections}
        header={
          <>
            <SummaryMetrics
              metrics={[
                { label: 'In yard', value: sumStock(items) },
                { label: 'Issued', value: sumBy(issuedByItem.values(), (qty) => qty) },
                { label: 'Short', value: shortCount, tone: shortCount > 0 ? 'red' : undefined },
              ]}
            />
            <ListControls>
              <SearchInput placeholder="Component or size" value={query} onChange={setQuery} />
              <ChipRow>
                <FilterChip
                  allLabel="All components"
                  options={componentNames.map((name) => ({ value: name, label: name }))}
                  value={componentName}
                  onChange={setComponentName}
                />
                <Chip
                  label="Short"
                  isSelected={isShortOnly}
                  onPress={() => setIsShortOnly(!isShortOnly)}
                />
              </ChipRow>
            </ListControls>
          </>
        }
        onClearFilters={items.length > 0 && clearFilters}
        empty={{
          icon: AREAS.inventory.icon,
          title: 'No components yet',
          message: 'Ask the site office to set up this project’s components.',
        }}
        renderItem={(item) => <ItemRow item={item} issuedQty={issuedByItem.get(item.id) ?? 0} />}
      />
    </Screen>
  );
}
