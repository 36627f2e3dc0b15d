import {CITIES} from './cities';
import {filterCities} from './filterCities';

it.each([
  [' SAO PAULO ', ['sao-paulo']],
  ['bombay', ['mumbai']],
  ['東京', ['tokyo']],
  ['japan', ['osaka', 'tokyo']],
  ['atlantis', []],
])('filters by %j to %j', (query, expectedIds) => {
  expect(filterCities(query).map(city => city.id)).toEqual(expectedIds);
});

it('lists a name that starts with the query first', () => {
  expect(filterCities('ro')[0].id).toBe('rome');
});

it('lists every city for a blank query', () => {
  expect(filterCities(' ')).toEqual(CITIES);
});
