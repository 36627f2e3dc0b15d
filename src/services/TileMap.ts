import type {ComponentType, Ref} from 'react';

import type {City} from '@/models/city';
import type {MapStyle} from '@/models/settings';
import type {Coordinates} from '@/utils/distance';

/** The centre is that of the area inside the padding. At `zoom` z, the world is 256 × 2^z dp wide. */
export interface TileCamera extends Coordinates {
  zoom: number;
}

/** The coordinates differ from the city's own where pins would overlap. */
export interface TileMarker extends Coordinates {
  city: City;
}

export interface TileCameraChange {
  /** The degrees of longitude between the map's left and right edges. */
  lonSpan: number;
  isGesture: boolean;
}

export interface TileMapHandle {
  /** Animates to the bounds of all markers, as far as the minimum zoom allows. */
  fitToMarkers(): void;
}

export interface TileMapProps {
  ref: Ref<TileMapHandle>;
  /** The map animates to each new object. Gestures move it freely in between. */
  camera: TileCamera;
  mapStyle: MapStyle;
  markers: TileMarker[];
  /** The heights that controls cover, in dp. The provider's logo stays inside them. */
  padding: {top: number; bottom: number};
  Pin: ComponentType<{city: City}>;
  Callout: ComponentType<{city: City}>;
  /** Never called on a phone that cannot run the provider's SDK. */
  onReady: () => void;
  /** Called when the camera has stopped. */
  onCameraChange: (change: TileCameraChange) => void;
  onOpenCity: (cityId: string) => void;
}

/** A map that loads its tiles from the network. */
export type TileMap = ComponentType<TileMapProps>;
