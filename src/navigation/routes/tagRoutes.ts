import { ScaffoldsTile } from '@/screens/scaffolds/components/ScaffoldsTile';
import { ScaffoldDetailScreen } from '@/screens/scaffolds/ScaffoldDetailScreen';
import { ScaffoldListScreen } from '@/screens/scaffolds/ScaffoldListScreen';
import { ScaffoldRegistrationScreen } from '@/screens/scaffolds/ScaffoldRegistrationScreen';
import { TagsTile } from '@/screens/tags/components/TagsTile';
import { ScanScreen } from '@/screens/tags/ScanScreen';
import { TagDetailScreen } from '@/screens/tags/TagDetailScreen';
import { TagIssueScreen } from '@/screens/tags/TagIssueScreen';
import { TagListScreen } from '@/screens/tags/TagListScreen';
import { TagStatusChangeScreen } from '@/screens/tags/TagStatusChangeScreen';

import type { DetailParams, FormParams, RoutesFor } from '../routeDefinition';

export type TagRouteParams = {
  scan: undefined;
  tags: { colourFilter?: 'green' | 'yellow' | 'red'; expiresWithinDays?: number };
  tagDetail: DetailParams;
  scaffolds: { filter?: 'green' | 'yellow' | 'red' };
  scaffoldDetail: DetailParams;
  scaffoldRegistration: FormParams<'scaffoldRegistration'>;
  tagIssue: FormParams<'tagIssue'>;
  tagStatusChange: FormParams<'tagStatusChange'>;
};

export const tagRoutes: RoutesFor<TagRouteParams> = {
  tags: {
    title: 'Tags',
    area: 'tags',
    permission: 'tags:read',
    component: TagListScreen,
    isInMenu: true,
    Tile: TagsTile,
  },
  scan: {
    title: 'Tag scanner',
    area: 'tags',
    permission: 'tags:read',
    component: ScanScreen,
  },
  tagDetail: {
    title: 'Tag',
    area: 'tags',
    permission: 'tags:read',
    component: TagDetailScreen,
  },
  tagIssue: {
    title: 'New tag',
    area: 'tags',
    permission: 'tags:manage',
    component: TagIssueScreen,
    isInMenu: true,
  },
  tagStatusChange: {
    title: 'Tag status change',
    area: 'tags',
    permission: null,
    component: TagStatusChangeScreen,
    isInMenu: true,
  },
  scaffolds: {
    title: 'Scaffolds',
    area: 'scaffolds',
    permission: 'scaffolds:read',
    component: ScaffoldListScreen,
    isInMenu: true,
    Tile: ScaffoldsTile,
  },
  scaffoldDetail: {
    title: 'Scaffold',
    area: 'scaffolds',
    permission: 'scaffolds:read',
    component: ScaffoldDetailScreen,
  },
  scaffoldRegistration: {
    title: 'New scaffold',
    area: 'scaffolds',
    permission: 'scaffolds:write',
    component: ScaffoldRegistrationScreen,
    isInMenu: true,
  },
};
