import {act, renderHook} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import {useCamera} from './useCamera';
import {useMapGestures} from './useMapGestures';

const VIEWPORT = {width: 390, height: 680, padding: {top: 0, bottom: 60}};
const FOCUS = {area: 'world'};
const FOCAL_POINT = {focalX: 195, focalY: 300};

async function renderGestures() {
  jest.useFakeTimers();
  const callbacks = {
    onGestureStart: jest.fn(),
    onFocusChange: jest.fn(),
    onTap: jest.fn(),
  };
  const useGestures = jest.fn(function useCameraWithGestures() {
    const controller = useCamera(VIEWPORT, 0, FOCUS);
    useMapGestures(controller, callbacks);
    return controller;
  });
  const {result} = renderHook(useGestures);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  useGestures.mockClear();
  return {controller: result.current, callbacks, onRender: useGestures};
}

async function runStep(step) {
  await act(async () => {
    step();
    await jest.advanceTimersByTimeAsync(1000);
  });
}

async function startPinch(scale) {
  const pinch = createGestureController('map-pinch');
  await runStep(() => {
    pinch.begin();
    pinch.activate({...FOCAL_POINT, scale: 1});
    pinch.update({...FOCAL_POINT, scale});
  });
  return pinch;
}

it('moves the camera during a pinch without a render', async () => {
  const {controller, callbacks, onRender} = await renderGestures();

  await startPinch(3);

  expect(controller.camera.get().worldSize).toBeCloseTo(
    3 * controller.limits.worldCamera.worldSize,
  );
  expect(onRender).not.toHaveBeenCalled();
  expect(callbacks.onFocusChange).not.toHaveBeenCalled();
});

it('returns to the world view after a slight pinch', async () => {
  const {controller} = await renderGestures();
  const pinch = await startPinch(1.1);

  await runStep(() => pinch.end());

  expect(controller.camera.get()).toEqual(controller.limits.worldCamera);
});

it('reports no end while a pan outlasts its pinch', async () => {
  const {callbacks} = await renderGestures();
  const pinch = await startPinch(3);
  const pan = createGestureController('map-pan');

  await runStep(() => {
    pan.begin();
    pan.activate();
    pinch.end();
  });

  expect(callbacks.onFocusChange).not.toHaveBeenCalled();
});
