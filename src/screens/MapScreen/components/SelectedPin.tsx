import {type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import {PIN_DIAMETER} from '@/constants/map';
import {useOpenCity} from '@/hooks/useOpenCity';

import {CALLOUT_SCREEN_MARGIN, getCalloutPosition} from '../geometry/callout';
import type {Camera, Viewport} from '../geometry/camera';
import {getPinCenter} from '../geometry/pinGeometry';
import type {Pin} from '../geometry/pins';
import {CityCallout} from './CityCallout';
import {FlagPin} from './FlagPin';

interface SelectedPinProps {
  pin: Pin;
  camera: SharedValue<Camera>;
  viewport: Viewport;
}

const RING_WIDTH = 3;

/** A full-size, ringed copy of the pin, and its callout. Both follow the camera. */
export function SelectedPin({
  pin: {city, placement},
  camera,
  viewport,
}: SelectedPinProps): ReactElement {
  const openCity = useOpenCity();
  const calloutSize = useSharedValue({width: 0, height: 0});
  const center = useDerivedValue(() => {
    const {left, top, worldSize} = camera.get();
    const {x, y} = getPinCenter(placement, worldSize);
    return {x: left + x, y: top + y};
  });
  const pinStyle = useAnimatedStyle(() => ({
    transform: [{translateX: center.get().x}, {translateY: center.get().y}],
  }));
  const calloutStyle = useAnimatedStyle(() => {
    // Until it is measured, it waits off screen, where it cannot catch the second tap of a double tap.
    const {x, y} =
      calloutSize.get().width > 0
        ? getCalloutPosition(center.get(), calloutSize.get(), viewport)
        : {x: viewport.width, y: 0};
    return {transform: [{translateX: x}, {translateY: y}]};
  });
  const maxWidth = viewport.width - 2 * CALLOUT_SCREEN_MARGIN;

  return (
    <>
      <Animated.View style={[styles.pin, pinStyle]}>
        <View className="rounded-full bg-accentFill" style={styles.ring}>
          <FlagPin city={city} />
        </View>
      </Animated.View>
      <Animated.View
        style={[styles.callout, {maxWidth}, calloutStyle]}
        onLayout={({nativeEvent: {layout}}) =>
          calloutSize.set({width: layout.width, height: layout.height})
        }>
        <Pressable
          testID="map-callout"
          role="button"
          onPress={() => openCity(city.id)}
          className="active:opacity-80">
          <CityCallout city={city} />
        </Pressable>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: -PIN_DIAMETER / 2 - RING_WIDTH,
    top: -PIN_DIAMETER / 2 - RING_WIDTH,
    pointerEvents: 'none',
  },
  ring: {padding: RING_WIDTH},
  callout: {position: 'absolute', left: 0, top: 0},
});
