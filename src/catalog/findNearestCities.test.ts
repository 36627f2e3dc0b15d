import {CITIES} from './cities';
import {findNearestCities} from './findNearestCities';

function findNearestIds(position) {
  return findNearestCities(position).map(({city}) => city.id);
}

it('returns ten cities in order of distance', () => {
  const distances = findNearestCities({lat: 50.63, lon: 3.06}).map(
    ({distanceKm}) => distanceKm,
  );

  expect(distances).toHaveLength(10);
  expect(distances).toEqual(
    [...distances].sort((first, second) => first - second),
  );
});

it('puts each city first at its own centre', () => {
  expect(CITIES.map(city => findNearestIds(city)[0])).toEqual(
    CITIES.map(city => city.id),
  );
});

it('finds Auckland from the Chatham Islands, across the antimeridian', () => {
  const nearbyCities = findNearestCities({lat: -43.95, lon: -176.56});

  const auckland = nearbyCities.find(({city}) => city.id === 'auckland');
  expect(auckland.distanceKm).toBeLessThan(1100);
});
