import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import type { Ports } from './devServer';

const configFile = resolve(__dirname, '../../../dev/vite.config.mts');

/**
 * A page loads one bundle instead of the hundreds of modules that Vite's dev server would send.
 * React reports key, prop and state errors only when `mode` is `development`.
 */
export async function buildPreview(outDir: string, mode = 'development') {
  process.env.NODE_ENV = mode;
  const { build } = await import('vite');
  const define = { __DEV__: String(mode === 'development') };
  await build({ configFile, mode, define, logLevel: 'error', build: { outDir } });
}

export async function servePreview(outDir: string, ports: Ports) {
  // The configuration file reads its proxy targets from these.
  process.env.PORT = String(ports.server);
  process.env.DEV_CONTROL_PORT = String(ports.control);
  const { preview } = await import('vite');
  const server = await preview({
    configFile,
    logLevel: 'silent',
    build: { outDir },
    preview: { port: 0 },
  });
  const { port } = server.httpServer.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
