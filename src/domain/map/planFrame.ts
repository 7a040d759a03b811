/** One frame of the 2D site plan, in screen coordinates. */
import { createProjection, getVisibleBounds, type Camera, type Viewport } from './camera';
import { getBounds, getCenter, getCorners, hasOverlap, type Point, type SiteArea } from './ground';
import { queryQuadtree, type IndexedItem, type QuadtreeNode } from './quadtree';
import { createPolygonPath, formatPoint } from './svgPath';

export interface Footprint extends IndexedItem {
  lengthM: number;
  widthM: number;
}

export interface Plan {
  rings: Point[][];
  areas: SiteArea[];
  footprints: QuadtreeNode<Footprint>;
}

export interface AreaLabel extends Point {
  name: string;
}

export interface PlanFrame {
  boundaryPath: string;
  areasPath: string;
  footprintsPath: string;
  labels: AreaLabel[];
}

const MAX_FOOTPRINT_COUNT = 400;
const MIN_FOOTPRINT_PX = 3;
export const LABEL_SIZE = { width: 72, height: 16 };

/** Puts each area's name under its lowest edge or corner, omitting names that would overlap. */
export function layoutAreaLabels(
  areas: SiteArea[],
  toScreen: (point: Point) => Point,
): AreaLabel[] {
  const labels: AreaLabel[] = [];
  for (const { name, bounds } of areas) {
    const corners = getCorners(bounds).map(toScreen);
    const y = getBounds(corners).maxY;
    const { x } = getCenter(getBounds(corners.filter((corner) => corner.y > y - 1)));
    const isCovered = labels.some(
      (other) =>
        Math.abs(other.x - x) < LABEL_SIZE.width && Math.abs(other.y - y) < LABEL_SIZE.height,
    );
    if (name && !isCovered) labels.push({ name, x, y });
  }
  return labels;
}

export function computePlanFrame(plan: Plan, camera: Camera, viewport: Viewport): PlanFrame {
  const projection = createProjection(camera, viewport);
  const { toScreen } = projection;
  const visibleBounds = getVisibleBounds(projection, viewport);
  const nodes = queryQuadtree(
    plan.footprints,
    ({ bounds, maxExtentM }) => hasOverlap(bounds, visibleBounds, maxExtentM),
    MAX_FOOTPRINT_COUNT,
  );
  let footprintsPath = '';
  for (const { items } of nodes) {
    const footprint = items[0];
    if (!footprint) continue;
    const { x, y } = toScreen(footprint);
    const width = Math.round(Math.max(footprint.lengthM * camera.scale, MIN_FOOTPRINT_PX));
    const height = Math.round(Math.max(footprint.widthM * camera.scale, MIN_FOOTPRINT_PX));
    footprintsPath += `M${formatPoint(x - width / 2, y - height / 2)}h${width}v${height}h-${width}z`;
  }
  const drawRing = (ring: Point[]): string => createPolygonPath(ring.map(toScreen));
  return {
    boundaryPath: plan.rings.map(drawRing).join(''),
    areasPath: plan.areas.map(({ bounds }) => drawRing(getCorners(bounds))).join(''),
    footprintsPath,
    labels: layoutAreaLabels(plan.areas, toScreen),
  };
}
