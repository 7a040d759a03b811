import { YouScreen } from '@/screens/you/YouScreen';

import type { FormParams, RoutesFor } from '../routeDefinition';

export type AttendanceRouteParams = {
  you: undefined;
  myAttendance: undefined;
  attendance: undefined;
  selfSignIn: FormParams<'selfSignIn'>;
  selfSignOut: FormParams<'selfSignOut'>;
  crewSignIn: FormParams<'crewSignIn'>;
  crewSignOut: FormParams<'crewSignOut'>;
};

export const attendanceRoutes: RoutesFor<AttendanceRouteParams> = {
  you: { title: 'You', area: 'app', permission: null, component: YouScreen },
};
