import Clipboard from '@react-native-clipboard/clipboard';

import {AI_BASE_URLS, createAiClients} from '@/api/ai/createAiClients';
import {createOverpassClient} from '@/api/overpass/createOverpassClient';
import {APP_VERSION} from '@/constants/app';
import type {Services} from '@/services/Services';

import {GoogleTileMap} from './GoogleTileMap';
import {readBuildSettings} from './buildSettings';
import {createConnectivity} from './connectivity';
import {createKeyValueStore} from './keyValueStore';
import {createLinkService} from './links';
import {createLocationService} from './location';
import {createSecureStore} from './secureStore';

export function createNativeServices(): Services {
  const {hasMapsKey, overpassUrl} = readBuildSettings();
  const appStore = createKeyValueStore('app');
  const secureStore = createSecureStore(appStore);

  return {
    appStore,
    conversationStore: createKeyValueStore('conversations'),
    secureStore,
    connectivity: createConnectivity(),
    clipboard: {setText: text => Clipboard.setString(text)},
    links: createLinkService(),
    location: createLocationService(),
    stationClient: createOverpassClient({
      url: overpassUrl,
      userAgent: `WorldCityGuide/${APP_VERSION}`,
    }),
    aiClients: createAiClients({
      secureStore,
      getBaseUrl: provider => AI_BASE_URLS[provider],
    }),
    TileMap: hasMapsKey ? GoogleTileMap : null,
  };
}
