import type { RoutesFor } from '../routeDefinition';

export type MapRouteParams = {
  map: undefined;
  /** `id` is the scaffold to select. */
  siteMap: { id?: string };
};

export const mapRoutes: RoutesFor<MapRouteParams> = {};
