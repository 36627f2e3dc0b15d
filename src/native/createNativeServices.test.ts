import '../../test/mockNativeLibraries';

import axios from 'axios';
import {Platform} from 'react-native';
import Config from 'react-native-config';

import {APP_VERSION} from '@/constants/app';
import {getApiKeySecretName} from '@/models/apiKey';

import {GoogleTileMap} from './GoogleTileMap';
import {createNativeServices} from './createNativeServices';

const QUESTION = [{role: 'user', text: 'Where is Ginza?'}];

beforeEach(() => {
  Object.keys(Config).forEach(name => delete Config[name]);
  jest
    .spyOn(axios, 'post')
    .mockResolvedValue({status: 200, data: {elements: []}});
});

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['ios', 'GOOGLE_MAPS_API_KEY_IOS'],
  ['android', 'GOOGLE_MAPS_API_KEY_ANDROID'],
])('the tile map on %s', (platform, keyName) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('is absent without a Maps key', () => {
    expect(createNativeServices().TileMap).toBeNull();
  });

  it("is Google's with a Maps key", () => {
    Config[keyName] = 'maps-key';
    expect(createNativeServices().TileMap).toBe(GoogleTileMap);
  });
});

describe('native services', () => {
  it('keeps the app store when conversations are erased', () => {
    const {appStore, conversationStore} = createNativeServices();
    appStore.set('favourite', 'tokyo');

    conversationStore.eraseAll();

    expect(appStore.getString('favourite')).toBe('tokyo');
  });

  it('requests stations from the configured endpoint', async () => {
    Config.OVERPASS_URL = 'https://overpass.example/api';

    await createNativeServices().stationClient.fetchStations({lat: 0, lon: 0});

    expect(axios.post.mock.lastCall[0]).toBe('https://overpass.example/api');
  });

  it("sends the app's name and version to Overpass", async () => {
    await createNativeServices().stationClient.fetchStations({lat: 0, lon: 0});

    const [, , {headers}] = axios.post.mock.lastCall;
    expect(headers['User-Agent']).toBe(`WorldCityGuide/${APP_VERSION}`);
  });

  it.each([
    ['primary', 'https://api.groq.com/'],
    ['alternate', 'https://generativelanguage.googleapis.com/'],
  ])('sends the %s key from the keychain to %s', async (provider, origin) => {
    const {secureStore, aiClients} = createNativeServices();
    await secureStore.setSecret(
      getApiKeySecretName(provider),
      `${provider}-key`,
    );

    await aiClients[provider].ask(QUESTION, null);

    const [url, , {headers}] = axios.post.mock.lastCall;
    expect(url).toContain(origin);
    expect(JSON.stringify(headers)).toContain(`${provider}-key`);
  });
});
