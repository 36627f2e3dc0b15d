import fc from 'fast-check';

import banks from '../../data/banks.json';
import {CITIES} from './cities';
import countryNames from './countryNames.json';
import {parseSwiftCode} from './swiftCode';

it('splits a code into bank, country, location and branch', () => {
  expect(parseSwiftCode('ABCDMT2L123')).toEqual({
    code: 'ABCDMT2L123',
    bankCode: 'ABCD',
    countryCode: 'MT',
    countryName: 'Malta',
    locationCode: '2L',
    branchCode: '123',
  });
});

it('gives an 8-character code no branch', () => {
  expect(parseSwiftCode('ABCDMT2L').branchCode).toBeNull();
});

it('accepts Kosovo', () => {
  expect(parseSwiftCode('ABCDXKPR').countryName).toBe('Kosovo');
});

it.each([
  'abcdmt2l',
  ' ABCD MT 2L\n',
  'abcd-mt-2l',
  'ABCD–MT\u00a02L',
  '\u202aABCDMT2L\u202c',
  'ＡＢＣＤＭＴ２Ｌ',
])('reads %j as ABCDMT2L', text => {
  expect(parseSwiftCode(text).code).toBe('ABCDMT2L');
});

it.each([
  ['', 'is empty'],
  ['ABCDMT2', 'has 7 characters'],
  ['ABCDMT2L12', 'has 10 characters'],
  ['ABCDMT2L1234', 'has 12 characters'],
  ['AB1DMT2L', 'has a digit in the bank code'],
  ['ABCDMT2*', 'has a symbol'],
  ['ABCDZZ2L', 'has an unassigned country code'],
  ['ABCDUK2L', 'has UK for GB'],
  ['ABCDEU2L', 'names a union'],
  ['ABCDSU2L', 'has a withdrawn country code'],
])('rejects %j, which %s', text => {
  expect(parseSwiftCode(text)).toBeNull();
});

it('accepts every bundled code', () => {
  expect(banks.filter(bank => !parseSwiftCode(bank.swift))).toEqual([]);
});

it('returns null or a whole code for any text', () => {
  const text = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.stringMatching(/^[a-z]{6}[a-z0-9 -]{2,7}$/),
  );
  fc.assert(
    fc.property(text, value => {
      expect([undefined, 8, 11]).toContain(parseSwiftCode(value)?.code.length);
    }),
    {seed: 7},
  );
});

describe('country names', () => {
  it('cover the 249 countries of ISO 3166-1 and Kosovo', () => {
    expect(Object.keys(countryNames)).toHaveLength(250);
  });

  it('agree with the catalog', () => {
    expect(CITIES.map(city => countryNames[city.countryIso2])).toEqual(
      CITIES.map(city => city.country),
    );
  });
});
