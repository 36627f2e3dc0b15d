import type {ReactElement} from 'react';

import {CityRow} from '@/components/CityRow';
import {FavouriteButton} from '@/components/FavouriteButton';
import {LocalTime} from '@/components/LocalTime';
import {useOpenCity} from '@/hooks/useOpenCity';
import type {City} from '@/models/city';

interface CityListItemProps {
  city: City;
}

export function CityListItem({city}: CityListItemProps): ReactElement {
  const openCity = useOpenCity();
  return (
    <CityRow
      city={city}
      detail={
        <LocalTime
          timeZone={city.timeZone}
          size="label"
          color="textSecondary"
        />
      }
      action={<FavouriteButton city={city} />}
      onPress={() => openCity(city.id)}
    />
  );
}
