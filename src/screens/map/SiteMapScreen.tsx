import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { LoadStateView } from '@/components/common/LoadStateView';
import { Screen } from '@/components/common/Screen';
import { useTowers } from '@/components/map/useTowers';
import { AREAS } from '@/constants/areas';
import { useRouter } from '@/hooks/useRoutes';
import type { RouteProps } from '@/navigation/types';

import { SiteMap } from './components/SiteMap';

export function SiteMapScreen({ params }: RouteProps<'siteMap'>): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const { towers, loadState } = useTowers();
  if (towers.length > 0) return <SiteMap towers={towers} initialScaffoldId={params.id} />;
  return (
    <Screen title="Site map" isScrollable={false}>
      {loadState === 'ready' ? (
        <EmptyState
          icon={AREAS.scaffolds.icon}
          title="No scaffolds yet"
          message="Each scaffold appears here once it is registered."
          action={
            canOpenRoute('scaffoldRegistration') && {
              label: 'Register a scaffold',
              onPress: () => openRoute('scaffoldRegistration'),
            }
          }
        />
      ) : (
        <LoadStateView state={loadState} />
      )}
    </Screen>
  );
}
