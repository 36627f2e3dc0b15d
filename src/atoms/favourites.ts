import {atom} from 'jotai';
import {atomWithDefault} from 'jotai/utils';

import {findCity} from '@/catalog/cities';
import {type Favourite, favouriteSchema} from '@/models/favourite';

import {servicesAtom} from './services';
import {
  readStoredValues,
  removeStoredValue,
  writeStoredValue,
} from './storedValue';

const KEY_PREFIX = 'favourite:';

/** Oldest first. A favourite that is no longer in the catalog stays stored but is not listed. */
export const favouriteIdsAtom = atomWithDefault<string[]>(get =>
  readStoredValues(get(servicesAtom).appStore, KEY_PREFIX, favouriteSchema)
    .sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    )
    .map(favourite => favourite.cityId)
    .filter(cityId => findCity(cityId)),
);

export const toggleFavouriteAtom = atom(null, (get, set, cityId: string) => {
  const {appStore} = get(servicesAtom);
  const cityIds = get(favouriteIdsAtom);
  const key = KEY_PREFIX + cityId;

  if (cityIds.includes(cityId)) {
    if (removeStoredValue(appStore, key)) {
      set(
        favouriteIdsAtom,
        cityIds.filter(id => id !== cityId),
      );
    }
    return;
  }
  const favourite: Favourite = {cityId, createdAt: new Date().toISOString()};
  if (writeStoredValue(appStore, key, favourite)) {
    set(favouriteIdsAtom, [...cityIds, cityId]);
  }
});
