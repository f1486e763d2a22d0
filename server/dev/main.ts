import { pino } from 'pino';
import { parseConfig } from '../src/config.js';
import { DEMO_LOGINS } from './demo/accounts.js';
import { startDevServer } from './dev-server.js';
import { parseDevSettings } from './settings.js';

const devServer = await startDevServer({
  // A directory of its own keeps the demo accounts out of a production server's default one.
  config: parseConfig({
    DISK_RESERVE_MB: '0',
    ...process.env,
    DATA_DIRECTORY: process.env.DATA_DIRECTORY || 'data/dev',
  }),
  logger: pino({ level: 'warn' }),
  ...parseDevSettings(process.env),
  onSentMessage: ({ channel, to, text }) => console.log(`${channel} to ${to}: ${text}`),
});

console.log(`Server:      ${devServer.serverUrl}`);
console.log(`Control API: ${devServer.controlUrl}`);
console.log(`Demo logins: ${DEMO_LOGINS.map(login => login.identifier).join(', ')}`);

await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
await devServer.stop();
