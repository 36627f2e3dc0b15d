import {type Viewport, clamp} from './camera';
import type {Point} from './mercator';

export const CALLOUT_SCREEN_MARGIN = 8;
/** From the pin's centre to the callout's nearest edge. */
const PIN_DISTANCE = 24;

/** Above the pin, else below it, else over it: wherever no control covers the callout. */
function getCalloutTop(
  pinY: number,
  height: number,
  viewport: Viewport,
): number {
  'worklet';
  const {top, bottom} = viewport.padding;
  const topAbovePin = pinY - PIN_DISTANCE - height;
  const topBelowPin = pinY + PIN_DISTANCE;
  if (topAbovePin >= top) {
    return topAbovePin;
  }
  return topBelowPin + height <= viewport.height - bottom ? topBelowPin : top;
}

/** The callout's top left corner. The callout stays on screen while its pin does. */
export function getCalloutPosition(
  pinCenter: Point,
  size: {width: number; height: number},
  viewport: Viewport,
): Point {
  'worklet';
  const onScreenX = clamp(
    pinCenter.x - size.width / 2,
    CALLOUT_SCREEN_MARGIN,
    viewport.width - size.width - CALLOUT_SCREEN_MARGIN,
  );
  return {
    x: clamp(onScreenX, pinCenter.x - size.width, pinCenter.x),
    y: getCalloutTop(pinCenter.y, size.height, viewport),
  };
}
