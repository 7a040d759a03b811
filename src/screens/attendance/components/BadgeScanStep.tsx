import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';

import { Notice, type NoticeProps } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { CodeScanner } from '@/components/scan/CodeScanner';
import { findBadgeHolder } from '@/domain/badge';
import { useRecordMap } from '@/hooks/useRecords';

import { ContinueButton } from './ContinueButton';

interface Props {
  selectedIds: string[];
  onScanned(userId: string): void;
  onBack(): void;
  onContinue(): void;
}

/** Adds each scanned badge's holder to the selection. */
export function BadgeScanStep({ selectedIds, onScanned, onBack, onContinue }: Props): ReactElement {
  const people = useRecordMap('people');
  const [result, setResult] = useState<NoticeProps | null>(null);
  usePreventRemove(true, onBack);

  function handleCode(text: string): void {
    const person = findBadgeHolder(text, people);
    if (!person?.isActive) {
      setResult({ tone: 'red', icon: CircleAlert, title: 'Badge not on this project' });
      return;
    }
    const outcome = selectedIds.includes(person.id) ? 'is already selected' : 'added';
    setResult({ tone: 'green', icon: CircleCheck, title: `${person.name} ${outcome}` });
    onScanned(person.id);
  }

  return (
    <Screen
      title="Scan badges"
      isScrollable={false}
      onBack={onBack}
      footer={<ContinueButton selectedCount={selectedIds.length} onPress={onContinue} />}
    >
      <CodeScanner
        isActive={useIsFocused()}
        hint="Point at each badge in turn"
        inputLabel="Employee number"
        onCode={handleCode}
      >
        {result && <Notice {...result} />}
      </CodeScanner>
    </Screen>
  );
}
