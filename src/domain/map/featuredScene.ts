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

/** The screen rectangles that keep a tower legible: its pin with its upper part, and its base. */
interface Silhouette {
  top: Bounds;
  base: Bounds;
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
const INSETS = { top: 48, right: 8, bottom: 8, left: 8 };
const SLAB_MARGIN_RATIO = 0.06;
/** The lower part of a tower that a nearer tower may cover. */
const COVERABLE_RATIO = 0.6;
const BASE_DEPTH_PX = 30;
const MIN_SLAB_MARGIN_M = 12;
/** Tower pixels per metre, for each pixel of the viewport's height. */
const TOWER_SCALE_RATIO = 0.025;

/** `towers` must be in the order of `listTowers`. The first is always shown. */
export function createFeaturedScene(towers: Tower[], viewport: Viewport): FeaturedScene {
  const { minX, maxX } = getBounds(towers);
  const slab = getBounds(towers, Math.max((maxX - minX) * SLAB_MARGIN_RATIO, MIN_SLAB_MARGIN_M));
  const camera = fitCamera(getCorners(slab), SCENE_ORIENTATION, viewport, INSETS);
  const towerScale = viewport.height * TOWER_SCALE_RATIO;
  const { toScreen } = createProjection(camera, viewport);
  const { east, north, rise } = createProjection({ ...camera, scale: towerScale }, viewport);

  function getSilhouette(tower: Tower): Silhouette {
    const { x, y } = toScreen(tower);
    const width = Math.abs(east.x) * tower.lengthM + Math.abs(north.x) * tower.widthM;
    const halfWidth = Math.max(width, PIN_SIZE.width) / 2;
    const heightPx = (tower.heightM + GUARDRAIL_HEIGHT_M) * rise;
    const minY = y - heightPx - PIN_SIZE.height;
    const span = { minX: x - halfWidth, maxX: x + halfWidth };
    return {
      top: { ...span, minY, maxY: y - heightPx * COVERABLE_RATIO },
      base: { ...span, minY: y - BASE_DEPTH_PX, maxY: y },
    };
  }

  const silhouettes = new Map<Tower, Silhouette>();
  const hasRoom = ({ top, base }: Silhouette): boolean =>
    top.minY >= 0 &&
    top.minX >= 0 &&
    top.maxX <= viewport.width &&
    ![...silhouettes.values()].some(
      (other) => hasOverlap(top, other.top) || hasOverlap(base, other.base),
    );

  for (const { colour, untilCount } of SELECTION_PASSES) {
    for (const tower of towers) {
      if (silhouettes.size >= untilCount) break;
      if (getStatusColour(tower.status) !== colour) continue;
      const silhouette = getSilhouette(tower);
      if (silhouettes.size === 0 || hasRoom(silhouette)) silhouettes.set(tower, silhouette);
    }
  }

  const featuredTowers = towers.filter((tower) => silhouettes.has(tower));
  const area = { name: '', bounds: slab, scaffoldCount: towers.length };
  return { scene: createScene(featuredTowers, [], [area]), camera, towerScale };
}
