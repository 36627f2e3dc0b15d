import type {ClimateNormals} from '@/models/city';
import type {TemperatureUnit} from '@/models/settings';
import {formatNumber} from '@/utils/format';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const TEMPERATURE_SYMBOLS: Record<TemperatureUnit, string> = {
  celsius: 'C',
  fahrenheit: 'F',
};

export interface MonthClimate {
  monthName: string;
  highC: number;
  lowC: number;
  precipitationMm: number;
}

/** `monthIndex` is 0 for January. */
export function getMonthClimate(
  normals: ClimateNormals,
  monthIndex: number,
): MonthClimate {
  return {
    monthName: MONTH_NAMES[monthIndex]!,
    highC: normals.highC[monthIndex]!,
    lowC: normals.lowC[monthIndex]!,
    precipitationMm: normals.precipitationMm[monthIndex]!,
  };
}

/** Formats -3.4 as "−3°", and -0.4 as "0°". */
export function formatDegrees(celsius: number, unit: TemperatureUnit): string {
  const degrees = Math.round(
    unit === 'fahrenheit' ? (celsius * 9) / 5 + 32 : celsius,
  );
  return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
}

/** Formats -3.4 as "−3°C". */
export function formatTemperature(
  celsius: number,
  unit: TemperatureUnit,
): string {
  return formatDegrees(celsius, unit) + TEMPERATURE_SYMBOLS[unit];
}

export function formatRainfall(precipitationMm: number): string {
  return `${formatNumber(precipitationMm)}\u00a0mm`;
}

/** Formats the origin of `normals` as "Averages, 1991–2020". */
export function formatNormalsBasis({kind, period}: ClimateNormals): string {
  const label = kind === 'station' ? 'Averages' : 'Estimates';
  return `${label}, ${period.replace('-', '–')}`;
}
