import pinLayout from '@/assets/map/pinLayout.json';
import {CITIES} from '@/catalog/cities';
import type {City} from '@/models/city';

import type {Point} from './mercator';
import {type PinLabel, type PinPlacement, getPinCenter} from './pinGeometry';

export interface Pin {
  city: City;
  placement: PinPlacement;
  /** Null where the name fits at no zoom. */
  label: PinLabel | null;
}

export type PinLayout = Record<string, Omit<Pin, 'city'>>;

/** Half of the smallest touch target. */
const TAP_RADIUS = 22;

/** `npm run build:map` computes the layout, and a test checks it against the catalog. */
export const PINS: Pin[] = CITIES.flatMap(city => {
  const layout = (pinLayout as PinLayout)[city.id];
  return layout ? {city, ...layout} : [];
});

/** `point` is in dp from the world's top left corner. Returns null if no pin is within `TAP_RADIUS`. */
export function findNearestPin(point: Point, worldSize: number): Pin | null {
  let nearestPin = null;
  let nearestDistance = TAP_RADIUS;
  for (const pin of PINS) {
    const center = getPinCenter(pin.placement, worldSize);
    const distance = Math.hypot(center.x - point.x, center.y - point.y);
    if (distance <= nearestDistance) {
      nearestPin = pin;
      nearestDistance = distance;
    }
  }
  return nearestPin;
}
