import {useAtomValue} from 'jotai';
import {
  type RefObject,
  useCallback,
  useEffect,
  useReducer,
  useRef,
} from 'react';

import {isOnlineAtom} from '@/atoms/connectivity';
import {TILE_MAP_EXIT_MS, TILE_MAP_TIMEOUT_MS} from '@/constants/map';
import {useServices} from '@/hooks/useServices';
import type {TileMapHandle} from '@/services/TileMap';

import type {MapFocus} from '../MapFocus';
import {isNearWorldView} from '../geometry/camera';
import {getNextTileMapStatus} from '../tileMapStatus';
import type {CameraController} from './useCamera';

interface TileMapSwitch {
  isTileMapMounted: boolean;
  isTileMapVisible: boolean;
  tileMapRef: RefObject<TileMapHandle | null>;
  onTileMapReady: () => void;
  onGestureStart: () => void;
}

/** Decides which map is on screen. The tile map takes over beyond the world view, until the next "World". */
export function useTileMapSwitch(
  focus: MapFocus,
  {settledCamera, limits}: CameraController,
): TileMapSwitch {
  const {TileMap} = useServices();
  const isOnline = useAtomValue(isOnlineAtom);
  const [status, dispatch] = useReducer(getNextTileMapStatus, 'unmounted');
  const tileMapRef = useRef<TileMapHandle>(null);
  // A ref, because a gesture must not render.
  const isGestureActive = useRef(false);

  const isZoomedIn =
    focus.area !== 'world' && !isNearWorldView(settledCamera, limits);
  const canLoadTiles = TileMap !== null && isOnline && isZoomedIn;

  useEffect(() => {
    isGestureActive.current = false;
  }, [settledCamera]);

  useEffect(() => {
    if (canLoadTiles && !isGestureActive.current) {
      dispatch('cameraSettled');
    }
  }, [canLoadTiles, settledCamera]);

  useEffect(() => {
    if (!isOnline) {
      dispatch('disconnected');
    }
  }, [isOnline]);

  useEffect(() => {
    if (status === 'loading') {
      const timer = setTimeout(() => dispatch('timeout'), TILE_MAP_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [status]);

  useEffect(() => {
    if (focus.area !== 'world') {
      return;
    }
    if (status !== 'visible') {
      dispatch('worldViewReached');
      return;
    }
    tileMapRef.current?.fitToMarkers();
    const timer = setTimeout(
      () => dispatch('worldViewReached'),
      TILE_MAP_EXIT_MS,
    );
    return () => clearTimeout(timer);
  }, [focus.area, status]);

  return {
    isTileMapMounted: status !== 'unmounted' && status !== 'timedOut',
    isTileMapVisible: status === 'visible',
    tileMapRef,
    onTileMapReady: () =>
      dispatch(isGestureActive.current ? 'readyDuringGesture' : 'ready'),
    onGestureStart: useCallback(() => {
      isGestureActive.current = true;
    }, []),
  };
}
