/** One frame of the 3D map, in screen coordinates. Its cost does not grow with the site. */
import { sortBy } from '../collections';
import {
  createProjection,
  getVisibleBounds,
  type Camera,
  type Projection,
  type Viewport,
} from './camera';
import { clampValue, getCenter, type Point } from './ground';
import { clusterPins, PIN_SIZE, type Pin } from './pins';
import { LABEL_SIZE, layoutAreaLabels, type AreaLabel } from './planFrame';
import { queryQuadtree, type QuadtreeNode } from './quadtree';
import type { Scene, Tower } from './scene';
import { createSlabPaths, type SlabPaths } from './slabPaths';
import { createPolygonPath } from './svgPath';
import {
  createTowerPaths,
  GUARDRAIL_HEIGHT_M,
  type DetailLevel,
  type PlacedTower,
  type TowerPaths,
} from './towerPaths';

export interface SceneFrame {
  boundaryPath: string;
  slabs: SlabPaths;
  labels: AreaLabel[];
  detailLevel: DetailLevel;
  /** Bands of towers, far to near. */
  layers: TowerPaths[];
  pins: Pin[];
}

export interface FrameOptions {
  /** Keeps its own pin, which is drawn last. */
  selectedTower?: Tower;
  /** Pixels per metre of tower. By default, `getTowerScale` of the camera's scale. */
  towerScale?: number;
}

export const MAX_TOWER_COUNT = 160;
const MAX_FRAMED_TOWER_COUNT = 64;
const MIN_FRAMED_SCALE = 3;
const MAX_LAYER_COUNT = 6;
const MAGNIFICATION = 2;
const MIN_TOWER_SCALE = 1.2;
const TRUE_SIZE_SCALE = 7;

/** From afar, towers are enlarged in proportion. From `TRUE_SIZE_SCALE` they are to scale. */
export function getTowerScale(scale: number): number {
  return Math.max(scale, clampValue(scale * MAGNIFICATION, MIN_TOWER_SCALE, TRUE_SIZE_SCALE));
}

/** Returns a test of whether any tower of a node can be seen. */
function createVisibilityTest(
  { toScreen, east, north }: Projection,
  viewport: Viewport,
  towerScale: number,
): (node: QuadtreeNode<Tower>) => boolean {
  return ({ bounds, maxExtentM }) => {
    const extentPx = maxExtentM * towerScale;
    const margin = (extentPx + PIN_SIZE.width) / 2;
    // A tower rises up the screen, so one that stands below the viewport can reach into it.
    const bottom = viewport.height + margin + extentPx;
    const { x, y } = toScreen(getCenter(bounds));
    const halfWidthM = (bounds.maxX - bounds.minX) / 2;
    const halfDepthM = (bounds.maxY - bounds.minY) / 2;
    const radiusX = Math.abs(east.x) * halfWidthM + Math.abs(north.x) * halfDepthM + margin;
    const radiusY = Math.abs(east.y) * halfWidthM + Math.abs(north.y) * halfDepthM;
    return (
      x > -radiusX && x < viewport.width + radiusX && y > -radiusY - margin && y < bottom + radiusY
    );
  };
}

function splitIntoLayers(towers: PlacedTower[]): PlacedTower[][] {
  const farToNear = sortBy(towers, ({ base }) => base.y);
  const layerSize = Math.ceil(farToNear.length / MAX_LAYER_COUNT);
  const layers: PlacedTower[][] = [];
  for (let start = 0; start < farToNear.length; start += layerSize) {
    layers.push(farToNear.slice(start, start + layerSize));
  }
  return layers;
}

function isPinVisible({ x, y }: Point, { width, height }: Viewport): boolean {
  const margin = PIN_SIZE.width / 2;
  return x > -margin && x < width + margin && y > -margin && y < height + PIN_SIZE.height;
}

/** A label hangs below its point, and a pin stands above its own. */
function isLabelCovered(label: AreaLabel, pin: Pin): boolean {
  return (
    Math.abs(pin.x - label.x) < (PIN_SIZE.width + LABEL_SIZE.width) / 2 &&
    pin.y > label.y &&
    pin.y - PIN_SIZE.height < label.y + LABEL_SIZE.height
  );
}

export function computeSceneFrame(
  scene: Scene,
  camera: Camera,
  viewport: Viewport,
  { selectedTower, towerScale = getTowerScale(camera.scale) }: FrameOptions = {},
): SceneFrame {
  const projection = createProjection(camera, viewport);
  const towerProjection = createProjection({ ...camera, scale: towerScale }, viewport);
  const { toScreen } = projection;
  const isVisible = createVisibilityTest(projection, viewport, towerScale);

  function createPin(tower: Tower, base: Point, group: Tower[]): Pin {
    const topY = base.y - (tower.heightM + GUARDRAIL_HEIGHT_M) * towerProjection.rise;
    // A tower that runs off the top of the screen keeps its pin in view.
    const y = Math.max(topY, Math.min(base.y, PIN_SIZE.height + 4));
    return { x: base.x, y, tower, count: group.length, groups: [group] };
  }

  const placedTowers: PlacedTower[] = [];
  const candidatePins: Pin[] = [];
  for (const { items } of queryQuadtree(scene.index, isVisible, MAX_TOWER_COUNT)) {
    const tower = items[0];
    if (!tower) continue;
    const base = toScreen(tower);
    placedTowers.push({ tower, base });
    const isSelected = tower === selectedTower && items.length === 1;
    if (!isSelected) candidatePins.push(createPin(tower, base, items));
  }
  const pins = clusterPins(candidatePins.filter((pin) => isPinVisible(pin, viewport)));
  if (selectedTower) pins.push(createPin(selectedTower, toScreen(selectedTower), [selectedTower]));

  const isFramed = towerScale >= MIN_FRAMED_SCALE && placedTowers.length <= MAX_FRAMED_TOWER_COUNT;
  const detailLevel = isFramed ? 'framed' : 'outline';
  const visibleBounds = getVisibleBounds(projection, viewport, PIN_SIZE.height);
  return {
    boundaryPath: scene.rings.map((ring) => createPolygonPath(ring.map(toScreen))).join(''),
    slabs: createSlabPaths(scene.areas, projection, camera.scale, visibleBounds),
    labels: layoutAreaLabels(scene.areas, toScreen).filter(
      (label) => !pins.some((pin) => isLabelCovered(label, pin)),
    ),
    detailLevel,
    layers: splitIntoLayers(placedTowers).map((layer) =>
      createTowerPaths(layer, towerProjection, detailLevel),
    ),
    pins,
  };
}
