import {
  type ComposedGesture,
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {cancelAnimation, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {MapFocus} from '../MapFocus';
import {
  type Camera,
  isNearWorldView,
  panCamera,
  zoomCamera,
} from '../geometry/camera';
import type {Point} from '../geometry/mercator';
import type {CameraController} from './useCamera';

export interface MapGestureCallbacks {
  /** The camera then moves until the controller has a new `settledCamera`. */
  onGestureStart: () => void;
  onFocusChange: (focus: MapFocus) => void;
  onTap: (screenPoint: Point, camera: Camera) => void;
}

const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const DOUBLE_TAP_DELAY_MS = 220;
const TAP_MAX_DISTANCE = 12;
/** A released pan travels on for its velocity times this. */
const FLING_SECONDS = 0.15;

/** Every handler runs on the UI thread. React renders only after the last finger lifts. */
export function useMapGestures(
  {camera, limits, animateCamera}: CameraController,
  {onGestureStart, onFocusChange, onTap}: MapGestureCallbacks,
): ComposedGesture {
  const activeGestureCount = useSharedValue(0);
  const hasPinched = useSharedValue(false);

  function startGesture(): void {
    'worklet';
    cancelAnimation(camera);
    activeGestureCount.set(activeGestureCount.get() + 1);
    scheduleOnRN(onGestureStart);
  }

  function endGesture(target: Camera): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() > 0) {
      return;
    }
    hasPinched.set(false);
    const isWorldView = isNearWorldView(target, limits);
    animateCamera(isWorldView ? limits.worldCamera : target);
    scheduleOnRN(onFocusChange, {area: isWorldView ? 'world' : 'custom'});
  }

  const pan = usePanGesture({
    testID: 'map-pan',
    averageTouches: true,
    onActivate: startGesture,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      camera.set(panCamera(camera.get(), {x: changeX, y: changeY}, limits));
    },
    onDeactivate: ({velocityX, velocityY}) => {
      'worklet';
      // Fingers leaving a pinch report a velocity that the user did not intend.
      const seconds = hasPinched.get() ? 0 : FLING_SECONDS;
      const distance = {x: velocityX * seconds, y: velocityY * seconds};
      endGesture(panCamera(camera.get(), distance, limits));
    },
  });

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onActivate: () => {
      'worklet';
      hasPinched.set(true);
      startGesture();
    },
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      camera.set(
        zoomCamera(camera.get(), scaleChange, {x: focalX, y: focalY}, limits),
      );
    },
    onDeactivate: () => {
      'worklet';
      endGesture(camera.get());
    },
  });

  const doubleTap = useTapGesture({
    testID: 'map-double-tap',
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    onActivate: ({x, y}) => {
      'worklet';
      startGesture();
      endGesture(
        zoomCamera(camera.get(), DOUBLE_TAP_ZOOM_FACTOR, {x, y}, limits),
      );
    },
  });

  const tap = useTapGesture({
    testID: 'map-tap',
    maxDistance: TAP_MAX_DISTANCE,
    onActivate: ({x, y}) => {
      'worklet';
      scheduleOnRN(onTap, {x, y}, camera.get());
    },
  });

  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    useExclusiveGestures(doubleTap, tap),
  );
}
