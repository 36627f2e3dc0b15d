import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {CITIES} from '@/catalog/cities';
import {ChipGroup} from '@/components/ChipGroup';
import {OfflineBanner} from '@/components/OfflineBanner';
import {Screen} from '@/components/Screen';
import {SearchButton} from '@/components/SearchButton';
import {CONTINENTS} from '@/models/city';

import type {MapFocus} from './MapFocus';
import {CityStrip} from './components/CityStrip';
import {MapCanvas} from './components/MapCanvas';
import {MapControls} from './components/MapControls';
import {useMapLayout} from './hooks/useMapLayout';

const INHABITED_CONTINENTS = CONTINENTS.filter(continent =>
  CITIES.some(city => city.continent === continent),
);

export function MapScreen(): ReactElement {
  const [focus, setFocus] = useState<MapFocus>({area: 'world'});
  const {viewport, stripHeight, onMapLayout, onFreeAreaLayout, onStripLayout} =
    useMapLayout();

  return (
    <Screen>
      <SearchButton />
      <ChipGroup<MapFocus['area']>
        label="Continent"
        values={INHABITED_CONTINENTS}
        selectedValue={focus.area}
        onSelect={area => setFocus({area})}
      />
      <View
        testID="map"
        className="mt-1.5 flex-1 overflow-hidden"
        onLayout={onMapLayout}>
        {viewport && (
          <MapCanvas
            viewport={viewport}
            stripHeight={stripHeight}
            focus={focus}
            onFocusChange={setFocus}
          />
        )}
        <OfflineBanner
          message="Map tiles unavailable offline"
          className="mt-3"
        />
        <View
          testID="map-free-area"
          pointerEvents="box-none"
          className="flex-1 justify-end"
          onLayout={onFreeAreaLayout}>
          {focus.area === 'world' && stripHeight > 0 && (
            <CityStrip onLayout={onStripLayout} />
          )}
        </View>
        <MapControls onShowWorld={() => setFocus({area: 'world'})} />
      </View>
    </Screen>
  );
}
