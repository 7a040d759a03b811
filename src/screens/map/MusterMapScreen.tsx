import Box from 'lucide-react-native/icons/box';
import Layers from 'lucide-react-native/icons/layers';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { MapCard } from '@/components/map/MapCard';
import { MUSTER_POINT_APPEARANCE } from '@/components/map/MusterPointMarker';
import { SitePlan } from '@/components/map/SitePlan';
import { showErrorToast } from '@/components/overlay/toasts';
import { COLORS } from '@/constants/colors';
import { sortBy } from '@/domain/collections';
import { getBoundaryPolygons, sortByDistance } from '@/domain/geo';
import { usePosition } from '@/hooks/usePosition';
import { useRecords } from '@/hooks/useRecords';
import { useRouter } from '@/hooks/useRoutes';
import { useDevice } from '@/hooks/useRuntime';
import { useIsConnected, useProject } from '@/hooks/useSession';
import { TONES } from '@/theme/tones';

import { MusterPointList } from './components/MusterPointList';
import { PositionNotice } from './components/PositionNotice';

export function MusterMapScreen(): ReactElement {
  const { openRoute, canOpenRoute } = useRouter();
  const { BaseMap } = useDevice();
  const { name, boundary } = useProject();
  const isConnected = useIsConnected();
  const { status, fix } = usePosition();
  const allPoints = useRecords('muster-points');
  const [isBaseMapOn, setIsBaseMapOn] = useState(false);
  const [chosenPointId, setChosenPointId] = useState<string>();

  const activePoints = allPoints.filter((point) => point.isActive);
  const points = fix ? sortByDistance(activePoints, fix) : sortBy(activePoints, (p) => p.name);
  // A meeting point can be closer, but only a muster point counts people.
  const nearestPointId = fix ? points.find((point) => point.kind === 'muster')?.id : undefined;
  const selectedPointId = chosenPointId ?? nearestPointId;
  const outerRings = useMemo(
    () => getBoundaryPolygons(boundary).flatMap((rings) => rings.slice(0, 1)),
    [boundary],
  );
  const isBaseMapShown = isBaseMapOn && isConnected;

  function toggleBaseMap(): void {
    if (isConnected) setIsBaseMapOn(!isBaseMapOn);
    else showErrorToast('The street map needs signal', 'The site plan works without it.');
  }

  const actions = (
    <>
      {BaseMap && (
        <IconButton
          icon={Layers}
          label={isBaseMapShown ? 'Show the site plan' : 'Show the street map'}
          color={isBaseMapShown ? COLORS.brand : COLORS.text}
          onPress={toggleBaseMap}
        />
      )}
      {canOpenRoute('siteMap') && (
        <IconButton icon={Box} label="Open the 3D site map" onPress={() => openRoute('siteMap')} />
      )}
    </>
  );

  return (
    <Screen title="Muster map" subtitle={name} actions={actions} isScrollable={false}>
      {BaseMap && isBaseMapShown ? (
        <View style={styles.baseMap}>
          <BaseMap
            rings={outerRings}
            markers={activePoints.map(({ id, name: title, kind, lat, lng }) => {
              const color = TONES[MUSTER_POINT_APPEARANCE[kind].tone].solid;
              return { id, title, lat, lng, color };
            })}
            position={fix}
            onMarkerPress={setChosenPointId}
          />
        </View>
      ) : (
        <SitePlan
          fix={fix}
          musterPoints={activePoints}
          selectedPointId={selectedPointId}
          onPointPress={setChosenPointId}
        />
      )}
      <MapCard>
        {status !== 'located' && <PositionNotice status={status} />}
        <MusterPointList
          points={points}
          fix={fix}
          nearestPointId={nearestPointId}
          selectedPointId={selectedPointId}
          onSelect={setChosenPointId}
        />
      </MapCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ baseMap: { flex: 1 } });
