import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFreePorts, startDevServer } from './devServer';
import { buildPreview, servePreview } from './previewServer';

export default async function startServers() {
  const directory = await mkdtemp(join(tmpdir(), 'headrace-e2e-'));
  const previewDirectory = join(directory, 'preview');
  const ports = await findFreePorts();
  const devServer = startDevServer(ports, join(directory, 'data'));

  async function stopDevServer() {
    await devServer.stop();
    await rm(directory, { recursive: true, force: true });
  }

  try {
    await Promise.all([buildPreview(previewDirectory), devServer.waitUntilReady()]);
    const preview = await servePreview(previewDirectory, ports);
    // Workers inherit the environment of this process.
    process.env.E2E_PREVIEW_URL = preview.url;
    process.env.E2E_SERVER_URL = devServer.url;
    process.env.E2E_CONTROL_URL = devServer.controlUrl;
    return async () => {
      await preview.stop();
      await stopDevServer();
    };
  } catch (error) {
    await stopDevServer();
    throw error;
  }
}
