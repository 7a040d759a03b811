/** SVG path data for framed towers. Repeated shapes are relative, so each is formatted once. */
import { getStatusColour } from '../tagStatus';
import type { Projection } from './camera';
import { clampValue, type Point } from './ground';
import type { Tower } from './scene';
import { formatPoint } from './svgPath';

/** One merged path for each paint, in drawing order. */
export interface TowerPaths {
  shadows: string;
  backFrames: string;
  lowerDecks: string;
  topDecks: string;
  /** Marks towers that must not be used, even those whose pin is merged into a cluster. */
  unsafeTopDecks: string;
  braces: string;
  frontFrames: string;
}

export interface PlacedTower {
  tower: Tower;
  /** The centre of its footprint, on the screen. */
  base: Point;
}

/** `framed` has every lift, bay and brace; `outline` has corner standards and the top deck. */
export type DetailLevel = 'framed' | 'outline';

export const GUARDRAIL_HEIGHT_M = 1;
const LIFT_HEIGHT_M = 2;
const BAY_LENGTH_M = 2.5;
const MAX_LIFT_COUNT = 12;
const MAX_BAY_COUNT = 6;
const SHADOW_OFFSET = { x: 0.5, y: 0.35 };

/** Returns `lengthM` along `axis`, in the direction that points down the screen, at the viewer. */
function getEdge(axis: Point, lengthM: number): Point {
  const factor = axis.y < 0 ? -lengthM : lengthM;
  return { x: axis.x * factor, y: axis.y * factor };
}

function countBays(lengthM: number): number {
  return clampValue(Math.round(lengthM / BAY_LENGTH_M), 1, MAX_BAY_COUNT);
}

function drawStandards(start: Point, edge: Point, bayCount: number, heightPx: number): string {
  const upright = `v${-Math.round(heightPx * 10) / 10}`;
  let path = '';
  for (let bay = 0; bay < bayCount; bay++) {
    const fraction = bay / bayCount;
    path += `M${formatPoint(start.x + edge.x * fraction, start.y + edge.y * fraction)}${upright}`;
  }
  return path;
}

/** A zigzag up the first bay of the face that runs from `start` along `edge`. */
function drawBraces(start: Point, bay: Point, liftCount: number, liftPx: number): string {
  const outward = `l${formatPoint(bay.x, bay.y - liftPx)}`;
  const inward = `l${formatPoint(-bay.x, -bay.y - liftPx)}`;
  let path = `M${formatPoint(start.x, start.y)}`;
  for (let lift = 0; lift < liftCount; lift++) path += lift % 2 === 0 ? outward : inward;
  return path;
}

function appendTower(
  paths: TowerPaths,
  { tower, base }: PlacedTower,
  { east, north, rise }: Projection,
  detailLevel: DetailLevel,
): void {
  const isFramed = detailLevel === 'framed';
  const long = getEdge(east, tower.lengthM);
  const short = getEdge(north, tower.widthM);
  // The four corners of the footprint, in order around it.
  const far = { x: base.x - (long.x + short.x) / 2, y: base.y - (long.y + short.y) / 2 };
  const longEnd = { x: far.x + long.x, y: far.y + long.y };
  const near = { x: longEnd.x + short.x, y: longEnd.y + short.y };
  const shortEnd = { x: far.x + short.x, y: far.y + short.y };
  const longBack = { x: -long.x, y: -long.y };
  const shortBack = { x: -short.x, y: -short.y };

  const alongShort = `l${formatPoint(short.x, short.y)}`;
  const alongLongBack = `l${formatPoint(longBack.x, longBack.y)}`;
  const frontLedgers = alongShort + alongLongBack;
  const backLedgers = alongLongBack + alongShort;
  const deck = `${frontLedgers}l${formatPoint(shortBack.x, shortBack.y)}z`;
  const moveToHeight = (heightPx: number): string =>
    `M${formatPoint(longEnd.x, longEnd.y - heightPx)}`;

  const deckPx = tower.heightM * rise;
  const topPx = deckPx + GUARDRAIL_HEIGHT_M * rise;
  const liftCount = isFramed
    ? clampValue(Math.round(tower.heightM / LIFT_HEIGHT_M), 1, MAX_LIFT_COUNT)
    : 1;
  const liftPx = deckPx / liftCount;
  for (let lift = 1; lift <= liftCount; lift++) {
    const move = moveToHeight(lift * liftPx);
    paths.backFrames += move + backLedgers;
    paths.frontFrames += move + frontLedgers;
    if (lift < liftCount) paths.lowerDecks += move + deck;
  }
  const isUnsafe = getStatusColour(tower.status) === 'red';
  paths[isUnsafe ? 'unsafeTopDecks' : 'topDecks'] += moveToHeight(deckPx) + deck;

  const longBayCount = isFramed ? countBays(tower.lengthM) : 1;
  const shortBayCount = isFramed ? countBays(tower.widthM) : 1;
  paths.backFrames += drawStandards(far, long, longBayCount, topPx);
  paths.frontFrames +=
    drawStandards(longEnd, short, shortBayCount, topPx) +
    drawStandards(near, longBack, longBayCount, topPx) +
    drawStandards(shortEnd, shortBack, 1, topPx);
  if (!isFramed) return;

  const shadowX = longEnd.x + SHADOW_OFFSET.x * rise;
  paths.shadows += `M${formatPoint(shadowX, longEnd.y + SHADOW_OFFSET.y * rise)}${deck}`;
  paths.backFrames += moveToHeight(topPx) + backLedgers;
  paths.frontFrames += moveToHeight(topPx) + frontLedgers;
  const longBay = { x: long.x / longBayCount, y: long.y / longBayCount };
  const shortBay = { x: short.x / shortBayCount, y: short.y / shortBayCount };
  paths.braces +=
    drawBraces(shortEnd, longBay, liftCount, liftPx) +
    drawBraces(longEnd, shortBay, liftCount, liftPx);
}

/** `projection` sets the towers' size and orientation; each `base` sets a position. */
export function createTowerPaths(
  towers: PlacedTower[],
  projection: Projection,
  detailLevel: DetailLevel,
): TowerPaths {
  const paths: TowerPaths = {
    shadows: '',
    backFrames: '',
    lowerDecks: '',
    topDecks: '',
    unsafeTopDecks: '',
    braces: '',
    frontFrames: '',
  };
  for (const tower of towers) appendTower(paths, tower, projection, detailLevel);
  return paths;
}
