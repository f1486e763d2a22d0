// A Unix socket in the data directory, so only its owner and root can open pairing.
import { once } from 'node:events';
import { chmodSync, rmSync } from 'node:fs';
import { createServer, type IncomingMessage, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import type { RunningGateway } from '../gateway.js';

/** The kernel truncates a longer path. */
const MAX_SOCKET_PATH_BYTES = 103;
const REQUEST_TIMEOUT_MS = 10_000;

interface PairingReply {
  isConnected: boolean;
}

export function getSocketPath(dataDirectory: string): string {
  const socketPath = join(dataDirectory, 'control.sock');
  if (Buffer.byteLength(socketPath) > MAX_SOCKET_PATH_BYTES) {
    throw new Error(
      `dataDirectory is too long: ${socketPath} exceeds ${MAX_SOCKET_PATH_BYTES} bytes`,
    );
  }
  return socketPath;
}

/** The caller holds the data directory's lock, so an existing socket file is stale. */
export async function listenForPairing(socketPath: string, gateway: RunningGateway) {
  rmSync(socketPath, { force: true });
  const server = createServer(({ method, url }, response) => {
    if (method !== 'POST' || url !== '/pairing') return void response.writeHead(404).end();
    gateway.setPairingOpen(true);
    response.end(JSON.stringify({ isConnected: gateway.isConnected() } satisfies PairingReply));
  });
  await once(server.listen(socketPath), 'listening');
  chmodSync(socketPath, 0o600);
  return () => void server.close();
}

export async function requestPairing(socketPath: string): Promise<PairingReply> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const pending = request({ socketPath, method: 'POST', path: '/pairing', agent: false, signal });
  try {
    const [response] = (await once(pending.end(), 'response')) as [IncomingMessage];
    return (await json(response)) as PairingReply;
  } catch (error) {
    const hint = 'Start the gateway, and run this command as its user';
    throw new Error(`No gateway answers: ${(error as Error).message}. ${hint}.`, { cause: error });
  }
}
