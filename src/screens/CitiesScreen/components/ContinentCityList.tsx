import Snowflake from 'lucide-react-native/icons/snowflake';
import type {ReactElement} from 'react';

import {CITIES} from '@/catalog/cities';
import {Button} from '@/components/Button';
import {StatusMessage} from '@/components/StatusMessage';
import type {Continent} from '@/models/city';

import {CityList} from './CityList';

interface ContinentCityListProps {
  continent: Continent;
  onShowAll: () => void;
}

export function ContinentCityList({
  continent,
  onShowAll,
}: ContinentCityListProps): ReactElement {
  const cities = CITIES.filter(city => city.continent === continent);
  if (cities.length === 0) {
    return (
      <StatusMessage
        glyph={Snowflake}
        title={`No cities in ${continent}`}
        help="The guide covers the other six continents.">
        <Button label="Show all cities" onPress={onShowAll} />
      </StatusMessage>
    );
  }
  return <CityList cities={cities} />;
}
