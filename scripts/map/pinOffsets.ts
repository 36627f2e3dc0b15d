import {forceCollide, forceSimulation, forceX, forceY} from 'd3-force';

import {MAX_ZOOM} from '@/constants/map';
import {type Point, getWorldSize} from '@/screens/MapScreen/geometry/mercator';
import {
  FIRST_LEVEL_ZOOM,
  LEVELS_PER_ZOOM,
  type PinPlacement,
  getPinDiameter,
} from '@/screens/MapScreen/geometry/pinGeometry';

/** In dp. It also absorbs the error of interpolating between two levels. */
const PIN_GAP = 1.5;
const STEPS_PER_LEVEL = 2;
const TICKS_PER_STEP = 30;
/** A stronger pull makes crowded pins swap places, and overlap between two levels. */
const ANCHOR_STRENGTH = 0.01;
const ALPHA_DECAY = 0.16;
const COLLISION_ITERATIONS = 6;

/** Starts from `offsets`, and returns the offsets at which no two pins overlap at `zoom`. */
function separatePins(
  points: Point[],
  offsets: Point[],
  zoom: number,
): Point[] {
  const worldSize = getWorldSize(zoom);
  const nodes = points.map((point, index) => {
    const anchor = {x: point.x * worldSize, y: point.y * worldSize};
    const offset = offsets[index]!;
    return {anchor, x: anchor.x + offset.x, y: anchor.y + offset.y};
  });
  type PinNode = (typeof nodes)[number];
  const radius = (getPinDiameter(worldSize) + PIN_GAP) / 2;

  forceSimulation(nodes)
    .alphaDecay(ALPHA_DECAY)
    .force(
      'x',
      forceX<PinNode>(node => node.anchor.x).strength(ANCHOR_STRENGTH),
    )
    .force(
      'y',
      forceY<PinNode>(node => node.anchor.y).strength(ANCHOR_STRENGTH),
    )
    .force('collide', forceCollide(radius).iterations(COLLISION_ITERATIONS))
    .stop()
    .tick(TICKS_PER_STEP);

  return nodes.map(({anchor, x, y}) => ({x: x - anchor.x, y: y - anchor.y}));
}

/** Rounds to 0.1 dp and drops trailing zeros. */
function compactOffsets(offsets: number[]): number[] {
  const rounded = offsets.map(offset => Math.round(offset * 10) / 10);
  return rounded.slice(0, rounded.findLastIndex(offset => offset !== 0) + 1);
}

/** Zooms out in small steps, each starting from the last, so that neighbouring pins keep their order. */
export function placePins(points: Point[]): PinPlacement[] {
  const stepsPerZoom = LEVELS_PER_ZOOM * STEPS_PER_LEVEL;
  const offsetsByLevel: Point[][] = [];
  let offsets = points.map(() => ({x: 0, y: 0}));

  for (
    let step = (MAX_ZOOM - FIRST_LEVEL_ZOOM) * stepsPerZoom;
    step >= 0;
    step--
  ) {
    offsets = separatePins(
      points,
      offsets,
      FIRST_LEVEL_ZOOM + step / stepsPerZoom,
    );
    if (step % STEPS_PER_LEVEL === 0) {
      offsetsByLevel.unshift(offsets);
    }
  }

  return points.map(({x, y}, index) => ({
    x: Number(x.toFixed(6)),
    y: Number(y.toFixed(6)),
    offsetsX: compactOffsets(offsetsByLevel.map(level => level[index]!.x)),
    offsetsY: compactOffsets(offsetsByLevel.map(level => level[index]!.y)),
  }));
}
