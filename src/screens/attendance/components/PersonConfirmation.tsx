import PenLine from 'lucide-react-native/icons/pen-line';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Avatar } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { Column, Row } from '@/components/common/Stack';
import { useSignatureSheet } from '@/components/form/SignatureField';
import { useModals } from '@/components/overlay/ModalHost';
import { showErrorToast, showSuccessToast } from '@/components/overlay/toasts';
import { isNextStep, type AttendanceType } from '@/domain/attendance';
import { joinParts } from '@/domain/text';
import { useLatestAttendance, usePresenceFormat } from '@/hooks/useAttendance';
import { useNow } from '@/hooks/useTime';
import type { RecordOf } from '@/types/api';

import type { AttendancePosition } from '../useAttendancePosition';
import { useAttendanceSave } from '../useAttendanceSave';
import { FitnessQuestion } from './FitnessQuestion';
import { LocationCheck } from './LocationCheck';

const STATEMENTS = {
  in: { fit: 'I am fit for work.', notFit: 'I am not fit for work.' },
  out: { fit: 'I am leaving fit and well.', notFit: 'I am not leaving fit and well.' },
};

interface Props {
  title: string;
  type: AttendanceType;
  person: RecordOf<'people'>;
  index: number;
  count: number;
  location: AttendancePosition;
  onSaved(): void;
  onSkip(): void;
  onBack(): void;
}

/** One person's turn with the phone. Give it a `key`, so that no answer carries over. */
export function PersonConfirmation(props: Props): ReactElement {
  const { type, person, index, count, location } = props;
  const { confirm } = useModals();
  const requestSignature = useSignatureSheet();
  const { isSaving, saveRecord } = useAttendanceSave();
  const latest = useLatestAttendance().get(person.id);
  const isExpected = isNextStep(type, latest, useNow());
  const formatPresence = usePresenceFormat();
  const [answer, setAnswer] = useState<boolean | null>(null);
  // The signature sheet keeps the callback that it opened with, while newer fixes arrive.
  const latestLocation = useRef(location);
  useLayoutEffect(() => {
    latestLocation.current = location;
  });

  async function savePerson(fitForWork: boolean | null, signatureUri?: string): Promise<void> {
    // The phone's position says nothing about a person who is not there.
    const fix = signatureUri ? latestLocation.current.getFreshFix() : null;
    if (!(await saveRecord({ userId: person.id, type, fix, fitForWork, signatureUri }))) return;
    if (fitForWork === false) showErrorToast(`${person.name} is not fit`, 'Saved on device');
    else showSuccessToast(`${person.name} signed ${type}`, 'Saved on device');
    props.onSaved();
  }

  function collectSignature(fitForWork: boolean): void {
    setAnswer(fitForWork);
    requestSignature({
      title: person.name,
      statement: STATEMENTS[type][fitForWork ? 'fit' : 'notFit'],
      onSigned: (signatureUri) => void savePerson(fitForWork, signatureUri),
    });
  }

  async function signOutAbsentPerson(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Has ${person.name} left the site?`,
      message: 'A muster will no longer look for them. The sign-out is saved under your name.',
      confirmLabel: 'Sign them out',
    });
    if (isConfirmed) await savePerson(null);
  }

  return (
    <Screen
      title={props.title}
      subtitle={`${index + 1} of ${count} · Pass the phone`}
      onBack={props.onBack}
      toolbar={<ProgressBar label="People done" fraction={index / count} />}
      footer={
        <Row>
          <Button variant="secondary" label="Skip" isDisabled={isSaving} onPress={props.onSkip} />
          <Button
            isFlexible
            icon={PenLine}
            label="Sign"
            isDisabled={answer === null}
            isLoading={isSaving}
            onPress={() => answer !== null && collectSignature(answer)}
          />
        </Row>
      }
    >
      <Card>
        <Row gap="md">
          <Avatar name={person.name} />
          <Column gap="none" isFlexible>
            <AppText variant="figure">{person.name}</AppText>
            <AppText variant="secondary">
              {joinParts(person.jobTitle, `No. ${person.employeeNumber}`)}
            </AppText>
          </Column>
        </Row>
        {!isExpected && !isSaving && (
          <Notice title={formatPresence(latest)} message="Skip, unless that is wrong." />
        )}
        <FitnessQuestion type={type} value={answer} onChange={collectSignature} />
      </Card>
      {type === 'out' && (
        <Button variant="secondary" label="Already left the site" onPress={signOutAbsentPerson} />
      )}
      <LocationCheck position={location.position} isRequired={false} type={type} />
    </Screen>
  );
}
