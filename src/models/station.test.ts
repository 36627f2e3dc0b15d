import {isCacheFresh} from './station';

const CACHE = {
  cityId: 'tokyo',
  fetchedAt: '2027-01-10T12:00:00.000Z',
  stations: [],
};

it.each([
  ['2027-01-10T12:00:00.000Z', true],
  ['2027-01-17T11:59:59.999Z', true],
  ['2027-01-17T12:00:00.000Z', false],
  ['2027-01-10T11:59:59.999Z', false],
])('at %s, a list from noon on 10 January is fresh: %s', (now, expected) => {
  expect(isCacheFresh(CACHE, Date.parse(now))).toBe(expected);
});
