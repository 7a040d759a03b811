/** The spatial index that culls and groups scaffolds, so that a frame's cost is bounded. */
import { getBounds, getCenter, type Bounds, type Point } from './ground';

export interface IndexedItem extends Point {
  /** The item's largest dimension, which sets its culling margin. */
  extentM: number;
}

export interface QuadtreeNode<Item> {
  /** Around the centres of `items`. */
  bounds: Bounds;
  maxExtentM: number;
  /** Every item under this node, in the order given to `createQuadtree`. */
  items: Item[];
  children: QuadtreeNode<Item>[];
}

const MIN_NODE_SIZE_M = 0.05;

export function createQuadtree<Item extends IndexedItem>(items: Item[]): QuadtreeNode<Item> {
  const bounds = getBounds(items);
  const sizeM = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  const maxExtentM = items.reduce((max, item) => Math.max(max, item.extentM), 0);
  if (sizeM < MIN_NODE_SIZE_M) return { bounds, maxExtentM, items, children: [] };
  const center = getCenter(bounds);
  const quadrants: Item[][] = [[], [], [], []];
  for (const item of items) {
    quadrants[(item.x < center.x ? 0 : 1) + (item.y < center.y ? 0 : 2)]?.push(item);
  }
  const children = quadrants.filter((quadrant) => quadrant.length > 0).map(createQuadtree);
  return { bounds, maxExtentM, items, children };
}

/** Returns the visible nodes of the deepest level that has at most `maxNodeCount` of them. */
export function queryQuadtree<Item>(
  root: QuadtreeNode<Item>,
  isVisible: (node: QuadtreeNode<Item>) => boolean,
  maxNodeCount: number,
): QuadtreeNode<Item>[] {
  let level = root.items.length > 0 && isVisible(root) ? [root] : [];
  while (level.some((node) => node.children.length > 0)) {
    const nextLevel: QuadtreeNode<Item>[] = [];
    for (const node of level) {
      if (node.children.length === 0) nextLevel.push(node);
      for (const child of node.children) if (isVisible(child)) nextLevel.push(child);
      if (nextLevel.length > maxNodeCount) return level;
    }
    level = nextLevel;
  }
  return level;
}
