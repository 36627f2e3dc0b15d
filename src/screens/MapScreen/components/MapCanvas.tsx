import type {ReactElement} from 'react';

import {useSetting} from '@/hooks/useSetting';

import type {MapFocus} from '../MapFocus';
import type {Viewport} from '../geometry/camera';
import {useCamera} from '../hooks/useCamera';
import {useTileMapSwitch} from '../hooks/useTileMapSwitch';
import {BundledMap} from './BundledMap';
import {TileMapLayer} from './TileMapLayer';

interface MapCanvasProps {
  viewport: Viewport;
  stripHeight: number;
  focus: MapFocus;
  onFocusChange: (focus: MapFocus) => void;
}

/** Shows either the bundled map or the tile map. Google's terms forbid both at once. */
export function MapCanvas({
  viewport,
  stripHeight,
  focus,
  onFocusChange,
}: MapCanvasProps): ReactElement {
  const [mapStyle] = useSetting('mapStyle');
  const controller = useCamera(viewport, stripHeight, focus);
  const {
    isTileMapMounted,
    isTileMapVisible,
    tileMapRef,
    onTileMapReady,
    onGestureStart,
  } = useTileMapSwitch(focus, controller);
  const sharedProps = {controller, mapStyle, focus, onFocusChange};

  return (
    <>
      {isTileMapMounted && (
        <TileMapLayer
          {...sharedProps}
          ref={tileMapRef}
          isVisible={isTileMapVisible}
          onReady={onTileMapReady}
        />
      )}
      {!isTileMapVisible && (
        <BundledMap {...sharedProps} onGestureStart={onGestureStart} />
      )}
    </>
  );
}
