import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { SearchInput } from '@/components/common/Input';
import { Notice } from '@/components/common/Notice';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { TagRow } from '@/components/tags/TagRow';
import { formatDistance } from '@/domain/geo';
import { getDueDayCount } from '@/domain/tagExpiry';
import { formatCount, formatNumber } from '@/domain/text';
import { usePosition } from '@/hooks/usePosition';
import { useLoadState } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useDevice } from '@/hooks/useRuntime';
import { useSearch } from '@/hooks/useSearch';
import { useProject } from '@/hooks/useSession';
import { TAG_SEARCH_PLACEHOLDER, useTagSearchText } from '@/screens/tags/useTagSearchText';

import { NewInspectionButton } from './components/NewInspectionButton';
import { useDueTags, type DueTag } from './useDueTags';

export function InspectionRoundScreen(): ReactElement {
  const { openRoute } = useRouter();
  const { links } = useDevice();
  const position = usePosition();
  const loadState = useLoadState('tags', 'scaffolds');
  const dayCount = getDueDayCount(useProject());
  const [isNearestFirst, setIsNearestFirst] = useState(true);
  const dueTags = useDueTags(isNearestFirst ? position.fix : null);
  const getTagText = useTagSearchText();
  const getSearchText = useCallback(({ tag }: DueTag) => getTagText(tag), [getTagText]);
  const { query, setQuery, results } = useSearch(dueTags, getSearchText);
  const items = loadState === 'ready' ? results : [];
  const [first] = items;
  const period = dayCount === 0 ? 'today' : `within ${formatCount(dayCount, 'day')}`;

  return (
    <Screen
      title="Due"
      subtitle="Inspection round"
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={ListChecks}
            label="Past inspections"
            onPress={() => openRoute('inspections')}
          />
          <NewInspectionButton />
        </>
      }
      footer={
        first && (
          <Button
            label={`Inspect ${first.tag.code}`}
            onPress={() => openRoute('tagInspection', { id: first.id })}
          />
        )
      }
    >
      <RecordList
        loadState={loadState}
        sections={[
          { title: `Expired, or expiring ${period}`, detail: formatNumber(items.length), items },
        ]}
        header={
          <ListControls>
            <SearchInput placeholder={TAG_SEARCH_PLACEHOLDER} value={query} onChange={setQuery} />
            <ChipRow>
              <Chip
                label="Nearest"
                isSelected={isNearestFirst}
                onPress={() => setIsNearestFirst(true)}
              />
              <Chip
                label="Earliest expiry"
                isSelected={!isNearestFirst}
                onPress={() => setIsNearestFirst(false)}
              />
            </ChipRow>
            {isNearestFirst && position.status === 'denied' && (
              <Notice
                title="Location is off for Putlog"
                message="The list is in order of expiry until you allow it."
                action={{ label: 'Open settings', onPress: links.openSettings }}
              />
            )}
            {isNearestFirst && position.status === 'unavailable' && (
              <Notice title="No GPS fix" message="The list is in order of expiry for now." />
            )}
          </ListControls>
        }
        onClearFilters={query !== '' && (() => setQuery(''))}
        empty={{
          icon: CircleCheck,
          tone: 'green',
          title: 'Nothing is due',
          message: `No tag needs an inspection ${period}.`,
          action: { label: 'See all tags', onPress: () => openRoute('tags') },
        }}
        renderItem={({ id, tag, distanceM }) => (
          <TagRow
            tag={tag}
            note={distanceM === null ? undefined : formatDistance(distanceM)}
            onPress={() => openRoute('tagInspection', { id })}
          />
        )}
      />
    </Screen>
  );
}
