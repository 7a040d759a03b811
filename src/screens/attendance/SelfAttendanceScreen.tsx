/** Keeps no draft: a restored draft would preselect an earlier day's fitness answer. */
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { PermissionDenied } from '@/components/common/PermissionDenied';
import { Screen } from '@/components/common/Screen';
import { showErrorToast, showSuccessToast } from '@/components/overlay/toasts';
import { isNextStep, type AttendanceType } from '@/domain/attendance';
import { isInsideBoundary } from '@/domain/boundary';
import { useLatestAttendance, usePresenceFormat } from '@/hooks/useAttendance';
import { useRouter } from '@/hooks/useRoutes';
import { useProject, useUser } from '@/hooks/useSession';
import { useNow } from '@/hooks/useTime';

import { FitnessQuestion } from './components/FitnessQuestion';
import { LocationCheck } from './components/LocationCheck';
import { useAttendancePosition } from './useAttendancePosition';
import { useAttendanceSave } from './useAttendanceSave';

const WORDING = {
  in: { title: 'Sign in to site', submit: 'Sign in now', done: 'Signed in', icon: LogIn },
  out: { title: 'Sign out of site', submit: 'Sign out now', done: 'Signed out', icon: LogOut },
};

function SelfAttendanceForm({ type }: { type: AttendanceType }): ReactElement {
  const { title, submit, done, icon } = WORDING[type];
  const { goBack } = useRouter();
  const project = useProject();
  const userId = useUser().id;
  const latest = useLatestAttendance().get(userId);
  const isExpected = isNextStep(type, latest, useNow());
  const formatPresence = usePresenceFormat();
  const { position, getFreshFix } = useAttendancePosition();
  const { isSaving, saveRecord } = useAttendanceSave();
  const [fitForWork, setFitForWork] = useState<boolean | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // A person who cannot get a fix must still be able to leave the muster list.
  const isFixRequired = type === 'in';

  async function submitRecord(): Promise<void> {
    setWasSubmitted(true);
    const fix = getFreshFix();
    if (fitForWork === null) return;
    if (isFixRequired && !fix) {
      showErrorToast('No GPS position', 'Try again, or ask your supervisor to sign you in.');
      return;
    }
    if (!(await saveRecord({ userId, type, fix, fitForWork }))) return;
    if (fix && !isInsideBoundary(project.boundary, fix)) {
      showErrorToast(`${done} outside the site boundary`, 'Saved on device');
    } else {
      showSuccessToast(done, 'Saved on device');
    }
    goBack();
  }

  if (isFixRequired && position.status === 'denied') {
    return (
      <Screen title={title} subtitle={project.name}>
        <PermissionDenied
          feature="location"
          message="Signing in checks that you are on site. Allow location, or ask your supervisor to sign you in."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={project.name}
      footer={
        <Button
          label={submit}
          icon={icon}
          isDisabled={isFixRequired && !position.fix}
          isLoading={isSaving}
          onPress={submitRecord}
        />
      }
    >
      {!isExpected && !isSaving && (
        <Notice
          tone="blue"
          title={type === 'in' ? 'You are already signed in' : 'You are not signed in'}
          message={latest && `${formatPresence(latest)}. Carry on only if that is wrong.`}
        />
      )}
      <LocationCheck position={position} isRequired={isFixRequired} type={type} />
      <Card>
        <FitnessQuestion
          type={type}
          value={fitForWork}
          onChange={setFitForWork}
          error={wasSubmitted && fitForWork === null ? 'Choose Fit or Not fit' : undefined}
        />
        {fitForWork === false && (
          <Notice
            tone="red"
            title="Speak to your supervisor now"
            message="Your answer is recorded and shown to them. A muster counts you for as long as you are signed in."
          />
        )}
      </Card>
    </Screen>
  );
}

export function SelfSignInScreen(): ReactElement {
  return <SelfAttendanceForm type="in" />;
}

export function SelfSignOutScreen(): ReactElement {
  return <SelfAttendanceForm type="out" />;
}
