import {clsx} from 'clsx';
import {type ReactElement, useMemo, useState} from 'react';
import {View} from 'react-native';

import {useOpenCity} from '@/hooks/useOpenCity';
import {useServices} from '@/hooks/useServices';
import type {TileCameraChange, TileMapProps} from '@/services/TileMap';

import type {MapFocus} from '../MapFocus';
import {createTileMarkers} from '../geometry/tileGeometry';
import type {CameraController} from '../hooks/useCamera';
import {useTileCamera} from '../hooks/useTileCamera';
import {CityCallout} from './CityCallout';
import {FlagPin} from './FlagPin';

interface TileMapLayerProps extends Pick<
  TileMapProps,
  'ref' | 'mapStyle' | 'onReady'
> {
  controller: CameraController;
  focus: MapFocus;
  isVisible: boolean;
  onFocusChange: (focus: MapFocus) => void;
}

export function TileMapLayer({
  controller,
  focus,
  isVisible,
  onFocusChange,
  ...tileMapProps
}: TileMapLayerProps): ReactElement {
  const {TileMap} = useServices();
  const {viewport} = controller.limits;
  const openCity = useOpenCity();
  const camera = useTileCamera(controller, focus, isVisible);
  const [worldSize, setWorldSize] = useState(
    controller.settledCamera.worldSize,
  );
  const markers = useMemo(() => createTileMarkers(worldSize), [worldSize]);

  function handleCameraChange({lonSpan, isGesture}: TileCameraChange): void {
    // A map that has no size yet reports a span of zero.
    if (lonSpan > 0) {
      setWorldSize(Math.round((viewport.width * 360) / lonSpan));
    }
    if (isGesture) {
      onFocusChange({area: 'custom'});
    }
  }

  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      className={clsx(
        'absolute inset-0',
        isVisible ? 'opacity-100' : 'opacity-0',
      )}>
      {TileMap && (
        <TileMap
          {...tileMapProps}
          camera={camera}
          markers={markers}
          padding={viewport.padding}
          Pin={FlagPin}
          Callout={CityCallout}
          onCameraChange={handleCameraChange}
          onOpenCity={openCity}
        />
      )}
    </View>
  );
}
