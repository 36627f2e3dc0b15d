import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import satelliteImage from '@/assets/map/satellite.jpg';
import {POLAR_CAP_Y, WORLD_LAYER_SIZE} from '@/constants/map';
import {MAP_COLORS} from '@/constants/mapColors';
import type {MapStyle} from '@/models/settings';

import type {Camera, Viewport} from '../geometry/camera';
import {DetailCoastline} from './DetailCoastline';
import {OverviewCoastline} from './OverviewCoastline';

interface WorldLayerProps {
  camera: SharedValue<Camera>;
  settledCamera: Camera;
  viewport: Viewport;
  mapStyle: MapStyle;
}

/** The land and water. It is drawn once, and the camera only transforms it. */
export function WorldLayer({
  camera,
  settledCamera,
  viewport,
  mapStyle,
}: WorldLayerProps): ReactElement {
  const colors = MAP_COLORS[mapStyle];
  const cameraStyle = useAnimatedStyle(() => {
    const {left, top, worldSize} = camera.get();
    return {
      transform: [
        {translateX: left},
        {translateY: top},
        {scale: worldSize / WORLD_LAYER_SIZE},
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.world, cameraStyle]}>
      {mapStyle === 'satellite' ? (
        <Image
          testID="satellite-image"
          source={satelliteImage}
          resizeMode="stretch"
          // Android would otherwise decode the image at a lower resolution.
          resizeMethod="none"
          style={styles.satellite}
        />
      ) : (
        <>
          <OverviewCoastline colors={colors} />
          {settledCamera.worldSize > WORLD_LAYER_SIZE && (
            <DetailCoastline
              camera={settledCamera}
              viewport={viewport}
              colors={colors}
            />
          )}
        </>
      )}
      <View style={[styles.polarCap, {backgroundColor: colors.land}]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  world: {
    position: 'absolute',
    width: WORLD_LAYER_SIZE,
    height: WORLD_LAYER_SIZE,
    transformOrigin: '0% 0%',
    pointerEvents: 'none',
  },
  satellite: {width: WORLD_LAYER_SIZE, height: WORLD_LAYER_SIZE * POLAR_CAP_Y},
  // It starts 1 dp early, to leave no seam, and fills a screen that is taller than the world.
  polarCap: {
    position: 'absolute',
    top: WORLD_LAYER_SIZE * POLAR_CAP_Y - 1,
    width: WORLD_LAYER_SIZE,
    height: WORLD_LAYER_SIZE,
  },
});
