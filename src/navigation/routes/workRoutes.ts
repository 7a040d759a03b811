import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type WorkRouteParams = {
  workPacks: undefined;
  workPackDetail: DetailParams;
  requisitions: undefined;
  requisitionDetail: DetailParams;
  progressReports: undefined;
  progressReportDetail: DetailParams;
  search: undefined;
  workPack: FormParams<'workPack'>;
  requisition: FormParams<'requisition'>;
  progressReport: FormParams<'progressReport'>;
};

export const workRoutes: RoutesFor<WorkRouteParams> = {};
