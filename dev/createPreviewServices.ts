import type {Services} from '@/services/Services';

import {getIsOnline, subscribeToScenario} from './scenario';
import {createPreviewAiClients} from './standIns/aiClients';
import {createPreviewLinks} from './standIns/links';
import {createPreviewLocation} from './standIns/location';
import {createPreviewStationClient} from './standIns/stationClient';
import {createBrowserSecureStore, createBrowserStore} from './standIns/stores';

export function createPreviewServices(): Services {
  return {
    appStore: createBrowserStore('app'),
    conversationStore: createBrowserStore('conversations'),
    secureStore: createBrowserSecureStore(),
    connectivity: {
      subscribe: listener => subscribeToScenario(() => listener(getIsOnline())),
    },
    clipboard: {setText: text => navigator.clipboard.writeText(text)},
    links: createPreviewLinks(),
    location: createPreviewLocation(),
    stationClient: createPreviewStationClient(),
    aiClients: createPreviewAiClients(createBrowserSecureStore()),
    TileMap: null,
  };
}
