import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type InspectionRouteParams = {
  inspections: undefined;
  inspectionDetail: DetailParams;
  inspectionRound: undefined;
  tagInspection: FormParams<'tagInspection'>;
  ppeInspection: FormParams<'ppeInspection'>;
  vehicleInspection: FormParams<'vehicleInspection'>;
  equipmentInspection: FormParams<'equipmentInspection'>;
};

export const inspectionRoutes: RoutesFor<InspectionRouteParams> = {};
