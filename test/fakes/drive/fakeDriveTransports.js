import mapKeys from 'lodash/mapKeys';
import { once } from 'node:events';
import { Agent, createServer, request as createRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

// Each transport resolves to `{ baseUrl, fetch, close }` for a fake Drive.
const LOOPBACK_HOST = '127.0.0.1';

function toFetchResponse({ status, headers, bytes }) {
  return {
    status,
    headers: { get: (name) => headers[name.toLowerCase()] ?? null },
    arrayBuffer: async () => new Uint8Array(bytes).buffer,
  };
}

/** Serves `drive` over HTTP. Jest's global fetch is Expo's, mocked, so this one uses node:http. */
export async function startLoopbackTransport(drive) {
  const server = createServer(async (request, response) => {
    const { method, headers } = request;
    const url = `http://${headers.host}${request.url}`;
    const result = await drive.handleRequest({ method, url, headers, body: await buffer(request) });
    if (result) response.writeHead(result.status, result.headers).end(result.bytes);
    else response.destroy();
  });
  server.keepAliveTimeout = 0;
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const baseUrl = `http://${LOOPBACK_HOST}:${server.address().port}`;
  const agent = new Agent({ keepAlive: true });

  async function fetch(url, { method, headers, body }) {
    if (!url.startsWith(`${baseUrl}/`)) throw new Error(`url ${url} is outside ${baseUrl}`);
    const request = createRequest(url, { method, headers, agent }).end(body && Buffer.from(body));
    const [response] = await once(request, 'response');
    const bytes = await buffer(response);
    return toFetchResponse({ status: response.statusCode, headers: response.headers, bytes });
  }

  async function close() {
    agent.destroy();
    server.closeAllConnections();
    await once(server.close(), 'close');
  }

  return { baseUrl, fetch, close };
}

/** Calls `drive` without a socket, for benchmarks and for tests of the whole app. */
export async function startInProcessTransport(drive) {
  async function fetch(url, { method, headers, body = '' }) {
    const result = await drive.handleRequest({
      method,
      url,
      headers: mapKeys(headers, (_value, name) => name.toLowerCase()),
      body: Buffer.from(body),
    });
    if (!result) throw new Error('The connection was reset');
    return toFetchResponse(result);
  }
  return { baseUrl: 'http://drive.invalid', fetch, close() {} };
}
