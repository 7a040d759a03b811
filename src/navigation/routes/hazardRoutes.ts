import { SafetyTile } from '@/screens/hazards/components/SafetyTile';
import { HazardAssessmentScreen } from '@/screens/hazards/HazardAssessmentScreen';
import { HazardDetailScreen } from '@/screens/hazards/HazardDetailScreen';
import { HazardListScreen, type HazardFilter } from '@/screens/hazards/HazardListScreen';
import { HazardReviewScreen } from '@/screens/hazards/HazardReviewScreen';
import { HazardRevisionScreen } from '@/screens/hazards/HazardRevisionScreen';
import { HazardSignOffScreen } from '@/screens/hazards/HazardSignOffScreen';

import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type HazardRouteParams = {
  hazardAssessments: { filter?: HazardFilter };
  hazardDetail: DetailParams;
  hazardAssessment: FormParams<'hazardAssessment'>;
  hazardReview: FormParams<'hazardReview'>;
  hazardRevision: FormParams<'hazardRevision'>;
  hazardSignOff: FormParams<'hazardSignOff'>;
};

export const hazardRoutes: RoutesFor<HazardRouteParams> = {
  hazardAssessments: {
    title: 'Hazard assessments',
    area: 'safety',
    permission: 'hazards:read',
    component: HazardListScreen,
    isInMenu: true,
    Tile: SafetyTile,
  },
  hazardDetail: {
    title: 'Hazard assessment',
    area: 'safety',
    permission: 'hazards:read',
    component: HazardDetailScreen,
  },
  hazardAssessment: {
    title: 'New hazard assessment',
    area: 'safety',
    permission: 'hazards:write',
    component: HazardAssessmentScreen,
    isInMenu: true,
  },
  hazardReview: {
    title: 'Review a hazard assessment',
    area: 'safety',
    permission: 'hazards:review',
    component: HazardReviewScreen,
    isInMenu: true,
  },
  hazardRevision: {
    title: 'Revise a hazard assessment',
    area: 'safety',
    permission: 'hazards:write',
    component: HazardRevisionScreen,
    isInMenu: true,
  },
  hazardSignOff: {
    title: 'Sign off a hazard assessment',
    area: 'safety',
    permission: 'hazards:write',
    component: HazardSignOffScreen,
    isInMenu: true,
  },
};
