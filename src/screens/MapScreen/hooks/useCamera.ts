import {useCallback, useEffect, useMemo, useState} from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {CAMERA_ANIMATION_MS} from '@/constants/map';

import type {MapFocus} from '../MapFocus';
import {
  type Camera,
  type CameraLimits,
  type Viewport,
  getViewportCenter,
  zoomCamera,
} from '../geometry/camera';
import {fitContinent, fitWorld} from '../geometry/fitCamera';

export interface CameraController {
  /** Changes on the UI thread, on every frame of a movement. */
  camera: SharedValue<Camera>;
  /** Where the last movement ended. A new object after each movement. */
  settledCamera: Camera;
  /** Null for a `custom` focus. */
  focusCamera: Camera | null;
  limits: CameraLimits;
  /** A worklet. */
  animateCamera: (target: Camera) => void;
}

const ANIMATION_CONFIG = {
  duration: CAMERA_ANIMATION_MS,
  easing: Easing.out(Easing.quad),
};

/** Holds the bundled map's camera, and moves it to `focus`. */
export function useCamera(
  viewport: Viewport,
  stripHeight: number,
  focus: MapFocus,
): CameraController {
  const limits = useMemo(
    () => ({viewport, worldCamera: fitWorld(viewport, stripHeight)}),
    [viewport, stripHeight],
  );
  const camera = useSharedValue(limits.worldCamera);
  const [settledCamera, setSettledCamera] = useState(limits.worldCamera);

  const focusCamera = useMemo(() => {
    if (focus.area === 'custom') {
      return null;
    }
    return focus.area === 'world'
      ? limits.worldCamera
      : fitContinent(focus.area, limits.viewport);
  }, [focus, limits]);

  const animateCamera = useCallback(
    (target: Camera) => {
      'worklet';
      camera.set(
        withTiming(target, ANIMATION_CONFIG, isFinished => {
          if (isFinished) {
            scheduleOnRN(setSettledCamera, {...target});
          }
        }),
      );
    },
    [camera],
  );

  // A resized viewport can leave a custom camera outside its limits.
  useEffect(() => {
    animateCamera(
      zoomCamera(camera.get(), 1, getViewportCenter(limits.viewport), limits),
    );
  }, [animateCamera, camera, limits]);

  useEffect(() => {
    if (focusCamera) {
      animateCamera(focusCamera);
    }
  }, [animateCamera, focusCamera]);

  return {camera, settledCamera, focusCamera, limits, animateCamera};
}
