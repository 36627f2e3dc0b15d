import type {City} from '@/models/city';

import cityRecords from '../../data/cities.json';
import {normalizeSearchText} from './search/normalizeSearchText';

/** In alphabetical order, with accented letters beside their base letters. The catalog tests validate the records. */
export const CITIES: City[] = (cityRecords as unknown as City[])
  .map(city => ({city, sortKey: normalizeSearchText(city.name)}))
  .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
  .map(({city}) => city);

const citiesById = new Map(CITIES.map(city => [city.id, city]));

export function findCity(cityId: string): City | undefined {
  return citiesById.get(cityId.toLowerCase());
}
