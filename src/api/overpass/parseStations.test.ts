import fc from 'fast-check';
import * as v from 'valibot';

import {stationCacheSchema} from '@/models/station';
import {calculateDistanceKm} from '@/utils/distance';

import {StationError} from './StationClient';
import {parseStations} from './parseStations';

const CENTER = {lat: 48.8534, lon: 2.3488};
const KM_PER_DEGREE = 111.195;
const METRO = {railway: 'station', station: 'subway'};

let nextId = 1;

function createNode(tags, northKm = 0) {
  const lat = CENTER.lat + northKm / KM_PER_DEGREE;
  return {type: 'node', id: nextId++, lat, lon: CENTER.lon, tags};
}

function parseElements(...elements) {
  return parseStations({elements}, CENTER);
}

function parseTags(tags) {
  return parseElements(createNode({railway: 'station', name: 'Nord', ...tags}));
}

describe('elements', () => {
  it('converts a node that has only the subway tag', () => {
    const tags = {name: 'Châtelet', station: 'subway'};

    expect(parseElements({type: 'node', id: 7, ...CENTER, tags})).toEqual([
      {
        id: 'node/7',
        name: 'Châtelet',
        localName: null,
        type: 'metro',
        ...CENTER,
        distanceKm: 0,
      },
    ]);
  });

  it.each(['way', 'relation'])('locates a %s at its center', type => {
    const tags = {...METRO, name: 'Nord'};

    expect(parseElements({type, id: 7, center: CENTER, tags})).toMatchObject([
      {id: `${type}/7`, ...CENTER},
    ]);
  });

  it('drops a relation without a center', () => {
    const tags = {...METRO, name: 'Nord'};

    expect(parseElements({type: 'relation', id: 7, tags})).toEqual([]);
  });

  it('sorts by distance from the center', () => {
    const stations = parseElements(
      createNode({name: 'Far'}, 9),
      createNode({name: 'Near'}, -1),
    );

    expect(stations.map(station => station.name)).toEqual(['Near', 'Far']);
  });

  it('drops a station beyond 15 km', () => {
    const stations = parseElements(
      createNode({name: 'Inside'}, 14.99),
      createNode({name: 'Outside'}, 15.01),
    );

    expect(stations.map(station => station.name)).toEqual(['Inside']);
  });
});

describe('tags', () => {
  it.each([
    [{name: '新宿', 'name:en': 'Shinjuku'}, 'Shinjuku', '新宿'],
    [{name: 'Bugis', 'name:en': 'Bugis'}, 'Bugis', null],
    [{name: ' 新宿 '}, '新宿', null],
    [{'name:en': 'Shinjuku'}, 'Shinjuku', null],
  ])('names %j as %s and %s', (tags, name, localName) => {
    expect(parseElements(createNode(tags))).toMatchObject([{name, localName}]);
  });

  it.each([
    [{}, 'train'],
    [{station: 'subway', train: 'yes'}, 'metro'],
    [{station: 'light_rail'}, 'metro'],
    [{station: 'train; monorail'}, 'metro'],
    [{monorail: 'yes'}, 'metro'],
    [{subway: 'yes', train: 'yes'}, 'train'],
    [{tram: 'yes', train: 'yes'}, 'train'],
  ])('classifies %j as %s', (tags, type) => {
    expect(parseTags(tags)).toMatchObject([{type}]);
  });

  it.each([
    {name: ' '},
    {construction: 'station'},
    {'proposed:railway': 'station'},
    {disused: 'yes'},
    {abandoned: 'yes'},
    {access: 'private'},
    {usage: 'tourism'},
    {usage: 'training'},
    {railway: 'stop', station: 'subway'},
    {railway: 'subway_entrance', station: 'subway'},
    {station: 'funicular'},
    {station: 'miniature'},
    {tram: 'yes'},
  ])('drops a station tagged %j', tags => {
    expect(parseTags(tags)).toEqual([]);
  });

  it('drops a closed metro station that has kept its subway tag', () => {
    const tags = {
      name: 'Haxo',
      station: 'subway',
      'disused:railway': 'station',
    };

    expect(parseElements(createNode(tags))).toEqual([]);
  });

  it.each([{construction_date: '2015'}, {disused: 'no'}, {usage: 'main'}])(
    'keeps a station tagged %j',
    tags => {
      expect(parseTags(tags)).toHaveLength(1);
    },
  );
});

