import {once} from 'node:events';
import {createServer} from 'node:http';
import {inspect} from 'node:util';

import {postWithDeadline} from './postWithDeadline';

const SECRET = 'Bearer secret-value';

let server;

async function postToHandler(handleRequest, timeoutMs = 30_000) {
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return postWithDeadline({
    url: `http://127.0.0.1:${server.address().port}/`,
    body: {question: 'Where?'},
    headers: {Authorization: SECRET},
    timeoutMs,
  });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it('resolves with the status and JSON body of an HTTP error', async () => {
  const response = await postToHandler((_, reply) =>
    reply.writeHead(401).end('{"code":"refused"}'),
  );

  expect(response).toEqual({status: 401, body: {code: 'refused'}});
});

it('resolves with the text of a body that is not JSON', async () => {
  const response = await postToHandler((_, reply) => reply.end('<html>'));

  expect(response.body).toBe('<html>');
});

it('times out a response whose bytes keep arriving', async () => {
  const request = postToHandler((_, reply) => {
    const timer = setInterval(() => reply.write(' '), 10);
    reply.on('close', () => clearInterval(timer));
  }, 200);

  await expect(request).rejects.toMatchObject({kind: 'timeout'});
});

it('reports a connection that drops within the body as a network failure', async () => {
  const request = postToHandler((_, reply) =>
    reply.write('{"elements":[', () => reply.destroy()),
  );

  await expect(request).rejects.toMatchObject({kind: 'network'});
});

it('keeps the request headers out of its error', async () => {
  const error = await postToHandler((_, reply) => reply.destroy()).catch(
    reason => reason,
  );

  expect(error).toBeInstanceOf(Error);
  expect(inspect(error, {depth: null, showHidden: true})).not.toContain(SECRET);
});
