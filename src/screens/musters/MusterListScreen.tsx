import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';
import { useCallback, useMemo, type ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { SearchInput } from '@/components/common/Input';
import { ListRow } from '@/components/common/ListRow';
import { ListControls, RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SendStateBadge } from '@/components/common/SendState';
import { Row } from '@/components/common/Stack';
import { SummaryMetrics } from '@/components/common/SummaryMetrics';
import { sortBy, sumBy } from '@/domain/collections';
import { getDurationMs, MUSTER_TYPE_LABELS, type Muster } from '@/domain/musters';
import { joinParts } from '@/domain/text';
import { formatDuration } from '@/domain/time';
import { useLoadState, usePersonNames, useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useSearch } from '@/hooks/useSearch';
import { useDateFormats } from '@/hooks/useTime';

import { MUSTER_TYPE_ICONS } from './musterIcons';

function MusterFigures({ musters }: { musters: Muster[] }): ReactElement {
  const durations = musters.flatMap((muster) => getDurationMs(muster) ?? []);
  const averageMs = sumBy(durations, (durationMs) => durationMs) / durations.length;
  return (
    <SummaryMetrics
      metrics={[
        { label: 'Musters', value: musters.length },
        { label: 'Drills', value: musters.filter((m) => m.musterType === 'drill').length },
        { label: 'Average', value: durations.length > 0 ? formatDuration(averageMs) : '–' },
      ]}
    />
  );
}

function MusterRow({ muster }: { muster: Muster }): ReactElement {
  const { openRoute } = useRouter();
  const { formatDateTime } = useDateFormats();
  const getName = usePersonNames();
  const { id, musterType, calledAt, calledBy } = muster;
  const durationMs = getDurationMs(muster);
  const tone = musterType === 'drill' ? 'blue' : 'red';
  return (
    <ListRow
      title={MUSTER_TYPE_LABELS[musterType]}
      subtitle={joinParts(formatDateTime(calledAt), getName(calledBy))}
      leading={
        <IconTile icon={MUSTER_TYPE_ICONS[musterType]} tone={tone} isSolid={durationMs === null} />
      }
      trailing={
        <SendStateBadge entity="musters" id={id}>
          {durationMs === null ? (
            <Badge label="On now" tone="red" icon={Siren} />
          ) : (
            <Badge label={formatDuration(durationMs)} />
          )}
        </SendStateBadge>
      }
      onPress={() => openRoute('musterHeadcount', { id })}
    />
  );
}

export function MusterListScreen(): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const getName = usePersonNames();
  const starts = useRecords('musters');
  const musters = useMemo(
    () =>
      sortBy(
        starts.filter(({ status }) => status !== 'merged'),
        ({ calledAt }) => calledAt,
        'descending',
      ),
    [starts],
  );
  const getSearchText = useCallback(
    ({ musterType, calledBy }: Muster) => `${MUSTER_TYPE_LABELS[musterType]} ${getName(calledBy)}`,
    [getName],
  );
  const { query, setQuery, results } = useSearch(musters, getSearchText);

  return (
    <Screen
      title="Musters"
      isScrollable={false}
      footer={
        canOpenRoute('musterStart') && (
          <Button
            variant="danger"
            icon={Siren}
            label="Start muster"
            onPress={() => openRoute('musterStart')}
          />
        )
      }
    >
      <RecordList
        loadState={useLoadState('musters')}
        sections={[
          { title: 'Active', items: results.filter(({ status }) => status === 'active') },
          { title: 'Past musters', items: results.filter(({ status }) => status === 'ended') },
        ]}
        header={
          <>
            <MusterFigures musters={musters} />
            <ListControls>
              <Row>
                {canOpenRoute('musterRollCall') && (
                  <Button
                    isFlexible
                    variant="secondary"
                    icon={ClipboardList}
                    label="Roll call"
                    onPress={() => openRoute('musterRollCall')}
                  />
                )}
                <Button
                  isFlexible
                  variant="secondary"
                  icon={MapPin}
                  label="My check-in"
                  onPress={() => openRoute('musterCheckIn')}
                />
              </Row>
              <SearchInput placeholder="Type or who called it" value={query} onChange={setQuery} />
            </ListControls>
          </>
        }
        onClearFilters={query !== '' && (() => setQuery(''))}
        empty={{
          icon: Siren,
          title: 'No musters yet',
          message: 'Each muster and drill is kept here, with its report.',
        }}
        renderItem={(muster) => <MusterRow muster={muster} />}
      />
    </Screen>
  );
}
