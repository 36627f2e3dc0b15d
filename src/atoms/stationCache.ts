import {atom} from 'jotai';
import {atomWithRefresh} from 'jotai/utils';

import {CITIES} from '@/catalog/cities';
import {type StationCache, stationCacheSchema} from '@/models/station';
import type {KeyValueStore} from '@/services/stores';

import {servicesAtom} from './services';
import {
  attemptStoreChange,
  readStoredValue,
  writeStoredValue,
} from './storedValue';

const KEY_PREFIX = 'stations:';

function getCacheKeys(store: KeyValueStore): string[] {
  return store.getAllKeys().filter(key => key.startsWith(KEY_PREFIX));
}

export function readStationCache(
  store: KeyValueStore,
  cityId: string,
): StationCache | undefined {
  return readStoredValue(store, KEY_PREFIX + cityId, stationCacheSchema);
}

/** The cities that have a stored list, alphabetically. It reads keys only, as a list can hold hundreds of stations. */
export const cachedCitiesAtom = atomWithRefresh(get => {
  const keys = new Set(getCacheKeys(get(servicesAtom).appStore));
  return CITIES.filter(city => keys.has(KEY_PREFIX + city.id));
});

export const saveStationCacheAtom = atom(
  null,
  (get, set, cache: StationCache) => {
    const {appStore} = get(servicesAtom);
    writeStoredValue(appStore, KEY_PREFIX + cache.cityId, cache);
    set(cachedCitiesAtom);
  },
);

/** Returns whether every list was removed. */
export const clearStationCacheAtom = atom(null, (get, set) => {
  const {appStore} = get(servicesAtom);
  const isCleared = attemptStoreChange(() =>
    getCacheKeys(appStore).forEach(key => appStore.remove(key)),
  );
  set(cachedCitiesAtom);
  return isCleared;
});
