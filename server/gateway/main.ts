import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { checkPlant } from './cli/check-plant.js';
import { getSocketPath, requestPairing } from './cli/pairing-socket.js';
import { runGateway } from './cli/run-gateway.js';
import type { GatewayConfig } from './config/config-schema.js';
import { loadConfig } from './config/load-config.js';

const USAGE = `Usage: npm run gateway -- --config FILE [--check | --pair]

  (no option)  Run the gateway.
  --check      Read each configured value once and print it. Writes nothing.
  --pair       Tell the running gateway to open pairing for 30 minutes.`;

async function printCheck(config: GatewayConfig): Promise<void> {
  const { report, problemCount } = await checkPlant(config);
  console.log(report);
  if (problemCount > 0) process.exitCode = 1;
}

async function openPairing({ dataDirectory, server }: GatewayConfig): Promise<void> {
  const { isConnected } = await requestPairing(getSocketPath(dataDirectory));
  console.log(`Pairing is open for 30 minutes. Add the station with serial ${server.serial}.`);
  if (isConnected) return;
  console.log('The gateway is not connected to the server yet. Its log gives the reason.');
}

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      config: { type: 'string' },
      check: { type: 'boolean' },
      pair: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (!values.config || (values.check && values.pair)) throw new Error(USAGE);
  // npm runs a script in the package's directory, and passes the caller's directory as INIT_CWD.
  const config = loadConfig(resolve(process.env.INIT_CWD ?? '', values.config));
  if (values.check) return printCheck(config);
  return values.pair ? openPairing(config) : runGateway(config);
}

try {
  await runCommand();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  // A failed start can leave timers and sockets that would keep the process alive.
  process.exit(1);
}
