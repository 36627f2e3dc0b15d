import {getApiKeySecretName} from '@/models/apiKey';
import type {AiProvider} from '@/models/settings';

import type {AiClient} from './AiClient';
import type {ProviderProtocol} from './ProviderProtocol';
import {createAiClient} from './createAiClient';
import {GEMINI_PROTOCOL} from './geminiProtocol';
import {GROQ_PROTOCOL} from './groqProtocol';

export const AI_BASE_URLS: Record<AiProvider, string> = {
  primary: 'https://api.groq.com/openai/v1',
  alternate: 'https://generativelanguage.googleapis.com/v1beta',
};

interface AiClientsOptions {
  /** Read for each question, so a client holds no key. */
  secureStore: {getSecret(name: string): Promise<string | null>};
  /** Called for each request. On a phone it returns `AI_BASE_URLS[provider]`. */
  getBaseUrl: (provider: AiProvider) => string;
}

export function createAiClients({
  secureStore,
  getBaseUrl,
}: AiClientsOptions): Record<AiProvider, AiClient> {
  function createProviderClient(
    provider: AiProvider,
    protocol: ProviderProtocol,
  ): AiClient {
    return createAiClient({
      protocol,
      getBaseUrl: () => getBaseUrl(provider),
      getApiKey: () => secureStore.getSecret(getApiKeySecretName(provider)),
    });
  }

  return {
    primary: createProviderClient('primary', GROQ_PROTOCOL),
    alternate: createProviderClient('alternate', GEMINI_PROTOCOL),
  };
}
