import {WEST_EDGE_LON} from '@/constants/map';
import type {Coordinates} from '@/utils/distance';

/** A world point runs from 0 to 1, west to east and north to south. A screen point is in dp. */
export interface Point {
  x: number;
  y: number;
}

const ZOOM_0_WORLD_SIZE = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator. */
export function projectCoordinates({lat, lon}: Coordinates): Point {
  return {
    x: ((lon - WEST_EDGE_LON + 360) % 360) / 360,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPoint({x, y}: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: ((x * 360 + WEST_EDGE_LON + 180) % 360) - 180,
  };
}

/** The width of the whole world at `zoom`, in dp. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return ZOOM_0_WORLD_SIZE * 2 ** zoom;
}

export function getZoom(worldSize: number): number {
  'worklet';
  return Math.log2(worldSize / ZOOM_0_WORLD_SIZE);
}