describe('duplicates', () => {
  it('merges three nodes within 200 m but not a namesake 5 km away', () => {
    const nodes = [0, 0.1, 0.2, 5].map(northKm =>
      createNode({...METRO, name: 'Châtelet'}, northKm),
    );

    expect(parseElements(...nodes)).toHaveLength(2);
  });

  it('keeps a metro and a train station of one name apart', () => {
    const nodes = [
      createNode({...METRO, name: 'Nord'}),
      createNode({name: 'Nord'}),
    ];

    expect(parseElements(...nodes)).toHaveLength(2);
  });

  it('keeps the English name that only one duplicate has', () => {
    const stations = parseElements(
      createNode({name: '新宿'}),
      createNode({name: '新宿', 'name:en': 'Shinjuku'}, 0.3),
    );

    expect(stations).toMatchObject([{name: 'Shinjuku', localName: '新宿'}]);
  });

  it('merges two local spellings of one English name', () => {
    const stations = parseElements(
      createNode({name: '市ケ谷', 'name:en': 'Ichigaya'}),
      createNode({name: '市ヶ谷', 'name:en': 'ICHIGAYA'}, 0.3),
    );

    expect(stations).toHaveLength(1);
  });

  it('merges a pair exactly when it is within 700 m, at any latitude', () => {
    const offsetArbitrary = fc
      .integer({min: -100, max: 100})
      .map(step => step / 1e4);
    fc.assert(
      fc.property(
        fc.integer({min: -650_000, max: 650_000}).map(step => step / 1e4),
        fc.integer({min: -1_790_000, max: 1_790_000}).map(step => step / 1e4),
        offsetArbitrary,
        offsetArbitrary,
        (lat, lon, latOffset, lonOffset) => {
          const first = {lat, lon};
          const second = {lat: lat + latOffset, lon: lon + lonOffset};
          const elements = [first, second].map(position => ({
            ...createNode({name: 'Nord'}),
            ...position,
          }));

          expect(parseStations({elements}, first)).toHaveLength(
            calculateDistanceKm(first, second) <= 0.7 ? 1 : 2,
          );
        },
      ),
      {seed: 1, numRuns: 1000},
    );
  });
});

describe('failures', () => {
  it('rejects partial elements that come with a remark', () => {
    const body = {elements: [createNode({name: 'Nord'})], remark: 'timed out'};

    expect(() => parseStations(body, CENTER)).toThrow('kind: busy');
  });

  it('rejects a node without coordinates instead of skipping it', () => {
    expect(() => parseElements({type: 'node', id: 1})).toThrow(
      'kind: invalidResponse',
    );
  });

  it('accepts 20,000 elements', () => {
    const elements = Array(20_000).fill(createNode({name: 'Nord'}));

    expect(parseStations({elements}, CENTER)).toHaveLength(1);
  });

  it('rejects 20,001 elements', () => {
    const elements = Array(20_001).fill(createNode({name: 'Nord'}));

    expect(() => parseStations({elements}, CENTER)).toThrow(
      'kind: tooManyElements',
    );
  });

  it('gives a storable list or a StationError for any body', () => {
    const tagsArbitrary = fc.dictionary(
      fc.constantFrom('name', 'name:en', 'station', 'railway', '__proto__'),
      fc.oneof(fc.string({unit: 'binary'}), fc.constant('station')),
    );
    const elementArbitrary = fc.oneof(
      {weight: 20, arbitrary: tagsArbitrary.map(tags => createNode(tags))},
      {weight: 1, arbitrary: fc.jsonValue()},
    );
    const bodyArbitrary = fc.oneof(
      fc.jsonValue(),
      fc.record({elements: fc.array(elementArbitrary)}),
    );

    function hasValidOutcome(body) {
      try {
        const stations = parseStations(body, CENTER);
        return v.is(stationCacheSchema.entries.stations, stations);
      } catch (error) {
        return error instanceof StationError;
      }
    }

    const result = fc.check(fc.property(bodyArbitrary, hasValidOutcome), {
      seed: 1,
      numRuns: 500,
    });

    expect(result.counterexample).toBeNull();
  });
});
