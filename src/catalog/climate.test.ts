import {formatNormalsBasis, formatTemperature} from './climate';

it.each([
  [9.8, 'celsius', '10°C'],
  [-11, 'celsius', '−11°C'],
  [-0.4, 'celsius', '0°C'],
  [-0.6, 'celsius', '−1°C'],
  [0, 'fahrenheit', '32°F'],
  [47, 'fahrenheit', '117°F'],
  [-17.9, 'fahrenheit', '0°F'],
  [-40, 'fahrenheit', '−40°F'],
])('formats %d °C in %s as %s', (celsius, unit, expected) => {
  expect(formatTemperature(celsius, unit)).toBe(expected);
});

it.each([
  ['station', 'Averages, 1991–2020'],
  ['reanalysis', 'Estimates, 1991–2020'],
])('labels %s normals as "%s"', (kind, expected) => {
  expect(formatNormalsBasis({kind, period: '1991-2020'})).toBe(expected);
});
