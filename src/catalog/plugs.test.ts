import {CITIES, findCity} from './cities';
import {getAdapterNeed, getPlugFit, hasVoltageMismatch} from './plugs';

it.each([
  ['A', 'AB', 'always'],
  ['B', 'AB', 'sometimes'],
  ['C', 'CJ', 'always'],
  ['C', 'CEFK', 'always'],
  ['C', 'G', 'never'],
  ['C', 'CDM', 'sometimes'],
  ['F', 'CF', 'always'],
  ['F', 'CE', 'usually'],
  ['F', 'CJ', 'never'],
  ['F', 'CFL', 'sometimes'],
  ['G', 'CG', 'sometimes'],
  ['D', 'M', 'never'],
  ['J', 'CN', 'never'],
])('rates plug %s in a country of types %s as %s', (plug, types, expected) => {
  expect(getPlugFit(plug, [...types])).toBe(expected);
});

it.each([
  ['london', 'singapore', 'none'],
  ['berlin', 'madrid', 'none'],
  ['delhi', 'mumbai', 'none'],
  ['paris', 'berlin', 'unlikely'],
  ['new-york', 'toronto', 'unlikely'],
  ['berlin', 'zurich', 'possible'],
  ['berlin', 'rome', 'possible'],
  ['sydney', 'beijing', 'possible'],
  ['london', 'accra', 'possible'],
  ['london', 'paris', 'certain'],
  ['paris', 'london', 'certain'],
  ['new-york', 'sydney', 'certain'],
])('rates the adapter need from %s to %s as %s', (from, to, expected) => {
  expect(getAdapterNeed(findCity(from), findCity(to))).toBe(expected);
});

it.each([
  ['london', 'new-york', true],
  ['new-york', 'manila', true],
  ['tokyo', 'new-york', true],
  ['sao-paulo', 'rio-de-janeiro', true],
  ['hong-kong', 'doha', false],
  ['new-york', 'mexico-city', false],
])('reports a voltage mismatch from %s to %s: %s', (from, to, expected) => {
  expect(hasVoltageMismatch(findCity(from), findCity(to))).toBe(expected);
});

it('has sorted plug types and a voltage for every city', () => {
  for (const {plugTypes, voltage} of CITIES) {
    expect(plugTypes).toEqual([...plugTypes].sort());
    expect(Math.min(plugTypes.length, voltage.length)).toBeGreaterThan(0);
  }
});
