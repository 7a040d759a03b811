import { PasswordChangeScreen } from '@/screens/auth/PasswordChangeScreen';
import { ProjectSwitchScreen } from '@/screens/auth/ProjectSwitchScreen';
import { ReauthenticationScreen } from '@/screens/auth/ReauthenticationScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MenuScreen } from '@/screens/home/MenuScreen';
import { ConflictScreen } from '@/screens/outbox/ConflictScreen';
import { OutboxScreen } from '@/screens/outbox/OutboxScreen';

import type { DetailParams, RoutesFor } from '../routeDefinition';

export type CoreRouteParams = {
  home: undefined;
  menu: undefined;
  outbox: undefined;
  conflict: DetailParams;
  projectSwitch: undefined;
  reauthentication: undefined;
  passwordChange: undefined;
};

const FOR_EVERYONE = { area: 'app', permission: null } as const;

export const coreRoutes: RoutesFor<CoreRouteParams> = {
  home: { ...FOR_EVERYONE, title: 'Home', component: HomeScreen },
  menu: { ...FOR_EVERYONE, title: 'All areas and forms', component: MenuScreen },
  outbox: { ...FOR_EVERYONE, title: 'Outbox', component: OutboxScreen, isInMenu: true },
  conflict: { ...FOR_EVERYONE, title: 'Conflict', component: ConflictScreen },
  projectSwitch: {
    ...FOR_EVERYONE,
    title: 'Switch project',
    component: ProjectSwitchScreen,
    isInMenu: true,
  },
  passwordChange: {
    ...FOR_EVERYONE,
    title: 'Change password',
    component: PasswordChangeScreen,
    isInMenu: true,
  },
  reauthentication: { ...FOR_EVERYONE, title: 'Password', component: ReauthenticationScreen },
};
