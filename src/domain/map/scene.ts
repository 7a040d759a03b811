/** The 3D map's data, indexed once for each version of the scaffolds and tags. */
import type { RecordOf } from '@/types/api';

import { sortBy } from '../collections';
import { STATUS_SEVERITY, type ScaffoldStatus } from '../tagStatus';
import {
  createProjection,
  fitCamera,
  panCamera,
  type Camera,
  type Orientation,
  type Viewport,
} from './camera';
import {
  clampValue,
  getBounds,
  getCenter,
  getCorners,
  listSiteAreas,
  type Bounds,
  type Ground,
  type Point,
  type SiteArea,
} from './ground';
import { createQuadtree, type IndexedItem, type QuadtreeNode } from './quadtree';

export interface Tower extends IndexedItem {
  id: string;
  name: string;
  area: string;
  heightM: number;
  lengthM: number;
  widthM: number;
  status: ScaffoldStatus;
}

export interface Scene {
  rings: Point[][];
  /** Each is drawn as a slab with a grid. */
  areas: SiteArea[];
  /** The towers of each node are in the order of `listTowers`, so its first has its worst status. */
  index: QuadtreeNode<Tower>;
}

export const SCENE_ORIENTATION: Orientation = { bearing: -0.6, tilt: 0.95 };

const OVERVIEW_INSETS = { top: 56, right: 24, bottom: 72, left: 24 };
const FOCUSED_SPACING_PX = 132;
const MAX_OPENING_SHIFT_PX = { x: 60, y: 100 };
const MIN_FOCUSED_SCALE = 2.5;
const MAX_FOCUSED_SCALE = 9;

/** Worst status first. */
export function listTowers(
  scaffolds: RecordOf<'scaffolds'>[],
  ground: Ground,
  getStatus: (scaffoldId: string) => ScaffoldStatus,
): Tower[] {
  const towers = scaffolds.map((scaffold) => {
    const { id, name, area, heightM, lengthM, widthM } = scaffold;
    const { x, y } = ground.toPoint(scaffold);
    const extentM = Math.max(heightM, lengthM, widthM);
    return { id, name, area, x, y, heightM, lengthM, widthM, extentM, status: getStatus(id) };
  });
  return sortBy(towers, (tower) => STATUS_SEVERITY[tower.status], 'descending');
}

/** `towers` must be in the order of `listTowers`. */
export function createScene(
  towers: Tower[],
  rings: Point[][],
  areas = listSiteAreas(towers),
): Scene {
  return { rings, areas, index: createQuadtree(towers) };
}

/** Includes towers that were registered outside the boundary. */
export function getSceneBounds({ rings, index }: Scene): Bounds {
  return getBounds([...rings.flat(), ...index.items]);
}

/** Shows every tower of the scene, or the boundary if it has none. */
export function getOverviewCamera(
  scene: Scene,
  orientation: Orientation,
  viewport: Viewport,
): Camera {
  const { areas, index, rings } = scene;
  const points = [...areas.flatMap(({ bounds }) => getCorners(bounds)), ...index.items];
  const framedPoints = points.length > 0 ? points : rings.flat();
  const camera = fitCamera(framedPoints, orientation, viewport, OVERVIEW_INSETS);
  return { ...camera, scale: Math.min(camera.scale, MAX_FOCUSED_SCALE) };
}

function getTowerArea({ areas }: Scene, tower: Tower): SiteArea {
  const area = areas.find(({ name }) => name === tower.area);
  return area ?? { name: tower.area, bounds: getBounds([tower], 1), scaffoldCount: 1 };
}

/** Centres `tower`, close enough for the typical tower of its area to have a pin of its own. */
export function getFocusedCamera(scene: Scene, tower: Tower, orientation: Orientation): Camera {
  const { bounds, scaffoldCount } = getTowerArea(scene, tower);
  const { minX, minY, maxX, maxY } = bounds;
  const spacingM = Math.sqrt(((maxX - minX) * (maxY - minY)) / scaffoldCount);
  return {
    bearing: orientation.bearing,
    tilt: orientation.tilt,
    center: { x: tower.x, y: tower.y },
    scale: clampValue(FOCUSED_SPACING_PX / spacingM, MIN_FOCUSED_SCALE, MAX_FOCUSED_SCALE),
  };
}

/** Shows the tower with the worst status, off centre so that its area fills the screen. */
export function getOpeningCamera(scene: Scene, viewport: Viewport): Camera {
  const tower = scene.index.items[0];
  if (!tower) return getOverviewCamera(scene, SCENE_ORIENTATION, viewport);
  const camera = getFocusedCamera(scene, tower, SCENE_ORIENTATION);
  const areaCenter = getCenter(getTowerArea(scene, tower).bounds);
  const { x, y } = createProjection(camera, viewport).toScreen(areaCenter);
  return panCamera(camera, {
    x: clampValue(viewport.width / 2 - x, -MAX_OPENING_SHIFT_PX.x, MAX_OPENING_SHIFT_PX.x),
    y: clampValue(viewport.height / 2 - y, -MAX_OPENING_SHIFT_PX.y, MAX_OPENING_SHIFT_PX.y),
  });
}
