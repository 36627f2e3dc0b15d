import fc from 'fast-check';

import {activeConversationAtom} from '@/atoms/activeConversation';
import {
  conversationSummariesAtom,
  readConversation,
} from '@/atoms/conversations';
import {favouriteIdsAtom} from '@/atoms/favourites';
import {createAtomStore} from '@/atoms/services';
import {settingsAtom} from '@/atoms/settings';
import {readStationCache} from '@/atoms/stationCache';
import {getApiKeySecretName} from '@/models/apiKey';
import {AI_PROVIDERS} from '@/models/settings';

import {createFakeServices} from './createFakeServices';
import {createMemoryStore, encodeStoredValue} from './fakes/stores';
import fixture from './fixtures/storedDataV1.json';

const STORED_TEXTS = {...fixture.appStore, ...fixture.conversationStore};
const ENTITY_KEYS = Object.keys(STORED_TEXTS).filter(key =>
  /^(settings|favourite:|stations:|conversation:)/.test(key),
);

function parseStoredValue(key) {
  return JSON.parse(STORED_TEXTS[key]).value;
}

/** Launches with the fixture, in which `overrides` replace the texts of some keys. */
function createLaunchedStore(overrides = {}) {
  const texts = {...STORED_TEXTS, ...overrides};
  const services = createFakeServices({
    appStore: createMemoryStore(texts),
    conversationStore: createMemoryStore(texts),
  });
  return {services, store: createAtomStore(services)};
}

/** Returns what the app reads, by the key that stores it. */
function readEntities(overrides) {
  const {services, store} = createLaunchedStore(overrides);
  const entities = {
    settings: store.get(settingsAtom),
    'stations:tokyo': readStationCache(services.appStore, 'tokyo'),
  };
  for (const cityId of store.get(favouriteIdsAtom)) {
    entities[`favourite:${cityId}`] = cityId;
  }
  for (const {id} of store.get(conversationSummariesAtom)) {
    entities[`conversation:${id}`] = readConversation(store.get, id);
  }
  return entities;
}

function getExpectedEntities(keys) {
  return Object.fromEntries(
    keys.map(key => {
      const value = parseStoredValue(key);
      return [key, key.startsWith('favourite:') ? value.cityId : value];
    }),
  );
}

describe('format version 1', () => {
  it('opens with every entity whole', () => {
    expect(readEntities()).toMatchObject(getExpectedEntities(ENTITY_KEYS));
  });

  it('resumes its active conversation', () => {
    const {store} = createLaunchedStore();

    expect(store.get(activeConversationAtom).id).toBe(
      parseStoredValue('activeConversationId'),
    );
  });

  it('keeps the names of its AI keys', () => {
    expect(AI_PROVIDERS.map(getApiKeySecretName)).toEqual(
      fixture.secureStoreNames,
    );
  });
});

describe.each([...ENTITY_KEYS, 'activeConversationId'])(
  'a corrupt value at %s',
  key => {
    const otherEntities = getExpectedEntities(
      ENTITY_KEYS.filter(otherKey => otherKey !== key),
    );

    it('affects no other entity when its write was cut short', () => {
      const truncatedText = STORED_TEXTS[key].slice(0, -9);

      expect(readEntities({[key]: truncatedText})).toMatchObject(otherEntities);
    });

    it('affects no other entity whatever it holds', () => {
      const value = parseStoredValue(key);
      const withOneBadField = fc
        .tuple(fc.constantFrom(...Object.keys(value)), fc.jsonValue())
        .map(([field, badValue]) =>
          encodeStoredValue({...value, [field]: badValue}),
        );
      const anyText = fc.oneof(
        fc.string({unit: 'binary'}),
        fc.json(),
        fc.jsonValue().map(encodeStoredValue),
        withOneBadField,
      );

      fc.assert(
        fc.property(anyText, text => {
          expect(readEntities({[key]: text})).toMatchObject(otherEntities);
        }),
        {seed: 1, numRuns: 60},
      );
    });
  },
);
