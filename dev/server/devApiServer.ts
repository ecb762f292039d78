import {once} from 'node:events';
import {createServer} from 'node:http';
import type {IncomingMessage, ServerResponse} from 'node:http';
import {text} from 'node:stream/consumers';
import {LOOPBACK_HOST} from '../backendAddress';
import type {DevApi} from '../devApi';
import type {CommandScope} from './runCommand';

const LOOPBACK_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

/** Serves each method of `handlers` as `POST /<method>`, with JSON bodies. */
export const startDevApiServer = async (
  scope: CommandScope,
  port: number,
  handlers: DevApi,
): Promise<void> => {
  const handlersByPath = new Map(
    Object.entries(handlers).map(([name, handler]) => [`/${name}`, handler]),
  );

  const handleRequest = async (
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> => {
    const {origin} = request.headers;
    // Any web page can send a request to a loopback port.
    if (origin !== undefined && !LOOPBACK_ORIGIN.test(origin)) {
      response.writeHead(403).end(`origin ${origin} is not a loopback origin`);
      return;
    }
    response.setHeader('access-control-allow-origin', origin ?? '*');
    response.setHeader('access-control-allow-headers', 'content-type');
    const handler = handlersByPath.get(request.url ?? '');
    if (request.method === 'OPTIONS') {
      response.end();
    } else if (request.method === 'POST' && handler) {
      const result = await handler(JSON.parse(await text(request)));
      response.end(JSON.stringify(result));
    } else {
      response.writeHead(404).end(`No ${request.method} ${request.url}`);
    }
  };

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(error =>
      response.writeHead(500).end(String(error)),
    );
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  scope.addCleanup(() => {
    server.close().closeAllConnections();
  });
};
