import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { Fragment, useEffect, type ReactElement } from 'react';

import type { EmptyStateProps } from '@/components/common/EmptyState';
import { SearchInput } from '@/components/common/Input';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { useSearch } from '@/hooks/useSearch';

interface Props<Item> {
  title: string;
  prompt: string;
  /** The route's `id` parameter. */
  routeId: string | undefined;
  /** The record that the route's parameters name, if any. */
  target: Item | undefined;
  candidates: Item[];
  searchPlaceholder: string;
  empty: EmptyStateProps;
  getSearchText(item: Item): string;
  renderRow(item: Item, onPress: () => void): ReactElement;
  children(item: Item): ReactElement;
}

/** Asks which record a form acts on, and keeps the answer in the route so that its draft does too. */
export function TargetChooser<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { title, prompt, routeId, target, candidates, getSearchText, renderRow, children } = props;
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { query, setQuery, results } = useSearch(candidates, getSearchText);
  const targetId = target?.id;
  useEffect(() => {
    if (targetId && targetId !== routeId) navigation.setParams({ id: targetId });
  }, [navigation, targetId, routeId]);

  if (target && target.id === routeId)
    return <Fragment key={target.id}>{children(target)}</Fragment>;
  return (
    <Screen title={title} subtitle={prompt} isScrollable={false}>
      <RecordList
        loadState="ready"
        sections={[{ items: results }]}
        header={
          <ListControls>
            <SearchInput placeholder={props.searchPlaceholder} value={query} onChange={setQuery} />
          </ListControls>
        }
        onClearFilters={query !== '' && (() => setQuery(''))}
        empty={props.empty}
        renderItem={(item) => renderRow(item, () => navigation.setParams({ id: item.id }))}
      />
    </Screen>
  );
}
