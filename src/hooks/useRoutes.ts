import { StackActions, useNavigation } from '@react-navigation/native';
import { createContext, useMemo } from 'react';

import type { RouteArguments, RouteName, RouteTable } from '@/navigation/types';

import { useRequiredContext } from './useRuntime';
import { usePermissionCheck } from './useSession';

export const RouteTableContext = createContext<RouteTable | null>(null);

export function useRouteTable(): RouteTable {
  return useRequiredContext(RouteTableContext, 'RouteTableContext');
}

export interface Router {
  openRoute(...route: RouteArguments): void;
  replaceRoute(...route: RouteArguments): void;
  goBack(): void;
  /** Whether the account has the route's permission. Hide each link for which this is false. */
  canOpenRoute(name: RouteName): boolean;
}

export function useRouter(): Router {
  const navigation = useNavigation();
  const routes = useRouteTable();
  const hasPermission = usePermissionCheck();
  return useMemo(
    () => ({
      openRoute: (...[name, params]) => navigation.dispatch(StackActions.push(name, params)),
      replaceRoute: (...[name, params]) => navigation.dispatch(StackActions.replace(name, params)),
      goBack: () => navigation.goBack(),
      canOpenRoute: (name) => hasPermission(routes[name].permission),
    }),
    [navigation, routes, hasPermission],
  );
}
