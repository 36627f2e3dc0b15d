import {CITIES, findCity} from '@/catalog/cities';
import {MONTH_NAMES, getMonthClimate} from '@/catalog/climate';

import {
  RAINFALL_HEIGHT,
  TEMPERATURE_HEIGHT,
  calculateMonthBars,
} from './chartScale';

function calculateYearBars({climateNormals}) {
  return MONTH_NAMES.map((_, index) =>
    calculateMonthBars(climateNormals, getMonthClimate(climateNormals, index)),
  );
}

it('keeps the bars of every city inside the chart', () => {
  const allBars = CITIES.filter(city => city.climateNormals).flatMap(
    calculateYearBars,
  );

  for (const bars of allBars) {
    expect(Math.round(bars.temperatureTop)).toBeGreaterThanOrEqual(0);
    expect(bars.temperatureHeight).toBeGreaterThan(0);
    expect(
      Math.round(bars.temperatureTop + bars.temperatureHeight),
    ).toBeLessThanOrEqual(TEMPERATURE_HEIGHT);
    expect(bars.rainfallHeight).toBeLessThanOrEqual(RAINFALL_HEIGHT);
  }
});

it("draws a southern city's January above its July", () => {
  const bars = calculateYearBars(findCity('sydney'));

  expect(bars[0].temperatureTop).toBeLessThan(bars[6].temperatureTop);
});

it("keeps a desert's rainfall bars low", () => {
  const heights = calculateYearBars(findCity('cairo')).map(
    bars => bars.rainfallHeight,
  );

  expect(Math.max(...heights)).toBeLessThan(RAINFALL_HEIGHT / 10);
});
