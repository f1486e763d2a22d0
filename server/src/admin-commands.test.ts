import { expect, test } from 'vitest';
import { startTestServer } from '../test/test-server.js';
import { runAdminCommand } from './admin-commands.js';
import { verifyGatewaySecret } from './modules/gateways/provisioning.js';
import { findDefaultOrganization } from './modules/organizations/organizations.js';

const runAdmin = (server, commandLine) =>
  runAdminCommand(server.context.config, commandLine.split(' '));

test('a running server uses the latest default organization', async () => {
  const server = await startTestServer();
  await runAdmin(server, 'organization add --name First --default');
  const organization = await runAdmin(server, 'organization add --name Second --default');
  await runAdmin(server, 'organization add --name Third');

  expect(findDefaultOrganization(server.context)).toMatchObject(organization);
});

test('a running server accepts only the rotated gateway secret', async () => {
  const server = await startTestServer();
  const { serial, secret } = await runAdmin(server, 'gateway add --serial ABCDEF123456');
  const rotated = await runAdmin(server, `gateway rotate-secret ${serial}`);

  expect(verifyGatewaySecret(server.context, serial, secret)).toBeUndefined();
  expect(verifyGatewaySecret(server.context, serial, rotated.secret)?.serial).toBe('ABCDEF123456');
});

test.each([
  ['organization add', '--name'],
  ['organization remove', 'Usage'],
  ['gateway add --organization unknown', 'Organization unknown does not exist'],
  ['gateway add --sereal ABCDEF123456', '--sereal'],
  ['gateway release', 'Expected one SERIAL'],
  ['gateway release ABCDEF123456', 'Gateway ABCDEF123456 does not exist'],
])('"%s" fails and names the cause', async (commandLine, expectedMessage) => {
  await expect(runAdmin(await startTestServer(), commandLine)).rejects.toThrow(expectedMessage);
});
