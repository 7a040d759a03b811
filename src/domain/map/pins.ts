import { sortBy } from '../collections';
import { STATUS_SEVERITY } from '../tagStatus';
import type { Point } from './ground';
import type { Tower } from './scene';

/** The point is the tip of the pin, at the top of `tower`. */
export interface Pin extends Point {
  /** In a cluster, the tower with the worst status. */
  tower: Tower;
  count: number;
  /** The towers that the pin stands for, left in their groups so that a frame copies none. */
  groups: Tower[][];
}

/** The space that one pin needs on the screen. */
export const PIN_SIZE = { width: 64, height: 30 };
/** Clusters are further apart than single pins, so that a dense site stays readable. */
const CLUSTER_SIZE = { width: 76, height: 56 };

function isCovered(pin: Pin, by: Pin): boolean {
  const { width, height } = pin.count > 1 || by.count > 2 ? CLUSTER_SIZE : PIN_SIZE;
  return Math.abs(pin.x - by.x) < width && Math.abs(pin.y - by.y) < height;
}

/** Merges each pin into an overlapping one of equal or worse status. Returns them far to near. */
export function clusterPins(pins: Pin[]): Pin[] {
  const clusters: Pin[] = [];
  for (const pin of sortBy(pins, ({ tower }) => STATUS_SEVERITY[tower.status], 'descending')) {
    const cluster = clusters.find((other) => isCovered(pin, other));
    if (cluster) {
      cluster.count += pin.count;
      cluster.groups.push(...pin.groups);
    } else {
      clusters.push({ ...pin, groups: [...pin.groups] });
    }
  }
  return sortBy(clusters, (cluster) => cluster.y);
}
