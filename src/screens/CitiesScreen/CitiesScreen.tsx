import {type ReactElement, useState} from 'react';

import {CITIES} from '@/catalog/cities';
import {ChipGroup} from '@/components/ChipGroup';
import {Screen} from '@/components/Screen';
import {SearchButton} from '@/components/SearchButton';
import {SegmentedControl} from '@/components/SegmentedControl';
import {CONTINENTS, type Continent} from '@/models/city';

import {CityList} from './components/CityList';
import {ContinentCityList} from './components/ContinentCityList';
import {FavouriteCityList} from './components/FavouriteCityList';

const FILTER_LABELS = {
  all: 'All',
  favourites: 'Favourites',
  continent: 'Continent',
};

export function CitiesScreen(): ReactElement {
  const [filter, setFilter] = useState<keyof typeof FILTER_LABELS>('all');
  const [continent, setContinent] = useState<Continent>(CONTINENTS[0]);
  const showAllCities = (): void => setFilter('all');

  return (
    <Screen>
      <SearchButton />
      <SegmentedControl
        label="Filter cities"
        options={FILTER_LABELS}
        selectedValue={filter}
        onSelect={setFilter}
        className="mx-gutter mb-2 mt-1"
      />
      {filter === 'all' && <CityList cities={CITIES} />}
      {filter === 'favourites' && (
        <FavouriteCityList onShowAll={showAllCities} />
      )}
      {filter === 'continent' && (
        <>
          <ChipGroup
            label="Continent"
            values={CONTINENTS}
            selectedValue={continent}
            onSelect={setContinent}
          />
          <ContinentCityList
            key={continent}
            continent={continent}
            onShowAll={showAllCities}
          />
        </>
      )}
    </Screen>
  );
}
