import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from './temporary-directory.js';

/** The longest that the schema allows, so that a stalled test process is not taken for a dead controller. */
const MAX_TIMEOUT_MS = 3000;

export const EXAMPLE_CONFIG_TEXT = readFileSync(
  new URL('../gateway/deploy/gateway.example.yaml', import.meta.url),
  'utf8',
);

export function writeConfigFile(content: string | Buffer): string {
  const filePath = join(createTemporaryDirectory(), 'gateway.yaml');
  writeFileSync(filePath, content);
  return filePath;
}

/** The example with both devices on one loopback port, and its data beside the file. */
export function writeLoopbackConfig(
  controllerPort: number,
  { url = 'http://127.0.0.1:1', serial = 'ABCD2345EFGH', secret = 'unused' } = {},
): string {
  const connection = `protocol: tcp\n    host: 127.0.0.1\n    port: ${controllerPort}\n    timeoutMs: ${MAX_TIMEOUT_MS}`;
  return writeConfigFile(
    EXAMPLE_CONFIG_TEXT.replace(/protocol: tcp[^]*?port: 502/, connection)
      .replace(/protocol: rtu[^]*?stopBits: 1/, connection)
      .replace('https://hydro.example.com', url)
      .replace('ABCD2345EFGH', serial)
      .replace('REPLACE-WITH-THE-SECRET', secret)
      .replace('/var/lib/headrace-gateway', 'data'),
  );
}
