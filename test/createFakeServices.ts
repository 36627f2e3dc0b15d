import {createFakeAiClient} from './fakes/aiClient';
import {createFakeConnectivity} from './fakes/connectivity';
import {createFakeLocation} from './fakes/location';
import {createFakeStationClient} from './fakes/stationClient';
import {createMemorySecureStore, createMemoryStore} from './fakes/stores';

export function createFakeServices(overrides = {}) {
  return {
    appStore: createMemoryStore(),
    conversationStore: createMemoryStore(),
    secureStore: createMemorySecureStore(),
    connectivity: createFakeConnectivity(),
    clipboard: {setText: jest.fn()},
    links: {
      openDialler: jest.fn(async () => true),
      openMaps: jest.fn(async () => true),
      openWebPage: jest.fn(async () => true),
      openSystemSettings: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    location: createFakeLocation(),
    stationClient: createFakeStationClient(),
    aiClients: {primary: createFakeAiClient(), alternate: createFakeAiClient()},
    TileMap: null,
    ...overrides,
  };
}
