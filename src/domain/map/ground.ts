/** Flat site coordinates: metres east (x) and north (y) of an origin. */
import type { Project } from '@/types/api';

import { groupBy, sortBy } from '../collections';
import { getBoundaryPolygons, getDistanceM, type LatLng } from '../geo';

export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface Ground {
  /** Every ring of the boundary, holes included. */
  rings: Point[][];
  toPoint(position: LatLng): Point;
  toLatLng(point: Point): LatLng;
}

/** The rectangle around the scaffolds that share an area name. */
export interface SiteArea {
  name: string;
  bounds: Bounds;
  scaffoldCount: number;
}

const SAMPLE_DEGREES = 0.001;
const AREA_MARGIN_M = 16;
const MAX_AREA_COUNT = 24;

/** Uses an equirectangular projection, whose error is negligible across one site. */
export function createGround(boundary: Project['boundary']): Ground {
  const rings = getBoundaryPolygons(boundary).flat();
  const origin = rings[0]?.[0] ?? { lat: 0, lng: 0 };
  const metresPerDegreeLat =
    getDistanceM(origin, { ...origin, lat: origin.lat + SAMPLE_DEGREES }) / SAMPLE_DEGREES;
  const metresPerDegreeLng =
    getDistanceM(origin, { ...origin, lng: origin.lng + SAMPLE_DEGREES }) / SAMPLE_DEGREES;
  const toPoint = ({ lat, lng }: LatLng): Point => ({
    x: (lng - origin.lng) * metresPerDegreeLng,
    y: (lat - origin.lat) * metresPerDegreeLat,
  });
  return {
    rings: rings.map((ring) => ring.map(toPoint)),
    toPoint,
    toLatLng: ({ x, y }) => ({
      lat: origin.lat + y / metresPerDegreeLat,
      lng: origin.lng + x / metresPerDegreeLng,
    }),
  };
}

export function getBounds(points: Point[], margin = 0): Bounds {
  let { x: minX, y: minY } = points[0] ?? { x: 0, y: 0 };
  let maxX = minX;
  let maxY = minY;
  for (const { x, y } of points) {
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function getCenter({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

export function getCorners({ minX, minY, maxX, maxY }: Bounds): Point[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

/** Whether the rectangles overlap or are within `margin` of each other. */
export function hasOverlap(a: Bounds, b: Bounds, margin = 0): boolean {
  return (
    a.minX < b.maxX + margin &&
    b.minX < a.maxX + margin &&
    a.minY < b.maxY + margin &&
    b.minY < a.maxY + margin
  );
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the areas with the most scaffolds, largest first. */
export function listSiteAreas(scaffolds: (Point & { area: string })[]): SiteArea[] {
  const groups = groupBy(scaffolds, (scaffold) => scaffold.area);
  return sortBy(groups, ([, members]) => members.length, 'descending')
    .slice(0, MAX_AREA_COUNT)
    .map(([name, members]) => ({
      name,
      bounds: getBounds(members, AREA_MARGIN_M),
      scaffoldCount: members.length,
    }));
}
