import fc from 'fast-check';

import {MAX_ZOOM} from '@/constants/map';

import {
  convertToWorldPoint,
  createCamera,
  getViewportCenter,
  panCamera,
  zoomCamera,
} from './camera';
import {fitContinent, fitWorld} from './fitCamera';
import {getWorldSize} from './mercator';
import {getPinCenter, getPinDiameter} from './pinGeometry';
import {PINS} from './pins';

const VIEWPORTS = [
  {width: 320, height: 380, padding: {top: 42, bottom: 60}},
  {width: 390, height: 600, padding: {top: 0, bottom: 60}},
  {width: 430, height: 680, padding: {top: 42, bottom: 60}},
  {width: 1180, height: 620, padding: {top: 0, bottom: 60}},
];
const CONTINENTS = [...new Set(PINS.map(pin => pin.city.continent))];
const STRIP_HEIGHT = 76;

function findCoveredPins(
  pins,
  camera,
  {width, height, padding},
  stripHeight = 0,
) {
  const radius = getPinDiameter(camera.worldSize) / 2;
  return pins
    .filter(({placement}) => {
      const center = getPinCenter(placement, camera.worldSize);
      const x = center.x + camera.left;
      const y = center.y + camera.top;
      const bottom = height - padding.bottom - stripHeight;
      return (
        x < radius ||
        x > width - radius ||
        y < padding.top + radius ||
        y > bottom - radius
      );
    })
    .map(pin => pin.city.id);
}

describe.each(VIEWPORTS)('at $width dp', viewport => {
  const worldCamera = fitWorld(viewport, STRIP_HEIGHT);
  const limits = {viewport, worldCamera};
  const center = getViewportCenter(viewport);

  it('fits every pin between the controls at the world view', () => {
    expect(findCoveredPins(PINS, worldCamera, viewport, STRIP_HEIGHT)).toEqual(
      [],
    );
  });

  it.each(CONTINENTS)('fits every pin of %s', continent => {
    const pins = PINS.filter(pin => pin.city.continent === continent);

    expect(
      findCoveredPins(pins, fitContinent(continent, viewport), viewport),
    ).toEqual([]);
  });

  it('can pan to every pin at the closest zoom', () => {
    const unreachablePins = PINS.flatMap(pin => {
      const target = createCamera(
        pin.placement,
        center,
        getWorldSize(MAX_ZOOM),
      );
      return findCoveredPins(
        [pin],
        panCamera(target, {x: 0, y: 0}, limits),
        viewport,
      );
    });

    expect(unreachablePins).toEqual([]);
  });

  it('keeps the point under a pinch in place', () => {
    const focalPoint = {x: center.x + 50, y: center.y - 30};
    const {x, y} = convertToWorldPoint(worldCamera, focalPoint);

    const camera = zoomCamera(worldCamera, 4, focalPoint, limits);

    expect(convertToWorldPoint(camera, focalPoint)).toEqual({
      x: expect.closeTo(x, 9),
      y: expect.closeTo(y, 9),
    });
  });

  it('stays on the world after any pans and pinches', () => {
    const coordinate = fc.integer({min: -50_000, max: 50_000});
    const gesture = fc.record({
      x: coordinate,
      y: coordinate,
      factor: fc.double({min: 0.01, max: 100, noNaN: true}),
    });

    fc.assert(
      fc.property(fc.array(gesture), gestures => {
        const camera = gestures.reduce(
          (current, {x, y, factor}) =>
            zoomCamera(
              panCamera(current, {x, y}, limits),
              factor,
              center,
              limits,
            ),
          worldCamera,
        );

        expect(camera.left).toBeLessThanOrEqual(0);
        expect(camera.left).toBeGreaterThanOrEqual(
          viewport.width - camera.worldSize,
        );
        expect(
          Math.abs(convertToWorldPoint(camera, center).y - 0.5),
        ).toBeLessThan(0.4);
      }),
      {seed: 1},
    );
  });
});
