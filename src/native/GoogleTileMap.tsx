import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {type Camera, PROVIDER_GOOGLE} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';

import {CAMERA_ANIMATION_MS} from '@/constants/map';
import type {TileCamera, TileMapProps} from '@/services/TileMap';

import {GoogleCityMarker} from './GoogleCityMarker';
import {GOOGLE_DARK_STYLE} from './googleDarkStyle';

function convertToGoogleCamera({lat, lon, zoom}: TileCamera): Camera {
  return {center: {latitude: lat, longitude: lon}, zoom, heading: 0, pitch: 0};
}

/** Mounting it in a build without a Maps key crashes the app. */
export function GoogleTileMap({
  ref,
  camera,
  mapStyle,
  markers,
  padding,
  onReady,
  onCameraChange,
  ...markerProps
}: TileMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();

  useImperativeHandle(ref, () => ({
    fitToMarkers: () =>
      mapRef.current?.fitToCoordinates(
        markers.map(({lat, lon}) => ({latitude: lat, longitude: lon})),
        {animated: !isMotionReduced},
      ),
  }));

  // The SDK ignores camera commands until it is ready.
  useEffect(() => {
    if (!isReady) {
      return;
    }
    if (isMotionReduced) {
      mapRef.current?.setCamera(convertToGoogleCamera(camera));
    } else {
      mapRef.current?.animateCamera(convertToGoogleCamera(camera), {
        duration: CAMERA_ANIMATION_MS,
      });
    }
  }, [camera, isReady, isMotionReduced]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={convertToGoogleCamera(camera)}
      mapPadding={{...padding, left: 0, right: 0}}
      paddingAdjustmentBehavior="never"
      mapType={mapStyle === 'satellite' ? 'hybrid' : 'standard'}
      // Android reads userInterfaceStyle once, and keeps its last customMapStyle when given undefined.
      userInterfaceStyle="light"
      customMapStyle={mapStyle === 'dark' ? GOOGLE_DARK_STYLE : []}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => {
        setIsReady(true);
        onReady();
      }}
      onRegionChangeComplete={({longitudeDelta}, {isGesture = false}) =>
        onCameraChange({
          // The delta is negative while the antimeridian is in view.
          lonSpan: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
          isGesture,
        })
      }>
      {markers.map(marker => (
        <GoogleCityMarker key={marker.city.id} {...marker} {...markerProps} />
      ))}
    </MapView>
  );
}
