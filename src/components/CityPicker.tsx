import type {FlashListRef} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactElement, useRef, useState} from 'react';
import {View} from 'react-native';

import {filterCities} from '@/catalog/filterCities';
import {MAX_QUERY_LENGTH} from '@/catalog/search/searchCatalog';
import type {City} from '@/models/city';

import {CityRow} from './CityRow';
import {RowList} from './RowList';
import {SearchField} from './SearchField';
import {StatusMessage} from './StatusMessage';

interface CityPickerProps {
  excludedCityId: string;
  onSelect: (city: City) => void;
}

/** A searchable list of cities. Its height is fixed, so that the field stays still as the matches change. */
export function CityPicker({
  excludedCityId,
  onSelect,
}: CityPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const listRef = useRef<FlashListRef<City>>(null);
  const cities = filterCities(query).filter(city => city.id !== excludedCityId);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  return (
    <View className="h-[600px] shrink">
      <SearchField
        label="Search cities"
        placeholder="City or country"
        value={query}
        onChangeText={changeQuery}
        maxLength={MAX_QUERY_LENGTH}
        className="mx-gutter my-2"
      />
      {cities.length === 0 ? (
        <StatusMessage
          glyph={SearchX}
          title={`No other city matches '${query.trim()}'`}
          help="Check the spelling, or try a country."
        />
      ) : (
        <RowList
          ref={listRef}
          data={cities}
          keyExtractor={city => city.id}
          renderItem={({item: city}) => (
            <CityRow city={city} onPress={() => onSelect(city)} />
          )}
        />
      )}
    </View>
  );
}
