import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PresenceSummary } from '@/components/attendance/PresenceSummary';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { isNextStep } from '@/domain/attendance';
import { useOpenSignIn } from '@/hooks/useAttendance';
import { useAutoSignOut } from '@/hooks/useAutoSignOut';
import { useRouter } from '@/hooks/useRoutes';
import { useUser } from '@/hooks/useSession';
import { useNow } from '@/hooks/useTime';

function AutoSignOutNote(): ReactElement | null {
  const service = useAutoSignOut();
  const status = useStore(service.status);
  if (status === 'off') return null;
  if (status === 'watching') {
    return (
      <AppText variant="secondary">Putlog also signs you out when you leave the site.</AppText>
    );
  }
  const isDenied = status === 'denied';
  return (
    <Notice
      icon={MapPinOff}
      title="Automatic sign-out is not running"
      message={`${isDenied ? 'It needs location all the time.' : 'This phone did not let it start.'} Sign out yourself when you leave.`}
      action={isDenied ? { label: 'Open settings', onPress: service.openSettings } : undefined}
    />
  );
}

export function OwnStatusCard(): ReactElement {
  const { openRoute } = useRouter();
  const userId = useUser().id;
  const signIn = useOpenSignIn(userId);
  const canSignIn = isNextStep('in', signIn, useNow());
  return (
    <Card>
      <PresenceSummary userId={userId} />
      {canSignIn && (
        <Button icon={LogIn} label="Sign in to site" onPress={() => openRoute('selfSignIn')} />
      )}
      {signIn && (
        <Button
          icon={LogOut}
          label="Sign out of site"
          variant={canSignIn ? 'secondary' : 'primary'}
          onPress={() => openRoute('selfSignOut')}
        />
      )}
      <AutoSignOutNote />
    </Card>
  );
}
