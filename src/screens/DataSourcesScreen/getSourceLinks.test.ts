import {SOURCES} from '@/catalog/sources';

import {getSourceLinks} from './getSourceLinks';

function getUrls(fields) {
  return getSourceLinks({sourceReference: null, licence: null, ...fields}).map(
    link => link.url,
  );
}

it.each([
  [
    'github.com/owner/data.js: src/rows.csv',
    ['https://github.com/owner/data.js'],
  ],
  [
    'github.com/a/b, x.csv + github.com/c/d',
    ['https://github.com/a/b', 'https://github.com/c/d'],
  ],
  [
    'https://example.org/advice/<country>/help, read in 2026',
    ['https://example.org/advice/'],
  ],
  [
    'https://example.org/Fort_(area), copied',
    ['https://example.org/Fort_(area)'],
  ],
  [
    'https://example.org/Présentation',
    ['https://example.org/Pr%C3%A9sentation'],
  ],
  [
    'https://example.org/Pr%C3%A9sentation',
    ['https://example.org/Pr%C3%A9sentation'],
  ],
  [
    'example.org/contact; address from a listing',
    ['https://example.org/contact'],
  ],
  ['http://example.org/{a,b}.html', ['http://example.org/']],
  ['deb:tzdata: zone.tab', []],
])('links the reference %s to %j', (sourceReference, expected) => {
  expect(getUrls({sourceReference})).toEqual(expected);
});

it('links each licence of a combined source', () => {
  expect(getUrls({licence: 'CC BY 4.0; MIT (neighbourhoods)'})).toEqual([
    'https://creativecommons.org/licenses/by/4.0/',
    'https://spdx.org/licenses/MIT.html',
  ]);
});

it('links the site that a licence names', () => {
  expect(getUrls({licence: 'Own licence (example.org/data/)'})).toEqual([
    'https://example.org/data/',
  ]);
});

it('prefers the page that a licence requires to a reference on the same site', () => {
  const urls = getUrls({
    sourceReference: 'example.org/rows.txt',
    licence: 'Own licence (example.org/data/)',
  });

  expect(urls).toEqual(['https://example.org/data/']);
});

it('has a link for every bundled source under an attribution licence', () => {
  const unlinkedSources = Object.values(SOURCES).filter(
    source =>
      /CC BY|ODbL|Open Government/.test(source.licence) &&
      getSourceLinks(source).length === 0,
  );

  expect(unlinkedSources).toEqual([]);
});
