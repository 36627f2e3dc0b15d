import {createAiClients} from '@/api/ai/createAiClients';
import type {Services} from '@/services/Services';
import type {SecureStore} from '@/services/stores';

import {getStubUrl} from '../scenario';

export function createPreviewAiClients(
  secureStore: SecureStore,
): Services['aiClients'] {
  return createAiClients({secureStore, getBaseUrl: () => getStubUrl('ai')});
}
