import fc from 'fast-check';

import {CATALOG} from '../rows';
import {searchCatalog} from './searchCatalog';
import {buildSearchIndex} from './searchIndex';
import {splitAtMatch} from './splitAtMatch';

const index = buildSearchIndex(CATALOG);

function listEntries(query) {
  return searchCatalog(index, query).flatMap(group =>
    group.results.map(result => result.entry),
  );
}

describe('the first result', () => {
  it.each([
    ['a city', 'lisbon', 'City', 'Lisbon'],
    ['a country', 'portugal', 'City', 'Lisbon'],
    ["a country's other name", 'turkey', 'City', 'Istanbul'],
    ['an airport code', 'lhr', 'City', 'London Heathrow Airport'],
    ['a district', 'ginza', 'Postal', 'Ginza'],
    ['the start of a SWIFT code', 'BNPA', 'Bank', 'BNP Paribas'],
    ['a currency code', 'jpy', 'Currency', 'Japanese Yen'],
    ['a currency name', 'swiss franc', 'Currency', 'Swiss Franc'],
    ['an ISO code', 'prt', 'ISO', 'Portugal'],
    ['an exchange', 'nasdaq', 'Exchange', 'Nasdaq'],
    ["an exchange's initials", 'nyse', 'Exchange', 'New York Stock Exchange'],
    ['a dotless i', 'beyazit', 'Postal', 'Beyazıt'],
    ['a barred l', 'bialoleka', 'Postal', 'Białołęka'],
    ['a slashed o', 'norrebro', 'Postal', 'Nørrebro'],
    ['a sharp s', 'landstrasse', 'Postal', 'Landstraße'],
    ['capitals', 'ISTANBUL', 'City', 'Istanbul'],
    ['a dotted capital I', 'İstanbul', 'City', 'Istanbul'],
    [
      'a curly apostrophe',
      'king’s college hospital',
      'Hospital',
      "King's College Hospital",
    ],
    ['no apostrophe', 'kings college', 'Hospital', "King's College Hospital"],
    ['"saint" for "St"', 'saint thomas', 'Hospital', "St Thomas' Hospital"],
    ['"st" for "Saint"', 'st gilles', 'Postal', 'Saint-Gilles'],
    ['"st" alone', 'st', 'City', 'Stockholm'],
    ['outer spaces', ' paris ', 'City', 'Paris'],
    ['a missing space', 'newyork', 'City', 'New York'],
    ['a code without its hyphen', '1040061', 'Postal', 'Ginza'],
    ['full-width digits', '〒１０４－００６１', 'Postal', 'Ginza'],
    ['a code with spaces', 'bnpa fr pp', 'Bank', 'BNP Paribas'],
    ['a SWIFT code with a branch', 'BNPAFRPPXXX', 'Bank', 'BNP Paribas'],
    [
      'a spaced SWIFT code with a branch',
      'BNPA FR PP XXX',
      'Bank',
      'BNP Paribas',
    ],
    ['a full UK postcode', 'SW19 5AE', 'Postal', 'Wimbledon'],
    ['a full Canadian code', 'M4W 1A8', 'Postal', 'Rosedale'],
    ['a full Dutch code', '1071 xx', 'Postal', 'Museumkwartier'],
    ['a former name', 'bombay', 'City', 'Mumbai'],
    ['a local name', '東京', 'City', 'Tokyo'],
    ['a city and its country', 'Paris, France', 'City', 'Paris'],
    ['a name and its city', 'barclays london', 'Bank', 'Barclays'],
  ])('for %s, "%s", is the %s %s', (_, query, kind, title) => {
    expect(listEntries(query)[0]).toMatchObject({
      kind,
      title: expect.stringContaining(title),
    });
  });
});

it.each(['E1 4NS', 'e14ns'])('reads "%s" as E1, not E14', query => {
  expect(listEntries(query).map(entry => entry.detail)).toEqual(['E1', 'E1']);
});

it('lists every United States city first for "US"', () => {
  const cities = CATALOG.cities.filter(city => city.countryIso2 === 'US');

  const firstEntries = listEntries('US').slice(0, cities.length);

  expect(firstEntries.map(entry => entry.city)).toEqual(cities);
});

it("lists a city's hospitals for its name and the word", () => {
  const hospitals = CATALOG.facilities.filter(
    ({cityId, kind}) => cityId === 'paris' && kind === 'hospital',
  );

  const rowIds = listEntries('hospitals in paris').map(entry => entry.rowId);

  expect(rowIds.sort()).toEqual(hospitals.map(({id}) => id).sort());
});

it('ranks exact, prefix, word start, then substring', () => {
  const city = CATALOG.cities[0];
  const facilities = ['Aroma', 'Hotel Roma', 'Romantica', 'Roma'].map(name => ({
    id: name,
    cityId: city.id,
    kind: 'hotel',
    name,
  }));
  const smallIndex = buildSearchIndex({
    cities: [city],
    postalEntries: [],
    banks: [],
    facilities,
  });

  const [{results}] = searchCatalog(smallIndex, 'roma');

  expect(results.map(result => result.entry.title)).toEqual([
    'Roma',
    'Romantica',
    'Hotel Roma',
    'Aroma',
  ]);
});

it('matches a code from its start only', () => {
  expect(listEntries('PAFRPP')).toEqual([]);
});

it('returns at most 50 results', () => {
  expect(listEntries('ho')).toHaveLength(50);
});

it.each(['p', '.*', 'a[', '\\\\', '  ', '🙂🙂'])(
  'finds nothing for "%s"',
  query => {
    expect(listEntries(query)).toEqual([]);
  },
);

it('finds every entry by each of its codes', () => {
  const missingCodes = index.entries.flatMap(entry =>
    entry.codes.filter(code => !listEntries(code).includes(entry)),
  );

  expect(missingCodes).toEqual([]);
});

it('returns distinct results with intact text for any query', () => {
  const catalogFragment = fc
    .tuple(fc.constantFrom(...index.entries), fc.nat(8), fc.nat(30))
    .map(([entry, start, end]) => entry.title.slice(start, end));
  const anyQuery = fc.oneof(
    fc.string({unit: 'binary', maxLength: 300}),
    fc.string(),
    catalogFragment,
  );

  fc.assert(
    fc.property(anyQuery, query => {
      const results = searchCatalog(index, query).flatMap(
        group => group.results,
      );

      expect(new Set(results.map(result => result.entry)).size).toBe(
        results.length,
      );
      for (const {matchedText, matchedQuery} of results) {
        expect(splitAtMatch(matchedText, matchedQuery).join('')).toBe(
          matchedText,
        );
      }
    }),
    {seed: 1, numRuns: 500},
  );
});
