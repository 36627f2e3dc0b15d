import type {AiFailure} from '@/models/aiFailure';

import {
  type PostResponse,
  type TransportError,
  postWithDeadline,
} from '../postWithDeadline';
import type {AiClient, AiResult} from './AiClient';
import type {Prompt, ProviderProtocol} from './ProviderProtocol';
import {createInstruction, selectRecentMessages} from './prompt';

/** Covers every model that one question tries. */
const REQUEST_TIMEOUT_MS = 30_000;

const VALIDATION_PROMPT: Prompt = {
  messages: [{role: 'user', text: 'Hello'}],
  maxOutputTokens: 16,
};

const FAILURES_BY_STATUS: Partial<Record<number, AiFailure>> = {
  401: 'invalidApiKey',
  404: 'modelUnavailable',
  429: 'rateLimited',
};

interface AiClientOptions {
  protocol: ProviderProtocol;
  getBaseUrl: () => string;
  getApiKey: () => Promise<string | null>;
}

function parseResponse(
  protocol: ProviderProtocol,
  response: PostResponse,
): AiResult {
  if (response.status === 200) {
    return protocol.parseReply(response.body);
  }
  return {
    failure:
      protocol.classifyError(response) ??
      FAILURES_BY_STATUS[response.status] ??
      (response.status >= 500 ? 'overloaded' : 'unexpectedResponse'),
  };
}

export function createAiClient({
  protocol,
  getBaseUrl,
  getApiKey,
}: AiClientOptions): AiClient {
  /** Providers retire models, so an unavailable one gives way to the next. */
  async function requestReply(key: string, prompt: Prompt): Promise<AiResult> {
    const deadlineMs = Date.now() + REQUEST_TIMEOUT_MS;
    for (const model of protocol.models) {
      const result = await postWithDeadline({
        url: getBaseUrl() + protocol.getPath(model),
        headers: protocol.createHeaders(key),
        body: protocol.createBody(model, prompt),
        timeoutMs: deadlineMs - Date.now(),
      }).then(
        response => parseResponse(protocol, response),
        (error: TransportError): AiResult => ({failure: error.kind}),
      );
      if (!('failure' in result && result.failure === 'modelUnavailable')) {
        return result;
      }
    }
    return {failure: 'modelUnavailable'};
  }

  return {
    async ask(messages, cityContext) {
      const key = await getApiKey().catch(() => null);
      if (key === null) {
        return {failure: 'missingApiKey'};
      }
      return requestReply(key, {
        instruction: createInstruction(cityContext),
        messages: selectRecentMessages(messages),
        maxOutputTokens: protocol.maxOutputTokens,
      });
    },

    async validateKey(key) {
      const result = await requestReply(key, VALIDATION_PROMPT);
      const failure = 'failure' in result ? result.failure : null;
      // A provider checks the key before it generates, so a reply without text proves the key too.
      return failure === 'emptyReply' || failure === 'blockedReply'
        ? null
        : failure;
    },
  };
}
