import type { FormParams, RoutesFor } from '../routeDefinition';

export type TimesheetRouteParams = {
  timesheets: { dateFrom?: string; dateTo?: string; supervisorId?: string };
  timesheet: FormParams<'timesheet'>;
};

export const timesheetRoutes: RoutesFor<TimesheetRouteParams> = {};
