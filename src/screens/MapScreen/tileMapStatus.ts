import {P, match} from 'ts-pattern';

/** While `loading` or `ready`, the tile map is mounted but hidden. `ready` waits for a gesture to end. */
export type TileMapStatus =
  'unmounted' | 'loading' | 'ready' | 'visible' | 'timedOut';

export type TileMapEvent =
  /** The bundled map has stopped beyond the world view, with a tile map and a connection available. */
  | 'cameraSettled'
  | 'ready'
  | 'readyDuringGesture'
  | 'timeout'
  | 'disconnected'
  | 'worldViewReached';

export function getNextTileMapStatus(
  status: TileMapStatus,
  event: TileMapEvent,
): TileMapStatus {
  return match<[TileMapStatus, TileMapEvent], TileMapStatus>([status, event])
    .with(['unmounted', 'cameraSettled'], () => 'loading')
    .with(['loading', 'ready'], ['ready', 'cameraSettled'], () => 'visible')
    .with(['loading', 'readyDuringGesture'], () => 'ready')
    .with(['loading', 'timeout'], () => 'timedOut')
    .with([P.union('loading', 'ready'), 'disconnected'], () => 'unmounted')
    .with([P._, 'worldViewReached'], () => 'unmounted')
    .otherwise(() => status);
}
