import {MAX_ZOOM} from '@/constants/map';
import type {Continent} from '@/models/city';

import {type Camera, type Viewport, clamp, getViewportCenter} from './camera';
import {getWorldSize} from './mercator';
import {getPinCenter, getPinDiameter} from './pinGeometry';
import {PINS, type Pin} from './pins';
import type {Rect} from './rect';

const WORLD_MARGIN = 4;
const CONTINENT_MARGIN = 20;
const BISECTION_STEP_COUNT = 12;

function getPinBounds(pins: Pin[], worldSize: number, margin: number): Rect {
  const centers = pins.map(pin => getPinCenter(pin.placement, worldSize));
  const xs = centers.map(center => center.x);
  const ys = centers.map(center => center.y);
  const outset = getPinDiameter(worldSize) / 2 + margin;
  const left = Math.min(...xs) - outset;
  const top = Math.min(...ys) - outset;
  return {
    left,
    top,
    width: Math.max(...xs) + outset - left,
    height: Math.max(...ys) + outset - top,
  };
}

/** The closest camera that shows `pins`, with `margin` dp around them, clear of the viewport's padding. */
function fitPins(pins: Pin[], viewport: Viewport, margin: number): Camera {
  const {width, height, padding} = viewport;
  const freeHeight = height - padding.top - padding.bottom;

  // The pins' offsets depend on the world size, so the size that fits has no closed form.
  let worldSize = width;
  let excessiveSize = getWorldSize(MAX_ZOOM);
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const size = Math.sqrt(worldSize * excessiveSize);
    const bounds = getPinBounds(pins, size, margin);
    if (bounds.width <= width && bounds.height <= freeHeight) {
      worldSize = size;
    } else {
      excessiveSize = size;
    }
  }

  const bounds = getPinBounds(pins, worldSize, margin);
  const center = getViewportCenter(viewport);
  return {
    worldSize,
    left: clamp(
      center.x - bounds.left - bounds.width / 2,
      width - worldSize,
      0,
    ),
    top: center.y - bounds.top - bounds.height / 2,
  };
}

/** The city strip shows only at the world view, so the viewport's padding does not include `stripHeight`. */
export function fitWorld(viewport: Viewport, stripHeight: number): Camera {
  const {top, bottom} = viewport.padding;
  const padding = {top, bottom: bottom + stripHeight};
  return fitPins(PINS, {...viewport, padding}, WORLD_MARGIN);
}

export function fitContinent(continent: Continent, viewport: Viewport): Camera {
  const pins = PINS.filter(pin => pin.city.continent === continent);
  return fitPins(pins, viewport, CONTINENT_MARGIN);
}
