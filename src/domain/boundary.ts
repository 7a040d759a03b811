import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';

import type { LocationFix } from '@/device/types';
import type { Project } from '@/types/api';

import { MINUTE_MS } from './time';

const BOUNDARY_MARGIN_M = 50;
export const MAX_FIX_AGE_MS = MINUTE_MS;

type Position = Pick<LocationFix, 'lat' | 'lng'>;

/** The distance to the nearest edge, which is negative in the polygon. A hole is outside. */
export function getBoundaryDistanceM(boundary: Project['boundary'], position: Position): number {
  return pointToPolygonDistance([position.lng, position.lat], boundary, { units: 'meters' });
}

export function isInsideBoundary(boundary: Project['boundary'], position: Position): boolean {
  return getBoundaryDistanceM(boundary, position) <= BOUNDARY_MARGIN_M;
}

export function isFixFresh(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.timestamp <= MAX_FIX_AGE_MS;
}
