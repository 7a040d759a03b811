import type { LucideIcon } from 'lucide-react-native';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Flame from 'lucide-react-native/icons/flame';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';

import type { MusterType } from '@/domain/musters';

export const MUSTER_TYPE_ICONS: Record<MusterType, LucideIcon> = {
  fire: Flame,
  gas: Wind,
  weather: CloudLightning,
  drill: Timer,
  other: Siren,
};
