import {LABEL_GAP, LABEL_HEIGHT, PIN_DIAMETER} from '@/constants/map';

import {type Point, getWorldSize, getZoom} from './mercator';
import type {Rect} from './rect';

export const LABEL_SIDES = ['bottom', 'top', 'right', 'left'] as const;
export type LabelSide = (typeof LABEL_SIDES)[number];

export interface PinLabel {
  side: LabelSide;
  /** From this zoom up, the label covers no pin and no other label. */
  minZoom: number;
}

/** The city's true world point, and how far its pin is moved to clear other pins. */
export interface PinPlacement extends Point {
  /** In dp, for each layout level. The offset is zero beyond the end of the arrays. */
  offsetsX: number[];
  offsetsY: number[];
}

/** The zoom of layout level 0. Below it, that layout shrinks as a whole, which adds no overlap. */
export const FIRST_LEVEL_ZOOM = 1;
export const LEVELS_PER_ZOOM = 8;

const FIRST_LEVEL_DIAMETER = 20.5;
const DIAMETER_GROWTH_PER_ZOOM = 6;
/** With these, the estimated width of a name exceeds its drawn width, in dp. */
const LABEL_BASE_WIDTH = 10;
const LABEL_CHARACTER_WIDTH = 6.4;

function getShrinkFactor(worldSize: number): number {
  'worklet';
  return Math.min(worldSize / getWorldSize(FIRST_LEVEL_ZOOM), 1);
}

function getZoomAboveFirstLevel(worldSize: number): number {
  'worklet';
  return Math.max(getZoom(worldSize) - FIRST_LEVEL_ZOOM, 0);
}

function interpolateOffset(offsets: number[], level: number): number {
  'worklet';
  const index = Math.floor(level);
  const lower = offsets[index] ?? 0;
  const upper = offsets[index + 1] ?? 0;
  return lower + (upper - lower) * (level - index);
}

export function getPinDiameter(worldSize: number): number {
  'worklet';
  const growth = getZoomAboveFirstLevel(worldSize) * DIAMETER_GROWTH_PER_ZOOM;
  return (
    Math.min(FIRST_LEVEL_DIAMETER + growth, PIN_DIAMETER) *
    getShrinkFactor(worldSize)
  );
}

/** In dp from the world's top left corner. */
export function getPinCenter(pin: PinPlacement, worldSize: number): Point {
  'worklet';
  const level = getZoomAboveFirstLevel(worldSize) * LEVELS_PER_ZOOM;
  const shrinkFactor = getShrinkFactor(worldSize);
  return {
    x:
      pin.x * worldSize + interpolateOffset(pin.offsetsX, level) * shrinkFactor,
    y:
      pin.y * worldSize + interpolateOffset(pin.offsetsY, level) * shrinkFactor,
  };
}

/** In dp from the centre of a full-size pin. */
export function getLabelRect(text: string, side: LabelSide): Rect {
  const width = LABEL_BASE_WIDTH + text.length * LABEL_CHARACTER_WIDTH;
  const height = LABEL_HEIGHT;
  const distance = PIN_DIAMETER / 2 + LABEL_GAP;
  const corners = {
    bottom: {left: -width / 2, top: distance},
    top: {left: -width / 2, top: -distance - height},
    right: {left: distance, top: -height / 2},
    left: {left: -distance - width, top: -height / 2},
  };
  return {...corners[side], width, height};
}
