import {parsePhoneNumberFromString} from 'libphonenumber-js/max';

import {findCity} from './cities';
import {CATALOG, getBanks} from './rows';
import {SOURCES} from './sources';

const {cities, postalEntries, banks, facilities} = CATALOG;
const allRows = [...postalEntries, ...banks, ...facilities];

function listIdsFailing(rows, isValid) {
  return rows
    .filter(row => !isValid(row, findCity(row.cityId)))
    .map(row => row.id);
}

function listDuplicates(values) {
  return [...values]
    .sort()
    .filter((value, index, sorted) => value === sorted[index - 1]);
}

describe('every row', () => {
  it('has a distinct id', () => {
    expect(listDuplicates(allRows.map(row => row.id))).toEqual([]);
  });

  it.each([
    ['a known city', (_row, city) => city !== undefined],
    ['a known source', row => row.source in SOURCES],
    [
      'a verification level',
      row => ['published', 'corroborated'].includes(row.verificationLevel),
    ],
    [
      'a source with a reference, if it is published',
      row =>
        row.verificationLevel !== 'published' ||
        SOURCES[row.source].sourceReference,
    ],
  ])('has %s', (_, isValid) => {
    expect(listIdsFailing(allRows, isValid)).toEqual([]);
  });
});

describe('every postal entry', () => {
  it.each([
    ['a district', entry => entry.district.trim() !== ''],
    [
      'a code exactly when its city uses codes',
      (entry, city) => (entry.code !== null) === city.hasPostalCodes,
    ],
    [
      'a scope for its code',
      entry =>
        entry.code === null ||
        ['area', 'prefix', 'example'].includes(entry.scope),
    ],
  ])('has %s', (_, isValid) => {
    expect(listIdsFailing(postalEntries, isValid)).toEqual([]);
  });
});

describe('every bank', () => {
  it.each([
    [
      'a SWIFT code of 8 or 11 characters',
      bank => /^[A-Z]{6}[A-Z\d]{2}([A-Z\d]{3})?$/.test(bank.swift),
    ],
    [
      "a SWIFT code of its city's country",
      (bank, city) => bank.swift.slice(4, 6) === city.countryIso2,
    ],
    [
      'a known source for any restriction',
      bank => !bank.restriction || bank.restriction.source in SOURCES,
    ],
  ])('has %s', (_, isValid) => {
    expect(listIdsFailing(banks, isValid)).toEqual([]);
  });
});

it('lists banks for every city', () => {
  expect(cities.filter(city => getBanks(city.id).length === 0)).toEqual([]);
});

describe('every facility', () => {
  it.each([
    ['a name and an address', facility => facility.name && facility.address],
    ['a known kind', facility => ['hospital', 'hotel'].includes(facility.kind)],
    [
      'a phone number in E.164',
      ({phone}) => parsePhoneNumberFromString(phone)?.number === phone,
    ],
    [
      "a valid phone number of its city's country",
      ({phone}, city) => {
        const phoneNumber = parsePhoneNumberFromString(phone);
        return (
          phoneNumber?.isValid() && phoneNumber.country === city.countryIso2
        );
      },
    ],
    [
      'a displayed number with the digits that are dialled',
      ({phone, phoneDisplay}) => phoneDisplay.replaceAll(' ', '') === phone,
    ],
  ])('has %s', (_, isValid) => {
    expect(listIdsFailing(facilities, isValid)).toEqual([]);
  });

  it('has a name of its own within its city', () => {
    expect(
      listDuplicates(facilities.map(({cityId, name}) => `${cityId}/${name}`)),
    ).toEqual([]);
  });
});
