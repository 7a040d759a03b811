import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

import type { SafetyStatus, TagColour } from '@/domain/tagStatus';

export interface StatusAppearance {
  /** Names the status, such as "Yellow tag". */
  label: string;
  /** Tells the worker what to do, such as "Use with caution". */
  instruction: string;
  tone: TagColour;
  icon: LucideIcon;
}

const DO_NOT_USE = { instruction: 'Do not use', tone: 'red' } as const;

export const STATUS_APPEARANCES: Record<SafetyStatus, StatusAppearance> = {
  green: { label: 'Green tag', instruction: 'Safe to use', tone: 'green', icon: Check },
  yellow: {
    label: 'Yellow tag',
    instruction: 'Use with caution',
    tone: 'yellow',
    icon: TriangleAlert,
  },
  red: { ...DO_NOT_USE, label: 'Red tag', icon: X },
  expired: { ...DO_NOT_USE, label: 'Expired tag', icon: ClockAlert },
  dismantled: { ...DO_NOT_USE, label: 'Dismantled', icon: Ban },
  untagged: { ...DO_NOT_USE, label: 'No tag', icon: Ban },
};
