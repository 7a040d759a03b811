import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ModalHost } from '@/components/overlay/ModalHost';
import { RouteTableContext } from '@/hooks/useRoutes';
import { useDevice, useRuntime } from '@/hooks/useRuntime';
import { startMusterAlerts } from '@/runtime/musterAlerts';
import { MusterBanner } from '@/screens/musters/components/MusterBanner';

import { BottomBar } from './BottomBar';
import type { Link } from './links';
import { RouteScreen } from './RouteScreen';
import { ROUTE_TABLE } from './routeTable';
import { SyncBar } from './SyncBar';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const ROUTE_NAMES = Object.keys(ROUTE_TABLE);

function TabStack({ rootRoute }: { rootRoute: string }): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator initialRouteName={rootRoute} screenOptions={{ headerShown: false, animation }}>
      {ROUTE_NAMES.map((name) => (
        <Stack.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </Stack.Navigator>
  );
}

interface Props {
  /** A link that has not been opened yet. It waits here until the user has signed in. */
  pendingLink: Link | null;
  onLinkOpened(): void;
}

export function AppNavigator({ pendingLink, onLinkOpened }: Props): ReactElement {
  const runtime = useRuntime();
  const device = useDevice();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => startMusterAlerts(runtime, device), [runtime, device]);

  useEffect(() => {
    if (!isReady || !pendingLink) return;
    navigationRef.dispatch(StackActions.push(pendingLink.name, pendingLink.params));
    onLinkOpened();
  }, [isReady, pendingLink, navigationRef, onLinkOpened]);

  return (
    <RouteTableContext value={ROUTE_TABLE}>
      <NavigationContainer
        ref={navigationRef}
        documentTitle={{ enabled: false }}
        onReady={() => setIsReady(true)}
        onStateChange={runtime.puller.pull}
      >
        <ModalHost>
          <SyncBar />
          <MusterBanner />
          <Tabs.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <BottomBar {...props} />}
          >
            {TABS.map(({ name, rootRoute }) => (
              <Tabs.Screen key={name} name={name}>
                {() => <TabStack rootRoute={rootRoute} />}
              </Tabs.Screen>
            ))}
          </Tabs.Navigator>
        </ModalHost>
      </NavigationContainer>
    </RouteTableContext>
  );
}
