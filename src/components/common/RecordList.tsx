import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import type { LoadState } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';

import { SectionTitle } from './Card';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { LoadStateView } from './LoadStateView';
import { Column } from './Stack';
import { IsDataCompleteContext } from './SummaryMetrics';

export interface ListSection<Item> {
  /** A section without a title has no heading. */
  title?: string;
  detail?: string;
  items: Item[];
}

type ListEntry<Item> = { key: string } & ({ item: Item } | { title: string; detail?: string });

interface Props<Item> {
  sections: ListSection<Item>[];
  renderItem(item: Item): ReactElement;
  loadState: LoadState;
  /** Retries a failed load. By default, pulls the project. */
  onRetry?(): void;
  empty: EmptyStateProps;
  /** Set while a search or filter is active; an empty list then offers to clear it. */
  onClearFilters?: (() => void) | false;
  header?: ReactNode;
  footer?: ReactNode;
}

/** FlashList lays out every entry that it is given, so it gets more only as the user scrolls. */
const ENTRY_LIMIT_STEP = 500;

function flattenSections<Item extends { id: string }>(
  sections: ListSection<Item>[],
  entryLimit: number,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  sections.forEach(({ title, detail, items }, index) => {
    const shownItems = items.slice(0, Math.max(0, entryLimit - entries.length));
    if (title && shownItems.length > 0) entries.push({ key: `section-${index}`, title, detail });
    for (const item of shownItems) entries.push({ key: item.id, item });
  });
  return entries;
}

function ListPlaceholder<Item>(props: Props<Item>): ReactElement {
  const { loadState, onRetry, onClearFilters, empty } = props;
  if (loadState !== 'ready') return <LoadStateView state={loadState} onRetry={onRetry} />;
  if (!onClearFilters) return <EmptyState {...empty} />;
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message="Try other words, or clear the search and filters."
      action={{ label: 'Clear filters', onPress: onClearFilters }}
    />
  );
}

/** A virtualised list with headings, pull to refresh, and its loading and empty states. */
export function RecordList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { sections, renderItem, header, footer } = props;
  const isReady = props.loadState === 'ready';
  const { puller } = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [entryLimit, setEntryLimit] = useState(ENTRY_LIMIT_STEP);
  const entries = useMemo(() => flattenSections(sections, entryLimit), [sections, entryLimit]);

  function extendEntryLimit(): void {
    if (entries.length >= entryLimit) setEntryLimit(entryLimit + ENTRY_LIMIT_STEP);
  }

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await puller.pull();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => ('item' in entry ? 'item' : 'heading')}
      renderItem={({ item: entry }) =>
        'item' in entry ? (
          <View style={styles.divided}>{renderItem(entry.item)}</View>
        ) : (
          <View style={styles.heading}>
            <SectionTitle title={entry.title} detail={entry.detail} />
          </View>
        )
      }
      ListHeaderComponent={<IsDataCompleteContext value={isReady}>{header}</IsDataCompleteContext>}
      ListFooterComponent={<>{isReady && footer}</>}
      ListEmptyComponent={<ListPlaceholder {...props} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={extendEntryLimit}
      onEndReachedThreshold={3}
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
    />
  );
}

/** The white panel in a list's header that holds its chart, search box and chips. */
export function ListControls({ children }: { children: ReactNode }): ReactElement {
  return <Column style={[styles.controls, styles.divided]}>{children}</Column>;
}

const styles = StyleSheet.create({
  divided: { borderBottomWidth: 1, borderBottomColor: COLORS.border },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  controls: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
});
