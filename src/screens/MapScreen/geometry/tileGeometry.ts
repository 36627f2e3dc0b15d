import type {TileCamera, TileMarker} from '@/services/TileMap';

import {
  type Camera,
  type Viewport,
  convertToWorldPoint,
  getViewportCenter,
} from './camera';
import {getZoom, unprojectPoint} from './mercator';
import {getPinCenter} from './pinGeometry';
import {PINS} from './pins';

export function convertToTileCamera(
  camera: Camera,
  viewport: Viewport,
): TileCamera {
  return {
    ...unprojectPoint(convertToWorldPoint(camera, getViewportCenter(viewport))),
    zoom: getZoom(camera.worldSize),
  };
}

/** Moves crowded markers apart as the bundled map does at `worldSize`. The rest keep their exact coordinates. */
export function createTileMarkers(worldSize: number): TileMarker[] {
  return PINS.map(({city, placement}) => {
    const {x, y} = getPinCenter(placement, worldSize);
    const isMoved =
      x !== placement.x * worldSize || y !== placement.y * worldSize;
    const {lat, lon} = isMoved
      ? unprojectPoint({x: x / worldSize, y: y / worldSize})
      : city;
    return {city, lat, lon};
  });
}
