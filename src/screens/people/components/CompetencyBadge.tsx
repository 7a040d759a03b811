import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '@/components/common/Badge';
import type { CompetencyStatus } from '@/domain/competencies';

export const COMPETENCY_APPEARANCE = {
  current: { label: 'Current', tone: 'green', icon: BadgeCheck },
  expiring: { label: 'Expiring', tone: 'orange', icon: Hourglass },
  expired: { label: 'Expired', tone: 'red', icon: ClockAlert },
  failed: { label: 'Not passed', tone: 'red', icon: CircleX },
} as const satisfies Record<CompetencyStatus, BadgeProps>;

export function CompetencyBadge({ status }: { status: CompetencyStatus }): ReactElement {
  return <Badge {...COMPETENCY_APPEARANCE[status]} />;
}
