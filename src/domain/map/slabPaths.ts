/** SVG path data for the ground slabs of the 3D map. */
import type { Projection } from './camera';
import { getCorners, hasOverlap, type Bounds, type SiteArea } from './ground';
import { createLinePath, createPolygonPath } from './svgPath';

export interface SlabPaths {
  surfaces: string;
  grid: string;
}

const MIN_GRID_STEP_M = 2.5;
const MIN_GRID_STEP_PX = 18;

function getGridStepM(scale: number): number {
  const doublingCount = Math.ceil(Math.log2(MIN_GRID_STEP_PX / (MIN_GRID_STEP_M * scale)));
  return MIN_GRID_STEP_M * 2 ** Math.max(doublingCount, 0);
}

/** Each slab is clipped to `visibleBounds`, which limits the number of grid lines. */
export function createSlabPaths(
  areas: SiteArea[],
  { toScreen }: Projection,
  scale: number,
  visibleBounds: Bounds,
): SlabPaths {
  const stepM = getGridStepM(scale);
  const paths = { surfaces: '', grid: '' };
  for (const { bounds } of areas) {
    if (!hasOverlap(bounds, visibleBounds)) continue;
    const minX = Math.max(bounds.minX, visibleBounds.minX);
    const minY = Math.max(bounds.minY, visibleBounds.minY);
    const maxX = Math.min(bounds.maxX, visibleBounds.maxX);
    const maxY = Math.min(bounds.maxY, visibleBounds.maxY);
    paths.surfaces += createPolygonPath(getCorners({ minX, minY, maxX, maxY }).map(toScreen));
    for (let x = Math.ceil(minX / stepM) * stepM; x < maxX; x += stepM) {
      paths.grid += createLinePath(toScreen({ x, y: minY }), toScreen({ x, y: maxY }));
    }
    for (let y = Math.ceil(minY / stepM) * stepM; y < maxY; y += stepM) {
      paths.grid += createLinePath(toScreen({ x: minX, y }), toScreen({ x: maxX, y }));
    }
  }
  return paths;
}
