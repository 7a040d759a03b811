import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SendStateBadge } from '@/components/common/SendState';
import { Badge } from '@/components/common/Badge';
import { HAZARD_STATUS_LABELS, type HazardAssessment } from '@/domain/hazards';
import { joinParts } from '@/domain/text';
import { usePersonNames } from '@/hooks/useRecords';
import { useDateFormats } from '@/hooks/useTime';
import type { Tone } from '@/theme/tones';

interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: LucideIcon;
}

const STATUS_STYLES: Record<HazardAssessment['status'], Omit<StatusAppearance, 'label'>> = {
  submitted: { tone: 'orange', icon: ShieldAlert },
  under_review: { tone: 'blue', icon: Eye },
  revision_requested: { tone: 'red', icon: Undo },
  approved: { tone: 'green', icon: ShieldCheck },
  closed: { tone: 'neutral', icon: Archive },
};

export function getStatusAppearance({
  status,
  supersededById,
}: HazardAssessment): StatusAppearance {
  if (supersededById) return { ...STATUS_STYLES.closed, label: 'Replaced' };
  return { ...STATUS_STYLES[status], label: HAZARD_STATUS_LABELS[status] };
}

interface Props {
  assessment: HazardAssessment;
  onPress(): void;
}

export function HazardRow({ assessment, onPress }: Props): ReactElement {
  const { id, task, workPackId, createdBy, createdAt } = assessment;
  const getName = usePersonNames();
  const { formatDay } = useDateFormats();
  const { label, tone, icon } = getStatusAppearance(assessment);
  return (
    <ListRow
      title={task}
      subtitle={joinParts(workPackId, getName(createdBy), formatDay(createdAt))}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <SendStateBadge entity="hazard-assessments" id={id}>
          <Badge label={label} tone={tone} />
        </SendStateBadge>
      }
      onPress={onPress}
    />
  );
}
