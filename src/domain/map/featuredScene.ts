/** Home's scene: a few towers at their true positions, enlarged on a slab that spans the site. */
import { getStatusColour, type TagColour } from '../tagStatus';
import { createProjection, fitCamera, type Camera, type Viewport } from './camera';
import { getBounds, getCorners, hasOverlap, type Bounds } from './ground';
import { PIN_SIZE } from './pins';
import { createScene, SCENE_ORIENTATION, type Scene, type Tower } from './scene';
import { GUARDRAIL_HEIGHT_M } from './towerPaths';

export interface FeaturedScene {
  scene: Scene;
  camera: Camera;
  towerScale: number;
}

export const MAX_FEATURED_COUNT = 6;
/** Each pass adds towers of one colour, until the scene holds `untilCount` in all. */
const SELECTION_PASSES: { colour: TagColour; untilCount: number }[] = [
  { colour: 'red', untilCount: 2 },
  { colour: 'yellow', untilCount: 4 },
  { colour: 'green', untilCount: MAX_FEATURED_COUNT },
  { colour: 'red', untilCount: MAX_FEATURED_COUNT },
  { colour: 'yellow', untilCount: MAX_FEATURED_COUNT },
];
const INSETS = { top: 56, right: 8, bottom: 8, left: 8 };
const SLAB_MARGIN_RATIO = 0.06;
const MIN_SLAB_MARGIN_M = 12;
/** Tower pixels per metre, for each pixel of the viewport's height. */
const TOWER_SCALE_RATIO = 0.026;

/** `towers` must be in the order of `listTowers`. The first is always shown. */
export function createFeaturedScene(towers: Tower[], viewport: Viewport): FeaturedScene {
  const { minX, maxX } = getBounds(towers);
  const slab = getBounds(towers, Math.max((maxX - minX) * SLAB_MARGIN_RATIO, MIN_SLAB_MARGIN_M));
  const camera = fitCamera(getCorners(slab), SCENE_ORIENTATION, viewport, INSETS);
  const towerScale = viewport.height * TOWER_SCALE_RATIO;
  const { toScreen } = createProjection(camera, viewport);
  const { east, north, rise } = createProjection({ ...camera, scale: towerScale }, viewport);

  /** The screen rectangle of a tower with its pin. */
  function getScreenBounds(tower: Tower): Bounds {
    const { x, y } = toScreen(tower);
    const width = Math.abs(east.x) * tower.lengthM + Math.abs(north.x) * tower.widthM;
    const halfWidth = Math.max(width, PIN_SIZE.width) / 2;
    const minY = y - (tower.heightM + GUARDRAIL_HEIGHT_M) * rise - PIN_SIZE.height;
    return { minX: x - halfWidth, maxX: x + halfWidth, minY, maxY: y };
  }

  const boundsByTower = new Map<Tower, Bounds>();
  const hasRoom = (bounds: Bounds): boolean =>
    bounds.minY >= 0 &&
    bounds.minX >= 0 &&
    bounds.maxX <= viewport.width &&
    ![...boundsByTower.values()].some((other) => hasOverlap(bounds, other));

  for (const { colour, untilCount } of SELECTION_PASSES) {
    for (const tower of towers) {
      if (boundsByTower.size >= untilCount) break;
      if (getStatusColour(tower.status) !== colour) continue;
      const bounds = getScreenBounds(tower);
      if (boundsByTower.size === 0 || hasRoom(bounds)) boundsByTower.set(tower, bounds);
    }
  }

  const featuredTowers = towers.filter((tower) => boundsByTower.has(tower));
  const area = { name: '', bounds: slab, scaffoldCount: towers.length };
  return { scene: createScene(featuredTowers, [], [area]), camera, towerScale };
}
