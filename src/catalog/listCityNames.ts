import type {City} from '@/models/city';

/** Common names that the catalog's country names do not contain, by ISO code. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

/** Every name by which a user may look for `city`, its country's included. */
export function listCityNames(city: City): string[] {
  return [
    city.name,
    ...city.aliases,
    city.country,
    ...(COUNTRY_ALIASES[city.countryIso2] ?? []),
  ];
}
