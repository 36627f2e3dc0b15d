import {getCalloutPosition} from './callout';

const VIEWPORT = {width: 320, height: 400, padding: {top: 40, bottom: 60}};
const SIZE = {width: 200, height: 60};

it.each([
  ['above its pin', {x: 160, y: 200}, {x: 60, y: 116}],
  ['below a pin near the banner', {x: 160, y: 80}, {x: 60, y: 104}],
  ['inside the left edge', {x: 12, y: 200}, {x: 8, y: 116}],
  ['inside the right edge', {x: 310, y: 200}, {x: 112, y: 116}],
  ['off screen with its pin', {x: 900, y: 200}, {x: 700, y: 116}],
])('puts the callout %s', (_, pinCenter, expected) => {
  expect(getCalloutPosition(pinCenter, SIZE, VIEWPORT)).toEqual(expected);
});

it('puts a callout that fits neither above nor below its pin under the banner', () => {
  const size = {...SIZE, height: 160};

  expect(getCalloutPosition({x: 160, y: 190}, size, VIEWPORT).y).toBe(40);
});
