import type {IncomingMessage, ServerResponse} from 'node:http';
import {text} from 'node:stream/consumers';

import type {StubRequest} from './StubHandler.ts';
import {handleAiRequest} from './aiStub.ts';
import {handleOverpassRequest} from './overpassStub.ts';

const STUB_PATH_PATTERN = /^\/stub\/(stations|ai)\/([^/]+)(\/.*)$/;

/** Answers `/stub/<stations or ai>/<scenario>/<provider path>`, and passes on any other request. */
export function createStubMiddleware(
  onRequest?: (request: StubRequest) => void,
) {
  return async (
    incoming: IncomingMessage,
    response: ServerResponse,
    next: () => void,
  ): Promise<void> => {
    const [, service, scenario, path] =
      STUB_PATH_PATTERN.exec(incoming.url ?? '') ?? [];
    if (!scenario || !path) {
      next();
      return;
    }
    // The body is null when the client aborts while sending it.
    const body = await text(incoming).catch(() => null);
    if (body === null || scenario === 'offline') {
      response.destroy();
      return;
    }
    const request = {scenario, path, headers: incoming.headers, body};
    onRequest?.(request);
    const handleRequest =
      service === 'ai' ? handleAiRequest : handleOverpassRequest;
    handleRequest(request, response);
  };
}
