import type {StubHandler} from './StubHandler.ts';

export const handleAiRequest: StubHandler = (_request, response) => {
  response.writeHead(501).end();
};
