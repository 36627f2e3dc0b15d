import type {AiFailure} from '@/models/aiFailure';

import type {PostResponse} from '../postWithDeadline';
import type {AiMessage, AiResult} from './AiClient';

export interface Prompt {
  instruction?: string;
  messages: AiMessage[];
  maxOutputTokens: number;
}

/** What differs between providers. `createAiClient` holds the rest. */
export interface ProviderProtocol {
  /** In order of preference. */
  models: string[];
  maxOutputTokens: number;
  getPath(model: string): string;
  createHeaders(key: string): Record<string, string>;
  createBody(model: string, prompt: Prompt): object;
  /** Reads the body of a 200 response. */
  parseReply(body: unknown): AiResult;
  /** Returns undefined when the provider gives the response no meaning beyond its HTTP status. */
  classifyError(response: PostResponse): AiFailure | undefined;
}
