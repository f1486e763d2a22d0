import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../test/api-client.js';
import { startSmtpServer } from '../test/faults/mock-services.js';
import { createTemporaryDirectory } from '../test/temporary-directory.js';

const PACKAGE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const BUILD_TIMEOUT_MS = 300_000;

const runNpm = (args, settings = {}) =>
  promisify(execFile)('npm', args, {
    cwd: PACKAGE_DIRECTORY,
    env: { PATH: process.env.PATH, npm_config_update_notifier: 'false', ...settings },
  });

async function startProductionServer(settings) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: PACKAGE_DIRECTORY,
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill());
  const logLines = [];
  const url = await new Promise((resolve, reject) => {
    child.once('close', () => reject(new Error(`The server exited: ${logLines.join('\n')}`)));
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      const entry = JSON.parse(line);
      if (entry.msg === 'Server started') resolve(entry.url);
    });
  });
  return { child, url, logLines };
}

beforeAll(() => runNpm(['run', 'build']), BUILD_TIMEOUT_MS);

test('the production build signs a user in through SMTP and stops on SIGTERM', async () => {
  const smtp = await startSmtpServer();
  const DATA_DIRECTORY = createTemporaryDirectory();
  const { child, url, logLines } = await startProductionServer({
    PORT: '0',
    DATA_DIRECTORY,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Headrace <headrace@example.com>',
  });
  const identifier = 'dispatcher@example.com';
  const anonymous = createApiClient(() => url);

  expect((await anonymous.post('/auth/request', { identifier })).status).toBe(202);
  expect(smtp.messages).toMatchObject([{ to: identifier }]);
  const [, code] = smtp.messages[0].source.match(/code is (\d{6})/);
  const { token } = (await anonymous.post('/auth/verify', { identifier, code })).body;

  const adminArgs = ['run', '-s', 'admin', '--', 'organization', 'add', '--name', 'Valley'];
  const organization = JSON.parse((await runNpm(adminArgs, { DATA_DIRECTORY })).stdout);
  const client = createApiClient(() => url, { Authorization: `Bearer ${token}` });
  const { body: user } = await client.post('/me/registration', {
    role: 'dispatcher',
    displayName: 'Dispatcher',
    invitationCode: organization.dispatcherInvitationCode,
  });
  expect(user.orgId).toBe(organization.id);

  child.kill('SIGTERM');
  expect(await once(child, 'close')).toEqual([0, null]);
  expect(logLines.join('\n')).not.toMatch(new RegExp(`\\b${code}\\b|${token}`));
});

test('npm start without a sender exits and names the missing settings', async () => {
  const settings = { PORT: '0', DATA_DIRECTORY: createTemporaryDirectory() };

  await expect(runNpm(['start'], settings)).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('at least one of SMTP_URL and SMS_WEBHOOK_URL'),
  });
});
