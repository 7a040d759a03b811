import { AssetDetailScreen } from '@/screens/inspections/AssetDetailScreen';
import { AssetInspectionScreen } from '@/screens/inspections/AssetInspectionScreen';
import { AssetListScreen } from '@/screens/inspections/AssetListScreen';
import { AssetRegistrationScreen } from '@/screens/inspections/AssetRegistrationScreen';
import { InspectionDetailScreen } from '@/screens/inspections/InspectionDetailScreen';
import { InspectionListScreen } from '@/screens/inspections/InspectionListScreen';
import { InspectionRoundScreen } from '@/screens/inspections/InspectionRoundScreen';
import { TagInspectionScreen } from '@/screens/inspections/TagInspectionScreen';

import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type InspectionRouteParams = {
  inspections: undefined;
  /** `isNew` adds what to do straight after submitting. */
  inspectionDetail: DetailParams & { isNew?: boolean };
  inspectionRound: undefined;
  tagInspection: FormParams<'tagInspection'>;
  ppeInspection: FormParams<'ppeInspection'>;
  vehicleInspection: FormParams<'vehicleInspection'>;
  equipmentInspection: FormParams<'equipmentInspection'>;
  assets: undefined;
  assetDetail: DetailParams;
  assetRegistration: { draftId?: string };
};

export const inspectionRoutes: RoutesFor<InspectionRouteParams> = {
  inspectionRound: {
    title: 'Inspection round',
    area: 'inspections',
    permission: 'inspections:write',
    component: InspectionRoundScreen,
    isInMenu: true,
  },
  inspections: {
    title: 'Inspections',
    area: 'inspections',
    permission: 'inspections:read',
    component: InspectionListScreen,
    isInMenu: true,
  },
  inspectionDetail: {
    title: 'Inspection',
    area: 'inspections',
    permission: 'inspections:read',
    component: InspectionDetailScreen,
  },
  tagInspection: {
    title: 'Tag inspection',
    area: 'inspections',
    permission: 'inspections:write',
    component: TagInspectionScreen,
    isInMenu: true,
  },
  ppeInspection: {
    title: 'PPE inspection',
    area: 'inspections',
    permission: 'inspections:write',
    component: AssetInspectionScreen,
    isInMenu: true,
  },
  vehicleInspection: {
    title: 'Vehicle inspection',
    area: 'inspections',
    permission: 'inspections:write',
    component: AssetInspectionScreen,
    isInMenu: true,
  },
  equipmentInspection: {
    title: 'Equipment inspection',
    area: 'inspections',
    permission: 'inspections:write',
    component: AssetInspectionScreen,
    isInMenu: true,
  },
  assets: {
    title: 'Assets',
    area: 'inspections',
    permission: 'inspections:read',
    component: AssetListScreen,
    isInMenu: true,
  },
  assetDetail: {
    title: 'Asset',
    area: 'inspections',
    permission: 'inspections:read',
    component: AssetDetailScreen,
  },
  assetRegistration: {
    title: 'New asset',
    area: 'inspections',
    permission: 'inventory:write',
    component: AssetRegistrationScreen,
    isInMenu: true,
  },
};
