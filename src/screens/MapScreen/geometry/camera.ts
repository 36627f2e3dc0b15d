import {MAX_ZOOM} from '@/constants/map';

import {type Point, getWorldSize} from './mercator';

/** The size of the world, and the screen position of its top left corner, in dp. */
export type Camera = {worldSize: number; left: number; top: number};

export interface Viewport {
  width: number;
  height: number;
  /** The heights that the banner and the controls cover. */
  padding: {top: number; bottom: number};
}

export interface CameraLimits {
  viewport: Viewport;
  /** The world view, which is the furthest that the map zooms out. */
  worldCamera: Camera;
}

/** How far the centre can move north and south from the world view's, in world units. */
const VERTICAL_RANGE = 0.3;
/** A gesture that ends below this multiple of the world view's size returns to the world view. */
const WORLD_VIEW_SNAP_RATIO = 1.2;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The screen point at the centre of the area that no control covers. */
export function getViewportCenter({width, height, padding}: Viewport): Point {
  'worklet';
  return {x: width / 2, y: (padding.top + height - padding.bottom) / 2};
}

export function convertToWorldPoint(camera: Camera, screenPoint: Point): Point {
  'worklet';
  return {
    x: (screenPoint.x - camera.left) / camera.worldSize,
    y: (screenPoint.y - camera.top) / camera.worldSize,
  };
}

/** The camera that shows `worldPoint` at `screenPoint`. */
export function createCamera(
  worldPoint: Point,
  screenPoint: Point,
  worldSize: number,
): Camera {
  'worklet';
  return {
    worldSize,
    left: screenPoint.x - worldPoint.x * worldSize,
    top: screenPoint.y - worldPoint.y * worldSize,
  };
}

/** Keeps the world's side edges off the screen, and the inhabited latitudes on it. */
function constrainCamera(
  camera: Camera,
  {viewport, worldCamera}: CameraLimits,
): Camera {
  'worklet';
  const {worldSize} = camera;
  const center = getViewportCenter(viewport);
  const centeredTop =
    center.y - convertToWorldPoint(worldCamera, center).y * worldSize;
  const range = VERTICAL_RANGE * (worldSize - worldCamera.worldSize / 2);
  return {
    worldSize,
    left: clamp(camera.left, viewport.width - worldSize, 0),
    top: clamp(camera.top, centeredTop - range, centeredTop + range),
  };
}

export function panCamera(
  camera: Camera,
  distance: Point,
  limits: CameraLimits,
): Camera {
  'worklet';
  return constrainCamera(
    {...camera, left: camera.left + distance.x, top: camera.top + distance.y},
    limits,
  );
}

/** Scales by `factor`, and keeps the world point under `focalPoint` in place. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalPoint: Point,
  limits: CameraLimits,
): Camera {
  'worklet';
  const worldSize = clamp(
    camera.worldSize * factor,
    limits.worldCamera.worldSize,
    getWorldSize(MAX_ZOOM),
  );
  return constrainCamera(
    createCamera(
      convertToWorldPoint(camera, focalPoint),
      focalPoint,
      worldSize,
    ),
    limits,
  );
}

export function isNearWorldView(
  camera: Camera,
  {worldCamera}: CameraLimits,
): boolean {
  'worklet';
  return camera.worldSize < worldCamera.worldSize * WORLD_VIEW_SNAP_RATIO;
}
