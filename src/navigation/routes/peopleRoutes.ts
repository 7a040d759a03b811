import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type PeopleRouteParams = {
  people: undefined;
  personDetail: DetailParams;
  competencyEvaluation: FormParams<'competencyEvaluation'>;
};

export const peopleRoutes: RoutesFor<PeopleRouteParams> = {};
