import Clock from 'lucide-react-native/icons/clock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/common/Notice';
import { formatCount } from '@/domain/text';
import { useRouter } from '@/hooks/useRoutes';
import { useRuntime } from '@/hooks/useRuntime';
import { useSyncSummary } from '@/hooks/useSyncSummary';

interface Props {
  hasUnsentItems: boolean;
  otherUsersCount: number;
}

export function OutboxNotices({ hasUnsentItems, otherUsersCount }: Props): ReactElement {
  const { openRoute } = useRouter();
  const { isSessionExpired, isClockWrong } = useSyncSummary();
  const quarantinedCount = useStore(useRuntime().status, (state) => state.quarantinedCount);
  return (
    <>
      {isSessionExpired && (
        <Notice
          tone="red"
          icon={KeyRound}
          title="Sending is paused"
          message="Nothing is lost. Enter your password again to carry on."
          action={{ label: 'Enter password', onPress: () => openRoute('reauthentication') }}
        />
      )}
      {!isSessionExpired && hasUnsentItems && (
        <Notice
          tone="green"
          icon={ShieldCheck}
          title="Everything here is saved on this phone"
          message="It sends by itself when you have signal."
        />
      )}
      {isClockWrong && (
        <Notice
          icon={Clock}
          title="This phone’s clock is more than 5 minutes out"
          message="Set the date and time to automatic, so that your records carry the right time."
        />
      )}
      {quarantinedCount > 0 && (
        <Notice
          tone="red"
          icon={HardDrive}
          title={`${formatCount(quarantinedCount, 'saved item')} could not be read`}
          message="They were set aside, not deleted. Keep Putlog installed and tell the site office."
        />
      )}
      {otherUsersCount > 0 && (
        <Notice
          icon={Users}
          title={`${otherUsersCount} waiting from others who used this phone`}
          message="These send under their own names. If any stay here, ask them to log in again."
        />
      )}
    </>
  );
}
