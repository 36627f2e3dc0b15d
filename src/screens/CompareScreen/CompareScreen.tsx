import type {ReactElement} from 'react';

import {findCity} from '@/catalog/cities';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import type {StackScreenProps} from '@/models/routes';

import type {CityPair} from './CityPair';
import {Comparison} from './components/Comparison';
import {SecondCityPrompt} from './components/SecondCityPrompt';

export function CompareScreen({
  route,
  navigation,
}: StackScreenProps<'Compare'>): ReactElement {
  const first = findCity(route.params.firstCityId);
  const second = findCity(route.params.secondCityId);

  function changeCities(cities: CityPair): void {
    navigation.setParams({
      firstCityId: cities.first.id,
      secondCityId: cities.second.id,
    });
  }

  if (!first || !second) {
    return <NotFoundScreen title="City not found" />;
  }
  if (first === second) {
    return (
      <SecondCityPrompt
        first={first}
        onSelect={city => changeCities({first, second: city})}
      />
    );
  }
  return <Comparison cities={{first, second}} onChange={changeCities} />;
}
