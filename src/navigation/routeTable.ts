import { attendanceRoutes } from './routes/attendanceRoutes';
import { coreRoutes } from './routes/coreRoutes';
import { documentRoutes } from './routes/documentRoutes';
import { hazardRoutes } from './routes/hazardRoutes';
import { inspectionRoutes } from './routes/inspectionRoutes';
import { mapRoutes } from './routes/mapRoutes';
import { musterRoutes } from './routes/musterRoutes';
import { peopleRoutes } from './routes/peopleRoutes';
import { tagRoutes } from './routes/tagRoutes';
import { timesheetRoutes } from './routes/timesheetRoutes';
import { workRoutes } from './routes/workRoutes';
import { yardRoutes } from './routes/yardRoutes';
import type { RouteTable } from './types';

export const ROUTE_TABLE: RouteTable = {
  ...attendanceRoutes,
  ...coreRoutes,
  ...documentRoutes,
  ...hazardRoutes,
  ...inspectionRoutes,
  ...mapRoutes,
  ...musterRoutes,
  ...peopleRoutes,
  ...tagRoutes,
  ...timesheetRoutes,
  ...workRoutes,
  ...yardRoutes,
};
