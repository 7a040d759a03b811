/** Distances and directions between positions on the site. */
import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';

import type { Project } from '@/types/api';

import { sortBy } from './collections';
import { formatNumber } from './text';

export interface LatLng {
  lat: number;
  lng: number;
}

const COMPASS_DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

/** The straight-line distance. */
export function getDistanceM(from: LatLng, to: LatLng): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

/** Degrees clockwise from north, from 0 up to 360. */
function getBearing(from: LatLng, to: LatLng): number {
  return (bearing([from.lng, from.lat], [to.lng, to.lat]) + 360) % 360;
}

export function getCompassDirection(from: LatLng, to: LatLng): string {
  return COMPASS_DIRECTIONS[Math.round(getBearing(from, to) / 45)] ?? 'north';
}

/** Nearest first. */
export function sortByDistance<Point extends LatLng>(points: Point[], from: LatLng): Point[] {
  return sortBy(points, (point) => getDistanceM(from, point));
}

export function findNearestPoint<Point extends LatLng>(
  points: Point[],
  from: LatLng,
): Point | undefined {
  return sortByDistance(points, from)[0];
}

/** "45 m", "1,280 m". Rounded, because a GPS fix is accurate only to several metres. */
export function formatDistance(distanceM: number): string {
  const stepM = distanceM < 100 ? 5 : 10;
  return `${formatNumber(Math.round(distanceM / stepM) * stepM)} m`;
}

/** Each polygon of the boundary, as its outer ring followed by its holes. */
export function getBoundaryPolygons(boundary: Project['boundary']): LatLng[][][] {
  const polygons = boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates;
  return polygons.map((rings) =>
    rings.map((ring) => ring.map(([lng = 0, lat = 0]) => ({ lat, lng }))),
  );
}
