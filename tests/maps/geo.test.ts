import {
  findNearestPoint,
  formatDistance,
  getBoundaryPolygons,
  getCompassDirection,
  getDistanceM,
} from '@/domain/geo';

import { GROUND } from './towers';

const ORIGIN = { lat: -27.4, lng: 153.15 };

test('a thousandth of a degree of latitude is 111 m', () => {
  expect(getDistanceM(ORIGIN, { ...ORIGIN, lat: -27.401 })).toBeCloseTo(111.2, 1);
});

test.each([
  ['north', -27.39, 153.1499],
  ['east', -27.4, 153.16],
  ['south-east', -27.41, 153.16],
  ['north-west', -27.39, 153.14],
])('the compass direction is %s', (expected, lat, lng) => {
  expect(getCompassDirection(ORIGIN, { lat, lng })).toBe(expected);
});

test('the nearest point is found', () => {
  const near = { lat: -27.401, lng: 153.15 };

  expect(findNearestPoint([{ lat: -27.39, lng: 153.15 }, near], ORIGIN)).toBe(near);
});

test.each([
  [43, '45 m'],
  [184, '180 m'],
  [1276, '1,280 m'],
])('a distance of %d m reads %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test('a multi-polygon keeps each polygon with its holes', () => {
  const ring = [[153, -27]];

  const polygons = getBoundaryPolygons({
    type: 'MultiPolygon',
    coordinates: [[ring, ring], [ring]],
  });

  expect(polygons.map((rings) => rings.length)).toEqual([2, 1]);
});

test('ground coordinates preserve distance to within 0.1 m across the site', () => {
  const other = { lat: -27.396, lng: 153.154 };
  const [from, to] = [ORIGIN, other].map(GROUND.toPoint);

  const error = Math.hypot(to.x - from.x, to.y - from.y) - getDistanceM(ORIGIN, other);

  expect(Math.abs(error)).toBeLessThan(0.1);
});
