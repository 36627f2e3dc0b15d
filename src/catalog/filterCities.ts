import type {City} from '@/models/city';

import {CITIES} from './cities';
import {listCityNames} from './listCityNames';
import {normalizeSearchText} from './search/normalizeSearchText';

/** The cities with `query` in any of their names or in their country's. Those whose name starts with it come first. */
export function filterCities(query: string): City[] {
  const normalizedQuery = normalizeSearchText(query);
  const prefixMatches = CITIES.filter(city =>
    normalizeSearchText(city.name).startsWith(normalizedQuery),
  );
  const otherMatches = CITIES.filter(
    city =>
      !prefixMatches.includes(city) &&
      listCityNames(city).some(name =>
        normalizeSearchText(name).includes(normalizedQuery),
      ),
  );
  return [...prefixMatches, ...otherMatches];
}
