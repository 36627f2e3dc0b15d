import pinLayout from '@/assets/map/pinLayout.json';
import {CITIES} from '@/catalog/cities';
import {MAX_ZOOM} from '@/constants/map';

import {getWorldSize, projectCoordinates} from './mercator';
import {getLabelRect, getPinCenter, getPinDiameter} from './pinGeometry';
import {PINS, findNearestPin} from './pins';
import {hasOverlap} from './rect';

const PIN_PAIRS = PINS.flatMap((first, index) =>
  PINS.slice(index + 1).map(second => [first, second]),
);

function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

describe('the layout is current (if not, run `npm run build:map`)', () => {
  it("has exactly the catalog's cities", () => {
    expect(Object.keys(pinLayout)).toEqual(CITIES.map(city => city.id));
  });

  it("has the catalog's coordinates", () => {
    const stalePins = PINS.filter(
      ({city, placement}) =>
        getDistance(placement, projectCoordinates(city)) > 1e-6,
    );

    expect(stalePins.map(pin => pin.city.id)).toEqual([]);
  });

  it('has no overlapping pins at any zoom', () => {
    const overlaps = [];
    for (let zoom = 0; zoom <= MAX_ZOOM; zoom += 1 / 16) {
      const worldSize = getWorldSize(zoom);
      const diameter = getPinDiameter(worldSize);
      const centers = new Map(
        PINS.map(pin => [pin, getPinCenter(pin.placement, worldSize)]),
      );
      for (const [first, second] of PIN_PAIRS) {
        if (getDistance(centers.get(first), centers.get(second)) < diameter) {
          overlaps.push(`${first.city.id} and ${second.city.id} at ${zoom}`);
        }
      }
    }

    expect(overlaps).toEqual([]);
  });

  it.each([2.5, 3, 4, 5, MAX_ZOOM])(
    'has no overlapping names at zoom %d',
    zoom => {
      const getNameRect = ({city, placement, label}) => {
        const {x, y} = getPinCenter(placement, getWorldSize(zoom));
        const rect = getLabelRect(city.name, label.side);
        return {...rect, left: rect.left + x, top: rect.top + y};
      };

      const overlaps = PIN_PAIRS.filter(pair =>
        pair.every(pin => pin.label?.minZoom <= zoom),
      ).filter(([first, second]) =>
        hasOverlap(getNameRect(first), getNameRect(second)),
      );

      expect(overlaps.map(pair => pair.map(pin => pin.city.id))).toEqual([]);
    },
  );
});

it('settles every pin within 3 dp of its city at the closest zoom', () => {
  const worldSize = getWorldSize(MAX_ZOOM);

  const offsets = PINS.map(({placement}) =>
    getDistance(getPinCenter(placement, worldSize), {
      x: placement.x * worldSize,
      y: placement.y * worldSize,
    }),
  );

  expect(Math.max(...offsets)).toBeLessThan(3);
});

it('finds each pin from a tap just off its centre at the smallest world view', () => {
  const worldSize = 320;

  const foundPins = PINS.map(({placement}) => {
    const {x, y} = getPinCenter(placement, worldSize);
    return findNearestPin({x: x + 4, y: y - 4}, worldSize);
  });

  expect(foundPins.map(pin => pin.city.id)).toEqual(
    PINS.map(pin => pin.city.id),
  );
});
