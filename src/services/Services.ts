import type {AiClient} from '@/api/ai/AiClient';
import type {StationClient} from '@/api/overpass/StationClient';
import type {AiProvider} from '@/models/settings';

import type {LinkService} from './LinkService';
import type {LocationService} from './LocationService';
import type {TileMap} from './TileMap';
import type {ErasableStore, KeyValueStore, SecureStore} from './stores';

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Clipboard {
  setText(text: string): void;
}

/** Everything that differs between a phone, the preview and a test. */
export interface Services {
  appStore: KeyValueStore;
  conversationStore: ErasableStore;
  secureStore: SecureStore;
  connectivity: Connectivity;
  clipboard: Clipboard;
  links: LinkService;
  location: LocationService;
  stationClient: StationClient;
  aiClients: Record<AiProvider, AiClient>;
  /** Null when the build has no Maps key. */
  TileMap: TileMap | null;
}
