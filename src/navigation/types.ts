import type { RoutesFor } from './routeDefinition';
import type { AttendanceRouteParams } from './routes/attendanceRoutes';
import type { CoreRouteParams } from './routes/coreRoutes';
import type { DocumentRouteParams } from './routes/documentRoutes';
import type { HazardRouteParams } from './routes/hazardRoutes';
import type { InspectionRouteParams } from './routes/inspectionRoutes';
import type { MapRouteParams } from './routes/mapRoutes';
import type { MusterRouteParams } from './routes/musterRoutes';
import type { PeopleRouteParams } from './routes/peopleRoutes';
import type { TagRouteParams } from './routes/tagRoutes';
import type { TimesheetRouteParams } from './routes/timesheetRoutes';
import type { WorkRouteParams } from './routes/workRoutes';
import type { YardRouteParams } from './routes/yardRoutes';

export type { FormParams } from './routeDefinition';

export type RouteParams = AttendanceRouteParams &
  CoreRouteParams &
  DocumentRouteParams &
  HazardRouteParams &
  InspectionRouteParams &
  MapRouteParams &
  MusterRouteParams &
  PeopleRouteParams &
  TagRouteParams &
  TimesheetRouteParams &
  WorkRouteParams &
  YardRouteParams;

export type RouteName = keyof RouteParams;
export type RouteTable = RoutesFor<RouteParams>;

/** A route's name with its parameters, which can be omitted when none is required. */
export type RouteArguments = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? [name: Name, params?: undefined]
    : Record<never, never> extends RouteParams[Name]
      ? [name: Name, params?: RouteParams[Name]]
      : [name: Name, params: RouteParams[Name]];
}[RouteName];

/** The props of the screen for route `Name`. */
export interface RouteProps<Name extends RouteName> {
  params: NonNullable<RouteParams[Name]>;
}
