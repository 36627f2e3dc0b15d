import type {City} from '@/models/city';
import {type Coordinates, calculateDistanceKm} from '@/utils/distance';

import {CITIES} from './cities';

const NEAREST_CITY_COUNT = 10;

export interface NearbyCity {
  city: City;
  distanceKm: number;
}

export function findNearestCities(position: Coordinates): NearbyCity[] {
  return CITIES.map(city => ({
    city,
    distanceKm: calculateDistanceKm(position, city),
  }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, NEAREST_CITY_COUNT);
}
