import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type MusterRouteParams = {
  musters: undefined;
  musterHeadcount: DetailParams;
  musterStart: FormParams<'musterStart'>;
  musterCheckIn: FormParams<'musterCheckIn'>;
  musterRollCall: FormParams<'musterRollCall'>;
  musterEnd: FormParams<'musterEnd'>;
};

export const musterRoutes: RoutesFor<MusterRouteParams> = {};
