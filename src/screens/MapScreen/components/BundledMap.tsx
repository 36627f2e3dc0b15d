import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {MAP_COLORS} from '@/constants/mapColors';
import type {MapStyle} from '@/models/settings';

import type {MapFocus} from '../MapFocus';
import type {Camera} from '../geometry/camera';
import {type Point, getZoom} from '../geometry/mercator';
import {type Pin, findNearestPin} from '../geometry/pins';
import type {CameraController} from '../hooks/useCamera';
import {useMapGestures} from '../hooks/useMapGestures';
import {PinLayer} from './PinLayer';
import {SatelliteCredit} from './SatelliteCredit';
import {SelectedPin} from './SelectedPin';
import {WorldLayer} from './WorldLayer';

interface BundledMapProps {
  controller: CameraController;
  mapStyle: MapStyle;
  focus: MapFocus;
  onFocusChange: (focus: MapFocus) => void;
  onGestureStart: () => void;
}

export function BundledMap({
  controller,
  mapStyle,
  focus,
  onFocusChange,
  onGestureStart,
}: BundledMapProps): ReactElement {
  const {camera, settledCamera, limits} = controller;
  const [selectedPin, setSelectedPin] = useState<Pin | null>(null);

  const selectNearestPin = useCallback(
    ({x, y}: Point, {left, top, worldSize}: Camera) =>
      setSelectedPin(findNearestPin({x: x - left, y: y - top}, worldSize)),
    [],
  );
  const gesture = useMapGestures(controller, {
    onGestureStart,
    onFocusChange,
    onTap: selectNearestPin,
  });

  useEffect(() => {
    if (focus.area !== 'custom') {
      setSelectedPin(null);
    }
  }, [focus]);

  return (
    <View
      testID="bundled-map"
      className="absolute inset-0"
      style={{backgroundColor: MAP_COLORS[mapStyle].water}}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1 overflow-hidden">
          <WorldLayer
            camera={camera}
            settledCamera={settledCamera}
            viewport={limits.viewport}
            mapStyle={mapStyle}
          />
          <PinLayer
            camera={camera}
            settledZoom={getZoom(settledCamera.worldSize)}
            mapStyle={mapStyle}
            onSelect={setSelectedPin}
          />
        </View>
      </GestureDetector>
      {selectedPin && (
        <SelectedPin
          key={selectedPin.city.id}
          pin={selectedPin}
          camera={camera}
          viewport={limits.viewport}
        />
      )}
      {mapStyle === 'satellite' && <SatelliteCredit />}
    </View>
  );
}
