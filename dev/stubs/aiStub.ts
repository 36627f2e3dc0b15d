import type {StubHandler, StubRequest} from './StubHandler.ts';
import {
  GEMINI_RESPONSES,
  GROQ_RESPONSES,
  type StubResponse,
} from './aiStubResponses.ts';

const GEMINI_PATH_PATTERN = /^\/models\/[\w.-]+:generateContent$/;

function findResponse({
  scenario,
  path,
  headers,
}: StubRequest): StubResponse | undefined {
  if (path === '/chat/completions') {
    const hasKey = headers.authorization?.startsWith('Bearer ');
    return GROQ_RESPONSES[hasKey ? scenario : '401'];
  }
  if (GEMINI_PATH_PATTERN.test(path)) {
    const hasKey = headers['x-goog-api-key'] !== undefined;
    return GEMINI_RESPONSES[hasKey ? scenario : 'permissionDenied'];
  }
  return undefined;
}

/** Answers as Groq or as Gemini, according to the path. */
export const handleAiRequest: StubHandler = (request, response) => {
  if (request.scenario === 'hang') {
    return;
  }
  const {status, body} = findResponse(request) ?? {
    status: 501,
    body: 'No stub response for this scenario and path',
  };
  const isHtml = typeof body === 'string';
  response
    .writeHead(status, {
      'Content-Type': isHtml ? 'text/html' : 'application/json',
    })
    .end(isHtml ? body : JSON.stringify(body));
};
