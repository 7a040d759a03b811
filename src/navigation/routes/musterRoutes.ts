import { BadgeScanScreen } from '@/screens/musters/BadgeScanScreen';
import { CheckInScreen } from '@/screens/musters/CheckInScreen';
import { HeadcountScreen } from '@/screens/musters/HeadcountScreen';
import { MusterEndScreen } from '@/screens/musters/MusterEndScreen';
import { MusterListScreen } from '@/screens/musters/MusterListScreen';
import { MusterStartScreen } from '@/screens/musters/MusterStartScreen';
import { RollCallScreen } from '@/screens/musters/RollCallScreen';

import type { FormParams, RoutesFor } from '../routeDefinition';

export type MusterRouteParams = {
  musters: undefined;
  /** Without `id`, the active muster. */
  musterHeadcount: { id?: string };
  musterStart: FormParams<'musterStart'>;
  musterCheckIn: FormParams<'musterCheckIn'>;
  musterRollCall: FormParams<'musterRollCall'>;
  musterBadgeScan: { musterPointId?: string };
  musterEnd: FormParams<'musterEnd'>;
};

export const musterRoutes: RoutesFor<MusterRouteParams> = {
  musters: {
    title: 'Musters',
    area: 'musters',
    permission: 'musters:read',
    component: MusterListScreen,
    isInMenu: true,
  },
  musterHeadcount: {
    title: 'Headcount',
    area: 'musters',
    permission: 'musters:read',
    component: HeadcountScreen,
  },
  musterStart: {
    title: 'Start muster',
    area: 'musters',
    permission: 'musters:call',
    component: MusterStartScreen,
    isInMenu: true,
  },
  musterCheckIn: {
    title: 'Muster check-in',
    area: 'musters',
    permission: null,
    component: CheckInScreen,
    isInMenu: true,
  },
  musterRollCall: {
    title: 'Roll call',
    area: 'musters',
    permission: 'musters:roll_call',
    component: RollCallScreen,
    isInMenu: true,
  },
  musterBadgeScan: {
    title: 'Roll call by badge',
    area: 'musters',
    permission: 'musters:roll_call',
    component: BadgeScanScreen,
  },
  musterEnd: {
    title: 'End muster',
    area: 'musters',
    permission: 'musters:call',
    component: MusterEndScreen,
    isInMenu: true,
  },
};
