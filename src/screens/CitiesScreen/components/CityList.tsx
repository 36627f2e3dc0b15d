import type {ListRenderItemInfo} from '@shopify/flash-list';
import type {ReactElement} from 'react';

import {RowList} from '@/components/RowList';
import {SectionLabel} from '@/components/SectionLabel';
import type {City} from '@/models/city';
import {formatCount} from '@/utils/format';

import {CityListItem} from './CityListItem';

interface CityListProps {
  cities: City[];
}

function renderItem({item}: ListRenderItemInfo<City>): ReactElement {
  return <CityListItem city={item} />;
}

export function CityList({cities}: CityListProps): ReactElement {
  return (
    <RowList
      data={cities}
      renderItem={renderItem}
      keyExtractor={city => city.id}
      ListHeaderComponent={
        <SectionLabel label={formatCount(cities.length, 'city', 'cities')} />
      }
    />
  );
}
