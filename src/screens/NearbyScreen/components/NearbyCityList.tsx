import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import type {NearbyCity} from '@/catalog/findNearestCities';
import {CityRow} from '@/components/CityRow';
import {Text} from '@/components/Text';
import {useOpenCity} from '@/hooks/useOpenCity';
import {useSetting} from '@/hooks/useSetting';
import {formatDistance} from '@/utils/distance';

interface NearbyCityListProps {
  cities: NearbyCity[];
}

export function NearbyCityList({cities}: NearbyCityListProps): ReactElement {
  const openCity = useOpenCity();
  const [unit] = useSetting('unit');
  return (
    <ScrollView className="flex-1">
      {cities.map(({city, distanceKm}) => (
        <CityRow
          key={city.id}
          city={city}
          detail={
            <Text weight="semibold" color="accent">
              {formatDistance(distanceKm, unit)}
            </Text>
          }
          onPress={() => openCity(city.id)}
        />
      ))}
    </ScrollView>
  );
}
