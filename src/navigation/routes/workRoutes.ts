import { ProgressReportsTile } from '@/screens/progressReports/components/ProgressReportsTile';
import { ProgressReportDetailScreen } from '@/screens/progressReports/ProgressReportDetailScreen';
import { ProgressReportFormScreen } from '@/screens/progressReports/ProgressReportFormScreen';
import {
  ProgressReportListScreen,
  type ReportFilter,
} from '@/screens/progressReports/ProgressReportListScreen';
import { RequisitionsTile } from '@/screens/requisitions/components/RequisitionsTile';
import { RequisitionDetailScreen } from '@/screens/requisitions/RequisitionDetailScreen';
import { RequisitionFormScreen } from '@/screens/requisitions/RequisitionFormScreen';
import {
  RequisitionListScreen,
  type RequisitionFilter,
} from '@/screens/requisitions/RequisitionListScreen';
import { RequisitionRejectionScreen } from '@/screens/requisitions/RequisitionRejectionScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { WorkPacksTile } from '@/screens/workPacks/components/WorkPacksTile';
import { DrawingScreen } from '@/screens/workPacks/DrawingScreen';
import { WorkPackDetailScreen } from '@/screens/workPacks/WorkPackDetailScreen';
import { WorkPackFormScreen } from '@/screens/workPacks/WorkPackFormScreen';
import { WorkPackListScreen, type WorkPackFilter } from '@/screens/workPacks/WorkPackListScreen';

import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type WorkRouteParams = {
  workPacks: { filter?: WorkPackFilter };
  workPackDetail: DetailParams;
  workPackDrawing: DetailParams & { mediaKey?: string; title?: string };
  requisitions: { filter?: RequisitionFilter };
  requisitionDetail: DetailParams;
  requisitionRejection: DetailParams;
  progressReports: { filter?: ReportFilter };
  progressReportDetail: DetailParams;
  search: undefined;
  workPack: FormParams<'workPack'>;
  requisition: FormParams<'requisition'>;
  progressReport: FormParams<'progressReport'>;
};

export const workRoutes: RoutesFor<WorkRouteParams> = {
  workPacks: {
    title: 'Work packs',
    area: 'workPacks',
    permission: 'work_packs:read',
    component: WorkPackListScreen,
    isInMenu: true,
    Tile: WorkPacksTile,
  },
  workPackDetail: {
    title: 'Work pack',
    area: 'workPacks',
    permission: 'work_packs:read',
    component: WorkPackDetailScreen,
  },
  workPackDrawing: {
    title: 'Drawing',
    area: 'workPacks',
    permission: 'work_packs:read',
    component: DrawingScreen,
  },
  workPack: {
    title: 'Work pack form',
    area: 'workPacks',
    permission: 'work_packs:write',
    component: WorkPackFormScreen,
    isInMenu: true,
  },
  requisitions: {
    title: 'Requisitions',
    area: 'requisitions',
    permission: 'requisitions:read',
    component: RequisitionListScreen,
    isInMenu: true,
    Tile: RequisitionsTile,
  },
  requisitionDetail: {
    title: 'Requisition',
    area: 'requisitions',
    permission: 'requisitions:read',
    component: RequisitionDetailScreen,
  },
  requisition: {
    title: 'New requisition',
    area: 'requisitions',
    permission: 'requisitions:write',
    component: RequisitionFormScreen,
    isInMenu: true,
  },
  requisitionRejection: {
    title: 'Reject a requisition',
    area: 'requisitions',
    permission: 'requisitions:approve',
    component: RequisitionRejectionScreen,
  },
  progressReports: {
    title: 'Progress reports',
    area: 'progressReports',
    permission: 'progress_reports:read',
    component: ProgressReportListScreen,
    isInMenu: true,
    Tile: ProgressReportsTile,
  },
  progressReportDetail: {
    title: 'Progress report',
    area: 'progressReports',
    permission: 'progress_reports:read',
    component: ProgressReportDetailScreen,
  },
  progressReport: {
    title: 'Progress report',
    area: 'progressReports',
    permission: 'progress_reports:write',
    component: ProgressReportFormScreen,
    isInMenu: true,
  },
  search: {
    title: 'Search',
    area: 'app',
    permission: null,
    component: SearchScreen,
    isInMenu: true,
  },
};
