import { MusterMapScreen } from '@/screens/map/MusterMapScreen';
import { SiteMapScreen } from '@/screens/map/SiteMapScreen';

import type { RoutesFor } from '../routeDefinition';

export type MapRouteParams = {
  map: undefined;
  /** `id` is the scaffold to select. */
  siteMap: { id?: string };
};

export const mapRoutes: RoutesFor<MapRouteParams> = {
  map: {
    title: 'Muster map',
    area: 'musters',
    permission: null,
    component: MusterMapScreen,
    isInMenu: true,
  },
  siteMap: {
    title: 'Site map',
    area: 'scaffolds',
    permission: 'tags:read',
    component: SiteMapScreen,
    isInMenu: true,
  },
};
