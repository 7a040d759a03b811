import { sumBy } from '@/domain/collections';
import type { Camera } from '@/domain/map/camera';
import { createFeaturedScene, MAX_FEATURED_COUNT } from '@/domain/map/featuredScene';
import {
  createScene,
  getOpeningCamera,
  getOverviewCamera,
  SCENE_ORIENTATION,
} from '@/domain/map/scene';
import { computeSceneFrame, getTowerScale, MAX_TOWER_COUNT } from '@/domain/map/sceneFrame';

import { createGridPlans, createTowers, GROUND, VIEWPORT, type TowerPlan } from './towers';

const CLOSE_CAMERA: Camera = { center: { x: 0, y: 0 }, scale: 8, bearing: 0, tilt: 1 };
const HOME_VIEWPORT = { width: 390, height: 275 };

function computeCloseFrame(plans: TowerPlan[]) {
  return computeSceneFrame(createScene(createTowers(plans), GROUND.rings), CLOSE_CAMERA, VIEWPORT);
}

function computeOverviewFrame(plans: TowerPlan[]) {
  const scene = createScene(createTowers(plans), GROUND.rings);
  return computeSceneFrame(scene, getOverviewCamera(scene, SCENE_ORIENTATION, VIEWPORT), VIEWPORT);
}

test('a pin rises with the height of its tower', () => {
  const { pins } = computeCloseFrame([
    { x: -10, y: 0, heightM: 14 },
    { x: 10, y: 0, heightM: 4 },
  ]);

  expect(pins[1].y - pins[0].y).toBeCloseTo(10 * CLOSE_CAMERA.scale * Math.sin(CLOSE_CAMERA.tilt));
});

test('a close camera draws towers to scale', () => {
  expect(getTowerScale(CLOSE_CAMERA.scale)).toBe(CLOSE_CAMERA.scale);
});

test('a far tower is drawn before a near one', () => {
  const { layers } = computeCloseFrame([
    { x: 0, y: -10, status: 'red' },
    { x: 0, y: 10 },
  ]);

  expect(layers.map((layer) => layer.unsafeTopDecks !== '')).toEqual([false, true]);
});

test('a tower outside the viewport is culled', () => {
  expect(
    computeCloseFrame([
      { x: 0, y: 0 },
      { x: 200, y: 0 },
    ]).layers,
  ).toHaveLength(1);
});

test('a tall tower that stands below the viewport is drawn', () => {
  expect(computeCloseFrame([{ x: 0, y: -100, heightM: 40 }]).layers).toHaveLength(1);
});

test.each(['yellow', 'untagged', 'expired', 'red'] as const)(
  'a cluster of a green and a %s scaffold shows the worse status',
  (status) => {
    const { pins } = computeCloseFrame([
      { x: 0, y: 0 },
      { x: 1, y: 0, status },
    ]);

    expect(pins).toMatchObject([{ count: 2, tower: { status } }]);
  },
);

test('scaffolds at one position share a pin', () => {
  const { pins } = computeCloseFrame([
    { x: 0, y: 0 },
    { x: 0, y: 0 },
  ]);

  expect(pins[0].groups.flat()).toHaveLength(2);
});

test('a selected green scaffold does not absorb the pin of a red neighbour', () => {
  const towers = createTowers([
    { x: 0, y: 0 },
    { x: 1, y: 0, status: 'red' },
  ]);
  const scene = createScene(towers, GROUND.rings);

  const { pins } = computeSceneFrame(scene, CLOSE_CAMERA, VIEWPORT, { selectedTower: towers[1] });

  expect(pins.map((pin) => pin.tower.status)).toEqual(['red', 'green']);
});

test('the map opens with a pin on the worst scaffold', () => {
  const towers = createTowers([...createGridPlans(100), { x: 300, y: 300, status: 'red' }]);
  const scene = createScene(towers, GROUND.rings);

  const { pins } = computeSceneFrame(scene, getOpeningCamera(scene, VIEWPORT), VIEWPORT);

  expect(pins.map((pin) => pin.tower.status)).toContain('red');
});

describe('an overview of 5,000 scaffolds', () => {
  const plans: TowerPlan[] = [...createGridPlans(4999), { x: 401, y: 401, status: 'red' }];
  const { pins, layers, detailLevel } = computeOverviewFrame(plans);

  test('counts each scaffold in one pin', () => {
    expect(sumBy(pins, (pin) => pin.count)).toBe(5000);
  });

  test('shows its one red scaffold', () => {
    expect(pins.filter((pin) => pin.tower.status === 'red')).toHaveLength(1);
  });

  test('draws at most MAX_TOWER_COUNT towers', () => {
    const decks = layers.map((layer) => layer.topDecks + layer.unsafeTopDecks).join('');

    expect(decks.match(/M/g)!.length).toBeLessThanOrEqual(MAX_TOWER_COUNT);
  });

  test('draws outlines', () => {
    expect(detailLevel).toBe('outline');
  });
});

describe("Home's scene", () => {
  const towers = createTowers([...createGridPlans(900), { x: 100, y: 100, status: 'expired' }]);
  const { scene, camera, towerScale } = createFeaturedScene(towers, HOME_VIEWPORT);

  test('leads with the worst scaffold', () => {
    expect(scene.index.items[0].status).toBe('expired');
  });

  test('gives each of its towers a pin', () => {
    const { pins } = computeSceneFrame(scene, camera, HOME_VIEWPORT, { towerScale });

    expect(pins).toHaveLength(MAX_FEATURED_COUNT);
  });
});
