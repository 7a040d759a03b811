import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';

import type { CheckInStatus } from '@/domain/musters';
import type { Tone } from '@/theme/tones';

export const CHECK_IN_APPEARANCES: Record<
  CheckInStatus,
  { title: string; message: string; tone: Tone; icon: LucideIcon }
> = {
  unsent: {
    title: 'Checked in, not sent yet',
    message: 'It is only on this phone, and goes first when you have signal. Tell your marshal.',
    tone: 'yellow',
    icon: CloudUpload,
  },
  received: {
    title: 'Received, not yet counted',
    message: 'It counts if a muster is called within 15 minutes of it. Tell your marshal.',
    tone: 'yellow',
    icon: Hourglass,
  },
  counted: {
    title: 'You are counted',
    message: 'The server has your check-in. Stay at the muster point until the all clear.',
    tone: 'green',
    icon: CircleCheck,
  },
};
