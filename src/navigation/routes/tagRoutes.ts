import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type TagRouteParams = {
  scan: undefined;
  tags: { colourFilter?: 'green' | 'yellow' | 'red'; expiresWithinDays?: number };
  tagDetail: DetailParams;
  scaffolds: undefined;
  scaffoldDetail: DetailParams;
  scaffoldRegistration: FormParams<'scaffoldRegistration'>;
  tagIssue: FormParams<'tagIssue'>;
  tagStatusChange: FormParams<'tagStatusChange'>;
};

export const tagRoutes: RoutesFor<TagRouteParams> = {};
