import type {StubHandler} from './StubHandler.ts';

export const handleOverpassRequest: StubHandler = (_request, response) => {
  response.writeHead(501).end();
};
