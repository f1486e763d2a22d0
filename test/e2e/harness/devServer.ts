import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

export interface Ports {
  server: number;
  control: number;
}

export async function findFreePorts(): Promise<Ports> {
  const server = createServer().listen(0, '127.0.0.1');
  const control = createServer().listen(0, '127.0.0.1');
  await Promise.all([once(server, 'listening'), once(control, 'listening')]);
  const ports = {
    server: (server.address() as AddressInfo).port,
    control: (control.address() as AddressInfo).port,
  };
  await Promise.all([once(server.close(), 'close'), once(control.close(), 'close')]);
  return ports;
}

export function startDevServer(ports: Ports, dataDirectory: string) {
  const controlUrl = `http://127.0.0.1:${ports.control}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: resolve(__dirname, '../../../server'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      DEMO_HISTORY_DAYS: '0',
      ...process.env,
      TZ: 'UTC',
      PORT: String(ports.server),
      DEV_CONTROL_PORT: String(ports.control),
      DATA_DIRECTORY: dataDirectory,
    },
  });
  const exited = once(child, 'exit');

  async function waitUntilReady() {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const exitStatus = child.exitCode ?? child.signalCode;
      if (exitStatus !== null) throw new Error(`Dev server exited with status ${exitStatus}`);
      const response = await fetch(`${controlUrl}/state`).catch(() => null);
      if (response?.ok) return;
      await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`Dev server did not start within ${START_TIMEOUT_MS} ms`);
  }

  async function stop() {
    // The data directory is temporary, so an orderly shutdown would only cost time.
    child.kill('SIGKILL');
    await exited;
  }

  return { url: `http://127.0.0.1:${ports.server}`, controlUrl, waitUntilReady, stop };
}
