import {formatNumber} from './format';

export interface Coordinates {
  lat: number;
  lon: number;
}

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

const EARTH_RADIUS_KM = 6371;
const KM_PER_MILE = 1.609344;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The haversine distance. */
export function calculateDistanceKm(
  from: Coordinates,
  to: Coordinates,
): number {
  const latDelta = (to.lat - from.lat) * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latDelta / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(lonDelta / 2) ** 2;
  // Rounding can push the value for antipodes above 1.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function formatDistance(
  distanceKm: number,
  unit: DistanceUnit,
  fractionDigits = 0,
): string {
  const distance = unit === 'mi' ? distanceKm / KM_PER_MILE : distanceKm;
  return `${formatNumber(distance, fractionDigits)} ${unit}`;
}
