import Compass from 'lucide-react-native/icons/compass';
import MapIcon from 'lucide-react-native/icons/map';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { MapCard } from '@/components/map/MapCard';
import { MapGestures } from '@/components/map/MapGestures';
import { MapToolbar } from '@/components/map/MapToolbar';
import { SiteScene } from '@/components/map/SiteScene';
import { useOpenTower } from '@/components/map/useTowers';
import { useViewport } from '@/components/map/useViewport';
import { MAP_COLORS } from '@/constants/mapColors';
import { rotateCamera, zoomCamera } from '@/domain/map/camera';
import type { Pin } from '@/domain/map/pins';
import type { Tower } from '@/domain/map/scene';
import { formatCount, formatNumber } from '@/domain/text';
import { useRouter } from '@/hooks/useRoutes';

import { useSiteMap } from '../useSiteMap';
import { useTowerPicker } from '../useTowerPicker';
import { ScaffoldCard } from './ScaffoldCard';
import { StatusFilter } from './StatusFilter';

const ROTATION_STEP = Math.PI / 6;
const CLUSTER_ZOOM_FACTOR = 2.8;
/** A cluster at this scale holds neighbours that zooming may not separate, so it opens a list. */
const CLUSTER_LIST_SCALE = 7;

interface Props {
  towers: Tower[];
  initialScaffoldId: string | undefined;
}

export function SiteMap({ towers, initialScaffoldId }: Props): ReactElement {
  const { openRoute } = useRouter();
  const { viewport, onLayout } = useViewport();
  const map = useSiteMap(towers, initialScaffoldId, viewport);
  const { scene, camera, updateCamera, selectedTower, colourFilter } = map;
  const openTower = useOpenTower(map.selectTower);
  const pickTower = useTowerPicker(map.selectTower);
  const rotateBy = (angle: number): void => updateCamera((current) => rotateCamera(current, angle));

  function handlePinPress({ tower, count, groups }: Pin): void {
    if (count === 1) openTower(tower);
    else if (camera.scale >= CLUSTER_LIST_SCALE) pickTower('Scaffolds here', groups.flat());
    else updateCamera((current) => zoomCamera({ ...current, center: tower }, CLUSTER_ZOOM_FACTOR));
  }

  const total = formatCount(towers.length, 'scaffold');
  const subtitle = colourFilter ? `${formatNumber(scene.index.items.length)} of ${total}` : total;
  const searchButton = (
    <IconButton
      icon={Search}
      label="Find a scaffold"
      onPress={() => pickTower('Find a scaffold', towers)}
    />
  );

  return (
    <Screen title="Site map" subtitle={subtitle} actions={searchButton} isScrollable={false}>
      <View onLayout={onLayout} style={styles.map}>
        <MapGestures isRotatable viewport={viewport} updateCamera={updateCamera}>
          <SiteScene
            scene={scene}
            camera={camera}
            viewport={viewport}
            selectedTower={selectedTower}
            onPinPress={handlePinPress}
          />
        </MapGestures>
        <MapToolbar
          actions={[
            { icon: Compass, label: 'Reset the view', onPress: map.resetCamera },
            { icon: Maximize, label: 'Show the whole site', onPress: map.showOverview },
            { icon: MapIcon, label: 'Open the muster map', onPress: () => openRoute('map') },
          ]}
        />
        <MapToolbar
          placement="bottom"
          actions={[
            { icon: RotateCcw, label: 'Rotate left', onPress: () => rotateBy(-ROTATION_STEP) },
            ...map.zoomActions,
            { icon: RotateCw, label: 'Rotate right', onPress: () => rotateBy(ROTATION_STEP) },
          ]}
        />
      </View>
      <MapCard>
        {selectedTower ? (
          <ScaffoldCard tower={selectedTower} onClose={map.clearSelection} />
        ) : (
          <StatusFilter towers={towers} value={colourFilter} onChange={map.setColourFilter} />
        )}
      </MapCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, backgroundColor: MAP_COLORS.outside } });
