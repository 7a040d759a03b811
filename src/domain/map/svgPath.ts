import type { Point } from './ground';

/** Rounds to a tenth of a pixel, which keeps path data short. */
export function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function createPolygonPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => formatPoint(x, y)).join('L')}Z`;
}

export function createLinePath(from: Point, to: Point): string {
  return `M${formatPoint(from.x, from.y)}L${formatPoint(to.x, to.y)}`;
}
