import { TimesheetsTile } from '@/screens/timesheets/components/TimesheetsTile';
import { TimesheetDetailScreen } from '@/screens/timesheets/TimesheetDetailScreen';
import { TimesheetFormScreen } from '@/screens/timesheets/TimesheetFormScreen';
import { TimesheetWeekScreen } from '@/screens/timesheets/TimesheetWeekScreen';

import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type TimesheetRouteParams = {
  timesheets: { dateFrom?: string; dateTo?: string; supervisorId?: string };
  timesheetDetail: DetailParams;
  timesheet: FormParams<'timesheet'>;
};

export const timesheetRoutes: RoutesFor<TimesheetRouteParams> = {
  timesheets: {
    title: 'Timesheets',
    area: 'timesheets',
    permission: 'timesheets:read',
    component: TimesheetWeekScreen,
    isInMenu: true,
    Tile: TimesheetsTile,
  },
  timesheetDetail: {
    title: 'Timesheet',
    area: 'timesheets',
    permission: 'timesheets:read',
    component: TimesheetDetailScreen,
  },
  timesheet: {
    title: 'New timesheet',
    area: 'timesheets',
    permission: 'timesheets:write',
    component: TimesheetFormScreen,
    isInMenu: true,
  },
};
