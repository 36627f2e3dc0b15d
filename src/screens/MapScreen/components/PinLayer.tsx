import {type ReactElement, memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type {MapStyle} from '@/models/settings';

import type {Camera} from '../geometry/camera';
import {PINS, type Pin} from '../geometry/pins';
import {CityPin} from './CityPin';

interface PinLayerProps {
  camera: SharedValue<Camera>;
  settledZoom: number;
  mapStyle: MapStyle;
  onSelect: (pin: Pin) => void;
}

function PinLayerBase({
  camera,
  settledZoom,
  mapStyle,
  onSelect,
}: PinLayerProps): ReactElement {
  // Pins depend only on the world size, so a pan moves this one view instead of each pin.
  const worldSize = useDerivedValue(() => camera.get().worldSize);
  const panStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: camera.get().left},
      {translateY: camera.get().top},
    ],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, panStyle]}>
      {PINS.map(pin => (
        <CityPin
          key={pin.city.id}
          pin={pin}
          worldSize={worldSize}
          labelMapStyle={
            pin.label && settledZoom >= pin.label.minZoom ? mapStyle : null
          }
          onSelect={onSelect}
        />
      ))}
    </Animated.View>
  );
}

export const PinLayer = memo(PinLayerBase);
