import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';

import { Notice, type NoticeProps } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { CodeScanner } from '@/components/scan/CodeScanner';
import { findBadgeHolder } from '@/domain/badge';
import { formatNumber } from '@/domain/text';
import { useRecordMap } from '@/hooks/useRecords';
import type { RouteProps } from '@/navigation/types';

import { useCheckInActions } from './useCheckInActions';
import { useActiveMuster, useHeadcount } from './useMuster';

const UNKNOWN_BADGE: NoticeProps = {
  tone: 'red',
  icon: CircleAlert,
  title: 'Badge not on this project',
  message: 'Nobody was marked. Type their employee number, or note their name.',
};

export function BadgeScanScreen({ params }: RouteProps<'musterBadgeScan'>): ReactElement {
  const muster = useActiveMuster();
  const people = useRecordMap('people');
  const { accounted, missing, loadState } = useHeadcount(muster);
  const { checkIn } = useCheckInActions(muster);
  const [result, setResult] = useState<NoticeProps | null>(null);
  const figures = `${formatNumber(accounted.length)} accounted · ${formatNumber(missing.length)} missing`;

  async function markBadgeHolder(text: string): Promise<void> {
    const person = findBadgeHolder(text, people);
    if (!person) return setResult(UNKNOWN_BADGE);
    if (accounted.some(({ id }) => id === person.id)) {
      return setResult({ tone: 'blue', title: `${person.name} is already counted` });
    }
    const isSaved = await checkIn({ userId: person.id, musterPointId: params.musterPointId });
    setResult(
      isSaved ? { tone: 'green', icon: CircleCheck, title: `${person.name} is here` } : null,
    );
  }

  return (
    <Screen
      title="Scan badges"
      subtitle={loadState === 'ready' ? figures : undefined}
      isScrollable={false}
    >
      <CodeScanner
        isActive={useIsFocused()}
        hint="Point at each person’s badge"
        inputLabel="Employee number"
        onCode={markBadgeHolder}
      >
        {result && <Notice {...result} />}
      </CodeScanner>
    </Screen>
  );
}
