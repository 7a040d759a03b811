import { isInsideBoundary } from '@/domain/boundary';
import type { Project } from '@/types/api';

function createRing(west: number, south: number, east: number, north: number): number[][] {
  const corner = [west, south];
  return [corner, [east, south], [east, north], [west, north], corner];
}

const SITE_RING = createRing(153.145, -27.405, 153.155, -27.395);
const SQUARE: Project['boundary'] = { type: 'Polygon', coordinates: [SITE_RING] };
const WITH_HOLE: Project['boundary'] = {
  type: 'Polygon',
  coordinates: [SITE_RING, createRing(153.148, -27.402, 153.152, -27.398)],
};
const TWO_AREAS: Project['boundary'] = {
  type: 'MultiPolygon',
  coordinates: [[SITE_RING], [createRing(153.17, -27.41, 153.18, -27.4)]],
};

test.each([
  ['the centre', true, SQUARE, -27.4, 153.15],
  ['49 m east', true, SQUARE, -27.4, 153.1555],
  ['51 m east', false, SQUARE, -27.4, 153.15552],
  ['49 m north', true, SQUARE, -27.39456, 153.15],
  ['51 m north', false, SQUARE, -27.39454, 153.15],
  ['the centre of a hole', false, WITH_HOLE, -27.4, 153.15],
  ['30 m into a hole', true, WITH_HOLE, -27.4, 153.1483],
  ['a second polygon', true, TWO_AREAS, -27.405, 153.175],
  ['between two polygons', false, TWO_AREAS, -27.403, 153.162],
])('isInsideBoundary for %s is %s', (_, expected, boundary, lat, lng) => {
  expect(isInsideBoundary(boundary, { lat, lng })).toBe(expected);
});
