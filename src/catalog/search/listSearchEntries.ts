import type {Bank, Catalog, Facility, PostalEntry} from '@/models/catalog';
import type {City} from '@/models/city';
import {INFO_ROW_IDS, type SearchEntry} from '@/models/search';

import {listCityNames} from '../listCityNames';

type InfoEntryFields = Omit<SearchEntry, 'city' | 'tab'>;

/** Reduces "New York Stock Exchange" to "NYSE". */
function getInitials(name: string): string {
  return (name.match(/\b[A-Z]/g) ?? []).join('');
}

function listInfoEntries(city: City): SearchEntry[] {
  const isoCodes = [city.countryIso2, city.countryIso3];
  const entries: InfoEntryFields[] = [
    {
      kind: 'City',
      title: city.name,
      names: listCityNames(city),
      codes: [],
    },
    {
      kind: 'Currency',
      rowId: INFO_ROW_IDS.currency,
      title: city.currencyName,
      detail: city.currencyCode,
      names: [city.currencyName],
      codes: [city.currencyCode],
    },
    ...city.otherCurrencyCodes.map((code): InfoEntryFields => ({
      kind: 'Currency',
      rowId: INFO_ROW_IDS.otherCurrencies,
      title: code,
      detail: 'Also in use',
      names: [],
      codes: [code],
    })),
    {
      kind: 'ISO',
      rowId: INFO_ROW_IDS.iso,
      title: city.country,
      names: [],
      codes: isoCodes,
    },
    ...city.airports.map(({name, iata}): InfoEntryFields => ({
      kind: 'City',
      rowId: iata,
      title: name,
      detail: iata,
      names: [name],
      codes: [iata],
    })),
    ...city.stockExchanges.map(({name, mic}): InfoEntryFields => ({
      kind: 'Exchange',
      rowId: INFO_ROW_IDS.exchanges,
      title: name,
      names: [name],
      // Two initials would hide ISO codes and the starts of names.
      codes: [mic, getInitials(name)].filter(code => code.length > 2),
    })),
  ];
  return entries.map(entry => ({...entry, city, tab: 'info'}));
}

function createPostalEntry(
  {id, code, district}: PostalEntry,
  city: City,
): SearchEntry {
  return {
    kind: 'Postal',
    city,
    tab: 'postal',
    rowId: id,
    title: district,
    detail: code ?? undefined,
    names: [district],
    codes: code ? [code] : [],
  };
}

function createBankEntry(
  {id, name, swift, restriction}: Bank,
  city: City,
): SearchEntry {
  return {
    kind: 'Bank',
    city,
    tab: 'banks',
    rowId: id,
    title: name,
    detail: swift,
    warning: restriction && 'Under sanctions',
    names: [name],
    codes: [swift],
  };
}

function createFacilityEntry(
  {id, kind, name}: Facility,
  city: City,
): SearchEntry {
  const isHospital = kind === 'hospital';
  return {
    kind: isHospital ? 'Hospital' : 'Hotel',
    city,
    tab: isHospital ? 'hospitals' : 'hotels',
    rowId: id,
    title: name,
    names: [name],
    codes: [],
  };
}

export function listSearchEntries(catalog: Catalog): SearchEntry[] {
  const citiesById = new Map(catalog.cities.map(city => [city.id, city]));
  // The catalog tests guarantee that each row's city exists.
  const getCity = (cityId: string): City => citiesById.get(cityId)!;

  return [
    ...catalog.cities.flatMap(listInfoEntries),
    ...catalog.postalEntries.map(row =>
      createPostalEntry(row, getCity(row.cityId)),
    ),
    ...catalog.banks.map(row => createBankEntry(row, getCity(row.cityId))),
    ...catalog.facilities.map(row =>
      createFacilityEntry(row, getCity(row.cityId)),
    ),
  ];
}
