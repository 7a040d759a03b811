import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Maximize from 'lucide-react-native/icons/maximize';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '@/constants/colors';
import { MAP_COLORS } from '@/constants/mapColors';
import type { LocationFix } from '@/device/types';
import type { LatLng } from '@/domain/geo';
import { createProjection, fitCamera } from '@/domain/map/camera';
import { getBounds, listSiteAreas, type Ground, type Point } from '@/domain/map/ground';
import { computePlanFrame, type Plan } from '@/domain/map/planFrame';
import { createQuadtree } from '@/domain/map/quadtree';
import { useRecords } from '@/hooks/useRecords';
import type { RecordOf } from '@/types/api';

import { BoundaryPath } from './BoundaryPath';
import { AreaLabels, MapAnchor } from './MapAnchor';
import { MapGestures } from './MapGestures';
import { MapToolbar, type MapAction } from './MapToolbar';
import { MusterPointMarker } from './MusterPointMarker';
import { PositionMarker } from './PositionMarker';
import { useCamera } from './useCamera';
import { useGround } from './useGround';
import { useViewport } from './useViewport';

const NORTH_UP = { bearing: 0, tilt: 0 };
/** The right inset keeps the site clear of the toolbar. */
const INSETS = { top: 20, right: 64, bottom: 20, left: 16 };
const PAN_MARGIN_M = 200;
const LOCATED_SCALE = 1.2;
const MARKER_CLEARANCE = { x: 50, y: 34 };

interface Props {
  /** The user's position. */
  fix?: LocationFix | null;
  musterPoints?: RecordOf<'muster-points'>[];
  /** Highlights this muster point, and draws a line to it from `fix`. */
  selectedPointId?: string;
  onPointPress?(id: string): void;
  /** Shows a pin here. */
  placedPosition?: LatLng | null;
  /** Called with the position of each tap on the plan. */
  onPlace?(position: LatLng): void;
}

function isUnderMarker(label: Point, marker: Point): boolean {
  return (
    Math.abs(label.x - marker.x) < MARKER_CLEARANCE.x &&
    Math.abs(label.y - marker.y) < MARKER_CLEARANCE.y
  );
}

function usePlan({ rings, toPoint }: Ground): Plan {
  const scaffolds = useRecords('scaffolds');
  return useMemo(() => {
    const footprints = scaffolds.map((scaffold) => {
      const { area, lengthM, widthM } = scaffold;
      return { ...toPoint(scaffold), area, lengthM, widthM, extentM: Math.max(lengthM, widthM) };
    });
    return { rings, areas: listSiteAreas(footprints), footprints: createQuadtree(footprints) };
  }, [scaffolds, rings, toPoint]);
}

/** The site from above, north up, drawn from the phone's own data. It fills its parent. */
export function SitePlan(props: Props): ReactElement {
  const { fix, musterPoints = [], selectedPointId, onPointPress, placedPosition, onPlace } = props;
  const ground = useGround();
  const plan = usePlan(ground);
  const { viewport, onLayout } = useViewport();
  const sitePoints = [...ground.rings.flat(), ...musterPoints.map(ground.toPoint)];
  const fixPoint = fix && ground.toPoint(fix);
  const { camera, updateCamera, resetCamera, zoomActions } = useCamera(
    fitCamera(sitePoints, NORTH_UP, viewport, INSETS),
    getBounds(fixPoint ? [...sitePoints, fixPoint] : sitePoints, PAN_MARGIN_M),
  );
  const frame = computePlanFrame(plan, camera, viewport);
  const { toScreen, toGround } = createProjection(camera, viewport);
  const projectPosition = (position: LatLng): Point => toScreen(ground.toPoint(position));
  const destination = musterPoints.find(({ id }) => id === selectedPointId);

  const markerPoints = [...musterPoints, ...(fix ? [fix] : [])].map(projectPosition);
  const labels = frame.labels.filter(
    (label) => !markerPoints.some((point) => isUnderMarker(label, point)),
  );

  const actions: MapAction[] = [
    ...zoomActions,
    { icon: Maximize, label: 'Show the whole site', onPress: resetCamera },
  ];
  if (fixPoint) {
    const scale = Math.max(camera.scale, LOCATED_SCALE);
    const onPress = (): void => updateCamera(() => ({ ...camera, center: fixPoint, scale }));
    actions.unshift({ icon: LocateFixed, label: 'Show my position', onPress });
  }

  return (
    <View onLayout={onLayout} style={styles.plan}>
      <MapGestures
        viewport={viewport}
        updateCamera={updateCamera}
        onTap={onPlace && ((point) => onPlace(ground.toLatLng(toGround(point))))}
      >
        <View accessible role="img" aria-label="Site plan" style={StyleSheet.absoluteFill}>
          <Svg {...viewport}>
            <BoundaryPath path={frame.boundaryPath} fill={MAP_COLORS.ground} />
            <Path
              d={frame.areasPath}
              fill={MAP_COLORS.area}
              stroke={MAP_COLORS.area}
              strokeWidth={8}
              strokeLinejoin="round"
            />
            <Path d={frame.footprintsPath} fill={MAP_COLORS.footprint} />
            {fix && (
              <PositionMarker
                point={projectPosition(fix)}
                accuracyPx={fix.accuracyM * camera.scale}
                destination={destination && projectPosition(destination)}
              />
            )}
          </Svg>
        </View>
        <AreaLabels labels={labels} />
        {musterPoints.map((musterPoint) => (
          <MusterPointMarker
            key={musterPoint.id}
            musterPoint={musterPoint}
            point={projectPosition(musterPoint)}
            isSelected={musterPoint === destination}
            onPress={() => onPointPress?.(musterPoint.id)}
          />
        ))}
        {placedPosition && (
          <MapAnchor point={projectPosition(placedPosition)} edge="bottom">
            <View accessible role="img" aria-label="Chosen position">
              <MapPin size={38} color={COLORS.surface} fill={COLORS.brand} strokeWidth={1.5} />
            </View>
          </MapAnchor>
        )}
      </MapGestures>
      <MapToolbar actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { flex: 1, overflow: 'hidden', backgroundColor: MAP_COLORS.outside },
});
