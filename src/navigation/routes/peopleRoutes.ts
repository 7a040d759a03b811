import { CompetencyDetailScreen } from '@/screens/people/CompetencyDetailScreen';
import { CompetencyEvaluationScreen } from '@/screens/people/CompetencyEvaluationScreen';
import { PeopleTile } from '@/screens/people/components/PeopleTile';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { PersonDetailScreen } from '@/screens/people/PersonDetailScreen';
import type { PeopleFilter } from '@/screens/people/usePeopleGroups';

import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type PeopleRouteParams = {
  people: { filter?: PeopleFilter };
  personDetail: DetailParams;
  competencyDetail: DetailParams;
  /** `id` preselects the person. */
  competencyEvaluation: FormParams<'competencyEvaluation'>;
};

export const peopleRoutes: RoutesFor<PeopleRouteParams> = {
  people: {
    title: 'People',
    area: 'people',
    permission: 'people:read',
    component: PeopleScreen,
    isInMenu: true,
    Tile: PeopleTile,
  },
  personDetail: {
    title: 'Profile',
    area: 'people',
    permission: 'people:read',
    component: PersonDetailScreen,
  },
  // Every member may open their own evaluations, and the server hides the others.
  competencyDetail: {
    title: 'Competency',
    area: 'people',
    permission: null,
    component: CompetencyDetailScreen,
  },
  competencyEvaluation: {
    title: 'Competency evaluation',
    area: 'people',
    permission: 'competencies:evaluate',
    component: CompetencyEvaluationScreen,
    isInMenu: true,
  },
};
