import {useMemo, useState} from 'react';
import {
  type LayoutChangeEvent,
  type LayoutRectangle,
  useWindowDimensions,
} from 'react-native';

import type {Viewport} from '../geometry/camera';

interface MapLayout {
  /** Null until both views have been measured. */
  viewport: Viewport | null;
  /** Zero where the city strip would cover pins. */
  stripHeight: number;
  onMapLayout: (event: LayoutChangeEvent) => void;
  /** For the view between the banner and the controls. */
  onFreeAreaLayout: (event: LayoutChangeEvent) => void;
}

const STRIP_HEIGHT = 76;
const MIN_WORLD_VIEW_HEIGHT = 160;

export function useMapLayout(): MapLayout {
  const {fontScale} = useWindowDimensions();
  const [map, setMap] = useState<LayoutRectangle>();
  const [freeArea, setFreeArea] = useState<LayoutRectangle>();

  const viewport = useMemo(
    () =>
      map && freeArea
        ? {
            width: map.width,
            height: map.height,
            padding: {
              top: freeArea.y,
              bottom: map.height - freeArea.y - freeArea.height,
            },
          }
        : null,
    [map, freeArea],
  );
  const stripHeight = STRIP_HEIGHT * Math.max(fontScale, 1);
  const hasRoomForStrip =
    freeArea && freeArea.height - stripHeight >= MIN_WORLD_VIEW_HEIGHT;

  // A hidden screen can report a width of zero, for which no camera exists.
  return {
    viewport,
    stripHeight: hasRoomForStrip ? stripHeight : 0,
    onMapLayout: ({nativeEvent: {layout}}) =>
      layout.width > 0 && setMap(layout),
    onFreeAreaLayout: ({nativeEvent: {layout}}) =>
      layout.width > 0 && setFreeArea(layout),
  };
}
