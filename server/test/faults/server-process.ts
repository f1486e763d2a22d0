import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { runAdminCommand } from '../../src/admin-commands.js';
import { parseConfig } from '../../src/config.js';
import type { GatewayCredentials } from '../../src/modules/gateways/provisioning.js';
import { systemClock } from '../../src/time/clock.js';
import { createApiClient } from '../api-client.js';
import { createTemporaryDirectory } from '../temporary-directory.js';
import { startSmtpServer } from './mock-services.js';

/** For a test that starts the process several times on a slow machine. */
export const PROCESS_TEST_TIMEOUT_MS = 300_000;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs `src/main.ts` through tsx, so that only the test of the build itself writes to `dist/`. */
async function spawnServer(settings: Record<string, string>, logLines: string[]) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  function killProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(async () => void (await killProcess('SIGKILL')));

  const url = await new Promise<string>((resolve, reject) => {
    void exitCode.then(() => reject(new Error(`The server exited: ${logLines.join('\n')}`)));
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      const entry = JSON.parse(line) as { msg: string; url: string };
      if (entry.msg === 'Server started') resolve(entry.url);
    });
  });
  return { url, pid: child.pid, killProcess };
}

/** The production entry point in a process of its own, with the real clock and a loopback SMTP server. */
export async function startServerProcess(extraSettings: Record<string, string> = {}) {
  const smtp = await startSmtpServer();
  const logLines: string[] = [];
  const settings = {
    PORT: '0',
    DATA_DIRECTORY: createTemporaryDirectory(),
    DISK_RESERVE_MB: '0',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'headrace@example.com',
    ...extraSettings,
  };
  let current = await spawnServer(settings, logLines);
  const anonymous = createApiClient(() => current.url);
  const runAdmin = (...args: string[]) => runAdminCommand(parseConfig(settings), args);

  async function signInOperator() {
    const identifier = `${randomUUID()}@example.com`;
    await anonymous.post('/auth/request', { identifier });
    const code = /code is (\d{6})/.exec(smtp.messages.at(-1)?.source ?? '')?.[1];
    const { body } = await anonymous.post<{ token: string }>('/auth/verify', { identifier, code });
    const client = createApiClient(() => current.url, { Authorization: `Bearer ${body.token}` });
    await client.post('/me/registration', { role: 'operator', displayName: 'Owner' });
    return { ...client, token: body.token, code };
  }

  return {
    get url() {
      return current.url;
    },
    get pid() {
      return current.pid;
    },
    clock: systemClock,
    settings,
    logLines,
    anonymous,
    runAdmin,
    signInOperator,
    addGateway: () => runAdmin('gateway', 'add') as Promise<GatewayCredentials>,
    /** Resolves with the exit code. */
    kill: (signal: NodeJS.Signals) => current.killProcess(signal),
    /** Call it after `kill`. Existing clients follow the new address. */
    async start(dataDirectory = settings.DATA_DIRECTORY): Promise<void> {
      settings.DATA_DIRECTORY = dataDirectory;
      current = await spawnServer(settings, logLines);
    },
  };
}
