import {getCountryCallingCode} from 'libphonenumber-js/max';

import {CONTINENTS} from '@/models/city';
import {getUtcOffsetMinutes} from '@/utils/time';

import {CITIES} from './cities';
import {SOURCES} from './sources';

function listCityIdsFailing(isValid) {
  return CITIES.filter(city => !isValid(city)).map(city => city.id);
}

it('holds 103 cities with distinct ids', () => {
  expect(new Set(CITIES.map(city => city.id)).size).toBe(103);
  expect(CITIES).toHaveLength(103);
});

it('sorts accented names beside their base letters', () => {
  const names = CITIES.map(city => city.name);

  expect(names).toEqual([...names].sort(new Intl.Collator('en').compare));
});

describe('every city', () => {
  it.each([
    ['an id that is safe in a link', city => /^[a-z-]+$/.test(city.id)],
    ['a known continent', city => CONTINENTS.includes(city.continent)],
    [
      'coordinates in range',
      city => Math.abs(city.lat) < 90 && Math.abs(city.lon) <= 180,
    ],
    [
      'a time zone within three hours of its longitude',
      city =>
        Math.abs(
          getUtcOffsetMinutes(city.timeZone, Date.UTC(2027, 0, 15)) / 60 -
            city.lon / 15,
        ) < 3,
    ],
    [
      "its country's flag",
      city =>
        city.flagEmoji ===
        String.fromCodePoint(
          ...[...city.countryIso2].map(
            letter => 0x1f1e6 + letter.charCodeAt(0) - 65,
          ),
        ),
    ],
    ['a three-letter ISO code', city => /^[A-Z]{3}$/.test(city.countryIso3)],
    [
      "its country's dialling code",
      city => city.dialCode === `+${getCountryCallingCode(city.countryIso2)}`,
    ],
    [
      'an ISO currency',
      city => Intl.supportedValuesOf('currency').includes(city.currencyCode),
    ],
    ['a language', city => city.languages.length > 0],
    [
      'a searchable local name',
      city => [city.name, ...city.aliases].includes(city.localName),
    ],
    [
      'one or two short numbers for each emergency service',
      ({emergencyNumbers: {ambulance, police, fire}}) =>
        [ambulance, police, fire].every(numbers =>
          /^\d{2,5}(,\d{2,5})?$/.test(numbers.join()),
        ),
    ],
    [
      'the same emergency numbers as the rest of its country',
      city =>
        CITIES.every(
          other =>
            other.countryIso2 !== city.countryIso2 ||
            JSON.stringify(other.emergencyNumbers) ===
              JSON.stringify(city.emergencyNumbers),
        ),
    ],
    [
      'twelve months of climate normals, or none',
      ({climateNormals: normals}) =>
        !normals ||
        [normals.highC, normals.lowC, normals.precipitationMm].every(
          values => values.length === 12,
        ),
    ],
    [
      'monthly highs above its lows',
      ({climateNormals: normals}) =>
        !normals ||
        normals.highC.every((high, month) => high > normals.lowC[month]),
    ],
    [
      'three-letter airport codes',
      city => city.airports.every(airport => /^[A-Z]{3}$/.test(airport.iata)),
    ],
    [
      'only known sources',
      city =>
        Object.values(city.sources)
          .flat()
          .every(sourceId => sourceId in SOURCES),
    ],
  ])('has %s', (_, isValid) => {
    expect(listCityIdsFailing(isValid)).toEqual([]);
  });
});
