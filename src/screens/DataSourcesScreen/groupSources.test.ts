import {CATALOG} from '@/catalog/rows';
import {SOURCES} from '@/catalog/sources';

import {groupSources} from './groupSources';

const EMPTY_CATALOG = {
  cities: [],
  postalEntries: [],
  banks: [],
  facilities: [],
};
const REGISTER = {title: 'Register'};

function findLabels(catalogFields) {
  return groupSources(
    {register: REGISTER},
    {...EMPTY_CATALOG, ...catalogFields},
  )
    .filter(group => group.sources.includes(REGISTER))
    .map(group => group.label);
}

it('lists every bundled source', () => {
  const listedSources = groupSources(SOURCES, CATALOG).flatMap(
    group => group.sources,
  );

  expect(
    Object.values(SOURCES).filter(source => !listedSources.includes(source)),
  ).toEqual([]);
});

it('lists a source under each kind of row that it supplies', () => {
  const labels = findLabels({
    facilities: [{kind: 'hotel', source: 'register'}],
    postalEntries: [{source: 'register'}],
  });

  expect(labels).toEqual(['Hotels', 'Postal codes']);
});

it("lists the source of a bank's restriction under Banks", () => {
  const banks = [{source: 'other', restriction: {source: 'register'}}];

  expect(findLabels({banks})).toEqual(['Banks']);
});

it('separates emergency numbers from the other city facts', () => {
  const cities = [{sources: {emergencyNumbers: ['register']}}];

  expect(findLabels({cities})).toEqual(['Emergency numbers']);
});

it('still credits a source that no row cites', () => {
  expect(findLabels({})).toEqual(['Other references']);
});
