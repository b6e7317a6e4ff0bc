import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readBody } from 'node:stream/consumers';
import { COLLECTOR_PORT } from './environment';

const CORS_HEADERS = { 'access-control-allow-origin': '*', 'access-control-allow-headers': '*' };

const RESPONDERS = {
  ok: (response) => response.writeHead(200, CORS_HEADERS).end('{"parserFormats":{}}'),
  serverError: (response) => response.writeHead(500, CORS_HEADERS).end(),
  malformed: (response) => response.writeHead(200, CORS_HEADERS).end('<html>{{{'),
  noResponse: () => {},
};

/** Starts a collector on loopback that records the requests of `userAgent` and answers them in `mode`. */
export async function startCollector({ userAgent, mode }) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await readBody(request).catch(() => '');
    if (request.method === 'OPTIONS' || request.headers['user-agent'] !== userAgent)
      return RESPONDERS.ok(response);
    requests.push({ route: `${request.method} ${request.url}`, body: body ? JSON.parse(body) : null });
    return RESPONDERS[mode](response);
  });
  await once(server.listen(COLLECTOR_PORT, '127.0.0.1'), 'listening');
  return {
    requests,
    listEvents: () => requests.flatMap(({ body }) => body?.events ?? []),
    async stopServer() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
