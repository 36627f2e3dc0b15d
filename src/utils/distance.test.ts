import {calculateDistanceKm, formatDistance} from './distance';

it.each([
  ['along a meridian', {lat: 0, lon: 0}, {lat: 1, lon: 0}, 111.195],
  [
    'across the antimeridian',
    {lat: 0, lon: 179.5},
    {lat: 0, lon: -179.5},
    111.195,
  ],
  ['between antipodes', {lat: 40, lon: 10}, {lat: -40, lon: -170}, 20015.087],
])('measures the distance %s', (_, from, to, expectedKm) => {
  expect(calculateDistanceKm(from, to)).toBeCloseTo(expectedKm, 2);
});

it.each([
  [9714.6, 'km', 0, '9,715 km'],
  [1609.344, 'mi', 0, '1,000 mi'],
  [0.44, 'km', 1, '0.4 km'],
])(
  'formats %f km in %s with %i fraction digits',
  (km, unit, digits, expected) => {
    expect(formatDistance(km, unit, digits)).toBe(expected);
  },
);
