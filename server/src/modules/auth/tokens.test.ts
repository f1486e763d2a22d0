import { expect, test, vi } from 'vitest';
import { startTestServer } from '../../../test/test-server.js';
import { DAY_MS, MINUTE_MS } from '../../time/durations.js';
import { findUser } from './users.js';

test('a token expires after 90 days without use, and use extends it', async () => {
  const server = await startTestServer();
  const operator = server.signInOperator();
  for (const [idleDays, expectedStatus] of [
    [89, 200],
    [89, 200],
    [90, 401],
  ]) {
    await server.restart(idleDays * DAY_MS);
    expect((await operator.get('/me')).status).toBe(expectedStatus);
  }
});

test('an authenticated request writes nothing', async () => {
  const server = await startTestServer();
  const operator = server.signInOperator();
  server.clock.advance(MINUTE_MS);
  const changeCountQuery = server.context.database.$client.prepare('SELECT total_changes()');
  const changeCount = changeCountQuery.get();

  expect((await operator.get('/me')).status).toBe(200);
  expect(changeCountQuery.get()).toEqual(changeCount);
});

test('sign-out revokes the token, announces it and removes the push client id', async () => {
  const server = await startTestServer();
  const operator = server.signIn({ role: 'operator', pushClientId: 'installation' });
  const onTokenRevoked = vi.fn();
  server.context.domainEvents.on('token.revoked', onTokenRevoked);

  expect((await operator.post('/auth/sign-out')).status).toBe(204);
  expect((await operator.get('/me')).status).toBe(401);
  expect(onTokenRevoked).toHaveBeenCalledOnce();
  expect(findUser(server.context, operator.user.id).pushClientId).toBeNull();
});
