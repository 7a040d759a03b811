import {
  constrainCamera,
  createProjection,
  fitCamera,
  MAX_SCALE,
  panCamera,
  rotateCamera,
  zoomCamera,
  type Camera,
} from '@/domain/map/camera';
import { getBounds, getCorners, type Point } from '@/domain/map/ground';

import { VIEWPORT } from './towers';

const PLAN: Camera = { center: { x: 0, y: 0 }, scale: 2, bearing: 0, tilt: 0 };
const TILTED: Camera = { center: { x: 40, y: -10 }, scale: 3, bearing: -0.6, tilt: 1 };

function projectPoint(camera: Camera, point: Point) {
  return createProjection(camera, VIEWPORT).toScreen(point);
}

function matchPoint({ x, y }: Point) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

test('the plan has north up and east to the right', () => {
  expect(projectPoint(PLAN, { x: 10, y: 20 })).toEqual(matchPoint({ x: 215, y: 260 }));
});

test('toGround is the inverse of toScreen', () => {
  const { toScreen, toGround } = createProjection(TILTED, VIEWPORT);

  expect(toGround(toScreen({ x: 7, y: 90 }))).toEqual(matchPoint({ x: 7, y: 90 }));
});

test('a pan moves the ground by its offset', () => {
  const camera = panCamera(TILTED, { x: 30, y: -20 });

  expect(projectPoint(camera, TILTED.center)).toEqual(matchPoint({ x: 225, y: 280 }));
});

test('a zoom keeps the ground at its focus in position', () => {
  const focus = createProjection(TILTED, VIEWPORT).toGround({ x: 245, y: 380 });

  const camera = zoomCamera(TILTED, 2, { x: 50, y: 80 });

  expect(projectPoint(camera, focus)).toEqual(matchPoint({ x: 245, y: 380 }));
});

test('a zoom stops at MAX_SCALE', () => {
  expect(zoomCamera(PLAN, 1000).scale).toBe(MAX_SCALE);
});

test('a clockwise quarter turn puts north at the right', () => {
  const camera = rotateCamera(PLAN, Math.PI / 2);

  expect(projectPoint(camera, { x: 0, y: 10 })).toEqual(matchPoint({ x: 215, y: 300 }));
});

test('the centre is constrained to the bounds', () => {
  const camera = constrainCamera(TILTED, { minX: 0, minY: 0, maxX: 20, maxY: 20 });

  expect(camera.center).toEqual({ x: 20, y: 0 });
});

test('a fitted camera spans the width between the insets', () => {
  const corners = getCorners({ minX: 0, minY: 0, maxX: 800, maxY: 300 });

  const camera = fitCamera(corners, TILTED, VIEWPORT, { top: 0, right: 60, bottom: 0, left: 10 });

  const bounds = getBounds(corners.map((corner) => projectPoint(camera, corner)));
  expect(bounds).toMatchObject({ minX: expect.closeTo(10, 0), maxX: expect.closeTo(330, 0) });
});
