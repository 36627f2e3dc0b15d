import type {AiFailure} from '@/models/aiFailure';

export interface AiMessage {
  role: 'user' | 'assistant';
  text: string;
}

export interface CityContext {
  name: string;
  country: string;
}

/** `isTruncated` is true when the reply reached the output limit. */
export type AiResult =
  {text: string; isTruncated: boolean} | {failure: AiFailure};

/** Neither method rejects: every fault is an `AiFailure`. */
export interface AiClient {
  /** `messages` is the conversation so far, ending with the question. Only its most recent part is sent. */
  ask(
    messages: AiMessage[],
    cityContext: CityContext | null,
  ): Promise<AiResult>;
  /** Makes one test call. Resolves to null when the provider accepts `key`. */
  validateKey(key: string): Promise<AiFailure | null>;
}
