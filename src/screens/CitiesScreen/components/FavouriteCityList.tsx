import {useAtomValue} from 'jotai';
import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';

import {favouriteIdsAtom} from '@/atoms/favourites';
import {CITIES} from '@/catalog/cities';
import {Button} from '@/components/Button';
import {StatusMessage} from '@/components/StatusMessage';

import {CityList} from './CityList';

interface FavouriteCityListProps {
  onShowAll: () => void;
}

export function FavouriteCityList({
  onShowAll,
}: FavouriteCityListProps): ReactElement {
  const favouriteIds = useAtomValue(favouriteIdsAtom);
  if (favouriteIds.length === 0) {
    return (
      <StatusMessage
        glyph={Star}
        title="No favourites yet"
        help="Tap the star on a city to save it here.">
        <Button label="Show all cities" onPress={onShowAll} />
      </StatusMessage>
    );
  }
  return (
    <CityList cities={CITIES.filter(city => favouriteIds.includes(city.id))} />
  );
}
