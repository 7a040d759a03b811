import type { ReactElement } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { AREAS } from '@/constants/areas';
import { useRouteTable } from '@/hooks/useRoutes';
import type { RouteName } from '@/navigation/types';

export function RouteIcon({ name, size }: { name: RouteName; size?: number }): ReactElement {
  const { icon, tone } = AREAS[useRouteTable()[name].area];
  return <IconTile icon={icon} tone={tone} size={size} />;
}
