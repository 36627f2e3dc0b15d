import type {IncomingHttpHeaders, ServerResponse} from 'node:http';

export interface StubRequest {
  scenario: string;
  /** The provider's own path, such as `/api/interpreter`. */
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export type StubHandler = (
  request: StubRequest,
  response: ServerResponse,
) => void;
