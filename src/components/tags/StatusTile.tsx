import type { ReactElement } from 'react';

import { IconTile } from '@/components/common/IconTile';
import type { SafetyStatus } from '@/domain/tagStatus';

import { STATUS_APPEARANCES } from './statusAppearance';

/** The status as colour and icon. Put its words beside it. */
export function StatusTile({ status }: { status: SafetyStatus }): ReactElement {
  const { icon, tone } = STATUS_APPEARANCES[status];
  return <IconTile icon={icon} tone={tone} isSolid />;
}
