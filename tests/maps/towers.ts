import { createGround } from '@/domain/map/ground';
import { listTowers, type Tower } from '@/domain/map/scene';
import type { ScaffoldStatus } from '@/domain/tagStatus';

import { FAKE_PROJECT } from '../../dev/fakes/fakeAccounts';
import { createScaffold } from '../support/records';

export const GROUND = createGround(FAKE_PROJECT.boundary);
export const VIEWPORT = { width: 390, height: 600 };

export interface TowerPlan {
  x: number;
  y: number;
  status?: ScaffoldStatus;
  heightM?: number;
}

/** Each tower's id is its index in `plans`. */
export function createTowers(plans: TowerPlan[]): Tower[] {
  const scaffolds = plans.map((plan, index) =>
    createScaffold({ id: String(index), heightM: plan.heightM ?? 6, ...GROUND.toLatLng(plan) }),
  );
  return listTowers(scaffolds, GROUND, (id) => plans[Number(id)]?.status ?? 'green');
}

/** A square grid of towers, 12 m apart, that starts at the origin. */
export function createGridPlans(count: number): TowerPlan[] {
  const columnCount = Math.ceil(Math.sqrt(count));
  return Array.from({ length: count }, (_, index) => ({
    x: (index % columnCount) * 12,
    y: Math.floor(index / columnCount) * 12,
  }));
}
