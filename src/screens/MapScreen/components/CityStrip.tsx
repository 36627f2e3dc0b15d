import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {FlatList, type ViewProps} from 'react-native';

import {favouriteIdsAtom} from '@/atoms/favourites';
import {findCity} from '@/catalog/cities';

import {CityCard} from './CityCard';

const SUGGESTED_CITY_IDS = [
  'tokyo',
  'paris',
  'new-york',
  'sao-paulo',
  'cape-town',
  'sydney',
];

/** The favourites with their local times, or suggestions until there are any. */
export function CityStrip({
  onLayout,
}: Pick<ViewProps, 'onLayout'>): ReactElement {
  const favouriteIds = useAtomValue(favouriteIdsAtom);
  const hasFavourites = favouriteIds.length > 0;
  const cities = (hasFavourites ? favouriteIds : SUGGESTED_CITY_IDS).flatMap(
    cityId => findCity(cityId) ?? [],
  );

  return (
    <FlatList
      horizontal
      role="group"
      aria-label={hasFavourites ? 'Favourite cities' : 'Suggested cities'}
      data={cities}
      renderItem={({item}) => (
        <CityCard city={item} isFavourite={hasFavourites} />
      )}
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-gutter pb-2.5 pt-1"
    />
  );
}
