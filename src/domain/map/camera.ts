/** An orthographic camera, shared by the 2D plan (no tilt) and the 3D map. */
import { clampValue, getBounds, getCenter, type Bounds, type Point } from './ground';

export interface Camera {
  /** The ground point at the centre of the viewport. */
  center: Point;
  /** Pixels per metre. */
  scale: number;
  /** The compass direction of the top of the screen, in radians clockwise from north. */
  bearing: number;
  /** Radians from looking straight down. */
  tilt: number;
}

export type Orientation = Pick<Camera, 'bearing' | 'tilt'>;

export interface Viewport {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Projection {
  /** The screen offsets of one metre to the east and to the north, and of one metre of height. */
  east: Point;
  north: Point;
  rise: number;
  toScreen(groundPoint: Point): Point;
  toGround(screenPoint: Point): Point;
}

const MIN_SCALE = 0.02;
export const MAX_SCALE = 20;

export function createProjection(camera: Camera, { width, height }: Viewport): Projection {
  const { center, scale, bearing, tilt } = camera;
  const cos = Math.cos(bearing);
  const sin = Math.sin(bearing);
  const depthScale = scale * Math.cos(tilt);
  const east = { x: cos * scale, y: -sin * depthScale };
  const north = { x: -sin * scale, y: -cos * depthScale };
  return {
    east,
    north,
    rise: scale * Math.sin(tilt),
    toScreen({ x, y }) {
      const eastM = x - center.x;
      const northM = y - center.y;
      return {
        x: width / 2 + eastM * east.x + northM * north.x,
        y: height / 2 + eastM * east.y + northM * north.y,
      };
    },
    toGround({ x, y }) {
      const rightM = (x - width / 2) / scale;
      const forwardM = (height / 2 - y) / depthScale;
      return {
        x: center.x + rightM * cos + forwardM * sin,
        y: center.y - rightM * sin + forwardM * cos,
      };
    },
  };
}

const POINT_VIEWPORT: Viewport = { width: 0, height: 0 };

/** Moves the ground by `offset` pixels on the screen. */
export function panCamera(camera: Camera, offset: Point): Camera {
  const center = createProjection(camera, POINT_VIEWPORT).toGround({ x: -offset.x, y: -offset.y });
  return { ...camera, center };
}

/** Keeps the ground at `focus`, in pixels from the centre of the viewport, in its position. */
export function zoomCamera(camera: Camera, factor: number, focus: Point = { x: 0, y: 0 }): Camera {
  const scale = clampValue(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  const focused = panCamera(camera, { x: -focus.x, y: -focus.y });
  return panCamera({ ...focused, scale }, focus);
}

/** Turns the ground clockwise on the screen by `angle` radians. */
export function rotateCamera(camera: Camera, angle: number): Camera {
  return { ...camera, bearing: camera.bearing - angle };
}

/** Keeps the centre inside `bounds`, so that the site cannot be lost off the screen. */
export function constrainCamera(camera: Camera, bounds: Bounds): Camera {
  const x = clampValue(camera.center.x, bounds.minX, bounds.maxX);
  const y = clampValue(camera.center.y, bounds.minY, bounds.maxY);
  return { ...camera, center: { x, y } };
}

/** Returns the closest camera that shows all of `points` inside the viewport's insets. */
export function fitCamera(
  points: Point[],
  orientation: Orientation,
  viewport: Viewport,
  insets: Insets,
): Camera {
  const { bearing, tilt } = orientation;
  const unitCamera = { bearing, tilt, center: { x: 0, y: 0 }, scale: 1 };
  const { toScreen, toGround } = createProjection(unitCamera, POINT_VIEWPORT);
  const bounds = getBounds(points.map(toScreen), 1);
  const fittedScale = Math.min(
    (viewport.width - insets.left - insets.right) / (bounds.maxX - bounds.minX),
    (viewport.height - insets.top - insets.bottom) / (bounds.maxY - bounds.minY),
  );
  const scale = clampValue(fittedScale, MIN_SCALE, MAX_SCALE);
  return panCamera(
    { bearing, tilt, scale, center: toGround(getCenter(bounds)) },
    { x: (insets.left - insets.right) / 2, y: (insets.top - insets.bottom) / 2 },
  );
}

/** Returns the ground rectangle around the viewport, grown by `marginPx` on each side. */
export function getVisibleBounds(projection: Projection, viewport: Viewport, marginPx = 0): Bounds {
  const right = viewport.width + marginPx;
  const bottom = viewport.height + marginPx;
  const corners = [
    { x: -marginPx, y: -marginPx },
    { x: right, y: -marginPx },
    { x: right, y: bottom },
    { x: -marginPx, y: bottom },
  ];
  return getBounds(corners.map(projection.toGround));
}
