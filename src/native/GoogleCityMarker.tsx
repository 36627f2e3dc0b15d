import {type ReactElement, memo, useState} from 'react';
import {View} from 'react-native';
import {Callout as MapCallout, Marker} from 'react-native-maps';

import type {TileMapProps, TileMarker} from '@/services/TileMap';

type GoogleCityMarkerProps = TileMarker &
  Pick<TileMapProps, 'Pin' | 'Callout' | 'onOpenCity'>;

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
// The SDK draws each view into a bitmap of the view's size, so the padding makes room for shadows.
const PIN_STYLE = {padding: 4};
// Without a width, the callout's text wraps to the width of the pin.
const CALLOUT_STYLE = {width: 248, padding: 4};

function GoogleCityMarkerBase({
  city,
  lat,
  lon,
  Pin,
  Callout,
  onOpenCity,
}: GoogleCityMarkerProps): ReactElement {
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <Marker
      coordinate={{latitude: lat, longitude: lon}}
      anchor={CENTER_ANCHOR}
      // Screen readers announce the title.
      title={`${city.name}, ${city.country}`}
      tracksViewChanges={!hasLayout}>
      <View
        collapsable={false}
        style={PIN_STYLE}
        onLayout={() => setHasLayout(true)}>
        <Pin city={city} />
      </View>
      {/* On iOS, the marker's own onCalloutPress never fires. */}
      <MapCallout
        tooltip
        style={CALLOUT_STYLE}
        onPress={() => onOpenCity(city.id)}>
        <Callout city={city} />
      </MapCallout>
    </Marker>
  );
}

export const GoogleCityMarker = memo(GoogleCityMarkerBase);
