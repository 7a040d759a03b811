import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';

import { BarChart } from '@/components/common/BarChart';
import { Chip, ChipRow } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { IconButton } from '@/components/common/IconButton';
import { SearchInput } from '@/components/common/Input';
import { ListControls, RecordList, type ListSection } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { STATUS_APPEARANCES } from '@/components/tags/statusAppearance';
import { TagRow } from '@/components/tags/TagRow';
import { AREAS } from '@/constants/areas';
import { groupBy, sortBy } from '@/domain/collections';
import { countExpiringByDay, EXPIRING_DAY_COUNT, listExpiringTags } from '@/domain/tagExpiry';
import { isActive, type Tag, type TagStatus } from '@/domain/tagStatus';
import { formatCount, formatNumber } from '@/domain/text';
import { addDays } from '@/domain/time';
import { useLoadState, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';
import { useTagStatuses } from '@/hooks/useTagStatus';
import type { RouteProps } from '@/navigation/types';

import { UnappliedChangeNotices } from './components/UnappliedChangeNotices';
import { TAG_SEARCH_PLACEHOLDER, useTagSearchText } from './useTagSearchText';

const ACTIVE_STATUS_OPTIONS = [
  { value: 'green', label: 'Green' },
  { value: 'yellow', label: 'Yellow' },
  { value: 'red', label: 'Red' },
  { value: 'expired', label: 'Expired' },
] as const;

function groupByExpiry(sortedTags: Tag[], today: string): ListSection<Tag>[] {
  const lastDate = addDays(today, EXPIRING_DAY_COUNT);
  const groups = groupBy(sortedTags, (tag) => {
    if (!isActive(tag)) return 'Dismantled';
    if (tag.expiresAt < today) return 'Past expiry';
    return tag.expiresAt <= lastDate ? `Next ${EXPIRING_DAY_COUNT} days` : 'Later';
  });
  return [...groups].map(([title, items]) => ({
    title,
    items,
    detail: formatNumber(items.length),
  }));
}

export function TagListScreen({ params }: RouteProps<'tags'>): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const { today, getDisplayedStatus } = useTagStatuses();
  const loadState = useLoadState('tags', 'scaffolds');
  const tags = useRecords('tags');
  const [status, setStatus] = useState<TagStatus | null>(params.colourFilter ?? null);
  const [isExpiringOnly, setIsExpiringOnly] = useState(params.expiresWithinDays !== undefined);
  const dayCount = params.expiresWithinDays ?? EXPIRING_DAY_COUNT;

  const sortedTags = useMemo(() => sortBy(tags, (tag) => tag.expiresAt + tag.code), [tags]);
  const tagsByStatus = useMemo(
    () => groupBy(sortedTags, getDisplayedStatus),
    [sortedTags, getDisplayedStatus],
  );
  const filtered = useMemo(() => {
    const matches = status ? (tagsByStatus.get(status) ?? []) : sortedTags.filter(isActive);
    return isExpiringOnly ? listExpiringTags(matches, today, dayCount) : matches;
  }, [status, tagsByStatus, sortedTags, isExpiringOnly, today, dayCount]);
  const { query, setQuery, results } = useSearch(filtered, useTagSearchText());
  const sections = useMemo(() => groupByExpiry(results, today), [results, today]);
  const bars = useMemo(() => countExpiringByDay(tags, today), [tags, today]);
  const createAction = canOpenRoute('tagIssue') && {
    label: 'Raise a tag',
    onPress: () => openRoute('tagIssue'),
  };

  function showOnly(nextStatus: TagStatus | null): void {
    setStatus(nextStatus);
    setIsExpiringOnly(false);
    setQuery('');
  }

  const header = (
    <>
      <SummaryMetrics
        metrics={ACTIVE_STATUS_OPTIONS.map(({ value, label }) => ({
          label,
          value: tagsByStatus.get(value)?.length ?? 0,
          tone: STATUS_APPEARANCES[value].tone,
          onPress: () => showOnly(value),
        }))}
      />
      <ListControls>
        <UnappliedChangeNotices />
        <BarChart title="Falling due by day" bars={bars} />
        <SearchInput placeholder={TAG_SEARCH_PLACEHOLDER} value={query} onChange={setQuery} />
        <ChipRow>
          <FilterChip<TagStatus>
            allLabel="All colours"
            options={[...ACTIVE_STATUS_OPTIONS, { value: 'dismantled', label: 'Dismantled' }]}
            value={status}
            onChange={setStatus}
          />
          <Chip
            label={dayCount === 0 ? 'Expires today' : `Expires in ${formatCount(dayCount, 'day')}`}
            isSelected={isExpiringOnly}
            onPress={() => setIsExpiringOnly(!isExpiringOnly)}
          />
        </ChipRow>
      </ListControls>
    </>
  );
  return (
    <Screen
      title="Tags"
      isScrollable={false}
      actions={createAction && <IconButton icon={Plus} {...createAction} />}
    >
      <RecordList
        loadState={loadState}
        sections={loadState === 'ready' ? sections : []}
        header={loadState === 'ready' && header}
        onClearFilters={tags.some(isActive) && (() => showOnly(null))}
        empty={{
          icon: AREAS.tags.icon,
          title: 'No active tags',
          message: 'Each scaffold needs a tag at every entry point before anyone uses it.',
          action: createAction,
        }}
        renderItem={(tag) => <TagRow tag={tag} />}
      />
    </Screen>
  );
}
