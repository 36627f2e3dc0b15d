import {act, fireEvent, screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';

import {renderApp} from './renderApp';

export const MAP_WIDTH = 390;
const MAP_HEIGHT = 680;
export const FREE_HEIGHT = 620;

/** Runs animations and timers to their end, as long as they take at most `durationMs`. */
export async function advanceTime(durationMs = 400) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Needs fake timers. Jest has no layout engine, so this reports the sizes of a 390 dp phone. */
export async function renderMap(
  serviceOverrides = {},
  freeHeight = FREE_HEIGHT,
) {
  const services = await renderApp('map', serviceOverrides);
  for (const [testId, height] of [
    ['map', MAP_HEIGHT],
    ['map-free-area', freeHeight],
  ]) {
    fireEvent(screen.getByTestId(testId), 'layout', {
      nativeEvent: {layout: {x: 0, y: 0, width: MAP_WIDTH, height}},
    });
  }
  await advanceTime();
  return services;
}

/** The sum of the animated translations above `pin`, which is its centre on the map. */
export function getPinPosition(pin) {
  const position = {x: 0, y: 0};
  for (let element = pin; element; element = element.parent) {
    if (typeof element.type === 'string' && element.props.jestAnimatedStyle) {
      for (const step of getAnimatedStyle(element).transform ?? []) {
        position.x += step.translateX ?? 0;
        position.y += step.translateY ?? 0;
      }
    }
  }
  return position;
}

export function countVisiblePins() {
  return screen
    .getAllByTestId('map-pin')
    .map(getPinPosition)
    .filter(({x, y}) => x > 0 && x < MAP_WIDTH && y > 0 && y < FREE_HEIGHT)
    .length;
}

/** Activates the gesture with `testId`, and returns a function that lifts the fingers. */
export async function startGesture(testId, event, updateEvent) {
  const gesture = createGestureController(testId);
  await act(async () => {
    gesture.begin(event);
    gesture.activate(event);
    if (updateEvent) {
      gesture.update(event);
      gesture.update({...event, ...updateEvent});
    }
  });
  await advanceTime(50);
  return async () => {
    await act(async () => gesture.end(event));
    await advanceTime();
  };
}

export function startPinch(scale, {x, y} = {x: 195, y: 310}) {
  return startGesture('map-pinch', {focalX: x, focalY: y, scale: 1}, {scale});
}

export async function pinchMap(scale, focalPoint) {
  const endPinch = await startPinch(scale, focalPoint);
  await endPinch();
}

export async function tapMap(point, testId = 'map-tap') {
  const endTap = await startGesture(testId, point);
  await endTap();
}
