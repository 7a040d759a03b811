import {
  MyAttendanceScreen,
  PersonAttendanceScreen,
} from '@/screens/attendance/AttendanceHistoryScreen';
import { AttendanceScreen } from '@/screens/attendance/AttendanceScreen';
import { AttendanceTile } from '@/screens/attendance/components/AttendanceTile';
import { CrewSignInScreen, CrewSignOutScreen } from '@/screens/attendance/CrewAttendanceScreen';
import { SelfSignInScreen, SelfSignOutScreen } from '@/screens/attendance/SelfAttendanceScreen';
import type { AttendanceFilter } from '@/screens/attendance/useAttendanceGroups';
import { YouScreen } from '@/screens/you/YouScreen';

import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type AttendanceRouteParams = {
  you: undefined;
  myAttendance: undefined;
  attendance: { filter?: AttendanceFilter };
  personAttendance: DetailParams;
  selfSignIn: FormParams<'selfSignIn'>;
  selfSignOut: FormParams<'selfSignOut'>;
  /** `id` preselects one person. */
  crewSignIn: FormParams<'crewSignIn'>;
  crewSignOut: FormParams<'crewSignOut'>;
};

const FOR_SELF = { area: 'attendance', permission: 'attendance:self', isInMenu: true } as const;
const FOR_CREW = { area: 'attendance', permission: 'attendance:manage', isInMenu: true } as const;

export const attendanceRoutes: RoutesFor<AttendanceRouteParams> = {
  you: { title: 'You', area: 'app', permission: null, component: YouScreen },
  attendance: {
    title: 'Attendance',
    area: 'attendance',
    permission: 'attendance:read',
    component: AttendanceScreen,
    isInMenu: true,
    Tile: AttendanceTile,
  },
  myAttendance: {
    title: 'My Attendance',
    area: 'attendance',
    permission: null,
    component: MyAttendanceScreen,
    isInMenu: true,
  },
  personAttendance: {
    title: 'Attendance history',
    area: 'attendance',
    permission: 'attendance:read',
    component: PersonAttendanceScreen,
  },
  selfSignIn: { ...FOR_SELF, title: 'Site sign-in', component: SelfSignInScreen },
  selfSignOut: { ...FOR_SELF, title: 'Site sign-out', component: SelfSignOutScreen },
  crewSignIn: { ...FOR_CREW, title: 'Sign In Employees', component: CrewSignInScreen },
  crewSignOut: { ...FOR_CREW, title: 'Sign Out Employees', component: CrewSignOutScreen },
};
