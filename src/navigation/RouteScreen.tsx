import { useRoute } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType, ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { Screen } from '@/components/common/Screen';
import { useRouter, useRouteTable } from '@/hooks/useRoutes';

import type { RouteName } from './types';

const NO_PARAMS = {};

/** Renders the current route's screen, if the account has the route's permission. */
export function RouteScreen(): ReactElement {
  const { name, params = NO_PARAMS } = useRoute();
  const { canOpenRoute } = useRouter();
  const route = useRouteTable()[name as RouteName];
  if (!canOpenRoute(name as RouteName)) {
    return (
      <Screen title={route.title}>
        <EmptyState
          icon={Lock}
          title="Not available for your account"
          message="Ask your supervisor or the site office if you need it."
        />
      </Screen>
    );
  }
  const Component = route.component as ComponentType<{ params: object }>;
  return (
    <ErrorBoundary>
      <Component params={params} />
    </ErrorBoundary>
  );
}
