import {once} from 'node:events';
import {createServer} from 'node:http';

import {createStubMiddleware} from '../dev/stubs/stubMiddleware';

/** Serves the preview's stubs on a free loopback port, and records their requests. */
export async function startStubServer() {
  const requests = [];
  const handleRequest = createStubMiddleware(request => requests.push(request));
  const server = createServer((request, response) =>
    handleRequest(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    requests,
    getUrl: (service, scenario) =>
      `http://127.0.0.1:${server.address().port}/stub/${service}/${scenario}`,
    close() {
      server.closeAllConnections();
      return once(server.close(), 'close');
    },
  };
}
