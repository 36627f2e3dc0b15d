import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {CityRow} from '@/components/CityRow';
import {FavouriteButton} from '@/components/FavouriteButton';
import {LocalTime} from '@/components/LocalTime';
import type {City} from '@/models/city';

interface CityListItemProps {
  city: City;
}

export function CityListItem({city}: CityListItemProps): ReactElement {
  const navigation = useNavigation();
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
      onPress={() =>
        navigation.navigate('CityDetail', {cityId: city.id, tab: 'info'})
      }
    />
  );
}
