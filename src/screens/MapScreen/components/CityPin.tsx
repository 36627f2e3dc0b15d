import {type ReactElement, memo} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {PIN_DIAMETER} from '@/constants/map';
import type {MapStyle} from '@/models/settings';

import {getPinCenter, getPinDiameter} from '../geometry/pinGeometry';
import type {Pin} from '../geometry/pins';
import {FlagPin} from './FlagPin';
import {PinLabelText} from './PinLabelText';

interface CityPinProps {
  pin: Pin;
  worldSize: DerivedValue<number>;
  /** The map style that the city's name is drawn on. Null leaves the name out. */
  labelMapStyle: MapStyle | null;
  onSelect: (pin: Pin) => void;
}

function CityPinBase({
  pin,
  worldSize,
  labelMapStyle,
  onSelect,
}: CityPinProps): ReactElement {
  const {city, placement, label} = pin;
  const zoomStyle = useAnimatedStyle(() => {
    const {x, y} = getPinCenter(placement, worldSize.get());
    const scale = getPinDiameter(worldSize.get()) / PIN_DIAMETER;
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <Animated.View style={[styles.pin, zoomStyle]}>
      <Pressable
        testID="map-pin"
        role="button"
        aria-label={`${city.name}, ${city.country}`}
        className="active:opacity-60"
        onPress={() => onSelect(pin)}>
        <FlagPin city={city} />
      </Pressable>
      {label && labelMapStyle && (
        <PinLabelText
          name={city.name}
          label={label}
          worldSize={worldSize}
          mapStyle={labelMapStyle}
        />
      )}
    </Animated.View>
  );
}

export const CityPin = memo(CityPinBase);

const styles = StyleSheet.create({
  pin: {position: 'absolute', left: -PIN_DIAMETER / 2, top: -PIN_DIAMETER / 2},
});
