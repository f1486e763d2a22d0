import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { addGateway } from '../src/modules/gateways/provisioning.js';
import { writeLoopbackConfig } from './example-config.js';
import { startTestController } from './test-controller.js';
import { startTestServer } from './test-server.js';

const PACKAGE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Runs what `npm run gateway` runs, without npm, so that a signal reaches the program itself. */
export function spawnGateway(configPath: string, ...options: string[]) {
  const args = ['--import', 'tsx', 'gateway/main.ts', '--config', configPath, ...options];
  const child = spawn(process.execPath, args, { cwd: PACKAGE_DIRECTORY, env: {} });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }
  const exit = once(child, 'close').then(() => ({ exitCode: child.exitCode, output }));
  const kill = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return exit;
  };
  onTestFinished(async () => void (await kill('SIGKILL')));
  return { exit, kill, getOutput: () => output };
}

/** A TCP proxy that stands for the station's internet connection. */
async function startUplink(serverPort: number) {
  const sockets = new Set<Socket>();
  let isUp = true;
  const proxy = createServer(socket => {
    if (!isUp) return void socket.destroy();
    const upstream = connect(serverPort, '127.0.0.1');
    socket.pipe(upstream).pipe(socket);
    for (const end of [socket, upstream]) {
      sockets.add(end);
      end.on('error', () => {}).on('close', () => [socket, upstream].map(each => each.destroy()));
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    setUp(value: boolean): void {
      isUp = value;
      if (!isUp) sockets.forEach(socket => socket.destroy());
    },
  };
}

/** A server whose clock runs in real time, a Modbus controller, and a configuration for both. */
export async function startGatewaySite() {
  const server = await startTestServer();
  const offsetMs = server.clock.now() - Math.round(performance.now());
  const ticker = setInterval(
    () => server.clock.advance(Math.round(performance.now()) + offsetMs - server.clock.now()),
    20,
  );
  onTestFinished(() => clearInterval(ticker));
  const controller = await startTestController();
  const uplink = await startUplink(Number(new URL(server.url).port));
  const credentials = addGateway(server.context);
  const configPath = writeLoopbackConfig(controller.port, { url: uplink.url, ...credentials });
  return { server, controller, uplink, configPath, ...credentials };
}
