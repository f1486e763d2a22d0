import { once } from 'node:events';
import { createServer as createHttpServer, type RequestListener } from 'node:http';
import { type AddressInfo, createServer, type Server, type Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Listens on a free loopback port until the current test finishes, and returns `host:port`. */
async function listenOnLoopback(server: Server): Promise<string> {
  const sockets = new Set<Socket>();
  server.on('connection', socket => sockets.add(socket.on('error', () => {})));
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export const startHangingServer = () => listenOnLoopback(createServer());

export const startResettingServer = () =>
  listenOnLoopback(createServer(socket => socket.resetAndDestroy()));

export const startHttpServer = (handleRequest: RequestListener) =>
  listenOnLoopback(createHttpServer(handleRequest));

/** With `refuseMessage`, the server answers each message with the error that it returns. */
export async function startSmtpServer(refuseMessage?: (source: string) => Error) {
  const messages: { to: string | undefined; source: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      void text(stream).then(source => {
        messages.push({ to: session.envelope.rcptTo[0]?.address, source });
        callback(refuseMessage?.(source));
      });
    },
  });
  smtpServer.on('error', () => {});
  return { url: `smtp://${await listenOnLoopback(smtpServer.server)}`, messages };
}
