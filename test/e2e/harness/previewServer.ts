import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { createProxy } from '../../../dev/vite/proxy';

const configFile = resolve(__dirname, '../../../dev/vite.config.mts');

/** A page loads one bundle instead of the hundreds of modules that Vite's dev server would send. */
export async function buildPreview(outDir: string) {
  // React reports key, prop and state errors only in its development build.
  process.env.NODE_ENV = 'development';
  const { build } = await import('vite');
  await build({ configFile, mode: 'development', logLevel: 'error', build: { outDir } });
}

export async function servePreview(outDir: string, serverUrl: string, controlUrl: string) {
  const { preview } = await import('vite');
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0, proxy: createProxy(serverUrl, controlUrl) },
  });
  const { port } = server.httpServer.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
