import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import type {ReactElement} from 'react';

import {SectionLabel} from '@/components/SectionLabel';
import {FIXED_SCROLL_POSITION} from '@/constants/layout';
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
    <FlashList
      data={cities}
      renderItem={renderItem}
      keyExtractor={city => city.id}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      ListHeaderComponent={
        <SectionLabel label={formatCount(cities.length, 'city', 'cities')} />
      }
    />
  );
}
