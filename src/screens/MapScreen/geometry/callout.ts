import {type Viewport, clamp} from './camera';
import type {Point} from './mercator';

export const CALLOUT_SCREEN_MARGIN = 8;
/** From the pin's centre to the callout's nearest edge. */
const PIN_DISTANCE = 24;

/** The callout's top left corner: above the pin unless only below has room, and on screen while the pin is. */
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
  const yAbove = pinCenter.y - PIN_DISTANCE - size.height;
  const yBelow = pinCenter.y + PIN_DISTANCE;
  const overflowAbove = viewport.padding.top - yAbove;
  const overflowBelow =
    yBelow + size.height - (viewport.height - viewport.padding.bottom);
  return {
    x: clamp(onScreenX, pinCenter.x - size.width, pinCenter.x),
    y: overflowAbove > Math.max(overflowBelow, 0) ? yBelow : yAbove,
  };
}
