import {APP_NAME} from '@/constants/app';
import type {City} from '@/models/city';
import {formatPopulation} from '@/utils/format';
import {formatUtcOffset, getUtcOffsetMinutes} from '@/utils/time';

export function formatShareText(city: City, epochMs: number): string {
  const utcOffset = formatUtcOffset(
    getUtcOffsetMinutes(city.timeZone, epochMs),
  );
  return [
    `${city.flagEmoji} ${city.name}, ${city.country}`,
    `Urban population: ${formatPopulation(city.population)} (${city.populationYear})`,
    `Time zone: ${city.timeZone} (${utcOffset})`,
    `Currency: ${city.currencyName} (${city.currencyCode})`,
    `Dialling code: ${city.dialCode}`,
    `Language: ${city.languages.join(', ')}`,
    `Coordinates: ${city.lat}, ${city.lon}`,
    `Shared from ${APP_NAME}`,
  ].join('\n');
}
