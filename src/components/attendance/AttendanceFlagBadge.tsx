import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '@/components/common/Badge';
import type { AttendanceFlag } from '@/domain/attendance';

export const FLAG_APPEARANCE = {
  notFit: { label: 'Not fit', tone: 'red', icon: TriangleAlert },
  forgotten: { label: 'Overdue', tone: 'orange', icon: ClockAlert },
  outside: { label: 'Outside', tone: 'orange', icon: MapPinX },
} as const satisfies Record<AttendanceFlag, BadgeProps>;

export function AttendanceFlagBadge({ flag }: { flag: AttendanceFlag }): ReactElement {
  return <Badge {...FLAG_APPEARANCE[flag]} />;
}
