import {MAX_ZOOM, PIN_DIAMETER} from '@/constants/map';
import type {City} from '@/models/city';
import {
  getWorldSize,
  projectCoordinates,
} from '@/screens/MapScreen/geometry/mercator';
import {
  LABEL_SIDES,
  type LabelSide,
  type PinLabel,
  getLabelRect,
  getPinCenter,
  getPinDiameter,
} from '@/screens/MapScreen/geometry/pinGeometry';
import type {Pin, PinLayout} from '@/screens/MapScreen/geometry/pins';
import {type Rect, hasOverlap} from '@/screens/MapScreen/geometry/rect';

import {placePins} from './pinOffsets';

/** Below it, a label would be scaled too small to read. */
const MIN_LABEL_ZOOM = 1.75;
const ZOOM_STEP = 1 / 16;
/** A later side of `LABEL_SIDES` is chosen only if the label appears this much sooner there. */
const SIDE_PREFERENCE_ZOOM = 0.6;
const PIN_RECT = {
  left: -PIN_DIAMETER / 2,
  top: -PIN_DIAMETER / 2,
  width: PIN_DIAMETER,
  height: PIN_DIAMETER,
};

/** Moves and scales `rect`, which is relative to the centre of `pin`, as the pin is at `zoom`. */
function transformRect(rect: Rect, pin: Pin, zoom: number): Rect {
  const worldSize = getWorldSize(zoom);
  const center = getPinCenter(pin.placement, worldSize);
  const scale = getPinDiameter(worldSize) / PIN_DIAMETER;
  return {
    left: center.x + rect.left * scale,
    top: center.y + rect.top * scale,
    width: rect.width * scale,
    height: rect.height * scale,
  };
}

function getOccupiedRects(pin: Pin, zoom: number): Rect[] {
  const {city, label} = pin;
  const rects =
    label && zoom >= label.minZoom
      ? [PIN_RECT, getLabelRect(city.name, label.side)]
      : [PIN_RECT];
  return rects.map(rect => transformRect(rect, pin, zoom));
}

/** Exceeds `MAX_ZOOM` if the label never fits on `side`. */
function findMinLabelZoom(pin: Pin, side: LabelSide, pins: Pin[]): number {
  for (let zoom = MAX_ZOOM; zoom >= MIN_LABEL_ZOOM; zoom -= ZOOM_STEP) {
    const labelRect = transformRect(
      getLabelRect(pin.city.name, side),
      pin,
      zoom,
    );
    const occupiedRects = pins.flatMap(other => getOccupiedRects(other, zoom));
    if (occupiedRects.some(rect => hasOverlap(rect, labelRect))) {
      return zoom + ZOOM_STEP;
    }
  }
  return MIN_LABEL_ZOOM;
}

function placeLabel(pin: Pin, pins: Pin[]): PinLabel | null {
  const label = LABEL_SIDES.map(side => ({
    side,
    minZoom: findMinLabelZoom(pin, side, pins),
  })).reduce((best, next) =>
    next.minZoom < best.minZoom - SIDE_PREFERENCE_ZOOM ||
    best.minZoom > MAX_ZOOM
      ? next
      : best,
  );
  return label.minZoom <= MAX_ZOOM ? label : null;
}

export function buildPinLayout(cities: City[]): PinLayout {
  const placements = placePins(cities.map(projectCoordinates));
  const pins: Pin[] = cities.map((city, index) => ({
    city,
    placement: placements[index]!,
    label: null,
  }));

  const pinsByPopulation = pins.toSorted(
    (first, second) => second.city.population - first.city.population,
  );
  for (const pin of pinsByPopulation) {
    pin.label = placeLabel(pin, pins);
  }

  return Object.fromEntries(pins.map(({city, ...layout}) => [city.id, layout]));
}
