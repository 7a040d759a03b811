/** Roster, then each person in turn. Each record is stored as its person finishes. */
import { usePreventRemove } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';

import { AttendanceFlagBadge } from '@/components/attendance/AttendanceFlagBadge';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { Avatar } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import type { AttendanceType } from '@/domain/attendance';
import { formatCount } from '@/domain/text';
import { useLatestAttendance, usePresenceFormat } from '@/hooks/useAttendance';
import { useRecordMap } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import type { RouteProps } from '@/navigation/types';
import type { RecordOf } from '@/types/api';

import { BadgeScanStep } from './components/BadgeScanStep';
import { CrewRoster } from './components/CrewRoster';
import { PersonConfirmation } from './components/PersonConfirmation';
import { useAttendancePosition } from './useAttendancePosition';

const TITLES = { in: 'Sign In Employees', out: 'Sign Out Employees' };

interface RoundProps {
  type: AttendanceType;
  people: RecordOf<'people'>[];
  /** The people whose record is not saved yet. */
  pendingIds: string[];
  onSaved(userId: string): void;
  onBack(): void;
}

function RoundSummary({ type, people, pendingIds, onBack }: RoundProps): ReactElement {
  const { goBack } = useRouter();
  const latestRecords = useLatestAttendance();
  const formatPresence = usePresenceFormat();
  const savedCount = people.filter(({ id }) => !pendingIds.includes(id)).length;
  function renderMark(userId: string): ReactElement | null {
    if (pendingIds.includes(userId)) return <Badge label="Skipped" />;
    const isNotFit = latestRecords.get(userId)?.fitForWork === false;
    return isNotFit ? <AttendanceFlagBadge flag="notFit" /> : null;
  }
  return (
    <Screen title={TITLES[type]} footer={<Button label="Done" onPress={goBack} />}>
      <Notice
        tone={savedCount > 0 ? 'green' : 'neutral'}
        icon={CircleCheck}
        title={`${formatCount(savedCount, 'person', 'people')} signed ${type}`}
        message="Each record is saved on this phone, and sends by itself."
      />
      <ListCard>
        {people.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={formatPresence(latestRecords.get(id))}
            leading={<Avatar name={name} />}
            trailing={renderMark(id)}
          />
        ))}
      </ListCard>
      <Button variant="secondary" label="Back to the roster" onPress={onBack} />
    </Screen>
  );
}

function SigningRound(props: RoundProps): ReactElement {
  const { type, people, onSaved, onBack } = props;
  const location = useAttendancePosition();
  const [index, setIndex] = useState(0);
  const person = people[index];
  usePreventRemove(person !== undefined, onBack);
  if (!person) return <RoundSummary {...props} />;
  return (
    <PersonConfirmation
      key={person.id}
      {...{ type, person, index, location, onBack }}
      title={TITLES[type]}
      count={people.length}
      onSkip={() => setIndex(index + 1)}
      onSaved={() => {
        onSaved(person.id);
        setIndex(index + 1);
      }}
    />
  );
}

type Step = { name: 'roster' | 'scan' } | { name: 'signing'; people: RecordOf<'people'>[] };

function CrewAttendance(props: RouteProps<'crewSignIn'> & { type: AttendanceType }): ReactElement {
  const { type } = props;
  const { id, initialValues, heardFields } = props.params;
  const people = useRecordMap('people');
  const namedIds = initialValues?.userIds ?? (id ? [id] : []);
  const [step, setStep] = useState<Step>({ name: 'roster' });
  const [chosenIds, setChosenIds] = useState(namedIds);
  const [appliedValues, setAppliedValues] = useState(initialValues);
  if (appliedValues !== initialValues) {
    setAppliedValues(initialValues);
    setChosenIds([...new Set([...chosenIds, ...namedIds])]);
  }
  const selectedPeople = chosenIds.flatMap((userId) => people.get(userId) ?? []);
  const selectedIds = selectedPeople.map((person) => person.id);
  const showRoster = (): void => setStep({ name: 'roster' });
  const startSigning = (): void => setStep({ name: 'signing', people: selectedPeople });

  if (step.name === 'signing') {
    return (
      <SigningRound
        type={type}
        people={step.people}
        pendingIds={selectedIds}
        onSaved={(savedId) => setChosenIds((ids) => ids.filter((other) => other !== savedId))}
        onBack={showRoster}
      />
    );
  }
  if (step.name === 'scan') {
    return (
      <BadgeScanStep
        selectedIds={selectedIds}
        onScanned={(userId) => setChosenIds((ids) => [...new Set([...ids, userId])])}
        onBack={showRoster}
        onContinue={startSigning}
      />
    );
  }
  return (
    <CrewRoster
      title={TITLES[type]}
      type={type}
      selectedIds={selectedIds}
      namedIds={namedIds}
      isHeard={heardFields?.includes('userIds') ?? false}
      onChange={setChosenIds}
      onScan={() => setStep({ name: 'scan' })}
      onContinue={startSigning}
    />
  );
}

export function CrewSignInScreen({ params }: RouteProps<'crewSignIn'>): ReactElement {
  return <CrewAttendance type="in" params={params} />;
}

export function CrewSignOutScreen({ params }: RouteProps<'crewSignOut'>): ReactElement {
  return <CrewAttendance type="out" params={params} />;
}
