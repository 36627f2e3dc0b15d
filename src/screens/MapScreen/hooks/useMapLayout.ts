import {useMemo, useState} from 'react';
import type {LayoutChangeEvent, LayoutRectangle} from 'react-native';

import type {Viewport} from '../geometry/camera';

interface MapLayout {
  /** Null until both views have been measured. */
  viewport: Viewport | null;
  /** Zero where the city strip would cover pins. */
  stripHeight: number;
  onMapLayout: (event: LayoutChangeEvent) => void;
  /** For the view between the banner and the controls. */
  onFreeAreaLayout: (event: LayoutChangeEvent) => void;
  onStripLayout: (event: LayoutChangeEvent) => void;
}

/** At the default font size. Starting from it spares the camera a move when the strip is measured. */
const DEFAULT_STRIP_HEIGHT = 76;
const MIN_WORLD_VIEW_HEIGHT = 160;

/** Ignores the zero width that a hidden screen can report, for which no camera exists. */
function createLayoutHandler(
  onChange: (layout: LayoutRectangle) => void,
): (event: LayoutChangeEvent) => void {
  return ({nativeEvent: {layout}}) => {
    if (layout.width > 0) {
      onChange(layout);
    }
  };
}

export function useMapLayout(): MapLayout {
  const [map, setMap] = useState<LayoutRectangle>();
  const [freeArea, setFreeArea] = useState<LayoutRectangle>();
  const [stripHeight, setStripHeight] = useState(DEFAULT_STRIP_HEIGHT);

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
  const hasRoomForStrip =
    freeArea && freeArea.height - stripHeight >= MIN_WORLD_VIEW_HEIGHT;

  return {
    viewport,
    stripHeight: hasRoomForStrip ? stripHeight : 0,
    onMapLayout: createLayoutHandler(setMap),
    onFreeAreaLayout: createLayoutHandler(setFreeArea),
    onStripLayout: createLayoutHandler(({height}) => setStripHeight(height)),
  };
}
