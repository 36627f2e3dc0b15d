import {useEffect, useState} from 'react';

import type {TileCamera} from '@/services/TileMap';

import type {MapFocus} from '../MapFocus';
import {convertToTileCamera} from '../geometry/tileGeometry';
import type {CameraController} from './useCamera';

/** Follows the bundled map while the tile map is hidden, and only the continent chips once it is visible. */
export function useTileCamera(
  {settledCamera, focusCamera, limits: {viewport}}: CameraController,
  focus: MapFocus,
  isVisible: boolean,
): TileCamera {
  const [tileCamera, setTileCamera] = useState(() =>
    convertToTileCamera(settledCamera, viewport),
  );
  const continentCamera = focus.area === 'world' ? null : focusCamera;
  const target = continentCamera ?? (isVisible ? null : settledCamera);

  useEffect(() => {
    if (target) {
      setTileCamera(convertToTileCamera(target, viewport));
    }
  }, [target, viewport]);

  return tileCamera;
}
