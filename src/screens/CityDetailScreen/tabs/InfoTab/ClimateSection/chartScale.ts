import type {MonthClimate} from '@/catalog/climate';
import type {ClimateNormals} from '@/models/city';

export const TEMPERATURE_HEIGHT = 104;
export const RAINFALL_HEIGHT = 36;

// The lower limits keep a steady or dry climate from looking extreme.
const MIN_TEMPERATURE_SPAN_C = 20;
const MIN_RAINFALL_SPAN_MM = 120;

/** In dp. */
export interface MonthBars {
  temperatureTop: number;
  temperatureHeight: number;
  rainfallHeight: number;
}

/** Places the bars of `month` on scales that fit the whole year of `normals`. */
export function calculateMonthBars(
  normals: ClimateNormals,
  month: MonthClimate,
): MonthBars {
  const maxC = Math.max(...normals.highC);
  const minC = Math.min(...normals.lowC);
  const spanC = Math.max(maxC - minC, MIN_TEMPERATURE_SPAN_C);
  const topC = (maxC + minC + spanC) / 2;
  const spanMm = Math.max(...normals.precipitationMm, MIN_RAINFALL_SPAN_MM);
  return {
    temperatureTop: ((topC - month.highC) / spanC) * TEMPERATURE_HEIGHT,
    temperatureHeight:
      ((month.highC - month.lowC) / spanC) * TEMPERATURE_HEIGHT,
    rainfallHeight: (month.precipitationMm / spanMm) * RAINFALL_HEIGHT,
  };
}
