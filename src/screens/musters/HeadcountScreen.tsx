import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/IconButton';
import { SearchInput } from '@/components/common/Input';
import { LoadStateView } from '@/components/common/LoadStateView';
import { Notice } from '@/components/common/Notice';
import { ListControls, RecordList, type ListSection } from '@/components/common/RecordList';
import { RecordLoader } from '@/components/common/RecordLoader';
import { Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { SPACING } from '@/constants/spacing';
import {
  getPersonSearchText,
  groupByCrew,
  isAccounted,
  isUnconfirmed,
  type HeadcountPerson,
} from '@/domain/headcount';
import { isStored, MUSTER_TYPE_LABELS, resolveMusterId, type Muster } from '@/domain/musters';
import { formatNumber } from '@/domain/text';
import { useCacheAge } from '@/hooks/useCacheAge';
import { useOlderRecords, useRecordMap, type LoadState } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useRuntime } from '@/hooks/useRuntime';
import { useSearch } from '@/hooks/useSearch';
import { usePermission } from '@/hooks/useSession';
import { useDateFormats } from '@/hooks/useTime';
import type { RouteProps } from '@/navigation/types';

import { HeadcountFigures } from './components/HeadcountFigures';
import { ActiveMusterActions, ShareReportButton } from './components/HeadcountFooter';
import { HeadcountRow } from './components/HeadcountRow';
import { NoMusterScreen, RosterAge, UnsentMusterNotice } from './components/MusterNotices';
import { MusterOutcome } from './components/MusterOutcome';
import { useCheckInActions } from './useCheckInActions';
import { useMarkPresent } from './useMarkPresent';
import { useActiveMuster, useHeadcount, useOwnCrewName, useRejectedStart } from './useMuster';
import { usePersonStatus } from './usePersonStatus';

function createSection(title: string, items: HeadcountPerson[]): ListSection<HeadcountPerson> {
  return { title, items, detail: formatNumber(items.length) };
}

function buildSections(
  people: HeadcountPerson[],
  ownCrewName: string,
): ListSection<HeadcountPerson>[] {
  const missing = people.filter((person) => !isAccounted(person) && !isUnconfirmed(person));
  return [
    ...groupByCrew(missing, ownCrewName).map(([crewName, crew]) =>
      createSection(`Missing · ${crewName}`, crew),
    ),
    createSection('Signed out, unconfirmed', people.filter(isUnconfirmed)),
    createSection('Accounted for', people.filter(isAccounted)),
  ];
}

/** Downloads a past muster's list and check-ins, which can be outside the recent window. */
function usePastMusterRecords(muster: Muster): { state: LoadState; retry(): void } {
  const isPast = muster.status === 'ended' && isStored(muster);
  const filter = isPast ? { field: 'musterId', from: muster.id } : null;
  const checkIns = useOlderRecords('muster-check-ins', filter);
  // The list comes second, so that a phone which has the list also has the check-ins.
  const rosters = useOlderRecords('muster-rosters', checkIns.state === 'ready' ? filter : null);
  return checkIns.state === 'ready' ? rosters : checkIns;
}

function ConnectionBadge(): ReactElement {
  const isLive = useStore(useRuntime().status, (state) => state.isLive);
  if (!useCacheAge().isCurrent) return <Badge label="Not live" tone="yellow" icon={CloudOff} />;
  if (isLive) return <Badge label="Live" tone="green" icon={Radio} />;
  return <Badge label="Every 15 s" icon={RefreshCw} />;
}

function MusterHeadcount({
  muster,
  isMerged,
}: {
  muster: Muster;
  isMerged: boolean;
}): ReactElement {
  const { openRoute } = useRouter();
  const { formatTime, formatDateTime } = useDateFormats();
  const headcount = useHeadcount(muster);
  const download = usePastMusterRecords(muster);
  const actions = useCheckInActions(muster);
  const markPresent = useMarkPresent(actions);
  const ownCrewName = useOwnCrewName();
  const getStatus = usePersonStatus(muster);
  const { isCurrent } = useCacheAge();
  const isActive = muster.status === 'active';
  const canMark = usePermission('musters:roll_call') && isActive;
  const canEnd = usePermission('musters:call') && isActive;
  const { query, setQuery, results } = useSearch(headcount.expected, getPersonSearchText);
  const sections = useMemo(() => buildSections(results, ownCrewName), [results, ownCrewName]);
  const isAwaitingDownload = !headcount.hasServerRoster && download.state !== 'ready';
  const loadState = isAwaitingDownload ? download.state : headcount.loadState;
  const callTime = (isActive ? formatTime : formatDateTime)(muster.calledAt);

  const header = (
    <>
      <HeadcountFigures headcount={headcount} hasEnded={!isActive} />
      <ListControls>
        <UnsentMusterNotice muster={muster} />
        {isMerged && <Notice tone="blue" title="Your call joined a muster that was already on" />}
        {isActive && !isCurrent && <RosterAge />}
        <MusterOutcome muster={muster} />
        <Row>
          <Column isFlexible>
            <SearchInput placeholder="Name, number or crew" value={query} onChange={setQuery} />
          </Column>
          {canMark && (
            <IconButton
              isOutlined
              icon={ClipboardList}
              label="Roll call"
              onPress={() => openRoute('musterRollCall')}
            />
          )}
        </Row>
      </ListControls>
    </>
  );
  const reportButton = !isActive && loadState === 'ready' && (
    <ShareReportButton
      muster={muster}
      headcount={headcount}
      isUpToDate={isCurrent && download.state === 'ready'}
    />
  );
  return (
    <Screen
      title={isActive ? 'Headcount' : 'Past muster'}
      subtitle={`${MUSTER_TYPE_LABELS[muster.musterType]} · ${callTime}`}
      isScrollable={false}
      actions={<View style={styles.badge}>{isActive && <ConnectionBadge />}</View>}
      footer={canMark || canEnd ? <ActiveMusterActions muster={muster} /> : reportButton}
    >
      {loadState === 'ready' ? (
        <RecordList
          loadState="ready"
          sections={sections}
          header={header}
          onClearFilters={query !== '' && (() => setQuery(''))}
          empty={{
            icon: Users,
            title: 'Nobody on the list',
            message: 'Anyone who signs in or checks in during a muster is added.',
          }}
          renderItem={(person) => (
            <HeadcountRow
              person={person}
              status={getStatus(person)}
              actions={canMark ? actions : undefined}
              onMarkPresent={() => markPresent(person)}
            />
          )}
        />
      ) : (
        <LoadStateView
          state={loadState}
          onRetry={isAwaitingDownload ? download.retry : undefined}
        />
      )}
    </Screen>
  );
}

export function HeadcountScreen({ params }: RouteProps<'musterHeadcount'>): ReactElement {
  const musters = useRecordMap('musters');
  const activeMuster = useActiveMuster();
  const rejectedStart = useRejectedStart();
  const requestedId = params.id ?? activeMuster?.id;
  if (!requestedId || requestedId === rejectedStart?.recordId) {
    return <NoMusterScreen title="Headcount" />;
  }
  const id = resolveMusterId(musters, requestedId);
  return (
    <RecordLoader entity="musters" id={id} title="Headcount">
      {(muster) => <MusterHeadcount muster={muster} isMerged={id !== requestedId} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({ badge: { paddingRight: SPACING.md } });
