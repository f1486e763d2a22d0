import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { WebSocketServer } from 'ws';
import { addCleanup } from './cleanups';

/** A route's result that answers with an error status. */
export function createProblem(status, code, values = {}) {
  return { isProblem: true, status, code, detail: code, ...values };
}

/**
 * A loopback HTTP and WebSocket server. `routes` maps `'GET /stations'` to a response body, or to
 * a function of the request that returns one; a test can change `routes` while it runs.
 */
export async function startFakeServer(routes = {}) {
  const requests = [];
  const messages = [];

  const httpServer = createServer(async (incoming, response) => {
    const url = new URL(incoming.url, 'http://localhost');
    const route = `${incoming.method} ${url.pathname}`;
    const body = JSON.parse((await text(incoming)) || 'null');
    const request = { route, body, query: url.searchParams, headers: incoming.headers, incoming };
    requests.push(request);
    const handler = routes[route] ?? createProblem(404, 'not_found');
    const result = typeof handler === 'function' ? await handler(request) : handler;
    response.writeHead(result?.isProblem ? result.status : 200, {
      'Content-Type': 'application/json',
    });
    response.end(JSON.stringify(result));
  });

  const socketServer = new WebSocketServer({ server: httpServer });
  socketServer.on('connection', socket =>
    socket.on('message', data => {
      const message = JSON.parse(String(data));
      messages.push(message);
      const type = { authenticate: 'authenticated', ping: 'pong' }[message.type];
      if (type) socket.send(JSON.stringify({ type, serverTime: new Date().toISOString() }));
    }),
  );

  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => {
    socketServer.clients.forEach(socket => socket.terminate());
    httpServer.close();
    httpServer.closeAllConnections();
  });

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    routes,
    /** The WebSocket messages received. */
    messages,
    listRequests: route => requests.filter(request => request.route === route),
    publishMessage: message =>
      socketServer.clients.forEach(socket => socket.send(JSON.stringify(message))),
    closeSockets: code => socketServer.clients.forEach(socket => socket.close(code)),
  };
}
